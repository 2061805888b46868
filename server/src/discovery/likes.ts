import {firstInOrder} from '../firstInOrder';
import {FACT} from '../searchIndex/facts';
import {type Row} from '../searchIndex/row';

function likesOf(place: Row): number {
    return place.get(FACT.likeCount);
}

/** Of the places whose menu has a like, those with the most, first to last. */
export function bestLiked(places: Row[], count: number): Row[] {
    return firstInOrder(
        places.filter(place => likesOf(place) > 0),
        count,
        (one, other) => likesOf(other) - likesOf(one) || one.get(FACT.idHash) - other.get(FACT.idHash),
    );
}

/** The one place whose menu has more likes than any other's. */
export function mostLiked(places: Row[]): Row | undefined {
    const [first, second] = bestLiked(places, 2);
    return first && second && likesOf(first) === likesOf(second) ? undefined : first;
}
