import type {MatchRecord} from '@dailymenu/core/matching';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import type {Scan} from '../nearby/band';
import {Bands, type Circle} from '../nearby/bands';
import {cardOf, type Entry} from '../nearby/entries';
import {ticketOf} from '../nearby/ticket';

const NEW_FOR_DAYS = 7;

/** An entry of the index, with what the ranking reads of it copied into one object. */
export interface Spot extends Pick<MatchRecord, 'cuisines' | 'atmospheres' | 'mainDishTags' | 'words'> {
    entry: Entry;
    hasMenu: boolean;
    likeCount: number;
    /** Of its id. Also its number in the daily draw. */
    ticket: number;
    ownerTicket: number;
    /** As a mask; empty when an import only guessed it. */
    priceBand: number;
    isNew: boolean;
    /** How many diners had opened it when the day began. */
    openings: number;
}

/** Tells the restaurants of that user. */
export function ownedBy(userId: string): (spot: Spot) => boolean {
    const ticket = ticketOf(userId);
    return spot => spot.ownerTicket === ticket && cardOf(spot.entry.place).restaurant.ownerId === userId;
}

/** One day's restaurants, with or without a menu, found by id or by position. */
export class Catalogue {
    /** When the latest of its restaurants was added, or of its menus published. */
    latestMs = 0;
    private readonly byId = new Map<string, Spot>();
    private readonly bands = new Bands<Spot>();
    private readonly newSinceMs: number;

    constructor(readonly date: string) {
        this.newSinceMs = parisInstant(addDays(date, 1 - NEW_FOR_DAYS), '00:00').getTime();
    }

    get(restaurantId: string): Spot | undefined {
        return this.byId.get(restaurantId);
    }

    add(entry: Entry, openings: number): void {
        const {place} = entry;
        const {cuisines, atmospheres, mainDishTags, words, likeCount} = entry;
        const spot = {
            cuisines,
            atmospheres,
            mainDishTags,
            words,
            likeCount,
            entry,
            hasMenu: entry.menuJson !== null,
            ticket: ticketOf(place.id),
            ownerTicket: place.ownerTicket,
            priceBand: (1 << place.priceBand) >> 1,
            isNew: !place.imported && place.createdAtMs >= this.newSinceMs,
            openings,
        };
        this.byId.set(place.id, spot);
        this.bands.add(spot, place, entry);
        this.latestMs = Math.max(this.latestMs, place.createdAtMs, entry.publishedAtMs);
    }

    remove(restaurantId: string): void {
        const spot = this.get(restaurantId);
        if (spot) {
            this.byId.delete(restaurantId);
            this.bands.remove(spot, spot.entry.place);
        }
    }

    within(circle: Circle): Scan<Spot> {
        return this.bands.within(circle);
    }
}
