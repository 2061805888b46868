import {z} from 'zod';
import {
    COUNTED_FILTER_NAMES,
    FILTER_NAMES,
    FILTERS,
    type CountedFilterName,
    type FilterName,
    type Filters,
} from '../filters';
import {MAX_LENGTH, RADIUS_KM} from '../limits';
import {LIST_ORDERS, MAX_MAP_ZOOM, MENU_MATCH_CARDS, REGULAR_POSTING, SEARCH_DAYS_AHEAD} from '../searchChoices';
import {because} from '../validation';
import type {EndpointTable} from './endpoint';
import {
    cursorField,
    dateField,
    idField,
    latField,
    limitField,
    listOf,
    lonField,
    priceField,
    queryNumber,
    setField,
    textField,
} from './fields';
import {menuSchema} from './menus';
import {restaurantSchema} from './restaurants';

export type {Filters};

/** The other filters take a set of their options. */
const SINGLE_VALUE_FIELDS: Partial<Record<FilterName, z.ZodType>> = {
    maxPrice: priceField.nullable(),
    readyWithin: z.number().int().min(1).max(600).nullable(),
    text: textField(0, MAX_LENGTH.wish),
};

const filterFields = FILTER_NAMES.flatMap((name): [string, z.ZodType][] => {
    const {options, switchName} = FILTERS[name];
    const field = SINGLE_VALUE_FIELDS[name] ?? setField(options as [string]);
    return switchName
        ? [
              [name, field],
              [switchName, z.boolean()],
          ]
        : [[name, field]];
});
const filtersSchema: z.ZodType<Filters> = z.strictObject(Object.fromEntries(filterFields)).partial();

/** Many clients write an unset key as null. */
function withoutNull(_key: string, value: unknown): unknown {
    return value ?? undefined;
}

const jsonField = z.string().transform((json, context): unknown => {
    try {
        // A reviver makes parsing several times slower.
        return JSON.parse(json || '{}', json.includes('null') ? withoutNull : undefined);
    } catch {
        context.issues.push({code: 'custom', input: json, message: because('validation.json').error});
        return z.NEVER;
    }
});

/** Restaurant ids in a query string, as a JSON array. */
export function idListField(most: number): z.ZodType<string[], string> {
    return jsonField.pipe(z.array(idField).max(most));
}

/** Where to look and what for: the part that the list, the map, Menu match and discovery share. */
export const searchQuery = z.object({
    lat: queryNumber(latField),
    lon: queryNumber(lonField),
    radiusKm: queryNumber(z.number().min(RADIUS_KM.min).max(RADIUS_KM.max)).default(RADIUS_KM.default),
    date: dateField.optional().describe(`From today, which is the default, to ${SEARCH_DAYS_AHEAD} days ahead`),
    filters: jsonField
        .pipe(filtersSchema)
        .default({})
        .describe(`JSON with any of ${filterFields.map(([key]) => key).join(', ')}`),
});
export type Search = z.infer<typeof searchQuery>;

/** What every answer to a search starts with. */
export const searchAnswerFields = {
    date: z.string(),
    correctedText: z
        .string()
        .optional()
        .describe('Given when nothing around answered the wish as it was typed: the answer is for this text'),
};

export const nearbyItemSchema = z.object({
    restaurant: restaurantSchema,
    menu: menuSchema,
    distanceM: z.number(),
    walkMinutes: z.number(),
});
export type NearbyItem = z.infer<typeof nearbyItemSchema>;

/** Zeros are left out. */
const countByValue = z.record(z.string(), z.number());
const countFields = Object.fromEntries(COUNTED_FILTER_NAMES.map(name => [name, countByValue]));
const countsSchema = z
    .object(countFields as Record<CountedFilterName, typeof countByValue>)
    .describe('The total with that group set to that value alone; zeros are left out');
export type Counts = z.infer<typeof countsSchema>;

const menuListSchema = listOf(nearbyItemSchema).extend({...searchAnswerFields, total: z.number()});
const nearbyPageSchema = menuListSchema.extend({counts: countsSchema});
export type NearbyPage = z.infer<typeof nearbyPageSchema>;

