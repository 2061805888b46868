import {invitationInputSchema} from '@dailymenu/core/api/invitations';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePresetSlot} from '../../components/bookings/usePresetSlot';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/forms/FormScreen';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {addToShortlist} from '../../components/sharing/shortlist';
import {useNavigation} from '../../navigation/useNavigation';
import {createInvitation} from '../../queries/invitations';
import {useRestaurant} from '../../queries/restaurant';
import {ifOnline} from '../../services/ifOnline';
import {RestaurantState} from '../Restaurant/RestaurantState';
import {LunchFields} from './LunchFields';
import {PlaceOnDay} from './PlaceOnDay';
import {shareInvitation} from './shareInvitation';
import {unsentVoteNote} from './Vote/unsentVoteNote';

function InviteForm({restaurant, date}: {restaurant: Restaurant; date?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const slot = usePresetSlot([restaurant], date);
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

    function turnIntoVote(): void {
        addToShortlist(restaurant, form.values.date || undefined);
        if (form.values.note) {
            unsentVoteNote.keep(form.values.note);
            note.forget();
        }
        navigation.replace('Sharing/NewVote', {time: form.values.time});
    }

    return (
        <FormScreen form={form} submitLabel={t('sharing.form.send')}>
            <PlaceOnDay restaurant={restaurant} date={form.values.date} />
            <LunchFields restaurants={[restaurant]} unsentNote={note} />
            <Button
                variant="plain"
                icon="check-to-slot"
                label={t('vote.form.widen')}
                onPress={ifOnline(turnIntoVote)}
            />
        </FormScreen>
    );
}

/** `date` is the day of the menu that the host was looking at. */
export default function Invite({restaurantId, date}: {restaurantId: string; date?: string}): ReactNode {
    return (
        <RestaurantState query={useRestaurant(restaurantId)}>
            {({restaurant}) => <InviteForm restaurant={restaurant} date={date} />}
        </RestaurantState>
    );
}
