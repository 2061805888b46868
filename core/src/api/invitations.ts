import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import {MAX_PLUS, MAX_REPLY_NOTE_LENGTH, VOTE_OPTIONS} from '../lunches';
import {because} from '../validation';
import type {EndpointTable} from './endpoint';
import {dateField, idField, listOf, textField, timeField} from './fields';
import {menuSchema} from './menus';
import {restaurantSchema, restaurantWithMenuSchema} from './restaurants';

export const answerField = z.enum(['in', 'out']);
export type Answer = z.infer<typeof answerField>;

const changeKindSchema = z.enum(['time', 'note', 'place', 'link']);
export type LunchChange = z.infer<typeof changeKindSchema>;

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

const replyDetailsSchema = z.object({
    plus: z.number().describe('The people whom they bring'),
    votes: z.array(z.string()).describe('The options that suit them. Shown to them and to the host'),
    anyWillDo: z.boolean().describe('They ticked no option. Shown to them and to the host'),
    note: z.string().describe('Shown to them and to the host'),
});
export type ReplyDetails = z.infer<typeof replyDetailsSchema>;

const invitationSchema = z.object({
    id: z.string(),
    token: z.string(),
    url: z.string(),
    status: z
        .enum(['voting', 'open', 'past', 'cancelled', 'expired', 'hidden'])
        .describe('Past an hour after its time, expired 7 days after; hidden when the restaurant is hidden or closed'),
    restaurant: restaurantSchema
        .nullable()
        .describe('Null until one is chosen, while it is hidden or closed, and once the link has expired'),
    menu: menuSchema.nullable().describe("Of the lunch's day"),
    options: z
        .array(restaurantWithMenuSchema.extend({votes: z.number().describe('How many of those who are in ticked it')}))
        .describe('The places put to the vote, less those that are hidden or closed that day. They outlast the vote'),
    anyVotes: z.number().describe('During the vote: how many of those who are in said that any will do'),
    leaderId: z.string().nullable().describe('During the vote: the option with most votes, the earlier on a tie'),
    runnerUpId: z.string().nullable().describe('After the vote: the best of the other options'),
    date: z.string(),
    time: z.string(),
    note: z.string(),
    revision: z.number().describe("Counts the host's changes"),
    untold: z.array(changeKindSchema).describe('For the host: what has changed since they last shared the link'),
    hostName: z.string().nullable().describe('Null once erased'),
    isHost: z.boolean(),
    answer: answerField.nullable().describe("The caller's; the host is always in"),
    own: replyDetailsSchema.nullable().describe("The rest of the caller's reply, if they have sent one"),
    votedElsewhere: z.boolean().describe('The caller is in, and voted only for other places than the chosen one'),
    headcount: z.number().describe('Those who are in, the host included, and the people whom they bring'),
    replies: z
        .array(replyDetailsSchema.extend({id: z.string(), name: z.string(), answer: answerField, isYou: z.boolean()}))
        .describe("The guests': all for the host; those who are in for someone who has answered; otherwise none"),
    namesakes: z
        .array(z.object({id: z.string(), name: z.string()}))
        .describe("Once the caller has answered: guests' replies under their first name, or given in this browser"),
    namesake: z.string().nullable().describe('The name in `namesakes`, if there is exactly one'),
    booking: lunchBookingSchema.nullable().describe('The accepted table, or else the request that awaits an answer'),
    bookingChange: lunchBookingSchema.nullable().describe('The request that would replace the accepted table'),
    bookingDeclined: z.boolean().describe('The restaurant declined the latest request'),
    bookingNotConfirmed: z.boolean().describe('The latest request was still unanswered at its time'),
});
export type Invitation = z.infer<typeof invitationSchema>;

const noteField = textField(0, MAX_LENGTH.note).nullish();
const distinctIds = z.array(idField).overwrite(ids => [...new Set(ids)]);

export const lunchFieldsSchema = z.object({date: dateField, time: timeField, note: noteField});

