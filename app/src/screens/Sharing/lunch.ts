import type {Invitation} from '@dailymenu/core/api/invitations';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {isComing, PARTY_SIZE, takesBookings} from '@dailymenu/core/bookings';

export type OpenLunch = Invitation & {restaurant: Restaurant};

export function isOpen(invitation: Invitation): invitation is OpenLunch {
    return invitation.status === 'open' && invitation.restaurant !== null;
}

export function takesAnswers({status}: Invitation): boolean {
    return status === 'open' || status === 'voting';
}

/** A lunch whose restaurant has closed can still go to another. */
export function isStillOn(lunch: Invitation): boolean {
    return takesAnswers(lunch) || lunch.status === 'hidden';
}

export function needsAnotherPlace({status, booking, bookingDeclined, bookingNotConfirmed}: Invitation): boolean {
    return status === 'hidden' || (status === 'open' && !booking && (bookingDeclined || bookingNotConfirmed));
}

/** A change that awaits its answer counts: the host has nothing more to do. */
export function bookingFits({booking, bookingChange}: Invitation): boolean {
    const latest = bookingChange ?? booking;
    return latest !== null && !latest.sizeDiffers && !latest.timeDiffers;
}

/** Why the table cannot be requested from the app, if so. */
export function bookingObstacle(lunch: OpenLunch, now: Date): 'notBookable' | 'tooMany' | 'begun' | undefined {
    if (!takesBookings(lunch.restaurant)) {
        return 'notBookable';
    }
    if (lunch.headcount > PARTY_SIZE.max) {
        return 'tooMany';
    }
    return isComing(lunch, now) ? undefined : 'begun';
}
