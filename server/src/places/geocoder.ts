import type {Place} from '@dailymenu/core/api/places';
import type {Position} from '@dailymenu/core/distance';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import type {Database} from '../database/database';
import {AddressBook} from './addressBook';
import {AddressSearch} from './addressSearch';
import {readBuiltInTowns} from './builtInTowns';
import {queryReader, type Reading} from './query';
import {AddressTowns} from './tables';
import {TownNames} from './townNames';
import {townPodium, TownSearch, type TownMatch, type TownWish} from './townSearch';
import {TownTable} from './townTable';

const SUGGESTIONS = 8;
/** Costs closer than this are equal. */
const TIE = 0.01;

async function readCoveredCodes(db: Reader): Promise<string[]> {
    return (await db.rows<{id: string}>('SELECT id FROM address_towns')).map(({id}) => id);
}

/** Turns what people type into places: the built-in towns, and the imported streets and addresses. */
export class Geocoder {
    private readonly readingsOf: (text: string) => Reading[];
    private readonly table: TownTable;
    private readonly towns: TownSearch;
    private readonly book: AddressBook;
    private readonly addresses: AddressSearch;

    private constructor(private readonly database: Database) {
        const {towns, spellings, postcodes, departments} = readBuiltInTowns();
        this.readingsOf = queryReader(departments);
        this.table = new TownTable(towns);
        this.towns = new TownSearch(this.table, new TownNames(spellings), postcodes);
        this.book = new AddressBook(this.table);
        this.addresses = new AddressSearch(this.table, this.towns, this.book);
    }

    static async open(database: Database): Promise<Geocoder> {
        const geocoder = new Geocoder(database);
        const refresh = async (codes: string[]): Promise<void> => {
            const rows = await database.read(db => readByIds(db, AddressTowns, codes));
            geocoder.book.update([...rows.values()]);
        };
        database.changes.on('addresses', refresh, readCoveredCodes);
        await database.changes.exclusively(async () =>
            geocoder.book.update(await database.read(db => db.find(AddressTowns))),
        );
        return geocoder;
    }

    /** Best first. Misspellings are looked for only when the text names nothing as it stands. */
    async suggest(text: string, near?: Position): Promise<Place[]> {
        const readings = this.readingsOf(text);
        let towns = this.findTowns(readings, {limit: SUGGESTIONS, near});
        let addresses: Place[] = [];
        if (!towns.some(({fit}) => fit === 'whole')) {
            // One word that starts a town's name is only worth reading as a street close by.
            const isTown =
                towns.length === SUGGESTIONS || (towns.length > 0 && !near && readings[0]?.words.length === 1);
            addresses = isTown ? [] : await this.findAddresses(readings, near, false);
            if (addresses[0]?.kind !== 'address') {
                towns = this.findTowns(readings, {limit: SUGGESTIONS, near, typos: true}, towns);
            }
            if (towns.length + addresses.length === 0) {
                addresses = await this.findAddresses(readings, near, true);
            }
        }
        return [...towns.map(({town}) => this.table.present(town, readings[0]?.area)), ...addresses].slice(
            0,
            SUGGESTIONS,
        );
    }

    /** The position of the one address, or street if it has no number, that the text names beyond doubt. */
    async resolve(db: Reader, text: string): Promise<Position | undefined> {
        const readings = this.readingsOf(text);
        if (this.findTowns(readings, {limit: SUGGESTIONS}).some(({fit}) => fit === 'whole')) {
            return undefined;
        }
        const sure = (await this.addresses.find(db, readings, {typos: false})).filter(match => match.sure);
        const leastCost = Math.min(...sure.map(({cost}) => cost));
        const [only, another] = sure.filter(({cost, complete}) => cost < leastCost + TIE && complete);
        return only && !another ? {lat: only.place.lat, lon: only.place.lon} : undefined;
    }

    private findTowns(readings: Reading[], wish: TownWish, found: TownMatch[] = []): TownMatch[] {
        const best = townPodium(wish.limit);
        for (const matches of [found, ...readings.map(reading => this.towns.find(reading, wish))]) {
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
