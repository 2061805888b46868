import {defineScreen} from '../../navigation/screen';

const tab = 'profile';

export const profileScreens = {
    'Profile/Home': defineScreen({path: '/profile', tab, title: 'common.tabs.profile', load: () => import('./Home')}),
    'Profile/Name': defineScreen({path: '/profile/name', tab, title: 'signIn.name', load: () => import('./Name')}),
    'Profile/Notifications': defineScreen({
        path: '/profile/notifications',
        tab,
        title: 'notifications.title',
        load: () => import('./Notifications'),
    }),
    'Profile/QuietHours': defineScreen({
        path: '/profile/quiet-hours',
        tab,
        title: 'notifications.quiet.title',
        load: () => import('./QuietHours'),
    }),
    'Profile/Passkeys': defineScreen({
        path: '/profile/passkeys',
        tab,
        title: 'profile.passkeys.title',
        load: () => import('./Passkeys'),
    }),
    'Profile/About': defineScreen({path: '/about', tab, title: 'profile.about.title', load: () => import('./About')}),
};
