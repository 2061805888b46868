import {distanceM, type Position} from '@dailymenu/core/distance';
import {LRUCache} from 'lru-cache';
import type {Reader} from '../database/access';
import {bisect} from './bisect';
import {idRangeOf} from './streetIds';
import {StreetList} from './streetList';
import type {AddressTownRow} from './tables';
import type {Town} from './towns';
import type {TownSearch} from './townSearch';

const CACHED_BYTES = 10_000_000;
const AROUND = {degrees: 0.1, towns: 4};
const LARGEST_TOWNS = 3;

/** Which towns have imported addresses, and the names of their streets. */
export class AddressBook {
    /** A flag for each town, by its index. With the cities whose arrondissements have some. */
    readonly covered: Uint8Array;
    largest: Town[] = [];
    private southToNorth: Town[] = [];
    private readonly lists = new LRUCache<Town, StreetList>({
        maxSize: CACHED_BYTES,
        sizeCalculation: ({bytes}) => bytes,
    });
    /** The villages whose position comes from their addresses. */
    private readonly placed = new Set<Town>();
    private revision = 0;

    constructor(private readonly towns: TownSearch) {
        this.covered = new Uint8Array(towns.all.length);
    }

    /** Takes in towns whose addresses have changed. A village gets its own position from them. */
    update(rows: AddressTownRow[]): void {
        this.revision++;
        const middles = new Map(rows.map(row => [row.id, row]));
        for (const town of this.towns.all) {
            const middle = middles.get(town.code);
            if (middle) {
                this.lists.delete(town);
                if (town.locatedThrough || this.placed.has(town)) {
                    this.placed.add(town);
                    this.towns.place(town, middle);
                }
                this.covered[town.index] = this.covered[this.towns.cityOf(town).index] = 1;
            }
        }
        const covered = this.towns.all.filter(({index}) => this.covered[index]);
        this.largest = covered.filter(town => !town.partOf).slice(0, LARGEST_TOWNS);
        this.southToNorth = covered.sort((a, b) => a.lat - b.lat);
    }

    /** The town, or for a divided city its arrondissements, as far as they have addresses. */
    coveredParts(town: Town): Town[] {
        return this.towns.withParts(town).filter(({index}) => this.covered[index]);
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

    async streetsOf(db: Reader, town: Town): Promise<StreetList> {
        const {revision} = this;
        let list = this.lists.get(town);
        if (list === undefined) {
            const sql = 'SELECT id FROM streets WHERE id >= :from AND id < :to';
            const ids = (await db.rows<{id: string}>(sql, idRangeOf(town.code))).map(({id}) => id);
            list = new StreetList(town.code, ids);
            // What was read during an update may already be out of date.
            if (revision === this.revision) {
                this.lists.set(town, list);
            }
        }
        return list;
    }
}
