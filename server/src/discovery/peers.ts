// Peers are the other diners who share a favourite with this one.
import type {Reader} from '../database/access';

/** With fewer, a suggestion could give away what one person likes. */
const MIN_PEERS = 5;

/** What is read at most. Stopping short can only miss a restaurant, never count too many people for one. */
const MOST = {ownFavourites: 50, peers: 200, rowsOfPeers: 2000, restaurants: 100};

const LIKED_BY_PEERS = `
    WITH own AS (
        SELECT "restaurantId" FROM favourites WHERE "userId" = :userId
        ORDER BY "createdAt" DESC, "restaurantId" LIMIT ${MOST.ownFavourites}
    ), peers AS (
        SELECT "userId" FROM favourites WHERE "restaurantId" IN (SELECT * FROM own) AND "userId" <> :userId
        ORDER BY "restaurantId", "userId" LIMIT ${MOST.peers}
    ), favourited AS (
        SELECT "userId", "restaurantId" FROM favourites WHERE "userId" IN (SELECT * FROM peers)
        ORDER BY "userId", "restaurantId" LIMIT ${MOST.rowsOfPeers}
    ), liked AS (
        SELECT "userId", "menuId" FROM likes WHERE "userId" IN (SELECT * FROM peers)
        ORDER BY "userId", "menuId" LIMIT ${MOST.rowsOfPeers}
    ), chosen AS (
        SELECT * FROM favourited
        UNION SELECT liked."userId", menus."restaurantId" FROM liked JOIN menus ON menus.id = liked."menuId"
    )
    SELECT restaurants.id FROM chosen JOIN restaurants ON restaurants.id = chosen."restaurantId"
    WHERE chosen."userId" <> coalesce(restaurants."ownerId", '')
    GROUP BY restaurants.id HAVING count(*) >= ${MIN_PEERS}
    ORDER BY count(*) DESC, restaurants.id LIMIT ${MOST.restaurants}`;

/** The restaurants that enough peers have favourited, or liked a menu of, most peers first. An owner is not counted. */
export async function readLikedByPeers(db: Reader, userId: string): Promise<string[]> {
    return (await db.rows<{id: string}>(LIKED_BY_PEERS, {userId})).map(({id}) => id);
}
