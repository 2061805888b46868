import type {BookingChoices, InvitationChanges} from '@dailymenu/core/api/invitations';
import {isComing, isHeld, PARTY_SIZE} from '@dailymenu/core/bookings';
import {In, MoreThanOrEqual} from 'typeorm';
import {setStatus} from '../bookings/changing';
import {requestBooking, type BookingSettings} from '../bookings/requesting';
import {Bookings, type BookingRow} from '../bookings/tables';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {assertActive, type Lunch, type StoredLunch} from './lunch';
import {compareWithLunch, tableOf} from './lunchTable';
import {readStoredLunches} from './reading';
import {Invitations} from './tables';

/** A host's coming lunches, the bookings that they hold, and those of them that belong to no lunch. */
async function plansOf(
    db: Reader,
    hostId: string,
): Promise<{lunches: StoredLunch[]; held: BookingRow[]; spare: BookingRow[]}> {
    const fromToday = MoreThanOrEqual(db.today);
    const hosted = await db.rows<{token: string}>(
        'SELECT token FROM invitations WHERE "hostId" = :hostId AND date >= :today AND "cancelledAt" IS NULL',
        {hostId, today: db.today},
    );
    if (hosted.length === 0) {
        return {lunches: [], held: [], spare: []};
    }
    const tokens = hosted.map(({token}) => token);
    const lunches = await readStoredLunches(db, tokens);
    const made = await db.findBy(Bookings, {userId: hostId, date: fromToday, status: In(['pending', 'accepted'])});
    const held = made.filter(booking => isHeld(booking, db.now));
    const taken = new Set<string | null>(lunches.flatMap(({bookings}) => bookings.map(({id}) => id)));
    return {lunches, held, spare: held.filter(({id, replacesId}) => !taken.has(id) && !taken.has(replacesId))};
}

async function attach(db: Writer, lunch: StoredLunch, booking: BookingRow): Promise<void> {
    // A cancelled lunch may have kept it.
    await db.update(Invitations, {bookingId: In([booking.id, booking.replacesId ?? ''])}, {bookingId: null});
    await db.update(Invitations, {id: lunch.id}, {bookingId: booking.id});
}

/** One party holds one table: a lunch follows the changes to its table, or else takes its host's booking for its slot. */
export async function takeOverBookings(db: Writer, hostId: string): Promise<void> {
    const {lunches, held, spare} = await plansOf(db, hostId);
    const changeOf = (tables: BookingRow[]): BookingRow | undefined =>
        held.find(({id, replacesId}) => id !== tables[0]?.id && tables.some(table => table.id === replacesId));
    for (const lunch of lunches) {
        const isForIt = ({restaurantId, date, time}: BookingRow): boolean =>
            restaurantId === lunch.restaurantId && date === lunch.date && time === lunch.time;
        const own = tableOf(lunch, db.now).booking ? undefined : spare.find(isForIt);
        const booking = changeOf(lunch.bookings) ?? (own && (changeOf([own]) ?? own));
        if (booking) {
            await attach(db, lunch, booking);
            return takeOverBookings(db, hostId);
        }
    }
}

/** A table at another time of that day may be this party's or another's: only the host knows. */
async function otherTableToChange(
    db: Reader,
    hostId: string,
    lunch: Lunch,
    {otherTable}: BookingChoices,
): Promise<BookingRow | undefined> {
    const other = (await plansOf(db, hostId)).spare.find(
        ({restaurantId, date, status}) =>
            restaurantId === lunch.restaurantId && date === lunch.date && status === 'accepted',
    );
    if (other && !otherTable) {
        throw new Refusal(409, 'invitationMessages.otherTable', {
            values: {partySize: other.partySize, time: other.time},
        });
    }
    return otherTable === 'change' ? other : undefined;
}

/** Asks for a table that agrees with the lunch. An accepted one stands until the restaurant accepts the change. */
export async function bookHeadcount(
    db: Writer,
    caller: Caller,
    lunch: Lunch,
    settings: BookingSettings,
    choices: BookingChoices,
): Promise<void> {
    assertActive(lunch);
    const {restaurantId, date, time, headcount, table} = lunch;
    if (!restaurantId) {
        throw new Refusal(409, 'invitationMessages.voteNotEnded');
    }
    const note = choices.note === undefined ? undefined : (choices.note ?? '');
    const fits = (booking: BookingRow | null): boolean => {
        const compared = booking && compareWithLunch(booking, lunch);
        return (
            compared !== null &&
            !compared.sizeDiffers &&
            !compared.timeDiffers &&
            (note === undefined || note === booking?.note)
        );
    };
    if (fits(table.booking) && table.change) {
        await setStatus(db, table.change, 'cancelled');
    }
    if (fits(table.booking) || fits(table.change)) {
        return;
    }
    if (headcount > PARTY_SIZE.max) {
        throw new Refusal(422, 'invitationMessages.partyTooLarge', {values: {headcount, max: PARTY_SIZE.max}});
    }
    const earlier = table.booking ?? (await otherTableToChange(db, caller.userId, lunch, choices));
    const input = {
        restaurantId,
        date,
        time,
        partySize: headcount,
        replacesId: earlier?.id,
        note: note ?? (table.change ?? earlier)?.note,
    };
    await attach(db, lunch, await requestBooking(db, caller, input, settings));
}

export async function cancelTable(db: Writer, {table: {booking}}: Lunch): Promise<void> {
    if (booking && !isComing(booking, db.now)) {
        throw new Refusal(409, 'invitationMessages.tableBegun');
    }
    if (booking) {
        await setStatus(db, booking, 'cancelled');
    }
}

/** Before a lunch goes to another restaurant. A table that can still be counted on takes the host's word to cancel. */
export async function leaveTable(db: Writer, lunch: Lunch, choice: InvitationChanges['booking']): Promise<void> {
    const {booking, change} = lunch.table;
    if (booking && !isComing(booking, db.now) && choice !== 'cancel') {
        await (change && setStatus(db, change, 'cancelled'));
    } else if (booking?.status === 'accepted' && choice === 'keep' && lunch.status === 'open') {
        throw new Refusal(409, 'invitationMessages.tableHeld');
    } else {
        await cancelTable(db, lunch);
    }
    await db.update(Invitations, {id: lunch.id}, {bookingId: null});
}
