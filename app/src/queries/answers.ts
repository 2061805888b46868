import {ApiError} from '../services/apiError';

/** The outermost objects that hold `field`, wherever they are in a cached answer. */
export function holding<Found>(field: keyof Found & string, answer: unknown): Found[] {
    if (typeof answer !== 'object' || answer === null) {
        return [];
    }
    const value = (answer as Found)[field];
    return value === undefined || value === null
        ? Object.values(answer).flatMap(part => holding<Found>(field, part))
        : [answer as Found];
}

/** The items of some pages. A restaurant comes twice when the list changes between two requests, and is kept once. */
export function distinctItems<Item extends {restaurant: {id: string}}>(pages: {items: Item[]}[] = []): Item[] {
    return [...new Map(pages.flatMap(page => page.items).map(item => [item.restaurant.id, item])).values()];
}

/** Null when the server knows no such thing: an answer, not a failure. A mangled id gets 422. */
export function unlessGone<Answer>(request: Promise<Answer>): Promise<Answer | null> {
    return request.catch(error => {
        if (error instanceof ApiError && [404, 422].includes(error.status)) {
            return null;
        }
        throw error;
    });
}
