export interface ListPosition {
    distanceM: number;
    restaurant: {id: string};
}

/** The list's order, on the server and offline. */
export function byDistanceThenId(one: ListPosition, other: ListPosition): number {
    if (one.distanceM !== other.distanceM) {
        return one.distanceM - other.distanceM;
    }
    return Number(one.restaurant.id > other.restaurant.id) - Number(one.restaurant.id < other.restaurant.id);
}
