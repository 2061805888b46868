import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import {setSearchDay} from '../../queries/search';
import {useToday} from '../../services/clock';
import {useDayName} from './useDayName';

/** "Tomorrow: 12 menus": the next day that has some, or else the first. */
export function useOtherDay(
    search: Search,
    days: Record<string, number> = {},
): {label: string; onPress: () => void} | undefined {
    const {t} = useTranslation();
    const nameOf = useDayName();
    const today = useToday();
    const searched = search.date ?? today;
    const dates = Object.keys(days)
        .filter(date => days[date] && date !== searched)
        .sort();
    const date = dates.find(other => other > searched) ?? dates[0];
    return date
        ? {label: t('filters.gives', {label: nameOf(date), count: days[date]}), onPress: () => setSearchDay(date)}
        : undefined;
}
