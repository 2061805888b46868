import type {InvitationChanges, LunchChange} from '@dailymenu/core/api/invitations';
import type {BookingSettings} from '../bookings/requesting';
import type {Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {bookHeadcount, cancelTable, leaveTable, takeOverBookings} from './booking';
import {hostedLunch, recordChange} from './hosting';
import {assertActive, hasEnded, type Lunch} from './lunch';
import {tellGuests, tellGuestsOfPlace} from './notices';
import {assertAllServe, assertPlannable} from './planning';
import {readLunch} from './reading';
import {needsReminder} from './reminders';

/** Votes are kept by their voters, so those for the options that remain still count. */
function optionsAfter(lunch: Lunch, {restaurantIds}: InvitationChanges, isLeaving: boolean): string[] {
    if (restaurantIds && lunch.status !== 'voting') {
        throw new Refusal(409, 'invitationMessages.voteEnded');
    }
    // A restaurant that had no table is not offered again as the runner-up.
    const declinedId = isLeaving && lunch.table.latest === 'declined' && lunch.restaurantId;
    return restaurantIds ?? lunch.optionIds.filter(id => id !== declinedId);
}

export async function changeInvitation(
    db: Writer,
    caller: Caller,
    token: string,
    changes: InvitationChanges,
    settings: BookingSettings,
): Promise<void> {
    const lunch = await hostedLunch(db, caller, token);
    const {restaurantId = lunch.restaurantId, date = lunch.date, time = lunch.time} = changes;
    const note = changes.note === undefined ? lunch.note : (changes.note ?? '');
    const isNew = {
        place: restaurantId !== lunch.restaurantId,
        time: date !== lunch.date || time !== lunch.time,
        note: note !== lunch.note,
    };
    // The way out of a restaurant that has closed is another one.
    if (!(lunch.status === 'hidden' && isNew.place && !hasEnded(lunch, db.now))) {
        assertActive(lunch);
    }
    const optionIds = optionsAfter(lunch, changes, isNew.place);
    if (isNew.time) {
        assertPlannable(db, {date, time});
    }
    const newPlace = restaurantId && (isNew.place || date !== lunch.date) ? [restaurantId] : [];
    await assertAllServe(db, [...newPlace, ...optionIds.filter(id => !lunch.optionIds.includes(id))], date);
    if (isNew.place) {
        await leaveTable(db, lunch, changes.booking);
    } else if (changes.booking === 'cancel') {
        await cancelTable(db, lunch);
    }
    const untold = Object.entries(isNew).flatMap(([kind, isSo]) => (isSo ? [kind as LunchChange] : []));
    const awaitsReminder = isNew.time ? needsReminder(db, {date, time}) : lunch.awaitsReminder;
    await recordChange(db, lunch, {restaurantId, optionIds, date, time, note, awaitsReminder}, untold);
    await takeOverBookings(db, caller.userId);

    const changed = await readLunch(db, token);
    if (date !== lunch.date && changed.status === 'voting' && changed.options.length === 0) {
        throw new Refusal(422, 'invitationMessages.allClosedThatDay', {field: 'date'});
    }
    if (isNew.time) {
        await tellGuests(db, changed, 'moved');
    }
    if (isNew.place) {
        await tellGuestsOfPlace(db, changed);
    }
    if (changes.booking === 'move' && (isNew.place || lunch.table.booking)) {
        await bookHeadcount(db, caller, changed, settings, {note: lunch.table.booking?.note});
    }
}
