import {type UserRow} from '../accounts/tables';
import {deleteUser} from '../accounts/users';
import {cancelComingBookings} from '../bookings/changing';
import type {Writer} from '../database/access';
import {cancelComingInvitations} from '../invitations/hosting';
import {Restaurants} from '../restaurants/tables';
import {likedMenuIds, recountLikes} from '../saved/likes';
import {changeAvailability} from './changeAvailability';

async function unclaimRestaurants(db: Writer, ownerId: string): Promise<void> {
    const owned = await db.find(Restaurants, {select: {id: true}, where: {ownerId}});
    const ids = owned.map(({id}) => id);
    await changeAvailability(db, ids, {ownerId: null});
}

/** Tells those who were counting on the user, then erases the row, which takes all that is theirs with it. */
export async function deleteAccount(db: Writer, user: UserRow): Promise<void> {
    const {id} = user;
    await cancelComingInvitations(db, id);
    await cancelComingBookings(db, id);
    await unclaimRestaurants(db, id);
    const liked = await likedMenuIds(db, id);
    await deleteUser(db, user);
    await recountLikes(db, liked);
}
