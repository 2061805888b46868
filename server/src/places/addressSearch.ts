import type {Place} from '@dailymenu/core/api/places';
import type {Reader} from '../database/access';
import type {AddressBook} from './addressBook';
import {addressReadings, type AddressWish} from './addressReadings';
import {findHouse, type House} from './houseNumbers';
import type {Reading} from './query';
import {namesLocality, StreetName, type StreetMatch} from './streetNames';
import {readStreets, type StreetRow} from './tables';
import type {Town} from './towns';
import {prominence, type TownSearch} from './townSearch';
import {spelledOut} from './words';

interface Candidate extends StreetMatch {
    town: Town;
    number?: string;
    /** The cost, less what the town's size and nearness make up for. */
    rank: number;
}

export interface AddressMatch extends Candidate {
    place: Place;
    /** Whether the number typed, if any, is the one found. */
    complete: boolean;
}

const TOWN_COST = {whole: 0, near: 0.15, words: 0.2, large: 0.6, letters: 0.8, typo: 1};
const COST = {noSuchNumber: 0.7, noSuchSuffix: 0.35, otherPostcode: 0.04, localityNamed: -0.03};
const PROMINENCE_WEIGHT = 0.03;
const STREETS_READ = 12;
/** Streets that fit this much worse than the best are noise. */
const WORST_GAP = 1.45;
/** A town is not searched when even a perfect street there would fit this much worse than one already found. */
const WORTH_A_LOOK = 0.15;

const LONG_SUFFIXES: Record<string, string> = {b: 'bis', t: 'ter', q: 'quater'};

/** The number as typed, else "12 b" as "12 bis" and the reverse, else without its suffix. */
function closestHouse(street: StreetRow, typed: string): {number: string; house: House; same: boolean} | undefined {
    const [digits = '', suffix = ''] = typed.split(' ');
    const others = Object.entries(LONG_SUFFIXES).find(pair => pair.includes(suffix)) ?? [];
    for (const number of [typed, ...others.map(other => `${digits} ${other}`), digits]) {
        const house = findHouse(street, number);
        if (house) {
            return {number, house, same: number !== digits || !suffix};
        }
    }
    return undefined;
}

/** Finds the town, ranks its streets, then reads the best of them for the number. */
export class AddressSearch {
    constructor(
        readonly towns: TownSearch,
        readonly book: AddressBook,
    ) {}

    /** Best first. */
    async find(db: Reader, readings: Reading[], wish: AddressWish): Promise<AddressMatch[]> {
        const candidates = await this.rankStreets(db, readings, wish);
        if (candidates.length === 0) {
            return [];
        }
        const streets = await readStreets(
            db,
            candidates.map(({id}) => id),
        );
        return candidates
            .map(candidate => this.present(candidate, streets.get(candidate.id) as StreetRow, readings[0]?.area))
            .sort((a, b) => a.rank - b.rank);
    }

    private async rankStreets(db: Reader, readings: Reading[], wish: AddressWish): Promise<Candidate[]> {
        const typed = ` ${readings[0]?.words.map(spelledOut).join(' ')} `;
        const best = new Map<string, Candidate>();
        let leastCost = Infinity;
        for (const {number, street, towns} of readings.flatMap(reading => addressReadings(this, reading, wish))) {
            const name = new StreetName(street, wish.typos);
            const searched = towns
                .filter(({fit}) => TOWN_COST[fit] < leastCost + WORTH_A_LOOK)
                .flatMap(({town, fit}) => this.book.coveredParts(town).map(part => ({town: part, fit})));
            for (const {town, fit} of searched) {
                for (const match of name.matchesIn(town.code, await this.book.streetsOf(db, town))) {
                    const {id} = match;
                    const cost = match.cost + TOWN_COST[fit] + (namesLocality(typed, id) ? COST.localityNamed : 0);
                    if (cost < (best.get(id)?.cost ?? Infinity)) {
                        const sure = match.sure && (fit === 'whole' || fit === 'words');
                        const rank = cost - PROMINENCE_WEIGHT * prominence(town, wish.near);
                        best.set(id, {id, town, number, cost, sure, rank});
                        leastCost = Math.min(leastCost, cost);
                    }
                }
            }
        }
        const ranked = [...best.values()].sort((a, b) => a.rank - b.rank).slice(0, STREETS_READ);
        return ranked.filter(({cost}) => cost < (ranked[0]?.cost ?? 0) + WORST_GAP);
    }

    private present(candidate: Candidate, street: StreetRow, typedPostcode?: string): AddressMatch {
        const {town, number, cost, rank} = candidate;
        const found = number ? closestHouse(street, number) : undefined;
        const {lat, lon, postcode} = found?.house ?? street;
        const city = this.towns.cityOf(town).name;
        const shownNumber = found?.number.replace(/ ([a-z])\b ?/, (_, letter: string) => letter.toUpperCase());
        const lines = [[shownNumber, street.name], [street.locality], [postcode, city]];
        const label = lines
            .map(line => line.filter(Boolean).join(' '))
            .filter(Boolean)
            .join(', ');
        const complete = !number || Boolean(found?.same);
        const postcodeCost = typedPostcode && typedPostcode !== postcode ? COST.otherPostcode : 0;
        return {
            ...candidate,
            cost: cost + postcodeCost,
            place: {label, kind: found ? 'address' : 'street', city, postcode, lat, lon},
            complete,
            rank: rank + postcodeCost + (complete ? 0 : found ? COST.noSuchSuffix : COST.noSuchNumber),
        };
    }
}
