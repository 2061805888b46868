import type {Circle} from '@dailymenu/core/distance';
import {firstInOrder} from '../firstInOrder';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';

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

/** The one place within the circle whose menu has more likes than any other's. */
export function mostLiked(day: Day, circle: Circle): Row | undefined {
    let leader: Row | undefined;
    let most = 0;
    day.menus.forEach(circle, place => {
        const likes = likesOf(place);
        if (likes >= most) {
            leader = likes > most ? place : undefined;
            most = likes;
        }
    });
    return leader;
}
