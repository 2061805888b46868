import {defineScreen} from '../../navigation/screen';

export const sharingScreens = {
    'Sharing/Invite': defineScreen<{restaurantId: string}>({
        path: '/invite/:restaurantId',
        title: 'sharing.invite',
        load: () => import('./Invite'),
    }),
};
