import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';
import type {Listing} from '../../queries/savedMenus';
import {useToday} from '../../services/clock';
import {useCriteriaLabels} from './useCriteriaLabels';

/** "42 menus within 2 km · 11:45", or the day that an old list is from. */
export function useSummary(radiusKm: number, listing: Listing | undefined): string {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    const radius = useCriteriaLabels().radius(radiusKm);
    if (listing && listing.date !== today) {
        return t('nearby.summary.otherDay', {date: format.date(listing.date)});
    }
    return listing?.total === undefined
        ? t('nearby.summary.uncounted', {radius})
        : t('nearby.summary.counted', {count: listing.total, radius, time: listing.time});
}
