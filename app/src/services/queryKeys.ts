/** The starts of the query keys that more than one module knows. Each hook adds the rest of its own. */
export const KEYS = {
    nearby: ['nearby'],
    pins: ['pins'],
    pinMenus: ['pinMenus'],
    wishResults: ['wishResults'],
    discovery: ['discovery'],
    discovered: ['discovered'],
    tastes: ['tastes'],
    match: ['match'],
    restaurant: ['restaurant'],
    likes: ['likes'],
    favourites: ['favourites'],
    bookings: ['bookings'],
    invitations: ['invitations'],
    manager: ['manager'],
    me: ['me'],
};
