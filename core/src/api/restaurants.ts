import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import {toE164} from '../phone';
import {because} from '../validation';
import {ATMOSPHERES, CUISINES, SERVICES, WEEKDAYS} from '../vocabulary';
import type {EndpointTable} from './endpoint';
import {
    dateField,
    idParams,
    latField,
    listOf,
    lonField,
    pageQuery,
    queryNumber,
    setField,
    textField,
    timeField,
} from './fields';
import {menuSchema} from './menus';

export const restaurantSchema = z.object({
    id: z.string(),
    ownerId: z.string().nullable().describe('Null once the owner has deleted their account'),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lon: z.number(),
    phone: z.string().nullable(),
    cuisines: z.array(z.enum(CUISINES)),
    atmospheres: z.array(z.enum(ATMOSPHERES)),
    priceBand: z.number(),
    avgLunchMinutes: z.number(),
    lunchOpen: z.string(),
    lunchClose: z.string(),
    lunchDays: z.array(z.literal(WEEKDAYS)).nullable().describe('1 for Monday to 7; null if unknown'),
    closedUntil: z.string().nullable().describe('The last day of a holiday, which may be past'),
    services: z.array(z.enum(SERVICES)),
    photoUrls: z.array(z.string()).describe('Relative to the server; add `?size=card` for the small size'),
    status: z.enum(['active', 'hidden']),
    closed: z.boolean(),
    claimed: z.boolean().describe('False for an imported restaurant that nobody manages yet'),
    defaulted: z
        .array(z.enum(['priceBand', 'avgLunchMinutes', 'lunchHours']))
        .describe('Values that an import guessed'),
    createdAt: z.string(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const restaurantWithMenuSchema = z.object({restaurant: restaurantSchema, menu: menuSchema.nullable()});
export type RestaurantWithMenu = z.infer<typeof restaurantWithMenuSchema>;

const restaurantDetailSchema = restaurantWithMenuSchema.extend({
    date: z.string(),
    pastMenus: z.array(menuSchema),
    upcomingMenus: z.array(menuSchema).describe('Of the next 14 days, soonest first'),
});
export type RestaurantDetail = z.infer<typeof restaurantDetailSchema>;

const phoneField = z
    .string()
    .trim()
    .max(40)
    .refine(typed => typed === '' || toE164(typed) !== null, because('validation.phone'))
    .transform(toE164);

export const restaurantFields = z.object({
    name: textField(2, MAX_LENGTH.restaurantName),
    address: textField(1, MAX_LENGTH.address),
    lat: latField.nullish(),
    lon: lonField.nullish(),
    phone: phoneField.nullish(),
    cuisines: setField(CUISINES),
    atmospheres: setField(ATMOSPHERES),
    priceBand: z.number().int().min(1).max(4),
    avgLunchMinutes: z.number().int().min(5).max(240),
    lunchOpen: timeField,
    lunchClose: timeField,
    lunchDays: z
        .array(z.literal(WEEKDAYS))
        .overwrite(days => WEEKDAYS.filter(day => days.includes(day)))
        .nullish(),
    closedUntil: dateField.nullish(),
    services: setField(SERVICES).optional(),
});

export function lunchEndsAfterItStarts({
    lunchOpen,
    lunchClose,
}: Partial<Pick<Restaurant, 'lunchOpen' | 'lunchClose'>>): boolean {
    return !lunchOpen || !lunchClose || lunchOpen < lunchClose;
}

const agreementChecks = [
    z.refine<Partial<z.infer<typeof restaurantFields>>>(lunchEndsAfterItStarts, {
        path: ['lunchClose'],
        ...because('validation.lunchHours'),
    }),
    z.refine<Partial<z.infer<typeof restaurantFields>>>(
        ({lat, lon}) => (typeof lat === 'number') === (typeof lon === 'number'),
        {
            path: ['lat'],
            ...because('validation.bothCoordinates'),
        },
    ),
];

export const restaurantInputSchema = restaurantFields.check(...agreementChecks);
export type RestaurantInput = z.infer<typeof restaurantInputSchema>;

const restaurantChangesSchema = restaurantFields
    .extend({closed: z.boolean()})
    .partial()
    .check(...agreementChecks);
export type RestaurantChanges = z.infer<typeof restaurantChangesSchema>;

export const restaurantEndpoints = {
    'POST /restaurants': {summary: 'Create a restaurant', body: restaurantInputSchema, response: restaurantSchema},
    'PATCH /restaurants/:id': {
        summary: 'Edit, close or reopen a restaurant',
        params: idParams,
        body: restaurantChangesSchema,
        response: restaurantSchema,
    },
    'GET /restaurants/:id': {
        summary: "A restaurant with today's menu, the last seven and the coming ones",
        params: idParams,
        response: restaurantDetailSchema,
    },
    'GET /restaurants/twins': {
        summary: 'Restaurants of the same name within 100 m, whatever its case, accents and leading article',
        query: z.object({name: restaurantFields.shape.name, lat: queryNumber(latField), lon: queryNumber(lonField)}),
        response: listOf(restaurantSchema),
    },
    'GET /me/restaurants': {
        summary: "The caller's restaurants by name, each with today's menu",
        query: pageQuery.extend({text: textField(0, MAX_LENGTH.restaurantName).optional()}),
        response: listOf(restaurantWithMenuSchema).extend({date: z.string(), total: z.number()}),
    },
} satisfies EndpointTable;
