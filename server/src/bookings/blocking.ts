import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {userOf} from '../accounts/users';
import type {Reader, Writer} from '../database/access';
import {readSelection} from '../database/paging';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import type {RestaurantRow} from '../restaurants/tables';
import {setStatus} from './changing';
import {AWAITING_ANSWER, bookingsOf, MANAGED} from './queries';
import {BlockedDiners, type BookingRow} from './tables';

export async function assertNotBlocked(db: Reader, userId: string, {ownerId}: RestaurantRow): Promise<void> {
    const sql = 'SELECT 1 FROM blocked_diners WHERE "managerId" = :ownerId AND "userId" = :userId';
    if (ownerId && (await db.rows(sql, {ownerId, userId})).length > 0) {
        throw new Refusal(403, 'bookingMessages.dinerBlocked');
    }
}

export async function blockDiner(db: Writer, caller: Caller, dinerId: string): Promise<void> {
    const {id: managerId} = await userOf(db, caller, 'manager');
    const theirs = (condition: string, rest?: string): Promise<BookingRow[]> => {
        const selection = bookingsOf(db, managerId, condition, '"userId" = :dinerId');
        return readSelection(db, {...selection, parameters: {...selection.parameters, dinerId}}, rest);
    };
    // The list of blocked diners gives their names.
    if ((await theirs(MANAGED, 'LIMIT 1')).length === 0) {
        throw new Refusal(404, 'bookingMessages.dinerNotFound');
    }
    const blocked = {managerId, userId: dinerId, createdAt: db.now.toISOString()};
    await db.upsert(BlockedDiners, blocked, ['managerId', 'userId']);
    for (const request of await theirs(AWAITING_ANSWER)) {
        await setStatus(db, request, 'declined');
    }
}

export async function unblockDiner(db: Writer, caller: Caller, dinerId: string): Promise<void> {
    const {id: managerId} = await userOf(db, caller, 'manager');
    await db.delete(BlockedDiners, {managerId, userId: dinerId});
}

export async function listBlockedDiners(db: Reader, caller: Caller): Promise<AnswerOf<'GET /me/blocked-diners'>> {
    const {id: managerId} = await userOf(db, caller, 'manager');
    const items = await db.rows<{id: string; name: string}>(
        `SELECT u.id, u."displayName" AS name FROM blocked_diners b JOIN users u ON u.id = b."userId"
         WHERE b."managerId" = :managerId ORDER BY b."createdAt" DESC, u.id`,
        {managerId},
    );
    return {items};
}
