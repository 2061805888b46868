import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';
import {useToday} from '../../services/clock';

/** Gives the text that stands in for a menu. `answered` is whether the server has said that there is none. */
export function useWhyNoMenu(): (restaurant: Restaurant, answered: boolean, date?: string) => string {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    return (restaurant, answered, date = today) => {
        const {claimed, closedUntil} = restaurant;
        if (claimed && !answered) {
            return t('detail.menuUnknown');
        }
        if (closedUntil && closedUntil > date) {
            return t('detail.closedUntil', {date: format.date(closedUntil)});
        }
        if (!servesLunchOn(restaurant, date, false)) {
            return t(date === today ? 'detail.closedToday' : 'detail.closedThatDay');
        }
        return t(claimed ? 'detail.notPosted' : 'detail.neverPosts');
    };
}
