import {defineScreen} from '../../navigation/screen';

export const sharingScreens = {
    'Sharing/Invite': defineScreen<{restaurantId: string}>({
        path: '/invite/:restaurantId',
        title: 'sharing.invite',
        load: () => import('./Invite'),
    }),
    'Sharing/Invitation': defineScreen<{token: string}>({
        path: '/i/:token',
        title: 'sharing.title',
        load: () => import('./Invitation'),
    }),
    'Sharing/Change': defineScreen<{token: string}>({
        path: '/change-lunch/:token',
        title: 'sharing.change.title',
        load: () => import('./Change'),
    }),
};
