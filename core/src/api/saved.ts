import {z} from 'zod';
import type {EndpointTable} from './endpoint';
import {idField, listOf, pageQuery} from './fields';
import {menuSchema} from './menus';
import {restaurantSchema, restaurantWithMenuSchema} from './restaurants';

const restaurantParams = z.object({restaurantId: idField});

export const savedEndpoints = {
    'PUT /favourites/:restaurantId': {summary: 'Add a favourite', params: restaurantParams},
    'DELETE /favourites/:restaurantId': {summary: 'Remove a favourite', params: restaurantParams},
    'GET /me/favourites': {
        summary: "Favourites, latest first, each with today's menu",
        query: pageQuery,
        response: listOf(restaurantWithMenuSchema).extend({
            date: z.string(),
            closed: z
                .array(restaurantSchema.pick({id: true, name: true}))
                .describe("This page's favourites that have closed, which are not among its items"),
        }),
    },
    'GET /me/favourite-ids': {
        summary: 'The ids of all favourite restaurants, to mark them in any list',
        response: listOf(z.string()),
    },
    'GET /me/likes': {
        summary: 'Liked menus, latest first',
        query: pageQuery,
        response: listOf(z.object({restaurant: restaurantSchema, menu: menuSchema})),
    },
    'GET /me/like-ids': {
        summary: 'The ids of all liked menus, to mark them in any list',
        response: listOf(z.string()),
    },
} satisfies EndpointTable;
