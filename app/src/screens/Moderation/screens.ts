import {defineScreen} from '../../navigation/screen';

export const moderationScreens = {
    'Moderation/Queue': defineScreen({
        path: '/moderation',
        tab: 'profile',
        title: 'moderation.title',
        load: () => import('./Queue'),
    }),
};
