import {defineScreen} from '../../navigation/screen';

export const nearbyScreens = {
    'Nearby/List': defineScreen({path: '/', tab: 'nearby', title: 'common.tabs.nearby', load: () => import('./List')}),
};
