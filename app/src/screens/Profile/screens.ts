import {defineScreen} from '../../navigation/screen';

export const profileScreens = {
    'Profile/Home': defineScreen({
        path: '/profile',
        tab: 'profile',
        title: 'common.tabs.profile',
        load: () => import('./Home'),
    }),
};
