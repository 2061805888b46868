import type {ReportInput} from '@dailymenu/core/api/moderation';
import {defineScreen} from '../../navigation/screen';

export const restaurantScreens = {
    'Restaurant/Detail': defineScreen<{id: string}>({
        path: '/r/:id',
        title: 'detail.title',
        load: () => import('./Detail'),
    }),
    'Restaurant/Report': defineScreen<Omit<ReportInput, 'reason'>>({
        path: '/report/:targetType/:targetId',
        title: 'detail.report.title',
        load: () => import('./Report'),
    }),
};
