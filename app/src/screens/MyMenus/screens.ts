import {defineScreen} from '../../navigation/screen';

export const myMenusScreens = {
    'MyMenus/Home': defineScreen({
        path: '/my-menus',
        tab: 'myMenus',
        title: 'common.tabs.myMenus',
        load: () => import('./Home'),
    }),
};
