// The list's order, on the server and offline: by rank, then by distance, then by id.
import type {ListOrder} from './searchChoices';

interface Located {
    distanceM: number;
    restaurant: {id: string};
}

export interface ListPosition extends Located {
    /** A whole number. The lowest comes first. */
    rank: number;
}

export interface OrderFacts {
    /** Its `comparedPrice`. */
    priceCents: number;
    likeCount: number;
    isFavourite: boolean;
}

export const RANK_BY: Record<ListOrder, (facts: OrderFacts) => number> = {
    distance: () => 0,
    price: ({priceCents}) => priceCents,
    likes: ({likeCount}) => -likeCount,
    favourites: ({isFavourite}) => (isFavourite ? 0 : 1),
};

export function byDistanceThenId(one: Located, other: Located): number {
    if (one.distanceM !== other.distanceM) {
        return one.distanceM - other.distanceM;
    }
    return Number(one.restaurant.id > other.restaurant.id) - Number(one.restaurant.id < other.restaurant.id);
}

export function byListPosition(one: ListPosition, other: ListPosition): number {
    return one.rank - other.rank || byDistanceThenId(one, other);
}
