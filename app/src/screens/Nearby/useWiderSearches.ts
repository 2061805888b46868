import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import {onlyDiets, setCriteria, type Criteria} from '../../queries/search';
import {useSearchCounts} from '../../queries/searchCounts';
import {useCriteriaLabels, type Group} from './useCriteriaLabels';
import {useOtherDay} from './useOtherDay';

interface WiderSearch {
    /** With the number of menus that it gives. */
    label: string;
    onPress: () => void;
    dropsWish?: boolean;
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
    const diets = onlyDiets(filters);
    const answers = [
        useSearchCounts(search),
        useSearchCounts({...search, filters: diets}),
        useSearchCounts({...search, filters: {}}),
    ];
    const [filtered, dietsAlone, unfiltered] = answers.map(({counts, current}) => (current ? counts : undefined));
    const otherDay = useOtherDay(search, filtered?.days);
    if (!filtered || !dietsAlone || !unfiltered) {
        return undefined;
    }

    const offer = (label: string, count: number, changes: Partial<Criteria>): WiderSearch => ({
        label: t('filters.gives', {label, count}),
        onPress: () => setCriteria({radiusKm, filters, ...changes}),
        dropsWish: changes.filters && changes.filters.text !== filters.text,
    });
    const set = labels.setIn(filters);
    const namesIn = (group: Group): string =>
        set.flatMap(filter => (filter.group === group ? filter.label : [])).join(', ');
    const withoutLabels: Partial<Record<Group, string>> = {
        maxPrice: t('nearby.widerSearch.anyPrice'),
        readyWithin: t('nearby.widerSearch.anyTime'),
        diets: t('nearby.widerSearch.anyDiet'),
    };

    const oneChange = [
        ...nextUp(filtered.radiusKm, radiusKm).map(({choice, count}) =>
            offer(t('nearby.widerSearch.widen', {radius: labels.radius(choice)}), count, {radiusKm: choice}),
        ),
        ...nextUp(filtered.maxPrice, filters.maxPrice ?? Infinity).map(({choice, count}) =>
            offer(t('filters.upTo', {price: labels.euros(choice)}), count, {filters: {...filters, maxPrice: choice}}),
        ),
        ...(Object.entries(filtered.without) as [Group, number][]).map(([group, count]) =>
            offer(withoutLabels[group] ?? t('nearby.widerSearch.without', {names: namesIn(group)}), count, {
                filters: {...filters, [group]: undefined},
            }),
        ),
    ];
    const keepingDiets =
        diets.diets && dietsAlone.total > 0
            ? [offer(t('nearby.widerSearch.onlyDiets'), dietsAlone.total, {filters: diets})]
            : [];
    const noFilter =
        unfiltered.total > 0
            ? [offer(t('nearby.widerSearch.noFilter'), unfiltered.total, {filters: {}})]
            : nextUp(unfiltered.radiusKm, radiusKm).map(({choice, count}) =>
                  offer(t('nearby.widerSearch.widenNoFilter', {radius: labels.radius(choice)}), count, {
                      radiusKm: choice,
                      filters: {},
                  }),
              );
    const sameDay = [oneChange, keepingDiets].find(ways => ways.length > 0) ?? noFilter;
    if (!otherDay) {
        return sameDay;
    }
    // With nothing posted, another day is the likeliest way out.
    return unfiltered.total === 0 ? [otherDay, ...sameDay] : [...sameDay, otherDay];
}
