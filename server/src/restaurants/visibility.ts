import type {UserRow} from '../accounts/tables';
import type {MenuRow} from '../menus/tables';
import type {RestaurantRow} from './tables';

export type Viewer = Pick<UserRow, 'id' | 'roles'>;

/** What diners' lists, link pages and pushes show is the same for everybody, the owner included. */
export const ANYONE = null;

/** The flags of a menu that is on show wherever its restaurant is. */
const MENU_ON_SHOW = {published: true, hidden: false} satisfies Partial<MenuRow>;
const MENU_FLAGS = Object.keys(MENU_ON_SHOW) as (keyof typeof MENU_ON_SHOW)[];

/** The one rule of visibility: drafts, and hidden or closed content, reach their owner and moderators only. */
export function maySee(
    viewer: Viewer | typeof ANYONE,
    restaurant: Pick<RestaurantRow, 'ownerId' | 'hidden' | 'closed'>,
    menu?: Pick<MenuRow, keyof typeof MENU_ON_SHOW>,
): boolean {
    const isOnShow = !menu || MENU_FLAGS.every(flag => Boolean(menu[flag]) === MENU_ON_SHOW[flag]);
    const isPublic = !restaurant.hidden && !restaurant.closed && isOnShow;
    return isPublic || (viewer !== ANYONE && (viewer.id === restaurant.ownerId || viewer.roles.includes('moderator')));
}

/** The menu's part of that rule as an SQL condition on `menus`, for a query that cannot sift its rows afterwards. */
export const MENU_IS_ON_SHOW = MENU_FLAGS.map(flag => `menus.${flag} = ${MENU_ON_SHOW[flag]}`).join(' AND ');
