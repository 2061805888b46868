import type {Place} from '@dailymenu/core/api/places';
import {onSphere} from '@dailymenu/core/distance';
import type {Reader} from '../database/access';
import type {AddressBook} from './addressBook';
import {addressReadings, type AddressSearchOptions} from './addressReadings';
import {findHouse, type House} from './houseNumbers';
import type {Reading} from './query';
import {namesLocality} from './streetIds';
import {StreetName, type StreetMatch} from './streetNames';
import {readStreets, type StreetRow} from './tables';
import {TopScores} from './topScores';
import type {TownSearch} from './townSearch';
import type {TownIndex, TownTable} from './townTable';
import {spelledOut} from './words';

interface Candidate extends Omit<StreetMatch, 'street'> {
    id: string;
    town: TownIndex;
    number?: string;
    /** What the town's size and nearness are worth, less the cost. */
    score: number;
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
        private readonly table: TownTable,
        readonly towns: TownSearch,
        readonly book: AddressBook,
    ) {}

    /** Best first. */
    async find(db: Reader, readings: Reading[], options: AddressSearchOptions): Promise<AddressMatch[]> {
        const candidates = await this.rankStreets(db, readings, options);
        if (candidates.length === 0) {
            return [];
        }
        const streets = await readStreets(
            db,
            candidates.map(({id}) => id),
        );
        return candidates
            .map(candidate => this.present(candidate, streets.get(candidate.id) as StreetRow, readings[0]?.area))
            .sort((a, b) => b.score - a.score);
    }

    private async rankStreets(db: Reader, readings: Reading[], options: AddressSearchOptions): Promise<Candidate[]> {
        const typed = ` ${readings[0]?.words.map(spelledOut).join(' ')} `;
        const near = options.near && onSphere(options.near);
        const best = new TopScores<Candidate>(STREETS_READ, ({id}) => id);
        let leastCost = Infinity;
        for (const {number, street, towns} of readings.flatMap(reading => addressReadings(this, reading, options))) {
            const name = new StreetName(street, options.typos);
            const searched = towns
                .filter(({fit}) => TOWN_COST[fit] < leastCost + WORTH_A_LOOK)
                .flatMap(({town, fit}) => this.book.coveredParts(town).map(part => ({town: part, fit})));
            for (const {town, fit} of searched) {
                const list = await this.book.streetsOf(db, town);
                const worth = PROMINENCE_WEIGHT * this.table.prominence(town, near);
                for (const match of name.matchesIn(list)) {
                    let cost = match.cost + TOWN_COST[fit];
                    if (worth - (cost + (list.hasLocality(match.street) ? COST.localityNamed : 0)) > best.scoreToBeat) {
                        const id = list.idOf(match.street);
                        const sure = match.sure && (fit === 'whole' || fit === 'words');
                        cost += namesLocality(typed, id) ? COST.localityNamed : 0;
                        best.offer({id, town, number, cost, sure, score: worth - cost});
                    }
                    leastCost = Math.min(leastCost, cost);
                }
            }
        }
        return best.entries.filter(({cost}) => cost < (best.entries[0]?.cost ?? 0) + WORST_GAP);
    }

    private present(candidate: Candidate, street: StreetRow, typedPostcode?: string): AddressMatch {
        const {town, number, cost, score} = candidate;
        const found = number ? closestHouse(street, number) : undefined;
        const {lat, lon, postcode} = found?.house ?? street;
        const city = this.table.nameOf(this.table.cityOf(town));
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
            score: score - postcodeCost - (complete ? 0 : found ? COST.noSuchSuffix : COST.noSuchNumber),
        };
    }
}
