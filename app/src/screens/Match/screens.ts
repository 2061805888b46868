import {defineScreen} from '../../navigation/screen';

export const matchScreens = {
    'Match/Deck': defineScreen({
        path: '/match',
        tab: 'match',
        title: 'common.tabs.match',
        load: () => import('./Deck'),
    }),
};
