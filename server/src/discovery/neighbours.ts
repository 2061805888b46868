import type {Circle} from '@dailymenu/core/distance';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';

/** All the day's menus within the radius, whatever the filters and the diner's history. */
export interface Neighbours {
    /** The one with more likes than any other. */
    mostLiked: Row | undefined;
    /** The cuisines that exactly one of them has, as a mask. */
    loneCuisines: number;
    pricesCents: number[];
}

export function surveyNeighbours(day: Day, circle: Circle): Neighbours {
    const pricesCents: number[] = [];
    let mostLiked: Row | undefined;
    let [mostLikes, offered, offeredTwice] = [0, 0, 0];
    day.menus.forEach(circle, place => {
        const likes = place.get(FACT.likeCount);
        if (likes >= mostLikes) {
            mostLiked = likes > mostLikes ? place : undefined;
            mostLikes = likes;
        }
        const cuisines = place.get(FACT.cuisines);
        offeredTwice |= offered & cuisines;
        offered |= cuisines;
        pricesCents.push(place.get(FACT.priceCents));
    });
    return {mostLiked, loneCuisines: offered & ~offeredTwice, pricesCents};
}
