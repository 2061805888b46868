import type {UserRow} from '../accounts/tables';
import type {MenuRow} from '../menus/tables';
import type {RestaurantRow} from './tables';

export type Viewer = Pick<UserRow, 'id' | 'roles'>;

/** What diners' lists, link pages and pushes show is the same for everybody, the owner included. */
export const ANYONE = null;

/** The one rule of visibility: drafts, and hidden or closed content, reach their owner and moderators only. */
export function maySee(
    viewer: Viewer | typeof ANYONE,
    restaurant: Pick<RestaurantRow, 'ownerId' | 'hidden' | 'closed'>,
    menu?: Pick<MenuRow, 'published' | 'hidden'>,
): boolean {
    const isPublic = !restaurant.hidden && !restaurant.closed && (!menu || (menu.published && !menu.hidden));
    return isPublic || (viewer !== ANYONE && (viewer.id === restaurant.ownerId || viewer.roles.includes('moderator')));
}
