import {parisInstant} from '@dailymenu/core/parisTime';
import {dayNumber, FACT, hashOf} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';
import type {NamedTastes} from './tables';

export const SHOWN_KEPT_DAYS = 28;
const FILTER_SLOTS_PER_ID = 32;

/** Something that a diner did about a restaurant. */
export type Interaction = {
    restaurantId: string;
    /** Of the main courses on the menu that it concerned, as a mask. */
    dishTags: number;
    /** The main courses of a menu that was liked, each with its `dishKindHash`. */
    dishes?: {name: string; kindHash: number}[];
} & (
    | {kind: 'opening' | 'dismissal'; date: string; openedAtMs?: number}
    | {kind: 'favourite' | 'like' | 'booking'; atMs: number}
);

/** A diner's interactions, by what they are used for. One can be in both lists. */
export interface Interactions {
    /** Its openings, dismissals and favourites take their restaurants out of the suggestions. */
    rulingOut: Interaction[];
    teachingTaste: Interaction[];
    /** Absent until they have answered the question, or skipped it. */
    named?: NamedTastes;
    /** The cards that were on screen before today. */
    shown?: {date: string; restaurantIds: string[]}[];
    /** Restaurant ids. */
    likedByPeers?: string[];
}

/** Of a card that was on screen before today. */
export interface Shown {
    /** Since the latest time. */
    daysAgo: number;
    /** On how many days. */
    times: number;
}

/** What is known of a restaurant that is no longer suggested. */
export interface RuledOut {
    /** Opened or favourited, rather than only dismissed. */
    isDiscovered: boolean;
    /** The first time that it was. */
    discoveredAtMs: number;
    /** Ruled out so lately that it is still ranked, and then left out: its going moves no other card. */
    isStillRanked: boolean;
}

export interface History {
    /** The date that it stands on. */
    today: string;
    /** By restaurant id. */
    ruledOut: Map<string, RuledOut>;
    /** A Bloom filter of those ids' hashes, which spares nearly every other restaurant a look-up. */
    ruledOutFilter: Uint8Array;
    teachingTaste: Interaction[];
    named: NamedTastes | undefined;
    /** By the hash of the restaurant's id. */
    shown: Map<number, Shown>;
    likedByPeers: string[];
    /** When the latest favourite, like or booking that bears on the order was made. */
    latestMs: number;
}

function rulesOut({kind}: Interaction): boolean {
    return kind === 'opening' || kind === 'dismissal' || kind === 'favourite';
}

/** A second hash, for the filter. */
function swapHalves(hash: number): number {
    return (hash << 16) | (hash >>> 16);
}

function bloomFilterOf(ids: string[]): Uint8Array {
    const filter = new Uint8Array(2 ** Math.ceil(Math.log2(1 + FILTER_SLOTS_PER_ID * ids.length)));
    const last = filter.length - 1;
    for (const hash of ids.map(hashOf)) {
        filter[hash & last] = filter[swapHalves(hash) & last] = 1;
    }
    return filter;
}

function summariseShown({shown = []}: Interactions, today: string): Map<number, Shown> {
    const byHash = new Map<number, Shown>();
    for (const {date, restaurantIds} of shown) {
        const age = dayNumber(today) - dayNumber(date);
        for (const hash of restaurantIds.map(hashOf)) {
            const {daysAgo = age, times = 0} = byHash.get(hash) ?? {};
            byHash.set(hash, {daysAgo: Math.min(daysAgo, age), times: times + 1});
        }
    }
    return byHash;
}

/** Openings and dismissals bear on the order from the next day; the rest do unless they came after `asOfMs`. */
export function toHistory(interactions: Interactions, today: string, asOfMs = Infinity): History {
    const bearsOnOrder = (each: Interaction): boolean => ('date' in each ? each.date < today : each.atMs <= asOfMs);
    const ruledOut = new Map<string, RuledOut>();
    for (const interaction of interactions.rulingOut.filter(rulesOut)) {
        const {
            isDiscovered = false,
            discoveredAtMs = Infinity,
            isStillRanked = true,
        } = ruledOut.get(interaction.restaurantId) ?? {};
        const atMs = 'atMs' in interaction ? interaction.atMs : interaction.openedAtMs;
        ruledOut.set(interaction.restaurantId, {
            isDiscovered: isDiscovered || interaction.kind !== 'dismissal',
            discoveredAtMs: Math.min(discoveredAtMs, atMs ?? Infinity),
            isStillRanked: isStillRanked && !bearsOnOrder(interaction),
        });
    }
    const teachingTaste = interactions.teachingTaste.filter(bearsOnOrder);
    const latestMs = teachingTaste.reduce((latest, each) => Math.max(latest, 'atMs' in each ? each.atMs : 0), 0);
    return {
        today,
        ruledOut,
        ruledOutFilter: bloomFilterOf([...ruledOut.keys()]),
        teachingTaste,
        named: interactions.named,
        shown: summariseShown(interactions, today),
        likedByPeers: interactions.likedByPeers ?? [],
        latestMs,
    };
}

export function mayBeRuledOut(idHash: number, {ruledOutFilter}: History): boolean {
    const last = ruledOutFilter.length - 1;
    return ruledOutFilter[idHash & last] === 1 && ruledOutFilter[swapHalves(idHash) & last] === 1;
}

export function ruledOutAt(place: Row, history: History): RuledOut | undefined {
    return mayBeRuledOut(place.get(FACT.idHash), history) ? history.ruledOut.get(place.restaurant.id) : undefined;
}

/** The restaurants that may have left the suggestions since a device asked for today's. */
export function ruledOutOn(today: string, {rulingOut}: Interactions): string[] {
    const midnightMs = parisInstant(today, '00:00').getTime();
    const todays = rulingOut.filter(each => ('date' in each ? each.date >= today : each.atMs >= midnightMs));
    return [...new Set(todays.map(({restaurantId}) => restaurantId))];
}
