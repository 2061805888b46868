import {defineScreen} from '../../navigation/screen';

export const locationScreens = {
    'Location/Change': defineScreen({path: '/place', title: 'location.change.title', load: () => import('./Change')}),
};
