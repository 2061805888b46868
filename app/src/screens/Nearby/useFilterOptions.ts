import type {Filters, Search} from '@dailymenu/core/api/nearby';
import {FILTERS} from '@dailymenu/core/filters';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toggled} from '../../components/forms/toggled';
import {countSaved, useSearchCounts, type SearchCounts} from '../../queries/searchCounts';
import {commonest} from './commonest';
import type {Option} from './FilterGroup';
import {useNarrowedCounts} from './useNarrowedCounts';

type SetGroup = 'diets' | 'dishTags' | 'services' | 'atmospheres' | 'cuisines';
type ValueOf<Group extends SetGroup> = NonNullable<Filters[Group]>[number];

interface FilterOptions {
    counts: SearchCounts | undefined;
    /** The counts are still those of the search before. */
    counting: boolean;
    several<Group extends SetGroup>(
        group: Group,
        describe: (value: ValueOf<Group>) => Pick<Option, 'label' | 'icon' | 'rare'>,
    ): Option[];
    limits(group: 'maxPrice' | 'readyWithin', labelOf: (choice: number) => string): Option[];
}

/** The chips of Filters, each with the menus that it gives. */
export function useFilterOptions(
    search: Search | null,
    filters: Filters,
    change: (changes: Filters) => void,
): FilterOptions {
    const {t} = useTranslation();
    const {counts, current} = useSearchCounts(search);
    const chosenIn = (group: SetGroup, from = filters): string[] => from[group] ?? [];

    // What is folded is settled as the screen opens, from the saved menus if there are any, so that no chip moves later.
    const [opening] = useState(() => ({search, filters, saved: search && countSaved(search)}));
    const askedAtOpening = useSearchCounts(opening.saved?.total ? null : opening.search);
    const openingCounts = askedAtOpening.counts ?? opening.saved;

    const narrowed = {
        ...useNarrowedCounts(search, 'diets', counts?.total),
        ...useNarrowedCounts(search, 'services', counts?.total),
    };

    return {
        counts,
        counting: !current || Object.values(narrowed).includes(undefined),
        several(group, describe) {
            const values = FILTERS[group].options as ValueOf<typeof group>[];
            const chosen = chosenIn(group);
            const inSight = [
                ...commonest(values, value => openingCounts?.[group][value]),
                ...chosenIn(group, opening.filters),
            ];
            return values.map(value => ({
                rare: !inSight.includes(value),
                ...describe(value),
                selected: chosen.includes(value),
                count: counts && (narrowed[value] ?? counts[group][value] ?? 0),
                onPress: () => change({[group]: toggled(chosen, value)}),
            }));
        },
        limits: (group, labelOf) =>
            [null, ...(FILTERS[group].options as number[])].map(choice => ({
                label: choice === null ? t('filters.noLimit') : labelOf(choice),
                selected: choice === (filters[group] ?? null),
                count:
                    counts &&
                    (choice === null ? (counts.without[group] ?? counts.total) : (counts[group][choice] ?? 0)),
                onPress: () => change({[group]: choice}),
            })),
    };
}
