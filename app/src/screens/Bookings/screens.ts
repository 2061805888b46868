import {defineScreen} from '../../navigation/screen';

export const bookingsScreens = {
    'Bookings/Request': defineScreen<{restaurantId: string}>({
        path: '/book/:restaurantId',
        title: 'detail.book',
        load: () => import('./Request'),
    }),
    'Bookings/Mine': defineScreen({
        path: '/bookings',
        tab: 'myMenus',
        title: 'bookings.title',
        load: () => import('./Mine'),
    }),
};
