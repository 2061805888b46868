import type {Invitation, InvitationChanges} from '@dailymenu/core/api/invitations';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {isComing} from '@dailymenu/core/bookings';
import {useTranslation} from 'react-i18next';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {useChangeLunch} from '../../queries/invitations';
import {serverNow} from '../../services/clock';
import {choose} from '../../services/dialog';
import {bookingObstacle} from './lunch';

interface RestaurantChange {
    goTo: (restaurant: Restaurant) => Promise<void>;
    isPending: boolean;
}

/** Takes the lunch elsewhere with its answers, once the host has said what becomes of a table that it holds. */
export function useChangeRestaurant(lunch: Invitation): RestaurantChange {
    const {t} = useTranslation();
    const labels = useSlotLabels();
    const changing = useChangeLunch(lunch.token);

    async function askAboutBooking(restaurant: Restaurant): Promise<InvitationChanges['booking'] | undefined> {
        const {booking} = lunch;
        if (!booking || !isComing(booking, serverNow())) {
            return 'keep';
        }
        const canMove = !bookingObstacle({...lunch, restaurant}, serverNow());
        return choose<InvitationChanges['booking']>({
            title: t('sharing.change.question'),
            message: t('sharing.table.summary', {size: booking.partySize, when: labels.slot(booking)}),
            choices: [
                ...(canMove ? [{value: 'move' as const, label: t('vote.move.rebook')}] : []),
                {value: 'cancel', label: t('sharing.change.cancelBooking'), destructive: true},
            ],
            cancelLabel: t('common.back'),
        });
    }

    async function goTo(restaurant: Restaurant): Promise<void> {
        const booking = !changing.isPending && (await askAboutBooking(restaurant));
        if (booking) {
            changing.mutate({restaurantId: restaurant.id, booking});
        }
    }

    return {goTo, isPending: changing.isPending};
}
