export const RADIUS_CHOICES_KM = [0.5, 1, 2, 3, 5, 10] as const;
export const BUDGET_CHOICES_EUROS = [10, 12, 15, 18, 20, 25, 30] as const;
export const MENU_MATCH_CARDS = 5;
export const MAX_MAP_ZOOM = 20;
export const SEARCH_DAYS_AHEAD = 7;
export const LIST_ORDERS = ['distance', 'price', 'likes', 'favourites'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];
/** A restaurant posts regularly when it had a menu on so many of the days before today. */
export const REGULAR_POSTING = {menus: 3, days: 14} as const;
