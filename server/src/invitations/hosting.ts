import type {InvitationInput, LunchChange} from '@dailymenu/core/api/invitations';
import {linkPath} from '@dailymenu/core/links';
import type {Language} from '@dailymenu/core/vocabulary';
import {randomBytes, randomUUID} from 'node:crypto';
import {IsNull, MoreThanOrEqual, type FindOptionsWhere} from 'typeorm';
import {userOf} from '../accounts/users';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {forgetNotices} from '../notifications/outbox';
import {Refusal} from '../refusal';
import {cancelTable, takeOverBookings} from './booking';
import {assertActive, type Lunch} from './lunch';
import {tellGuests} from './notices';
import {assertAllServe, assertPlannable} from './planning';
import {readLunch} from './reading';
import {needsReminder} from './reminders';
import {Invitations, Replies, type InvitationRow} from './tables';
import {placesOf} from './venue';

const MAX_COMING = 100;
const TOKEN_BYTES = 16;

/** Hexadecimal, because chats take a "_" for formatting and leave a final "-" out of the link. */
function newLinkToken(): string {
    return randomBytes(TOKEN_BYTES).toString('hex');
}

function hostedFromToday(db: Reader, hostId: string): FindOptionsWhere<InvitationRow> {
    return {hostId, date: MoreThanOrEqual(db.today), cancelledAt: IsNull()};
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
    {restaurantId, restaurantIds: optionIds = [], date, time, note}: InvitationInput,
    language: Language,
): Promise<string> {
    const host = await userOf(db, caller);
    const plan = {restaurantId: restaurantId ?? null, optionIds, date, time};
    assertPlannable(db, plan);
    await assertAllServe(db, placesOf(plan), date);
    if ((await db.countBy(Invitations, hostedFromToday(db, host.id))) >= MAX_COMING) {
        throw new Refusal(409, 'invitationMessages.tooManyInvitations', {values: {max: MAX_COMING}});
    }
    const token = newLinkToken();
    await db.insert(Invitations, {
        ...plan,
        id: randomUUID(),
        token,
        hostId: host.id,
        note: note ?? '',
        language,
        revision: 0,
        untold: [],
        awaitsReminder: needsReminder(db, plan),
        createdAt: db.now.toISOString(),
    });
    await takeOverBookings(db, host.id);
    return token;
}

/** `untold` is what guests without an account hear of from the host alone. */
export async function recordChange(
    db: Writer,
    lunch: Lunch,
    changes: Partial<InvitationRow>,
    untold: LunchChange[] = [],
): Promise<void> {
    const news = {revision: lunch.revision + 1, untold: [...new Set([...lunch.untold, ...untold])]};
    await db.update(Invitations, {id: lunch.id}, {...changes, ...news});
}

/** What was shared before the latest change did not tell of that one. */
export async function markShared(db: Writer, caller: Caller, token: string, revision: number): Promise<void> {
    const {id} = await hostedLunch(db, caller, token);
    await db.update(Invitations, {id, revision}, {untold: []});
}

async function cancelLunch(db: Writer, lunch: Lunch): Promise<void> {
    await recordChange(db, lunch, {cancelledAt: db.now.toISOString()});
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
    assertActive(lunch);
    const token = newLinkToken();
    if (replies === 'remove') {
        await db.delete(Replies, {invitationId: lunch.id});
    }
    await recordChange(db, lunch, {token}, ['link']);
    await forgetNotices(db, linkPath({kind: 'invitation', token: lunch.token}));
    await tellGuests(db, await readLunch(db, token), 'newLink');
    return token;
}

export async function removeReply(db: Writer, caller: Caller, token: string, replyId: string): Promise<void> {
    const lunch = await hostedLunch(db, caller, token);
    await db.delete(Replies, {id: replyId, invitationId: lunch.id});
}

/** Before an account goes: cancels its lunches with notice, and erases its notes. Its replies go with its row. */
export async function cancelComingInvitations(db: Writer, userId: string): Promise<void> {
    for (const {token} of await db.findBy(Invitations, hostedFromToday(db, userId))) {
        const lunch = await readLunch(db, token);
        if (lunch.status !== 'past') {
            await cancelLunch(db, lunch);
        }
    }
    await db.update(Invitations, {hostId: userId}, {note: ''});
}
