import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import type {Criteria} from '../../queries/search';
import {useSearchCounts} from '../../queries/searchCounts';
import {useCriteriaLabels, type Group} from './useCriteriaLabels';

interface WiderSearch {
    label: string;
    count: number;
    criteria: Criteria;
}

/** The smallest choice above the present one that has menus. */
function nextUp(counts: Record<string, number>, present: number): {choice: number; count: number}[] {
    return Object.entries(counts)
        .map(([choice, count]) => ({choice: Number(choice), count}))
        .filter(({choice}) => choice > present)
        .sort((one, other) => one.choice - other.choice)
        .slice(0, 1);
}

/** The smallest changes that give an empty search some menus. Undefined while they are being counted. */
export function useWiderSearches(search: Search): WiderSearch[] | undefined {
    const {t} = useTranslation();
    const labels = useCriteriaLabels();
    const {radiusKm, filters} = search;
    const filtered = useSearchCounts(search);
    const unfiltered = useSearchCounts({...search, filters: {}});
    if (!filtered.current || !filtered.counts || !unfiltered.current || !unfiltered.counts) {
        return undefined;
    }
    const set = labels.setIn(filters);
    const namesIn = (group: Group): string =>
        set.flatMap(filter => (filter.group === group ? filter.label : [])).join(', ');
    const limitless: Partial<Record<Group, string>> = {
        maxPrice: t('nearby.widerSearch.anyPrice'),
        readyWithin: t('nearby.widerSearch.anyTime'),
    };

    const oneChange = [
        ...nextUp(filtered.counts.radiusKm, radiusKm).map(({choice, count}) => ({
            label: t('nearby.widerSearch.widen', {radius: labels.radius(choice)}),
            count,
            criteria: {radiusKm: choice, filters},
        })),
        ...nextUp(filtered.counts.maxPrice, filters.maxPrice ?? Infinity).map(({choice, count}) => ({
            label: t('filters.upTo', {price: labels.euros(choice)}),
            count,
            criteria: {radiusKm, filters: {...filters, maxPrice: choice}},
        })),
        ...(Object.entries(filtered.counts.without) as [Group, number][]).map(([group, count]) => ({
            label: limitless[group] ?? t('nearby.widerSearch.without', {names: namesIn(group)}),
            count,
            criteria: {radiusKm, filters: {...filters, [group]: undefined}},
        })),
    ];
    if (oneChange.length > 0) {
        return oneChange;
    }
    if (unfiltered.counts.total > 0) {
        return [
            {
                label: t('nearby.widerSearch.noFilter'),
                count: unfiltered.counts.total,
                criteria: {radiusKm, filters: {}},
            },
        ];
    }
    return nextUp(unfiltered.counts.radiusKm, radiusKm).map(({choice, count}) => ({
        label: t('nearby.widerSearch.widenNoFilter', {radius: labels.radius(choice)}),
        count,
        criteria: {radiusKm: choice, filters: {}},
    }));
}
