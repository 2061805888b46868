import type {DinerBooking} from '@dailymenu/core/api/bookings';
import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Page} from '@dailymenu/core/api/fields';
import {ANYONE, mayBeNamed, maySee} from '@dailymenu/core/visibility';
import {z} from 'zod';
import {Users} from '../accounts/tables';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {
    decodeCursor,
    encodeCursor,
    readPage,
    readSelection,
    type PageRequest,
    type Selection,
} from '../database/paging';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {isAvailableOn} from './closedDays';
import {AWAITING_ANSWER, bookingsOf, COMING, MADE, MANAGED, PAST} from './queries';
import {Bookings, type BookingRow} from './tables';

type Section = [selection: Selection<BookingRow>, direction: 'ASC' | 'DESC'];

const positionSchema = z.object({section: z.number().int().min(0), within: z.string().optional()});

/** A page of several lists laid end to end, each in its own order of slots. */
async function readSections(db: Reader, sections: Section[], {limit, cursor}: PageRequest): Promise<Page<BookingRow>> {
    const start = cursor ? decodeCursor(cursor, positionSchema) : {section: 0};
    const items: BookingRow[] = [];
    for (const [section, [selection, direction]] of [...sections.entries()].slice(start.section)) {
        if (items.length < limit) {
            const page = await readPage(
                db,
                selection,
                {by: ['date', 'time', 'id'], direction},
                {limit: limit - items.length, cursor: section === start.section ? start.within : undefined},
            );
            items.push(...page.items);
            if (page.nextCursor) {
                return {items, nextCursor: encodeCursor({section, within: page.nextCursor})};
            }
        } else if ((await readSelection(db, selection, 'LIMIT 1')).length > 0) {
            return {items, nextCursor: encodeCursor({section})};
        }
    }
    return {items};
}

function restaurantsOf(db: Reader, bookings: BookingRow[]): Promise<Map<string, RestaurantRow>> {
    const ids = bookings.map(booking => booking.restaurantId);
    return readByIds(db, Restaurants, ids);
}

/** Gives each request the accepted table that it would replace. */
async function withReplacedTables(
    db: Reader,
    bookings: BookingRow[],
): Promise<(BookingRow & {replaces: BookingRow | null})[]> {
    const ids = bookings.flatMap(({replacesId}) => replacesId ?? []);
    const tables = await readByIds(db, Bookings, ids);
    return bookings.map(booking => {
        const table = tables.get(booking.replacesId ?? '');
        return {...booking, replaces: table?.status === 'accepted' ? table : null};
    });
}

export async function listBookings(
    db: Reader,
    userId: string,
    page: PageRequest,
): Promise<AnswerOf<'GET /me/bookings'>> {
    const sections: Section[] = [
        [bookingsOf(db, userId, MADE, COMING), 'ASC'],
        [bookingsOf(db, userId, MADE, PAST), 'DESC'],
    ];
    const {items, nextCursor} = await readSections(db, sections, page);
    const restaurants = await restaurantsOf(db, items);
    const listed: DinerBooking[] = [];
    for (const booking of await withReplacedTables(db, items)) {
        const restaurant = restaurants.get(booking.restaurantId) as RestaurantRow;
        listed.push({
            ...booking,
            restaurant: maySee(ANYONE, restaurant) ? presentRestaurant(restaurant) : null,
            restaurantName: mayBeNamed(restaurant) ? restaurant.name : null,
            isAvailable: await isAvailableOn(db, restaurant, booking.date),
        });
    }
    return {items: listed, nextCursor};
}

export async function listRequests(
    db: Reader,
    ownerId: string,
    page: PageRequest,
): Promise<AnswerOf<'GET /me/booking-requests'>> {
    const awaiting = bookingsOf(db, ownerId, AWAITING_ANSWER);
    const sections: Section[] = [
        [awaiting, 'ASC'],
        [bookingsOf(db, ownerId, MANAGED, COMING, "status <> 'pending'"), 'ASC'],
        [bookingsOf(db, ownerId, MANAGED, PAST), 'DESC'],
    ];
    const {items, nextCursor} = await readSections(db, sections, page);
    const restaurants = await restaurantsOf(db, items);
    const dinerIds = items.flatMap(booking => booking.userId ?? []);
    const diners = await readByIds(db, Users, dinerIds);
    return {
        pendingCount: (await readSelection(db, awaiting)).length,
        items: (await withReplacedTables(db, items)).map(booking => ({
            ...booking,
            restaurantName: restaurants.get(booking.restaurantId)?.name ?? '',
            dinerName: diners.get(booking.userId ?? '')?.displayName ?? '',
        })),
        nextCursor,
    };
}
