import {lunchFieldsSchema, type Invitation, type InvitationChanges} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {changedFields, useFollowSaved} from '../../components/forms/changedFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {useNavigation} from '../../navigation/useNavigation';
import {changeInvitation} from '../../queries/invitations';
import {serverNow} from '../../services/clock';
import {askAboutTable} from './askAboutTable';
import {EditableLunch} from './EditableLunch';
import {bookingObstacle, isOpen, takesAnswers} from './lunch';
import {LunchFields} from './LunchFields';
import {PlaceOnDay} from './PlaceOnDay';

type Slot = Pick<Invitation, 'date' | 'time'>;

const isSameSlot = (one: Slot, other: Slot): boolean => one.date === other.date && one.time === other.time;

function ChangeForm({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const labels = useSlotLabels();
    const {token, restaurant, date, time, note, booking} = lunch;
    const restaurants = restaurant ? [restaurant] : lunch.options.map(option => option.restaurant);

    async function askAboutBooking(slot: Slot): Promise<InvitationChanges['booking'] | undefined> {
        if (!booking || isSameSlot(slot, lunch) || isSameSlot(slot, booking)) {
            return 'keep';
        }
        const canMove = isOpen(lunch) && !bookingObstacle({...lunch, ...slot}, serverNow());
        return askAboutTable<InvitationChanges['booking']>(lunch, {
            title: t('sharing.change.question'),
            message: t('sharing.table.summary', {size: booking.partySize, when: labels.slot(booking)}),
            choices: [
                ...(canMove ? [{value: 'move' as const, label: t('sharing.change.moveBooking')}] : []),
                {value: 'keep', label: t('sharing.change.keepBooking')},
                {value: 'cancel', label: t('sharing.change.cancelBooking'), destructive: true},
            ],
            cancelLabel: t('common.back'),
        });
    }

    const newNote = unsentText('invitationChange', token);
    const saved = {date, time, note};
    const form = useForm({
        schema: lunchFieldsSchema,
        initialValues: saved,
        async onSubmit(fields) {
            const decision = await askAboutBooking(fields);
            if (!decision) {
                return;
            }
            await changeInvitation(token, {...changedFields(fields, saved), booking: decision});
            newNote.forget();
            navigation.back();
        },
    });
    useFollowSaved(form, saved);
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <View>
                {restaurants.map(each => (
                    <PlaceOnDay key={each.id} restaurant={each} date={form.values.date} />
                ))}
            </View>
            <LunchFields restaurants={restaurants} unsentNote={newNote} />
        </FormScreen>
    );
}

export default function Change({token}: {token: string}): ReactNode {
    return (
        <EditableLunch token={token}>
            {lunch => lunch.isHost && takesAnswers(lunch) && <ChangeForm lunch={lunch} />}
        </EditableLunch>
    );
}
