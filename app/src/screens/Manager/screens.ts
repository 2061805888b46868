import {defineScreen} from '../../navigation/screen';

export const managerScreens = {
    'Manager/Dashboard': defineScreen({
        path: '/manager',
        tab: 'profile',
        title: 'manager.title',
        load: () => import('./Dashboard'),
    }),
    'Manager/Requests': defineScreen({
        path: '/manager/bookings',
        tab: 'profile',
        title: 'manager.requests.title',
        load: () => import('./Requests'),
    }),
    'Manager/NewRestaurant': defineScreen({
        path: '/manager/restaurants/new',
        tab: 'profile',
        title: 'manager.restaurant.newTitle',
        load: () => import('./Restaurant/New'),
    }),
    'Manager/Restaurant': defineScreen<{id: string}>({
        path: '/manager/restaurants/:id',
        tab: 'profile',
        title: 'manager.restaurant.editTitle',
        load: () => import('./Restaurant/Edit'),
    }),
    'Manager/Menu': defineScreen<{restaurantId: string}>({
        path: '/manager/restaurants/:restaurantId/menu',
        tab: 'profile',
        title: 'manager.menu.title',
        load: () => import('./Menu/Editor'),
    }),
};
