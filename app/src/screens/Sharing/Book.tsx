import {bookingChoicesSchema} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {FormScreen} from '../../components/forms/FormScreen';
import {KeptTextField} from '../../components/forms/KeptTextField';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {QueryState} from '../../components/QueryState';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {useBookingNotes} from '../../queries/bookings';
import {bookTable} from './bookTable';
import {EditableLunch} from './EditableLunch';
import {isOpen, type OpenLunch} from './lunch';
import {noteForRestaurant, notesOf} from './notes';

function BookForm({lunch, sentNote = ''}: {lunch: OpenLunch; sentNote?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const labels = useSlotLabels();
    const note = unsentText('lunchBooking', lunch.token);
    const form = useForm({
        schema: bookingChoicesSchema,
        initialValues: {note: noteForRestaurant(sentNote, notesOf(lunch))},
        async onSubmit(choices) {
            if (await bookTable(lunch, choices)) {
                note.forget();
                navigation.back();
            }
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('bookings.request.send')}>
            <View>
                <Text variant="dish" heading={2}>
                    {lunch.restaurant.name}
                </Text>
                <Text color="muted">
                    {t('sharing.table.summary', {size: lunch.headcount, when: labels.slot(lunch)})}
                </Text>
            </View>
            <KeptTextField
                name="note"
                label={t('bookings.request.note')}
                hint={t('sharing.notes.hint')}
                unsent={note}
            />
        </FormScreen>
    );
}

/** The request for the lunch's table, where the host decides which of the guests' notes the restaurant reads. */
export default function Book({token}: {token: string}): ReactNode {
    const sent = useBookingNotes();
    return (
        <EditableLunch token={token}>
            {lunch =>
                lunch.isHost &&
                isOpen(lunch) && (
                    <QueryState query={sent}>
                        {notes => (
                            <BookForm
                                lunch={lunch}
                                sentNote={notes[(lunch.bookingChange ?? lunch.booking)?.id ?? '']}
                            />
                        )}
                    </QueryState>
                )
            }
        </EditableLunch>
    );
}
