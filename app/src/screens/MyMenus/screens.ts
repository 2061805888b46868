import {defineScreen} from '../../navigation/screen';

export const myMenusScreens = {
    'MyMenus/Home': defineScreen({
        path: '/my-menus',
        tab: 'myMenus',
        title: 'common.tabs.myMenus',
        load: () => import('./Home'),
    }),
    'MyMenus/Favourites': defineScreen({
        path: '/favourites',
        tab: 'myMenus',
        title: 'myMenus.favourites',
        load: () => import('./Favourites'),
    }),
    'MyMenus/Likes': defineScreen({
        path: '/likes',
        tab: 'myMenus',
        title: 'myMenus.likes',
        load: () => import('./Likes'),
    }),
};
