import {findOrCreateUser, grantRole} from '../accounts/users';
import {announcePendingRequests} from '../bookings/announcing';
import type {Writer} from '../database/access';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {updateRestaurant} from '../restaurants/writing';
import {recountLikes} from '../saved/likes';

/** Gives a restaurant to the account of that address, which becomes a manager. */
export async function transferRestaurant(db: Writer, id: string, email: string): Promise<RestaurantRow> {
    const restaurant = await db.findOneBy(Restaurants, {id});
    if (!restaurant) {
        throw new Error(`There is no restaurant with the id ${id}`);
    }
    const owner = await findOrCreateUser(db, email);
    await grantRole(db, owner, 'manager');
    const transferred = await updateRestaurant(db, restaurant, {ownerId: owner.id, claimed: true});
    if (owner.id !== restaurant.ownerId) {
        await announcePendingRequests(db, transferred, owner.id);
    }
    // The former owner's likes now count, and the new one's no longer do.
    const likedByEither = await db.rows<{id: string}>(
        `SELECT DISTINCT menus.id FROM menus JOIN likes ON likes."menuId" = menus.id
         WHERE menus."restaurantId" = :id AND likes."userId" IN (:former, :current)`,
        {id, former: restaurant.ownerId, current: owner.id},
    );
    await recountLikes(
        db,
        likedByEither.map(menu => menu.id),
    );
    return transferred;
}
