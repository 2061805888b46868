import {firstInOrder} from '../firstInOrder';
import type {Found} from '../searchIndex/entries';

function likesOf({menu}: Found): number {
    return menu?.likeCount ?? 0;
}

/** Of the places whose menu has a like, those with the most, first to last. */
export function bestLiked(places: Found[], count: number): Found[] {
    return firstInOrder(
        places.filter(place => likesOf(place) > 0),
        count,
        (one, other) => likesOf(other) - likesOf(one) || one.restaurant.idHash - other.restaurant.idHash,
    );
}

/** The one place whose menu has more likes than any other's. */
export function mostLiked(places: Found[]): Found | undefined {
    const [first, second] = bestLiked(places, 2);
    return first && second && likesOf(first) === likesOf(second) ? undefined : first;
}
