import {defineScreen} from '../../navigation/screen';

export const discoveryScreens = {
    'Discovery/All': defineScreen({path: '/new-for-you', title: 'discovery.title', load: () => import('./All')}),
};
