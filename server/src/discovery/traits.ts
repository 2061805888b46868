import {readCard} from '../nearby/cards';
import type {Day} from '../nearby/day';
import type {Row} from '../nearby/row';
import {ticketOf} from '../nearby/ticket';

/** Tells the restaurants of that user. */
export function ownedBy(userId: string, day: Day): (place: Row) => boolean {
    const ticket = ticketOf(userId);
    return place => place.ownerTicket === ticket && readCard(day, place.slot).restaurant.ownerId === userId;
}

/** Empty when an import only guessed the band. */
export function priceBandMask(place: Row): number {
    return (1 << place.priceBand) >> 1;
}

export function isNew(place: Row, sinceMs: number): boolean {
    return place.createdAtMs >= sinceMs && !place.imported;
}
