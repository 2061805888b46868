import {BOOKING_DAYS_AHEAD, bookingDates, isComing} from '@dailymenu/core/bookings';
import {ANYONE} from '@dailymenu/core/visibility';
import {assertServesLunch} from '../bookings/closedDays';
import type {Reader} from '../database/access';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';

export function assertPlannable(db: Reader, slot: {date: string; time: string}): void {
    if (!isComing(slot, db.now)) {
        throw new Refusal(422, 'invitationMessages.lunchInPast', {field: slot.date < db.today ? 'date' : 'time'});
    }
    if (!bookingDates(db.now).includes(slot.date)) {
        throw new Refusal(422, 'invitationMessages.lunchTooFarAhead', {
            field: 'date',
            values: {max: BOOKING_DAYS_AHEAD},
        });
    }
}

export async function assertAllServe(db: Reader, restaurantIds: string[], date: string): Promise<void> {
    for (const id of restaurantIds) {
        await assertServesLunch(db, await visibleRestaurant(db, ANYONE, id), date);
    }
}
