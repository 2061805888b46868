import {ANYONE, maySee} from '@dailymenu/core/visibility';
import {createHmac} from 'node:crypto';
import {digest} from '../tokens';
import type {RestaurantRow} from './tables';

/** The same for the same file, so that a restaurant never shows a picture twice. The file is not kept. */
export function photoIdOf(restaurantId: string, upload: Buffer): string {
    return createHmac('sha256', restaurantId).update(upload).digest('base64url');
}

/**
 * A picture is fetched with no token, so its URL is its permission. The public name works while the restaurant is
 * visible. The id, which cannot be worked out from it, always works, and is given only with a hidden or closed
 * restaurant: to its owner and the moderators.
 */
export function publicNameOf(photoId: string): string {
    return digest(photoId);
}

export function photoUrlsOf(restaurant: RestaurantRow): string[] {
    return restaurant.photoIds.map(id => `/photos/${maySee(ANYONE, restaurant) ? publicNameOf(id) : id}`);
}
