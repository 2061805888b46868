import type {Menu} from './api/menus';
import type {Restaurant} from './api/restaurants';
import type {Role} from './vocabulary';

export interface Viewer {
    id: string;
    roles: Role[];
}

/** What diners' lists, link pages and pushes show is the same for everybody, the owner included. */
export const ANYONE = null;

/** The stored flags of a menu that is on show wherever its restaurant is. */
export const MENU_ON_SHOW = {published: true, hidden: false};

// The database stores flags, and the API gives a status.
type MenuState = typeof MENU_ON_SHOW | Pick<Menu, 'status'>;
type RestaurantState = Pick<Restaurant, 'ownerId' | 'closed'> & ({hidden: boolean} | Pick<Restaurant, 'status'>);

export function menuStatus(menu: MenuState): Menu['status'] {
    if ('status' in menu) {
        return menu.status;
    }
    return menu.hidden ? 'hidden' : menu.published ? 'published' : 'draft';
}

export function isPublic(restaurant: RestaurantState, menu?: MenuState): boolean {
    const isHidden = 'status' in restaurant ? restaurant.status === 'hidden' : restaurant.hidden;
    return !isHidden && !restaurant.closed && (!menu || menuStatus(menu) === 'published');
}

/** The one rule of visibility: drafts, and hidden or closed content, reach their owner and moderators only. */
export function maySee(viewer: Viewer | typeof ANYONE, restaurant: RestaurantState, menu?: MenuState): boolean {
    return (
        isPublic(restaurant, menu) ||
        (viewer !== ANYONE && (viewer.id === restaurant.ownerId || viewer.roles.includes('moderator')))
    );
}

/** To those who have a table or a lunch there, a closed restaurant keeps its name, and a hidden one does not. */
export function mayBeNamed(restaurant: RestaurantState): boolean {
    return isPublic({...restaurant, closed: false});
}

/** An owner who has left the manager's role keeps the restaurant, but no longer acts for it. */
export function manages(user: Viewer, restaurant: Pick<Restaurant, 'ownerId'>): boolean {
    return restaurant.ownerId === user.id && user.roles.includes('manager');
}
