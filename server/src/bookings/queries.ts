import {slotAt} from '@dailymenu/core/bookings';
import type {SelectQueryBuilder} from 'typeorm';
import type {Reader} from '../database/access';
import {Bookings, type BookingRow} from './tables';

export type BookingQuery = SelectQueryBuilder<BookingRow>;

export function madeBy(db: Reader, userId: string): BookingQuery {
    return db.createQueryBuilder(Bookings, 'booking').where({userId});
}

export function managedBy(db: Reader, ownerId: string): BookingQuery {
    return db
        .createQueryBuilder(Bookings, 'booking')
        .where('booking.restaurantId IN (SELECT id FROM restaurants WHERE "ownerId" = :ownerId)', {ownerId});
}

export function coming(db: Reader, query: BookingQuery): BookingQuery {
    return query.andWhere('(booking.date, booking.time) > (:date, :time)', slotAt(db.now));
}

export function past(db: Reader, query: BookingQuery): BookingQuery {
    return query.andWhere('(booking.date, booking.time) <= (:date, :time)', slotAt(db.now));
}

export function awaitingAnswer(db: Reader, ownerId: string): BookingQuery {
    return coming(db, managedBy(db, ownerId)).andWhere({status: 'pending'});
}
