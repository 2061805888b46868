import {In} from 'typeorm';
import {cancelComingBookings} from '../bookings/changing';
import type {Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {cancelComingInvitations} from '../invitations/hosting';
import {Restaurants} from '../restaurants/tables';
import {likedMenuIds, recountLikes} from '../saved/likes';
import {SignInCodes, Users, type UserRow} from './tables';

async function unclaimRestaurants(db: Writer, ownerId: string): Promise<void> {
    const owned = await db.find(Restaurants, {select: {id: true}, where: {ownerId}});
    // An import's owner can hold a whole country, and one statement that long would pass for a dead connection.
    for (const ids of inBatches(owned.map(({id}) => id))) {
        await db.update(Restaurants, {id: In(ids)}, {ownerId: null, claimed: false});
        ids.forEach(id => db.changed('restaurant', id));
    }
}

/** Tells those who were counting on the user, then erases the row, which takes all that is theirs with it. */
export async function deleteAccount(db: Writer, {id, email}: UserRow): Promise<void> {
    await cancelComingInvitations(db, id);
    await cancelComingBookings(db, id);
    await unclaimRestaurants(db, id);
    const liked = await likedMenuIds(db, id);
    await db.delete(SignInCodes, {email});
    await db.delete(Users, {id});
    await recountLikes(db, liked);
    db.changed('sign-ins', id);
    db.changed('history', id);
}
