import {z} from 'zod';
import {BOOKING_STATUSES, PARTY_SIZE} from '../bookings';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {dateField, idField, idParams, listOf, pageQuery, textField, timeField} from './fields';
import {restaurantSchema} from './restaurants';

export const bookingSchema = z.object({
    id: z.string(),
    restaurantId: z.string(),
    userId: z.string(),
    date: z.string(),
    time: z.string(),
    partySize: z.number(),
    note: z.string(),
    status: z.enum(BOOKING_STATUSES).describe('A request still pending at its slot was not confirmed'),
    createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingInputSchema = z.object({
    restaurantId: idField,
    date: dateField,
    time: timeField,
    partySize: z.number().int().min(PARTY_SIZE.min).max(PARTY_SIZE.max),
    note: textField(0, MAX_LENGTH.note).nullish(),
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

const dinerBookingSchema = bookingSchema.extend({
    restaurant: restaurantSchema.nullable().describe('Null while the restaurant is hidden or closed'),
});
export type DinerBooking = z.infer<typeof dinerBookingSchema>;

const bookingRequestSchema = bookingSchema.extend({restaurantName: z.string(), dinerName: z.string()});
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
} satisfies EndpointTable;
