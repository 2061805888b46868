import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {latField, listOf, lonField, queryNumber, textField} from './fields';

const placeSchema = z.object({
    label: z.string(),
    kind: z.enum(['town', 'district', 'station', 'street', 'address']),
    city: z.string(),
    postcode: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    locatedThrough: z
        .string()
        .optional()
        .describe('For a village with no position yet: the town whose position is given'),
});
export type Place = z.infer<typeof placeSchema>;

const placeQuerySchema = z.object({
    q: textField(1, MAX_LENGTH.address),
    lat: queryNumber(latField).optional(),
    lon: queryNumber(lonField).optional(),
});

export const placeEndpoints = {
    'GET /geocode': {
        summary: 'Towns, districts, stations, streets and addresses by name or postcode, best first',
        query: placeQuerySchema,
        response: listOf(placeSchema),
    },
    'GET /geocode/restaurants': {
        summary: 'A few restaurants anywhere whose name starts with the text, nearest first, to search around',
        query: placeQuerySchema,
        response: listOf(z.object({name: z.string(), address: z.string(), lat: z.number(), lon: z.number()})),
    },
} satisfies EndpointTable;
