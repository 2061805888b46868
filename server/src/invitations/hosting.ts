import type {InvitationChanges, InvitationInput} from '@dailymenu/core/api/invitations';
import {BOOKING_DAYS_AHEAD, bookingDates, isComing} from '@dailymenu/core/bookings';
import {linkPath} from '@dailymenu/core/links';
import {ANYONE} from '@dailymenu/core/visibility';
import type {Language} from '@dailymenu/core/vocabulary';
import {randomBytes, randomUUID} from 'node:crypto';
import {IsNull, MoreThanOrEqual, type FindOptionsWhere} from 'typeorm';
import {userOf} from '../accounts/users';
import type {BookingSettings} from '../bookings/requesting';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {forgetNotices} from '../notifications/outbox';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import {bookHeadcount, cancelTable, takeOverBookings} from './booking';
import {assertOpen, readLunch, type Lunch} from './lunch';
import {tellGuests} from './notices';
import {Invitations, Replies, type InvitationRow} from './tables';

const MAX_COMING = 100;
const TOKEN_BYTES = 16;

/** Hexadecimal, because chats take a "_" for formatting and leave a final "-" out of the link. */
function newLinkToken(): string {
    return randomBytes(TOKEN_BYTES).toString('hex');
}

function hostedFromToday(db: Reader, hostId: string): FindOptionsWhere<InvitationRow> {
    return {hostId, date: MoreThanOrEqual(db.today), cancelledAt: IsNull()};
}

function assertPlannable(db: Reader, slot: {date: string; time: string}): void {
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

export async function hostedLunch(db: Reader, caller: Caller, token: string): Promise<Lunch> {
    const lunch = await readLunch(db, token);
    if (lunch.hostId !== caller.userId) {
        throw new Refusal(403, 'invitationMessages.hostOnly');
    }
    return lunch;
}

/** Gives the invitation's token. */
export async function createInvitation(
    db: Writer,
    caller: Caller,
    {restaurantId, date, time, note}: InvitationInput,
    language: Language,
): Promise<string> {
    const host = await userOf(db, caller);
    await visibleRestaurant(db, ANYONE, restaurantId);
    assertPlannable(db, {date, time});
    const planned = {restaurantId, hostId: host.id, date, time, note: note ?? ''};
    if ((await db.countBy(Invitations, hostedFromToday(db, host.id))) >= MAX_COMING) {
        throw new Refusal(409, 'invitationMessages.tooManyInvitations', {values: {max: MAX_COMING}});
    }
    const token = newLinkToken();
    await db.insert(Invitations, {
        ...planned,
        id: randomUUID(),
        token,
        language,
        revision: 0,
        createdAt: db.now.toISOString(),
    });
    await takeOverBookings(db, host.id);
    return token;
}

export async function changeInvitation(
    db: Writer,
    caller: Caller,
    token: string,
    changes: InvitationChanges,
    settings: BookingSettings,
): Promise<void> {
    const lunch = await hostedLunch(db, caller, token);
    assertOpen(lunch);
    const {date = lunch.date, time = lunch.time, note = lunch.note} = changes;
    await db.update(Invitations, {id: lunch.id}, {date, time, note: note ?? '', revision: lunch.revision + 1});
    if (date !== lunch.date || time !== lunch.time) {
        assertPlannable(db, {date, time});
        await tellGuests(db, {...lunch, date, time}, 'moved');
    }
    if (changes.booking === 'cancel') {
        await cancelTable(db, lunch);
    } else if (changes.booking === 'move' && lunch.table.booking) {
        await bookHeadcount(db, caller, {...lunch, date, time}, settings);
    }
    await takeOverBookings(db, caller.userId);
}

async function cancelLunch(db: Writer, lunch: Lunch): Promise<void> {
    await db.update(Invitations, {id: lunch.id}, {cancelledAt: db.now.toISOString(), revision: lunch.revision + 1});
    await tellGuests(db, lunch, 'cancelled');
}

export async function cancelInvitation(
    db: Writer,
    caller: Caller,
    token: string,
    booking: 'keep' | 'cancel',
): Promise<void> {
    const lunch = await hostedLunch(db, caller, token);
    if (lunch.status === 'past') {
        throw new Refusal(409, 'invitationMessages.lunchPast');
    }
    if (lunch.status !== 'cancelled') {
        await cancelLunch(db, lunch);
    }
    if (booking === 'cancel') {
        await cancelTable(db, lunch);
    }
}

/** Whoever has only the old link is shut out. Gives the new token. */
export async function renewLink(db: Writer, lunch: Lunch, replies: 'keep' | 'remove'): Promise<string> {
    assertOpen(lunch);
    const token = newLinkToken();
    if (replies === 'remove') {
        await db.delete(Replies, {invitationId: lunch.id});
    }
    await db.update(Invitations, {id: lunch.id}, {token, revision: lunch.revision + 1});
    await forgetNotices(db, linkPath({kind: 'invitation', token: lunch.token}));
    await tellGuests(db, await readLunch(db, token), 'newLink');
    return token;
}

export async function removeReply(db: Writer, caller: Caller, token: string, replyId: string): Promise<void> {
    const lunch = await hostedLunch(db, caller, token);
    await db.delete(Replies, {id: replyId, invitationId: lunch.id});
}

/** Before an account goes: calls off its lunches with notice, and erases its notes. Its replies go with its row. */
export async function cancelComingInvitations(db: Writer, userId: string): Promise<void> {
    for (const {token} of await db.findBy(Invitations, hostedFromToday(db, userId))) {
        const lunch = await readLunch(db, token);
        if (lunch.status !== 'past') {
            await cancelLunch(db, lunch);
        }
    }
    await db.update(Invitations, {hostId: userId}, {note: ''});
}
