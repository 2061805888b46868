import {bookingInputSchema, type BookingInput} from '@dailymenu/core/api/bookings';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {PARTY_SIZE, takesBookings} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SlotFields} from '../../components/bookings/SlotFields';
import {usePresetSlot} from '../../components/bookings/usePresetSlot';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {EmptyState} from '../../components/EmptyState';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormScreen} from '../../components/forms/FormScreen';
import {KeptTextField} from '../../components/forms/KeptTextField';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {requestBooking, tableLike} from '../../queries/bookings';
import {useRestaurant} from '../../queries/restaurant';
import {choose} from '../../services/dialog';
import {showToast} from '../../services/toast';
import {RestaurantState} from '../Restaurant/RestaurantState';

const USUAL_PARTY = 2;
const PARTY_SIZES = Array.from({length: PARTY_SIZE.max - PARTY_SIZE.min + 1}, (_, index) => PARTY_SIZE.min + index);

function RequestForm({restaurant, date}: {restaurant: Restaurant; date?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const slot = usePresetSlot([restaurant], date);
    const note = unsentText('booking', restaurant.id);
    const labels = useSlotLabels();

    /** Undefined if the diner thinks better of it. */
    async function withTableToChange(input: BookingInput): Promise<BookingInput | undefined> {
        const table = await tableLike(input);
        if (!table) {
            return input;
        }
        const another = {value: input, label: t('bookings.change.another')};
        return choose<BookingInput>({
            title: t('bookings.change.question'),
            message: t('bookings.change.detail', {table: labels.table(table)}),
            choices: [
                {value: {...input, replacesId: table.id}, label: t('bookings.change.replace')},
                ...(table.time === input.time ? [] : [another]),
            ],
            cancelLabel: t('common.back'),
        });
    }

    const form = useForm({
        schema: bookingInputSchema,
        initialValues: {restaurantId: restaurant.id, ...slot, partySize: USUAL_PARTY, note: note.read() ?? ''},
        async onSubmit(input) {
            const request = await withTableToChange(input);
            if (!request) {
                return;
            }
            await requestBooking(request);
            note.forget();
            showToast(t('bookings.request.sent'));
            navigation.replace('Bookings/Mine');
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('bookings.request.send')}>
            <Text variant="dish" heading={2}>
                {restaurant.name}
            </Text>
            <SlotFields restaurants={[restaurant]} />
            <ChoiceField
                name="partySize"
                label={t('bookings.request.partySize')}
                choices={PARTY_SIZES.map(value => ({value, label: String(value)}))}
            />
            <KeptTextField
                name="note"
                label={t('bookings.request.note')}
                hint={t('bookings.request.noteHint')}
                unsent={note}
            />
        </FormScreen>
    );
}

/** `date` is the day of the menu that the diner was looking at. */
export default function Request({restaurantId, date}: {restaurantId: string; date?: string}): ReactNode {
    const {t} = useTranslation();
    return (
        <RestaurantState query={useRestaurant(restaurantId)}>
            {({restaurant}) =>
                takesBookings(restaurant) ? (
                    <RequestForm restaurant={restaurant} date={date} />
                ) : (
                    <EmptyState icon="calendar-xmark" title={t('bookings.request.notBookable')} />
                )
            }
        </RestaurantState>
    );
}
