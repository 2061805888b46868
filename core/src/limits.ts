export const RADIUS_KM = {min: 0.5, default: 2, max: 10} as const;
export const MAX_PRICE_EUROS = 500;
export const MAX_COURSES = 30;
export const MAX_MENU_DAYS_AHEAD = 366;
/** As far as a table can be booked, since a menu opens a closed day. */
export const UPCOMING_MENU_DAYS = 14;
export const MAX_PAGE_SIZE = 100;
export const PAST_MENUS_SHOWN = 7;
export const PHOTO_LIMITS = {count: 6, bytes: 10 * 1024 * 1024, pixels: 50_000_000} as const;
/** What one account may add in a day. */
export const DAILY_QUOTAS = {restaurants: 20, photos: 60, claims: 10} as const;

export const MAX_LENGTH = {
    email: 254,
    displayName: 50,
    restaurantName: 80,
    address: 200,
    courseName: 120,
    wish: 80,
    note: 200,
    reason: 500,
} as const;
