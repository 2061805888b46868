import {partialMatchKey, type InfiniteData, type QueryKey} from '@tanstack/react-query';
import {ApiError} from '../services/apiError';
import {queryClient} from '../services/queryClient';

interface Answer {
    queryKey: QueryKey;
    /** The pages that have just been read. Any other query's answer counts as one. */
    pages: (object | null)[];
    /** When the request set out, by `nextSequence`. */
    askedAt: number;
}

let sequence = 0;

/** Rises at each call. It tells which of two events came first, which a clock that can be set does not. */
export function nextSequence(): number {
    return ++sequence;
}

/** Calls back with each answer from the server to the queries that start with one of `keys`, before it is shown. */
export function watchAnswers(keys: QueryKey[], onAnswer: (answer: Answer) => void): void {
    const askedAt = new WeakMap<object, number>();
    queryClient.getQueryCache().subscribe(event => {
        if (event.type !== 'updated' || !keys.some(key => partialMatchKey(event.query.queryKey, key))) {
            return;
        }
        const {query, action} = event;
        if (action.type === 'fetch') {
            askedAt.set(query, nextSequence());
        } else if (action.type === 'success' && !action.manual) {
            const all = (action.data as InfiniteData<object> | null)?.pages ?? [action.data as object | null];
            const pages = query.state.fetchMeta?.fetchMore ? all.slice(-1) : all;
            onAnswer({queryKey: query.queryKey, pages, askedAt: askedAt.get(query) ?? 0});
        }
    });
}

/** The outermost objects that hold `field`, wherever they are in a cached answer. */
export function objectsWith<Found>(field: keyof Found & string, answer: unknown): Found[] {
    if (typeof answer !== 'object' || answer === null) {
        return [];
    }
    const value = (answer as Found)[field];
    return value === undefined || value === null
        ? Object.values(answer).flatMap(part => objectsWith<Found>(field, part))
        : [answer as Found];
}

/** The items of some pages. A restaurant comes twice when the list changes between two requests, and is kept once. */
export function distinctItems<Item extends {restaurant: {id: string}}>(pages: {items: Item[]}[] = []): Item[] {
    return [...new Map(pages.flatMap(page => page.items).map(item => [item.restaurant.id, item])).values()];
}

/** Null when the server knows no such thing: an answer, not a failure. A mangled id gets 422. */
export function unlessGone<Found>(request: Promise<Found>): Promise<Found | null> {
    return request.catch(error => {
        if (error instanceof ApiError && [404, 422].includes(error.status)) {
            return null;
        }
        throw error;
    });
}

export const idOf = (card: {restaurant: {id: string}}): string => card.restaurant.id;

/** The cards of the restaurants in `order`, in that order. */
export function inOrder<Item extends {restaurant: {id: string}}>(order: string[], items: Item[]): Item[] {
    const byId = new Map(items.map(item => [idOf(item), item]));
    return order.flatMap(id => byId.get(id) ?? []);
}
