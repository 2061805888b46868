import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Page} from '@dailymenu/core/api/fields';
import {Not} from 'typeorm';
import {z} from 'zod';
import {Users} from '../accounts/tables';
import type {Reader} from '../database/access';
import {decodeCursor, encodeCursor, readPage, type PageRequest} from '../database/paging';
import {readByIds} from '../database/readByIds';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {ANYONE, maySee} from '../restaurants/visibility';
import {awaitingAnswer, coming, madeBy, managedBy, past, type BookingQuery} from './queries';
import type {BookingRow} from './tables';

type Section = [query: BookingQuery, direction: 'ASC' | 'DESC'];

const positionSchema = z.object({section: z.number().int().min(0), within: z.string().optional()});

/** A page of several lists laid end to end, each in its own order of slots. */
async function readSections(sections: Section[], {limit, cursor}: PageRequest): Promise<Page<BookingRow>> {
    const start = cursor ? decodeCursor(cursor, positionSchema) : {section: 0};
    const items: BookingRow[] = [];
    for (const [section, [query, direction]] of [...sections.entries()].slice(start.section)) {
        if (items.length < limit) {
            const page = await readPage(
                query,
                {by: ['date', 'time', 'id'], direction},
                {limit: limit - items.length, cursor: section === start.section ? start.within : undefined},
            );
            items.push(...page.items);
            if (page.nextCursor) {
                return {items, nextCursor: encodeCursor({section, within: page.nextCursor})};
            }
        } else if (await query.getExists()) {
            return {items, nextCursor: encodeCursor({section})};
        }
    }
    return {items};
}

function restaurantsOf(db: Reader, bookings: BookingRow[]): Promise<Map<string, RestaurantRow>> {
    const ids = bookings.map(booking => booking.restaurantId);
    return readByIds(db, Restaurants, ids);
}

export async function listBookings(
    db: Reader,
    userId: string,
    page: PageRequest,
): Promise<AnswerOf<'GET /me/bookings'>> {
    const sections: Section[] = [
        [coming(db, madeBy(db, userId)), 'ASC'],
        [past(db, madeBy(db, userId)), 'DESC'],
    ];
    const {items, nextCursor} = await readSections(sections, page);
    const restaurants = await restaurantsOf(db, items);
    return {
        items: items.map(booking => {
            const found = restaurants.get(booking.restaurantId);
            return {...booking, restaurant: found && maySee(ANYONE, found) ? presentRestaurant(found) : null};
        }),
        nextCursor,
    };
}

export async function listRequests(
    db: Reader,
    ownerId: string,
    page: PageRequest,
): Promise<AnswerOf<'GET /me/booking-requests'>> {
    const sections: Section[] = [
        [awaitingAnswer(db, ownerId), 'ASC'],
        [coming(db, managedBy(db, ownerId)).andWhere({status: Not('pending')}), 'ASC'],
        [past(db, managedBy(db, ownerId)), 'DESC'],
    ];
    const {items, nextCursor} = await readSections(sections, page);
    const restaurants = await restaurantsOf(db, items);
    const dinerIds = items.map(booking => booking.userId);
    const diners = await readByIds(db, Users, dinerIds);
    return {
        pendingCount: await awaitingAnswer(db, ownerId).getCount(),
        items: items.map(booking => ({
            ...booking,
            restaurantName: restaurants.get(booking.restaurantId)?.name ?? '',
            dinerName: diners.get(booking.userId)?.displayName ?? '',
        })),
        nextCursor,
    };
}
