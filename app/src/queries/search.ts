import type {Filters, Search} from '@dailymenu/core/api/nearby';
import type {Position} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {LIST_ORDERS, type ListOrder} from '@dailymenu/core/searchChoices';
import {ATMOSPHERES, CUISINES, DIETS, DISH_TAGS, SERVICES} from '@dailymenu/core/vocabulary';
import {useMemo} from 'react';
import * as v from 'valibot';
import {currentCentre, useCentre} from '../services/centre';
import {useClock, useToday} from '../services/clock';
import {accountStore} from '../services/stores';

/** What the diner is looking for, wherever they are. */
export type Criteria = Pick<Search, 'radiusKm' | 'filters'>;

/** With no `sort`, the nearest come first. */
export type ListSearch = Search & {sort?: ListOrder};

export const DEFAULT_CRITERIA: Criteria = {radiusKm: RADIUS_KM.default, filters: {}};

const filtersSchema = v.partial(
    v.object({
        cuisines: v.array(v.picklist(CUISINES)),
        dishTags: v.array(v.picklist(DISH_TAGS)),
        atmospheres: v.array(v.picklist(ATMOSPHERES)),
        diets: v.array(v.picklist(DIETS)),
        dietsApart: v.boolean(),
        services: v.array(v.picklist(SERVICES)),
        maxPrice: v.nullable(v.number()),
        anyPrice: v.boolean(),
        readyWithin: v.nullable(v.number()),
        mainOnly: v.boolean(),
        text: v.string(),
    }),
);
const savedSchema = v.object({
    radiusKm: v.number(),
    filters: filtersSchema,
    sort: v.picklist(LIST_ORDERS),
    laterDay: v.nullable(v.string()),
    date: v.string(),
});

interface Choices extends Criteria {
    sort: ListOrder;
    /** The day that is searched, unless it is today. */
    laterDay: string | null;
    /** The day on which all this was chosen. */
    date: string;
}

const useChoices = accountStore<Choices>('wishes', savedSchema, {
    ...DEFAULT_CRITERIA,
    sort: 'distance',
    laterDay: null,
    date: '',
});

/** Leaves out what restricts nothing, so that equal searches look alike. */
function withoutEmpty({text, mainOnly, dietsApart, anyPrice, ...groups}: Filters): Filters {
    const all = {
        ...groups,
        text: text?.trim(),
        mainOnly: mainOnly && Boolean(groups.dishTags?.length),
        dietsApart: dietsApart && (groups.diets ?? []).length > 1,
        anyPrice: anyPrice && typeof groups.maxPrice === 'number',
    };
    return Object.fromEntries(
        Object.entries(all).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value || value === 0)),
    );
}

/** What is left once the filters are cleared: a diet goes only when the diner takes it off by name. */
export function onlyDiets({diets, dietsApart}: Filters): Filters {
    return withoutEmpty({diets, dietsApart});
}

/** A budget, a diet and a need outlast the day; a craving does not. */
function keptOvernight(filters: Filters): Filters {
    const {maxPrice, anyPrice, dishTags, mainOnly, services} = filters;
    return withoutEmpty({
        ...onlyDiets(filters),
        maxPrice,
        anyPrice,
        dishTags: dishTags?.filter(tag => tag === 'vegetarian'),
        mainOnly,
        services: services?.filter(service => service !== 'takeaway'),
    });
}

function choicesOn(today: string, choices: Choices): Choices {
    return choices.date === today
        ? choices
        : {...choices, date: today, filters: keptOvernight(choices.filters), laterDay: null};
}

function currentChoices(): Choices {
    return choicesOn(useClock.getState().today, useChoices.getState());
}

function useCurrentChoices(): Choices {
    const [today, choices] = [useToday(), useChoices()];
    return useMemo(() => choicesOn(today, choices), [today, choices]);
}

function change(changes: Partial<Choices>): void {
    useChoices.setState({...currentChoices(), ...changes});
}

function searchAround({lat, lon}: Position, {radiusKm, filters}: Criteria, laterDay: string | null): Search {
    return {lat, lon, radiusKm, filters, ...(laterDay && {date: laterDay})};
}

function inOrder(search: Search, sort: ListOrder): ListSearch {
    return sort === 'distance' ? search : {...search, sort};
}

export function useCriteria(): Criteria {
    const {radiusKm, filters} = useCurrentChoices();
    return useMemo(() => ({radiusKm, filters}), [radiusKm, filters]);
}

export function setCriteria({radiusKm, filters}: Criteria): void {
    change({radiusKm, filters: withoutEmpty(filters)});
}

/** The searched day, unless it is today. */
export function useLaterDay(): string | null {
    const today = useToday();
    return useChoices(choices => choicesOn(today, choices).laterDay);
}

export function setSearchDay(date: string): void {
    change({laterDay: date > useClock.getState().today ? date : null});
}

/** Apart from the search, so that another order draws no other cards for Menu match or discovery. */
export function useListOrder(): ListOrder {
    return useChoices(choices => choices.sort);
}

export function useListSearch(search: Search): ListSearch {
    const sort = useListOrder();
    return useMemo(() => inOrder(search, sort), [search, sort]);
}

export function setListOrder(sort: ListOrder): void {
    change({sort});
}

/**
 * The query that the list, the map, Menu match and discovery share. It has a `date` only for a later day than today.
 * Null until there is a centre.
 */
export function useSearch(): Search | null {
    const {lat, lon} = useCentre() ?? {};
    const criteria = useCriteria();
    const date = useLaterDay();
    return useMemo(
        () => (lat === undefined || lon === undefined ? null : searchAround({lat, lon}, criteria, date)),
        [lat, lon, criteria, date],
    );
}

/** The list's search, outside React. */
export function currentListSearch(): ListSearch | null {
    const [centre, choices] = [currentCentre(), currentChoices()];
    return centre && inOrder(searchAround(centre, choices, choices.laterDay), choices.sort);
}

/** The filters that an answer was really made for. */
export function useCorrectedFilters(filters: Filters, correctedText: string | undefined): Filters {
    return useMemo(() => (correctedText ? {...filters, text: correctedText} : filters), [filters, correctedText]);
}
