import {z} from 'zod';
import type {EndpointTable} from './endpoint';
import {listOf, queryNumber} from './fields';

const MAX_WAIT_SECONDS = 60;

/** As fetched, and as the JSON of a Web Push message. */
const notificationSchema = z.object({
    id: z.string().describe('The same whether pushed or fetched; it grows from one notification to the next'),
    kind: z.enum(['menu', 'booking', 'invitation', 'claim']),
    restaurantId: z.string().nullable().describe('Null for a lunch whose place is being voted on'),
    title: z.string(),
    body: z.string(),
    link: z.string().describe('What a tap opens: a path such as /r/ID, /r/ID?date=DATE, /i/TOKEN or /bookings'),
    tag: z.string().optional().describe('It replaces, in silence, a notification on show that has the same tag'),
});
export type Notification = z.infer<typeof notificationSchema>;

const pushEndpointSchema = z.object({
    endpoint: z
        .url({protocol: /^https?$/, normalize: true})
        .max(2000)
        .nullable(),
    keys: z
        .object({p256dh: z.string().max(100), auth: z.string().max(100)})
        .nullish()
        .describe('Without keys, a push has no content: it tells the device to fetch'),
});
export type PushEndpointInput = z.infer<typeof pushEndpointSchema>;

export const notificationEndpoints = {
    'GET /me/notifications': {
        summary: "This device's notifications, oldest first, 100 at most; waits for one if asked to",
        query: z.object({
            after: z
                .string()
                .regex(/^\d{0,16}$/)
                .optional(),
            waitSeconds: queryNumber(z.number().min(0).max(MAX_WAIT_SECONDS)).default(0),
        }),
        response: listOf(notificationSchema),
    },
    'PUT /me/push-endpoint': {summary: "Set or remove this device's Web Push endpoint", body: pushEndpointSchema},
    'GET /push-key': {
        summary: 'The VAPID public key that a browser subscribes with',
        response: z.object({publicKey: z.string().describe('base64url')}),
    },
} satisfies EndpointTable;
