import {defineScreen} from '../../navigation/screen';

export const nearbyScreens = {
    'Nearby/List': defineScreen({
        path: '/',
        tab: 'nearby',
        title: 'common.tabs.nearby',
        topBar: false,
        load: () => import('./List'),
    }),
    'Nearby/Filters': defineScreen<{focus?: 'wish'}>({
        path: '/filters',
        title: 'filters.title',
        load: () => import('./Filters'),
    }),
};
