import {z} from 'zod';
import {MAX_PAGE_SIZE} from '../limits';
import {CUISINES} from '../vocabulary';
import type {EndpointTable} from './endpoint';
import {cursorField, idField, limitField, listOf} from './fields';
import {menuSchema} from './menus';
import {idListField, nearbyItemSchema, searchAnswerFields, searchQuery} from './nearby';

const reasonSchema = z.discriminatedUnion('kind', [
    z
        .object({kind: z.literal('cuisine'), cuisine: z.enum(CUISINES)})
        .describe('The caller has favourited, liked or booked a place of this cuisine'),
    z.object({kind: z.literal('new')}).describe('Its manager added it in the last seven days'),
    z.object({kind: z.literal('mostLiked')}).describe('No other menu in the radius has as many likes today'),
    z.object({kind: z.literal('different')}).describe('The caller likes some cuisines, and none of these'),
    z.object({kind: z.literal('closeBy')}).describe("At most five minutes' walk away"),
    z.object({kind: z.literal('unopened')}).describe('The caller has never opened it'),
]);
export type Reason = z.infer<typeof reasonSchema>;

const suggestionSchema = nearbyItemSchema.extend({menu: menuSchema.nullable(), reason: reasonSchema});

const discoveryPageSchema = listOf(suggestionSchema).extend({
    ...searchAnswerFields,
    total: z.number().describe('The suggestions on all pages, under the filters'),
    progress: z.object({
        places: z
            .number()
            .describe("Active restaurants in the radius, whatever the filters, but the caller's own and dismissed"),
        discovered: z.number().describe('Those of them that the caller has opened or favourited'),
    }),
    widerRadiusKm: z
        .number()
        .nullable()
        .describe('When `total` is 0, the nearest radius on offer that has suggestions'),
});
export type DiscoveryPage = z.infer<typeof discoveryPageSchema>;

const oneRestaurant = z.object({restaurantId: idField});

export const discoveryEndpoints = {
    'GET /discover': {
        summary: 'New for you: restaurants around a centre that the caller has never opened, best first',
        query: searchQuery.extend({
            limit: limitField(10),
            cursor: cursorField,
            only: idListField(MAX_PAGE_SIZE)
                .optional()
                .describe('JSON: ids. In place of a page, the items are those of them that are still suggestions'),
        }),
        response: discoveryPageSchema,
    },
    'POST /views': {summary: "Record that a restaurant's Detail was displayed", body: oneRestaurant},
    'PUT /dismissals/:restaurantId': {summary: 'Not interested: stop suggesting a restaurant', params: oneRestaurant},
    'DELETE /dismissals/:restaurantId': {summary: 'Undo a dismissal', params: oneRestaurant},
    'GET /me/discovery-history/today': {
        summary: 'Ids of the restaurants that the caller has opened, dismissed or favourited today, on any device',
        response: listOf(z.string()),
    },
    'DELETE /me/discovery-history': {summary: 'Forget what the caller has opened and dismissed'},
} satisfies EndpointTable;
