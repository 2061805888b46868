import {onSphere, type Position} from '@dailymenu/core/distance';
import {LRUCache} from 'lru-cache';
import {bisect} from '../bisect';
import type {Reader} from '../database/access';
import {idRangeOf} from './streetIds';
import {StreetList} from './streetList';
import type {AddressTownRow} from './tables';
import type {TownIndex, TownTable} from './townTable';

const CACHED_BYTES = 10_000_000;
const AROUND = {degrees: 0.1, towns: 4};
const LARGEST_TOWNS = 3;

/** Which towns have imported addresses, and the names of their streets. */
export class AddressBook {
    /** A flag for each town. With the cities whose arrondissements have some. */
    readonly covered: Uint8Array;
    largest: TownIndex[] = [];
    private southToNorth: TownIndex[] = [];
    private readonly lists = new LRUCache<TownIndex, StreetList>({
        maxSize: CACHED_BYTES,
        sizeCalculation: ({bytes}) => bytes,
    });
    /** The villages whose position comes from their addresses. */
    private readonly placed = new Set<TownIndex>();
    private revision = 0;

    constructor(private readonly towns: TownTable) {
        this.covered = new Uint8Array(towns.codes.length);
    }

    replace(rows: AddressTownRow[]): void {
        this.covered.fill(0);
        this.update(rows);
    }

    /** Takes in towns whose addresses have changed. A village gets its own position from them. */
    update(rows: AddressTownRow[]): void {
        this.revision++;
        const middles = new Map(rows.map(row => [row.id, row]));
        const {towns, covered} = this;
        towns.codes.forEach((code, town) => {
            const middle = middles.get(code);
            if (middle) {
                this.lists.delete(town);
                if (towns.borrowsPosition(town) || this.placed.has(town)) {
                    this.placed.add(town);
                    towns.place(town, middle);
                }
                covered[town] = covered[towns.cityOf(town)] = 1;
            }
        });
        const all = [...covered.keys()].filter(town => covered[town]);
        this.largest = all.filter(town => towns.cityOf(town) === town).slice(0, LARGEST_TOWNS);
        this.southToNorth = all.sort((a, b) => towns.positionOf(a).lat - towns.positionOf(b).lat);
    }

    /** The town, or for a divided city its arrondissements, as far as they have addresses. */
    coveredParts(town: TownIndex): TownIndex[] {
        return [town, ...this.towns.partsOf(town)].filter(part => this.covered[part]);
    }

    /** The communes that a position may lie in. */
    around(position: Position): TownIndex[] {
        const {towns, southToNorth} = this;
        const firstNorthOf = (lat: number): number => bisect(southToNorth, town => towns.positionOf(town).lat < lat);
        const point = onSphere(position);
        const closest = southToNorth
            .slice(firstNorthOf(position.lat - AROUND.degrees), firstNorthOf(position.lat + AROUND.degrees))
            .filter(town => Math.abs(towns.positionOf(town).lon - position.lon) < 1.5 * AROUND.degrees)
            .sort((a, b) => towns.metresFrom(a, point) - towns.metresFrom(b, point));
        return [...new Set(closest.map(town => towns.cityOf(town)))].slice(0, AROUND.towns);
    }

    async streetsOf(db: Reader, town: TownIndex): Promise<StreetList> {
        const {revision} = this;
        let list = this.lists.get(town);
        if (list === undefined) {
            const code = this.towns.codeOf(town);
            const sql = 'SELECT id FROM streets WHERE id >= :from AND id < :to';
            const ids = (await db.rows<{id: string}>(sql, idRangeOf(code))).map(({id}) => id);
            list = new StreetList(code, ids);
            // What was read during an update may already be out of date.
            if (revision === this.revision) {
                this.lists.set(town, list);
            }
        }
        return list;
    }
}
