import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {latField, listOf, lonField, queryNumber, textField} from './fields';

const placeSchema = z.object({
    label: z.string(),
    kind: z.enum(['town', 'street', 'address']),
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

export const placeEndpoints = {
    'GET /geocode': {
        summary: 'Towns, streets and addresses by name or postcode, best first',
        query: z.object({
            q: textField(1, MAX_LENGTH.address),
            lat: queryNumber(latField).optional(),
            lon: queryNumber(lonField).optional(),
        }),
        response: listOf(placeSchema),
    },
} satisfies EndpointTable;