const lunchWithPlaceSchema = lunchFieldsSchema.extend({
    restaurantId: idField.optional(),
    restaurantIds: distinctIds
        .min(VOTE_OPTIONS.min)
        .max(VOTE_OPTIONS.max)
        .optional()
        .describe('The places to vote on, in place of `restaurantId`'),
});
const ONE_PLACE = {path: ['restaurantId'], ...because('validation.onePlace')};

export const invitationInputSchema = lunchWithPlaceSchema.refine(
    ({restaurantId, restaurantIds}) => !restaurantId !== !restaurantIds,
    ONE_PLACE,
);
export type InvitationInput = z.infer<typeof invitationInputSchema>;

const invitationChangesSchema = lunchWithPlaceSchema
    .partial()
    .extend({
        booking: z
            .enum(['keep', 'move', 'cancel'])
            .default('keep')
            .describe(
                'With another restaurant, `move` cancels the booking and requests a table there. A pending request ' +
                    'is withdrawn in any case, and an accepted table cannot be kept: 409 `tableHeld`',
            ),
    })
    .refine(({restaurantId, restaurantIds}) => !restaurantId || !restaurantIds, ONE_PLACE);
export type InvitationChanges = z.infer<typeof invitationChangesSchema>;

/** What is left out stays as it was. */
export const replyInputSchema = z.object({
    answer: answerField,
    votes: distinctIds
        .max(VOTE_OPTIONS.max)
        .optional()
        .describe('The options that suit; none if any will do. Ignored once the vote has ended'),
    plus: z.number().int().min(0).max(MAX_PLUS).optional(),
    note: textField(0, MAX_REPLY_NOTE_LENGTH).nullish(),
});
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const bookingChoicesSchema = z.object({
    note: noteField.describe("For the restaurant, such as the guests' notes. If absent, the booking keeps its own"),
    otherTable: z
        .enum(['change', 'keep'])
        .optional()
        .describe('Needed when the host has an accepted table there that day, at another time: 409 `otherTable`'),
});
export type BookingChoices = z.infer<typeof bookingChoicesSchema>;

const params = z.object({token: idField});

export const invitationEndpoints = {
    'POST /invitations': {
        summary: 'Invite to lunch at one restaurant, or to vote among several',
        body: invitationInputSchema,
        response: invitationSchema,
    },
    'GET /invitations/:token': {summary: 'An invitation, as the caller may see it', params, response: invitationSchema},
    'PATCH /invitations/:token': {
        summary: 'For the host: change the day, time, note or options; end the vote, or change the restaurant',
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
        summary: 'Answer and vote, or change either. The host may vote and bring people too',
        params,
        body: replyInputSchema.extend({
            namesakeId: idField.optional().describe("That one of `namesakes` is the caller's, and merges into this"),
            isNamesake: z.boolean().optional().describe('The same, for the one `namesake`'),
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
        body: bookingChoicesSchema.nullish(),
        response: invitationSchema,
    },
    'PUT /invitations/:token/shared': {
        summary: 'For the host: the link was shared as of that revision, which empties `untold` if it is the latest',
        params,
        body: z.object({revision: z.number().int().min(0)}),
        response: invitationSchema,
    },
    'POST /invitations/:token/link': {
        summary: 'For the host: replace the link, so that the old one leads nowhere, and keep or remove the replies',
        params,
        body: z.object({replies: z.enum(['keep', 'remove']).default('keep')}),
        response: invitationSchema,
    },
    'GET /me/invitations': {
        summary: 'Coming lunches that the caller hosts or has answered, soonest first',
        query: z.object({withCancelled: z.stringbool().default(false)}),
        response: listOf(invitationSchema),
    },
    'POST /me/invitations/adopt': {
        summary: "Make this browser's replies under the caller's name theirs, and have link pages recognise them there",
        response: z.object({adopted: z.number()}),
    },
} satisfies EndpointTable;
