import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';
import {useSearchCounts} from '../../queries/searchCounts';

/** Why a search has no menu: its filters, or that none was posted, which `noneToday` words for today. */
export function useEmptyTitle(search: Search, noneToday?: string): string {
    const {t} = useTranslation();
    const format = useFormat();
    const {counts, current} = useSearchCounts(search);
    // Until the count is in, only the first is sure to be true.
    const isFiltered = current ? Boolean(counts?.unfiltered) : Object.keys(search.filters).length > 0;
    if (isFiltered) {
        return t('nearby.empty.filtered');
    }
    return search.date
        ? t('nearby.empty.thatDay', {date: format.date(search.date)})
        : (noneToday ?? t('nearby.empty.title'));
}
