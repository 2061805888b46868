import {z} from 'zod';
import {MAX_PAGE_SIZE} from '../limits';
import {CUISINES} from '../vocabulary';
import type {EndpointTable} from './endpoint';
import {cursorField, idField, limitField, listOf, setField} from './fields';
import {menuSchema} from './menus';
import {idListField, nearbyItemSchema, searchAnswerFields, searchQuery, sortField} from './nearby';

const reasonSchema = z.discriminatedUnion('kind', [
    z
        .object({kind: z.literal('cuisine'), cuisine: z.enum(CUISINES)})
        .describe('The caller named this cuisine, or has favourited, liked or booked a place of it'),
    z
        .object({
            kind: z.literal('dish'),
            dish: z.string(),
            likedDish: z.string(),
            likedAt: z.object({id: z.string(), name: z.string()}),
        })
        .describe('Its main course `dish` is of the same kind as one on a menu that the caller liked elsewhere'),
    z
        .object({kind: z.literal('onlyCuisine'), cuisine: z.enum(CUISINES)})
        .describe('Of five menus or more in the radius that day, no other has this cuisine'),
    z
        .object({kind: z.literal('goodValue'), cheaperThanPercent: z.number()})
        .describe('That share of the other menus in the radius, 75% or more, have a higher price'),
    z
        .object({kind: z.literal('sharedFavourites')})
        .describe('Five people or more who share a favourite with the caller have favourited it, or liked its menus'),
    z.object({kind: z.literal('postsRegularly')}).describe('It has no menu that day, but often posts one'),
    z.object({kind: z.literal('new')}).describe('Its manager added it in the last seven days'),
    z.object({kind: z.literal('mostLiked')}).describe('No other menu in the radius has as many likes today'),
    z.object({kind: z.literal('different')}).describe('The caller likes some cuisines, and none of these'),
    z.object({kind: z.literal('closeBy')}).describe("At most five minutes' walk away"),
    z.object({kind: z.literal('unopened')}).describe('The caller has never opened it'),
]);
export type Reason = z.infer<typeof reasonSchema>;

const placeSchema = nearbyItemSchema.extend({menu: menuSchema.nullable()});
const suggestionSchema = placeSchema.extend({reason: reasonSchema});

const discoveredPageSchema = listOf(placeSchema).extend({date: z.string()});
export type DiscoveredPage = z.infer<typeof discoveredPageSchema>;

const discoveryPageSchema = listOf(suggestionSchema).extend({
    ...searchAnswerFields,
    total: z.number().describe('The suggestions on all pages, under the filters'),
    progress: z.object({
        places: z
            .number()
            .describe("Active restaurants in the radius, whatever the filters, but the caller's own and dismissed"),
        discovered: z.number().describe('Those of them that the caller has opened or favourited'),
    }),
    askTastes: z.boolean().describe('The caller has neither named cuisines nor skipped the question'),
    widerRadiusKm: z
        .number()
        .nullable()
        .describe('When `total` is 0, the nearest radius on offer that has suggestions'),
});
export type DiscoveryPage = z.infer<typeof discoveryPageSchema>;

export const tastesSchema = z.object({cuisines: setField(CUISINES)});

const oneRestaurant = z.object({restaurantId: idField});

export const discoveryEndpoints = {
    'GET /discover': {
        summary: 'New for you: restaurants around a centre that the caller has never opened, best first',
        query: searchQuery.extend({
            sort: sortField.describe("The order of Nearby's list, whose first cards the first suggestions avoid"),
            limit: limitField(10),
            cursor: cursorField,
            only: idListField(MAX_PAGE_SIZE)
                .optional()
                .describe('JSON: ids. In place of a page, the items are those of them that are still suggestions'),
        }),
        response: discoveryPageSchema,
    },
    'GET /discovered': {
        summary: 'The restaurants around a centre that the caller has opened or favourited, latest first',
        query: searchQuery.omit({filters: true}).extend({limit: limitField(30), cursor: cursorField}),
        response: discoveredPageSchema,
    },
    'POST /discover/shown': {
        summary: 'Record suggestions that were on screen. From the next day, those that were ignored rest',
        body: z.object({restaurantIds: z.array(idField).max(MAX_PAGE_SIZE)}),
    },
    'GET /me/tastes': {summary: 'The cuisines that the caller has named', response: tastesSchema},
    'PUT /me/tastes': {summary: 'Name the cuisines that the caller likes. None skips the question', body: tastesSchema},
    'POST /views': {summary: "Record that a restaurant's Detail was displayed", body: oneRestaurant},
    'PUT /dismissals/:restaurantId': {summary: 'Not interested: stop suggesting a restaurant', params: oneRestaurant},
    'DELETE /dismissals/:restaurantId': {summary: 'Undo a dismissal', params: oneRestaurant},
    'GET /me/discovery-history/today': {
        summary: 'Ids of the restaurants that the caller has opened, dismissed or favourited today, on any device',
        response: listOf(z.string()),
    },
    'DELETE /me/discovery-history': {
        summary: 'Forget what the caller has opened, dismissed and been shown, and the cuisines that they named',
    },
} satisfies EndpointTable;