const alternativesSchema = z.object({
    ...searchAnswerFields,
    days: z.record(z.string(), z.number()).describe('The total on each date that can be searched, zeros included'),
    radiusKm: countByValue.describe('The total at each radius on offer, under the same filters'),
    maxPrice: countByValue.describe('The total at each budget on offer, under the other filters'),
    without: countByValue.describe('For each filter group that is set, the total without it'),
    unfiltered: z.number().describe('The total in this radius with no filter'),
});
export type Alternatives = z.infer<typeof alternativesSchema>;

const pinSchema = z.object({
    lat: z.number(),
    lon: z.number(),
    count: z.number(),
    price: z.number().describe('The lowest, in a cluster. With `anyPrice`, formulas and mains count'),
    restaurantIds: z.array(z.string()).describe('Given for one menu, or for a cluster that no zoom splits'),
    expansionZoom: z.number().nullable().describe('The zoom at which a cluster splits'),
});
export type Pin = z.infer<typeof pinSchema>;

const boundsSchema = z.object({west: z.number(), south: z.number(), east: z.number(), north: z.number()});
export type Bounds = z.infer<typeof boundsSchema>;

const pinsQuery = searchQuery.extend({
    zoom: queryNumber(z.number().int().min(0).max(MAX_MAP_ZOOM)),
    west: queryNumber(lonField).default(-180),
    south: queryNumber(latField).default(-90),
    east: queryNumber(lonField).default(180),
    north: queryNumber(latField).default(90),
});

const pageFields = {limit: limitField(30), cursor: cursorField};
export const sortField = z
    .enum(LIST_ORDERS)
    .default('distance')
    .describe("Nearest, cheapest, most liked or the caller's favourites first; then by distance");

const foundRestaurantSchema = nearbyItemSchema.extend({
    menu: menuSchema.nullable(),
    postsRegularly: z
        .boolean()
        .describe(`It had a menu on ${REGULAR_POSTING.menus} or more of the ${REGULAR_POSTING.days} days before today`),
});

export const nearbyEndpoints = {
    'GET /restaurants/nearby': {
        summary: "A day's menus around a centre; a cursor from another day gets 409",
        query: searchQuery.extend({sort: sortField, ...pageFields}),
        response: nearbyPageSchema,
    },
    'GET /restaurants/nearby/alternatives': {
        summary: 'What another day, another radius, another budget or one filter less would give',
        query: searchQuery,
        response: alternativesSchema,
    },
    'GET /restaurants/nearby/pins': {
        summary: 'The whole matching set as map pins, clustered for a zoom level',
        query: pinsQuery,
        response: listOf(pinSchema).extend({
            ...searchAnswerFields,
            total: z.number(),
            bounds: boundsSchema.nullable().describe('Around the whole matching set, in view or not'),
        }),
    },
    'GET /restaurants/nearby/pins/menus': {
        summary: 'The menus that one pin stands for. Give the parameters that gave the pin, and its position',
        query: pinsQuery.extend({
            pinLat: queryNumber(latField),
            pinLon: queryNumber(lonField),
            sort: sortField,
            ...pageFields,
        }),
        response: menuListSchema,
    },
    'GET /restaurants/nearby/match': {
        summary: 'Up to five matching menus, drawn at random',
        query: searchQuery.extend({
            exclude: idListField(MENU_MATCH_CARDS).default([]).describe('JSON: the ids of the previous draw'),
            only: idListField(MENU_MATCH_CARDS)
                .optional()
                .describe('JSON: ids. Nothing is drawn, and the items are those of them that still match'),
        }),
        response: menuListSchema,
    },
    'GET /restaurants/search': {
        summary: 'Restaurants around a centre, with a menu that day or not: regular posters first, then by distance',
        query: searchQuery.extend({
            q: textField(0, MAX_LENGTH.wish).optional().describe('A name or a wish, in place of `filters.text`'),
            withoutMenu: z.stringbool().default(false).describe('Leaves out those that have a menu that day'),
            ...pageFields,
        }),
        response: listOf(foundRestaurantSchema).extend({...searchAnswerFields, total: z.number()}),
    },
} satisfies EndpointTable;
