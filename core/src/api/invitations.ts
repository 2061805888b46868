import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {dateField, idField, listOf, textField, timeField} from './fields';
import {menuSchema} from './menus';
import {restaurantSchema} from './restaurants';

export const answerField = z.enum(['in', 'out']);
export type Answer = z.infer<typeof answerField>;

const lunchBookingSchema = z.object({
    id: z.string(),
    status: z.enum(['pending', 'accepted']),
    date: z.string(),
    time: z.string(),
    partySize: z.number(),
    sizeDiffers: z.boolean().describe('From the headcount'),
    timeDiffers: z.boolean().describe("From the lunch's day and time"),
});
export type LunchBooking = z.infer<typeof lunchBookingSchema>;

const invitationSchema = z.object({
    id: z.string(),
    token: z.string(),
    url: z.string(),
    status: z
        .enum(['open', 'past', 'cancelled', 'expired', 'hidden'])
        .describe('Past an hour after its time, expired 7 days after; hidden when the restaurant is hidden or closed'),
    restaurant: restaurantSchema.nullable().describe('Null once it is hidden or closed, or the link has expired'),
    menu: menuSchema.nullable().describe("Of the lunch's day"),
    date: z.string(),
    time: z.string(),
    note: z.string(),
    hostName: z.string().nullable().describe('Null once erased'),
    isHost: z.boolean(),
    answer: answerField.nullable().describe("The caller's; the host is always in"),
    headcount: z.number().describe('Those who are in, the host included'),
    replies: z
        .array(z.object({id: z.string(), name: z.string(), answer: answerField, isYou: z.boolean()}))
        .describe('All of them for the host; those who are in for someone who has answered; otherwise none'),
    namesake: z
        .string()
        .nullable()
        .describe(
            "Once the caller has answered: a guest's name, if it is their first name or was given in this browser",
        ),
    booking: lunchBookingSchema.nullable().describe('The accepted table, or else the request that awaits an answer'),
    bookingChange: lunchBookingSchema.nullable().describe('The request that would replace the accepted table'),
    bookingDeclined: z.boolean().describe('The restaurant declined the latest request'),
    bookingNotConfirmed: z.boolean().describe('The latest request was still unanswered at its time'),
});
export type Invitation = z.infer<typeof invitationSchema>;

const lunchFields = z.object({date: dateField, time: timeField, note: textField(0, MAX_LENGTH.note).nullish()});

export const invitationInputSchema = lunchFields.extend({restaurantId: idField});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

const invitationChangesSchema = lunchFields
    .partial()
    .extend({booking: z.enum(['keep', 'move', 'cancel']).default('keep')});
export type InvitationChanges = z.infer<typeof invitationChangesSchema>;

const params = z.object({token: idField});

export const invitationEndpoints = {
    'POST /invitations': {summary: 'Invite to lunch', body: invitationInputSchema, response: invitationSchema},
    'GET /invitations/:token': {summary: 'An invitation, as the caller may see it', params, response: invitationSchema},
    'PATCH /invitations/:token': {
        summary: 'For the host: change the day, time or note, and keep, move or cancel the booking',
        params,
        body: invitationChangesSchema,
        response: invitationSchema,
    },
    'DELETE /invitations/:token': {
        summary: 'For the host: cancel the lunch, and keep or cancel the booking',
        params,
        query: z.object({booking: z.enum(['keep', 'cancel']).default('keep')}),
    },
    'PUT /invitations/:token/reply': {
        summary: 'Answer, or change an answer',
        params,
        body: z.object({
            answer: answerField,
            isNamesake: z
                .boolean()
                .optional()
                .describe("The `namesake`'s reply is the caller's, and gives way to this one"),
        }),
        response: invitationSchema,
    },
    'DELETE /invitations/:token/replies/:id': {
        summary: 'For the host: remove a reply',
        params: params.extend({id: idField}),
        response: invitationSchema,
    },
    'PUT /invitations/:token/booking': {
        summary: 'For the host: request a table for the headcount. An accepted table stands until that is accepted',
        params,
        query: z.object({
            otherTable: z
                .enum(['change', 'keep'])
                .optional()
                .describe('Needed when the host has an accepted table there that day, at another time'),
        }),
        response: invitationSchema,
    },
    'POST /invitations/:token/link': {
        summary: 'For the host: replace the link, so that the old one leads nowhere, and keep or remove the replies',
        params,
        body: z.object({replies: z.enum(['keep', 'remove']).default('keep')}),
        response: invitationSchema,
    },
    'GET /me/invitations': {
        summary: 'Coming lunches that the caller hosts or is in for, soonest first',
        response: listOf(invitationSchema),
    },
    'POST /me/invitations/adopt': {
        summary: "Make the replies that this browser gave as a guest, under the caller's name, their own",
        response: z.object({adopted: z.number()}),
    },
} satisfies EndpointTable;
