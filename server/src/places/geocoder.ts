import type {Place} from '@dailymenu/core/api/places';
import type {Position} from '@dailymenu/core/distance';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import type {Database} from '../database/database';
import {AddressBook} from './addressBook';
import {AddressSearch} from './addressSearch';
import {readBuiltInTowns} from './builtInTowns';
import {LandmarkSearch} from './landmarkSearch';
import {queryReader, type Reading} from './query';
import {simplerAddresses, townsEndingAddress, withoutExtraLines} from './simplerQueries';
import {AddressTowns} from './tables';
import {TownNames, type Fit} from './townNames';
import {topTowns, TownSearch, type TownMatch, type TownSearchOptions} from './townSearch';
import {TownTable} from './townTable';
import {spelledOut, STREET_TYPES} from './words';

const SUGGESTIONS = 8;
const LANDMARK_SUGGESTIONS = 4;
/** Costs closer than this are equal. */
const TIE = 0.01;

const isWhole = ({fit}: {fit: Fit}): boolean => fit === 'whole';
const byScore = (a: {score: number}, b: {score: number}): number => b.score - a.score;

/** Turns what people type into places: the built-in towns, stations and districts, and the imported streets and addresses. */
export class Geocoder {
    private readonly readingsOf: (text: string) => Reading[];
    private readonly table: TownTable;
    private readonly towns: TownSearch;
    private readonly landmarks: LandmarkSearch;
    private readonly book: AddressBook;
    private readonly addresses: AddressSearch;

    private constructor(private readonly database: Database) {
        const {towns, spellings, postcodes, departments, landmarks} = readBuiltInTowns();
        this.readingsOf = queryReader(departments);
        this.table = new TownTable(towns);
        this.towns = new TownSearch(this.table, new TownNames(spellings), postcodes);
        this.landmarks = new LandmarkSearch(landmarks);
        this.book = new AddressBook(this.table);
        this.addresses = new AddressSearch(this.table, this.towns, this.book);
    }

    static async open(database: Database): Promise<Geocoder> {
        const geocoder = new Geocoder(database);
        const refresh = async (codes: string[]): Promise<void> => {
            const rows = await database.read(db => readByIds(db, AddressTowns, codes));
            geocoder.book.update([...rows.values()]);
        };
        const reload = async (): Promise<void> =>
            geocoder.book.replace(await database.read(db => db.find(AddressTowns)));
        database.changes.on('addresses', refresh, reload);
        await database.changes.exclusively(reload);
        return geocoder;
    }

    /** Best first. An address that names nothing is tried in simpler forms, and at last as its town alone. */
    async suggest(text: string, near?: Position): Promise<Place[]> {
        for (const attempt of [text, ...simplerAddresses(text)]) {
            const places = await this.findPlaces(attempt, near);
            if (places.length > 0) {
                return places.slice(0, SUGGESTIONS);
            }
        }
        for (const readings of townsEndingAddress(text).map(this.readingsOf)) {
            const towns = this.findTowns(readings, {limit: SUGGESTIONS, near}).filter(isWhole);
            if (towns.length > 0) {
                return towns.map(({town}) => this.table.present(town, readings[0]?.area));
            }
        }
        return [];
    }

    /** The position of the one address, or street if it has no number, that the text names beyond doubt. */
    async resolve(db: Reader, text: string): Promise<Position | undefined> {
        const readings = this.readingsOf(text);
        if (this.findTowns(readings, {limit: SUGGESTIONS}).some(isWhole)) {
            return undefined;
        }
        readings.push(...withoutExtraLines(text).flatMap(this.readingsOf));
        const sure = (await this.addresses.find(db, readings, {typos: false})).filter(match => match.sure);
        const leastCost = Math.min(...sure.map(({cost}) => cost));
        const [only, another] = sure.filter(({cost, complete}) => cost < leastCost + TIE && complete);
        return only && !another ? {lat: only.place.lat, lon: only.place.lon} : undefined;
    }

    /** Misspellings are looked for only when the text names nothing as it stands. */
    private async findPlaces(text: string, near: Position | undefined): Promise<Place[]> {
        const readings = this.readingsOf(text);
        const [{words, area}] = readings as [Reading];
        const landmarks = area ? [] : this.landmarks.find(words, near);
        let towns = this.findTowns(readings, {limit: SUGGESTIONS, near});
        let addresses: Place[] = [];
        if (!towns.some(isWhole)) {
            // One word that starts a town's name is only worth reading as a street close by.
            const isTown = towns.length === SUGGESTIONS || (towns.length > 0 && !near && words.length === 1);
            addresses = isTown ? [] : await this.findAddresses(readings, near, false);
            if (addresses[0]?.kind !== 'address' && !landmarks.some(isWhole)) {
                towns = this.findTowns(readings, {limit: SUGGESTIONS, near, typos: true}, towns);
            }
            if (towns.length + landmarks.length + addresses.length === 0) {
                addresses = await this.findAddresses(readings, near, true);
            }
        }
        const named = [
            ...towns.map(({town, score}) => ({place: this.table.present(town, area), score})),
            ...landmarks.sort(byScore).slice(0, LANDMARK_SUGGESTIONS),
        ];
        const places = named.sort(byScore).map(({place}) => place);
        // "Avenue Foch" is a street before it is a station.
        const streetsFirst = towns.length === 0 && STREET_TYPES.has(spelledOut(words[0] ?? ''));
        return streetsFirst ? [...addresses, ...places] : [...places, ...addresses];
    }

    private findTowns(readings: Reading[], options: TownSearchOptions, found: TownMatch[] = []): TownMatch[] {
        const best = topTowns(options.limit);
        for (const matches of [found, ...readings.map(reading => this.towns.find(reading, options))]) {
            matches.forEach(match => best.offer(match));
        }
        return best.entries;
    }

    private async findAddresses(readings: Reading[], near: Position | undefined, typos: boolean): Promise<Place[]> {
        if (this.book.largest.length === 0) {
            return [];
        }
        const matches = await this.database.read(db => this.addresses.find(db, readings, {near, typos}));
        return matches.map(({place}) => place);
    }
}
