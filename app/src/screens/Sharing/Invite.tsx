import {invitationInputSchema} from '@dailymenu/core/api/invitations';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {suggestedSlot} from '../../components/bookings/suggestedSlot';
import {useLunchDates} from '../../components/bookings/useLunchDates';
import {FormScreen} from '../../components/forms/FormScreen';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {shareInvitation} from '../../components/sharing/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {createInvitation} from '../../queries/invitations';
import {useRestaurant} from '../../queries/restaurant';
import {serverNow} from '../../services/clock';
import {RestaurantState} from '../Restaurant/RestaurantState';
import {LunchFields} from './LunchFields';

function InviteForm({restaurant}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dates = useLunchDates(restaurant);
    const [slot] = useState(() => suggestedSlot(restaurant, serverNow(), dates));
    const note = unsentText('invitation', restaurant.id);
    const form = useForm({
        schema: invitationInputSchema,
        initialValues: {restaurantId: restaurant.id, ...slot, note: note.read() ?? ''},
        async onSubmit(input) {
            const invitation = await createInvitation(input);
            note.forget();
            navigation.replace('Sharing/Invitation', {token: invitation.token});
            await shareInvitation(invitation);
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('sharing.form.send')}>
            <LunchFields restaurant={restaurant} unsentNote={note} />
        </FormScreen>
    );
}

export default function Invite({restaurantId}: {restaurantId: string}): ReactNode {
    return (
        <RestaurantState query={useRestaurant(restaurantId)}>
            {({restaurant}) => <InviteForm restaurant={restaurant} />}
        </RestaurantState>
    );
}
