import {z} from 'zod';
import {BOOKING_STATUSES, PARTY_SIZE} from '../bookings';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {dateField, idField, idParams, listOf, pageQuery, textField, timeField} from './fields';
import {restaurantSchema} from './restaurants';

export const bookingSchema = z.object({
    id: z.string(),
    restaurantId: z.string(),
    userId: z.string().nullable().describe('Null once the account is deleted'),
    date: z.string(),
    time: z.string(),
    partySize: z.number(),
    note: z.string(),
    status: z.enum(BOOKING_STATUSES).describe('A request still pending at its slot was not confirmed'),
    replacesId: z.string().nullable().describe('For a change: the table that accepting it cancels'),
    createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingInputSchema = z.object({
    restaurantId: idField,
    date: dateField,
    time: timeField,
    partySize: z.number().int().min(PARTY_SIZE.min).max(PARTY_SIZE.max),
    note: textField(0, MAX_LENGTH.note).nullish(),
    replacesId: idField
        .nullish()
        .describe('A booking to change. If it is accepted, it stands until this request is accepted in its turn'),
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

const listedBookingSchema = bookingSchema.extend({
    replaces: bookingSchema
        .pick({date: true, time: true, partySize: true})
        .nullable()
        .describe('For a change: the accepted table, while it stands'),
});
export type ListedBooking = z.infer<typeof listedBookingSchema>;

const dinerBookingSchema = listedBookingSchema.extend({
    isAvailable: z.boolean().describe('False while the restaurant is hidden or closed, or is closed that day'),
    restaurantName: z.string().nullable().describe('Null while the restaurant is hidden'),
    restaurant: restaurantSchema.nullable().describe('Null while the restaurant is hidden or closed'),
});
export type DinerBooking = z.infer<typeof dinerBookingSchema>;

const bookingRequestSchema = listedBookingSchema.extend({restaurantName: z.string(), dinerName: z.string()});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const bookingEndpoints = {
    'POST /bookings': {summary: 'Request a table', body: bookingInputSchema, response: bookingSchema},
    'PATCH /bookings/:id': {
        summary: 'Accept or decline a request as the manager, or cancel as the diner',
        params: idParams,
        body: z.object({status: z.enum(BOOKING_STATUSES).exclude(['pending'])}),
        response: bookingSchema,
    },
    'GET /me/bookings': {
        summary: "The caller's bookings: the coming ones, soonest first, then the past ones, latest first",
        query: pageQuery,
        response: listOf(dinerBookingSchema),
    },
    'GET /me/booking-requests': {
        summary: "Bookings at the caller's restaurants: those that await an answer, the other coming ones, the past",
        query: pageQuery,
        response: listOf(bookingRequestSchema).extend({pendingCount: z.number()}),
    },
    'GET /me/blocked-diners': {
        summary: 'The diners whom the caller has blocked, latest first',
        response: listOf(z.object({id: z.string(), name: z.string()})),
    },
    'PUT /me/blocked-diners/:id': {
        summary: "Decline a diner's requests, and take no more at the caller's restaurants. Accepted tables stand",
        params: idParams,
    },
    'DELETE /me/blocked-diners/:id': {summary: "Take a diner's requests again", params: idParams},
} satisfies EndpointTable;
