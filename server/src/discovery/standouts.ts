import {byDistanceThenId, RANK_BY} from '@dailymenu/core/listOrder';
import {z} from 'zod';
import {firstInOrder} from '../firstInOrder';
import {FACT} from '../searchIndex/facts';
import {amongIds, comparedPriceCents, type Row} from '../searchIndex/row';
import type {SuggestionRequest} from './candidates';

const MOST = {bestLiked: 3, likedByPeers: 5, topOfList: 4};

const idHashes = (most: number): z.ZodArray<z.ZodNumber> => z.array(z.number()).max(most);

/** The few menus that others' acts set apart. A cursor carries them, since they can change between two pages. */
export const standoutsSchema = z.object({
    /** First to last. */
    bestLiked: idHashes(MOST.bestLiked),
    likedByPeers: idHashes(MOST.likedByPeers),
    /** The first cards of Nearby's list, which the diner sees anyway. */
    topOfList: idHashes(MOST.topOfList),
});
export type Standouts = z.infer<typeof standoutsSchema>;

const likesOf = (place: Row): number => place.get(FACT.likeCount);
const idHashOf = (place: Row): number => place.get(FACT.idHash);

function byLikes(one: Row, other: Row): number {
    return likesOf(other) - likesOf(one) || idHashOf(one) - idHashOf(other);
}

/** A favourite is never suggested, so where the list puts it matters little. */
function listOrder({sort = 'distance', filters}: SuggestionRequest['search']): (one: Row, other: Row) => number {
    const rankOf = (place: Row): number =>
        RANK_BY[sort]({priceCents: comparedPriceCents(place, filters), likeCount: likesOf(place), isFavourite: false});
    return sort === 'distance'
        ? byDistanceThenId
        : (one, other) => rankOf(one) - rankOf(other) || byDistanceThenId(one, other);
}

export function findStandouts(listed: Row[], candidates: Row[], {history, search}: SuggestionRequest): Standouts {
    const liked = candidates.filter(place => likesOf(place) > 0);
    const likedByPeers = history.likedByPeers.length > 0 ? candidates.filter(amongIds(history.likedByPeers)) : [];
    return {
        bestLiked: firstInOrder(liked, MOST.bestLiked, byLikes).map(idHashOf),
        likedByPeers: firstInOrder(likedByPeers, MOST.likedByPeers, byDistanceThenId).map(idHashOf),
        topOfList: firstInOrder(listed, MOST.topOfList, listOrder(search)).map(idHashOf),
    };
}
