import type {Filters, Search} from '@dailymenu/core/api/nearby';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import {useMemo} from 'react';
import * as v from 'valibot';
import {useCentre} from '../services/centre';
import {useClock, useToday} from '../services/clock';
import {accountStore} from '../services/stores';

/** What the diner is looking for, wherever they are. */
export type Criteria = Pick<Search, 'radiusKm' | 'filters'>;

export const DEFAULT_CRITERIA: Criteria = {radiusKm: RADIUS_KM.default, filters: {}};

const filtersSchema = v.partial(
    v.object({
        cuisines: v.array(v.picklist(CUISINES)),
        dishTags: v.array(v.picklist(DISH_TAGS)),
        atmospheres: v.array(v.picklist(ATMOSPHERES)),
        maxPrice: v.nullable(v.number()),
        readyWithin: v.nullable(v.number()),
        mainOnly: v.boolean(),
        text: v.string(),
    }),
);
const savedSchema = v.object({radiusKm: v.number(), filters: filtersSchema, date: v.string()});

const useSavedCriteria = accountStore<Criteria & {date: string}>('wishes', savedSchema, {
    ...DEFAULT_CRITERIA,
    date: '',
});

/** Leaves out what restricts nothing, so that equal searches look alike. */
function withoutEmpty({text, mainOnly, ...groups}: Filters): Filters {
    const all = {...groups, text: text?.trim(), mainOnly: Boolean(mainOnly && groups.dishTags?.length)};
    return Object.fromEntries(
        Object.entries(all).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value || value === 0)),
    );
}

/** A budget and a diet outlast the day; a craving does not. */
function keptOvernight({maxPrice, dishTags, mainOnly}: Filters): Filters {
    return withoutEmpty({maxPrice, dishTags: dishTags?.filter(tag => tag === 'vegetarian'), mainOnly});
}

export function useCriteria(): Criteria {
    const {radiusKm, filters, date} = useSavedCriteria();
    const today = useToday();
    return useMemo(
        () => ({radiusKm, filters: date === today ? filters : keptOvernight(filters)}),
        [radiusKm, filters, date, today],
    );
}

export function setCriteria({radiusKm, filters}: Criteria): void {
    useSavedCriteria.setState({radiusKm, filters: withoutEmpty(filters), date: useClock.getState().today});
}

/** The query that the list, the map, Menu match and discovery share. Null until there is a centre. */
export function useSearch(): Search | null {
    const {lat, lon} = useCentre() ?? {};
    const criteria = useCriteria();
    return useMemo(
        () => (lat === undefined || lon === undefined ? null : {lat, lon, ...criteria}),
        [lat, lon, criteria],
    );
}
