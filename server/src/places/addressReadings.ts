import type {Position} from '@dailymenu/core/distance';
import type {AddressBook} from './addressBook';
import {isPostcode, type Reading} from './query';
import type {Fit} from './townNames';
import type {TownSearch} from './townSearch';
import type {TownIndex} from './townTable';
import {LINKING_WORDS, spelledOut, STREET_TYPES} from './words';

/** One way to cut a query into a number, a street and the towns where it may be. */
export interface AddressReading {
    /** "12", "12 bis". */
    number?: string;
    street: string[];
    towns: {town: TownIndex; fit: Fit | 'near' | 'large'}[];
}

export interface AddressSearchOptions {
    near?: Position;
    typos: boolean;
}

const MAX_TOWN_WORDS = 9;
const TOWNS_TRIED = {byName: 12, byStart: 3, byPostcode: 60};

const NUMBER = String.raw`0*(\d{1,5})( (?:bis|ter|quater|quinquies|[a-z](?: \d\d?)?))?`;
// Of "12-14 rue…", the first number counts.
const NUMBER_FIRST = new RegExp(String.raw`^(?:no? )?${NUMBER}(?: \d+)? (.+)$`);
const NUMBER_LAST = new RegExp(`^(.+) ${NUMBER}$`);

function splitNumber(words: string[]): Omit<AddressReading, 'towns'>[] {
    const text = words.join(' ');
    const [, first, suffix = '', after] = NUMBER_FIRST.exec(text) ?? [];
    if (first && after) {
        // A lone letter may belong to the street: "12 r Joffre", "12 L'Orée du Bois".
        const lettered = /^ [a-z]\b/.test(suffix)
            ? [{number: first, street: `${suffix.trim()} ${after}`.split(' ')}]
            : [];
        return [{number: first + suffix, street: after.split(' ')}, ...lettered];
    }
    // A last number may be a house's or part of the name: "rue Joffre 12", "rue du 8 mai 1945".
    const [, before, last, lastSuffix = ''] = NUMBER_LAST.exec(text) ?? [];
    return [{street: words}, ...(before ? [{number: last + lastSuffix, street: before.split(' ')}] : [])];
}

/** Tries the town at the end, at the start, and left out. */
export function addressReadings(
    {towns, book}: {towns: TownSearch; book: AddressBook},
    {words, area}: Reading,
    {near, typos}: AddressSearchOptions,
): AddressReading[] {
    const readings: AddressReading[] = [];
    const add = (rest: string[], found: AddressReading['towns']): void => {
        if (found.length > 0 && rest.length > 0) {
            readings.push(...splitNumber(rest).map(parts => ({...parts, towns: found})));
        }
    };
    const named = (name: string[], isLast: boolean): AddressReading['towns'] => {
        // In "rue de Nancy", Nancy is not the town.
        if (/^(\d+|de|du|des|d)$/.test(name[0] ?? '') || (!isLast && LINKING_WORDS.has(name.at(-1) ?? ''))) {
            return [];
        }
        const options = {limit: TOWNS_TRIED.byName, near, among: book.covered};
        const found = towns
            .find({words: name, area}, options)
            .filter(({fit}, rank) => fit === 'whole' || ((isLast || fit === 'words') && rank < TOWNS_TRIED.byStart));
        return typos && found.length === 0 ? towns.find({words: name, area}, {...options, typos}) : found;
    };
    for (let size = 1; size < words.length && size <= MAX_TOWN_WORDS; size++) {
        add(words.slice(0, -size), named(words.slice(-size), true));
        if (!STREET_TYPES.has(spelledOut(words[0] ?? ''))) {
            add(words.slice(size), named(words.slice(0, size), false));
        }
    }
    if (isPostcode(area)) {
        add(words, towns.find({words: [], area}, {limit: TOWNS_TRIED.byPostcode, near, among: book.covered}));
    } else if (!area && !(typos && readings.length > 0)) {
        const around = near ? book.around(near) : [];
        const fit = around.length > 0 ? 'near' : 'large';
        add(
            words,
            (fit === 'near' ? around : book.largest).map(town => ({town, fit})),
        );
    }
    return readings;
}
