import type {Invitation} from '@dailymenu/core/api/invitations';
import {useTranslation} from 'react-i18next';
import {bookingFits} from './lunch';

interface LunchSummary {
    place: string;
    /** The headcount, then the table if it fits. */
    facts: string[];
    /** What is wrong with the lunch or its table. */
    trouble?: string;
}

function troubleOf(lunch: Invitation): 'misfit' | 'declinedShort' | 'notConfirmedShort' | undefined {
    if (lunch.booking) {
        return bookingFits(lunch) ? undefined : 'misfit';
    }
    if (lunch.bookingDeclined) {
        return 'declinedShort';
    }
    return lunch.bookingNotConfirmed ? 'notConfirmedShort' : undefined;
}

/** A lunch in a few words, for a row that leads to it. */
export function useLunchSummary(lunch: Invitation): LunchSummary {
    const {t} = useTranslation();
    const {status, restaurant, headcount, booking} = lunch;
    if (status === 'cancelled') {
        return {
            place: restaurant?.name ?? t('sharing.upcoming.anywhere'),
            facts: [],
            trouble: t('sharing.ended.cancelled'),
        };
    }
    const trouble = troubleOf(lunch);
    return {
        place: restaurant?.name ?? t(status === 'voting' ? 'vote.question' : 'sharing.ended.hidden'),
        facts: [
            t('sharing.guests.in', {count: headcount}),
            ...(booking && restaurant && !trouble
                ? [t(`sharing.table.${booking.status}`, {size: booking.partySize})]
                : []),
        ],
        trouble: trouble && t(`sharing.table.${trouble}`),
    };
}
