import type {Search} from '@dailymenu/core/api/nearby';
import {FILTERS} from '@dailymenu/core/filters';
import {useTotals} from '../../queries/searchCounts';

/**
 * Diets must all hold, and so must services. Once one is chosen, the server's count for another alone would promise
 * too much: this gives, by option, the menus with it as well. `total` is that of the search itself.
 */
export function useNarrowedCounts(
    search: Search | null,
    group: 'diets' | 'services',
    total: number | undefined,
): Record<string, number | undefined> {
    const chosen: (string | number)[] = search?.filters[group] ?? [];
    const others = chosen.length > 0 ? FILTERS[group].options.filter(value => !chosen.includes(value)) : [];
    const totals = useTotals(
        search ? others.map(value => ({...search, filters: {...search.filters, [group]: [...chosen, value]}})) : [],
    );
    return Object.fromEntries([
        ...chosen.map(value => [value, total]),
        ...others.map((value, index) => [value, totals[index]]),
    ]);
}
