import {distanceM, type Position} from '@dailymenu/core/distance';
import {LRUCache} from 'lru-cache';
import type {Reader} from '../database/access';
import {bisect} from './bisect';
import {idRangeOf, streetList} from './streetNames';
import type {AddressTownRow} from './tables';
import type {Town} from './towns';
import type {TownSearch} from './townSearch';

const CACHED_CHARACTERS = 10_000_000;
const AROUND = {degrees: 0.1, towns: 4};
const LARGEST_TOWNS = 3;

/** Which towns have imported addresses, and the names of their streets. */
export class AddressBook {
    /** With the cities whose arrondissements have some. */
    readonly covered = new Set<Town>();
    largest: Town[] = [];
    private southToNorth: Town[] = [];
    private readonly lists = new LRUCache<Town, string>({
        maxSize: CACHED_CHARACTERS,
        sizeCalculation: list => list.length,
    });
    /** The villages whose position comes from their addresses. */
    private readonly placed = new Set<Town>();
    private revision = 0;

    constructor(private readonly towns: TownSearch) {}

    /** Takes in towns whose addresses have changed. A village gets its own position from them. */
    update(rows: AddressTownRow[]): void {
        this.revision++;
        for (const {id, lat, lon} of rows) {
            const town = this.towns.byCode.get(id);
            if (town) {
                this.lists.delete(town);
                if (town.locatedThrough || this.placed.has(town)) {
                    this.placed.add(Object.assign(town, {lat, lon, locatedThrough: undefined}));
                }
                this.covered.add(town).add(this.towns.cityOf(town));
            }
        }
        const cities = [...this.covered].filter(town => !town.partOf);
        this.largest = cities.sort((a, b) => b.population - a.population).slice(0, LARGEST_TOWNS);
        this.southToNorth = [...this.covered].sort((a, b) => a.lat - b.lat);
    }

    /** The town, or for a divided city its arrondissements, as far as they have addresses. */
    coveredParts(town: Town): Town[] {
        return this.towns.withParts(town).filter(part => this.covered.has(part));
    }

    /** The communes that a position may lie in. */
    around(position: Position): Town[] {
        const from = bisect(this.southToNorth, ({lat}) => lat < position.lat - AROUND.degrees);
        const to = bisect(this.southToNorth, ({lat}) => lat < position.lat + AROUND.degrees);
        const closest = this.southToNorth
            .slice(from, to)
            .filter(({lon}) => Math.abs(lon - position.lon) < 1.5 * AROUND.degrees)
            .map(town => ({town, metres: distanceM(position, town)}))
            .sort((a, b) => a.metres - b.metres);
        return [...new Set(closest.map(({town}) => this.towns.cityOf(town)))].slice(0, AROUND.towns);
    }

    async streetsOf(db: Reader, town: Town): Promise<string> {
        const {revision} = this;
        let list = this.lists.get(town);
        if (list === undefined) {
            const sql = 'SELECT id FROM streets WHERE id >= :from AND id < :to';
            list = streetList((await db.rows<{id: string}>(sql, idRangeOf(town.code))).map(({id}) => id));
            // What was read during an update may already be out of date.
            if (revision === this.revision) {
                this.lists.set(town, list);
            }
        }
        return list;
    }
}
