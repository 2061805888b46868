import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useFormat} from '../../components/useFormat';
import type {Listing} from '../../queries/savedMenus';
import {useToday} from '../../services/clock';
import {useCriteriaLabels} from './useCriteriaLabels';

/** On a narrower screen, the time would take a second line. */
const ROOM_FOR_TIME = 350;

/** "42 menus within 2 km · 11:45", or the day that an old list is from. */
export function useSummary({radiusKm, date}: Search, listing: Listing | undefined): string {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    const wording = useWindowDimensions().width < ROOM_FOR_TIME ? 'short' : 'counted';
    const radius = useCriteriaLabels().radius(radiusKm);
    if (listing && listing.date !== (date ?? today)) {
        return t('nearby.summary.otherDay', {date: format.date(listing.date)});
    }
    return listing?.total === undefined
        ? t('nearby.summary.uncounted', {radius})
        : t(`nearby.summary.${wording}`, {count: listing.total, radius, time: listing.time});
}
