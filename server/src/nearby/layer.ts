import {onSphere, radiusInMetres} from '@dailymenu/core/distance';
import type {Entry} from './entries';
import {coverCircle, rankOf, squareOf, tileOf, type Circle, type Square} from './grid';
import {Row} from './row';
import {Scan, type Stretch} from './scan';
import {Shelf} from './shelf';
import {SlotSet} from './slotSet';
import type {Slots} from './slots';
import {Tile} from './tile';

/** At most one entry per restaurant, found by slot or by position. It takes changes one by one, unlike a packed tree. */
export class Layer {
    readonly json = new Shelf();
    /** When the latest of its restaurants was added, or of its menus published. */
    latestMs = 0;
    private readonly held = new SlotSet();
    // By slot.
    private readonly words: string[] = [];
    private readonly squares: Square[] = [];
    private readonly tiles = new Map<number, Tile>();

    constructor(private readonly slots: Slots) {}

    has(slot: number): boolean {
        return this.held.has(slot);
    }

    get(slot: number): Row | undefined {
        if (!this.has(slot)) {
            return undefined;
        }
        const square = this.squares[slot] as Square;
        const tile = this.tileAt(square);
        return new Row(tile, tile.indexOf(rankOf(square), slot), 0);
    }

    /** Adds, replaces or, with no entry, removes. */
    set(slot: number, entry: Entry | undefined): void {
        if (entry) {
            this.put(slot, entry);
        } else if (this.has(slot)) {
            const square = this.squares[slot] as Square;
            this.tileAt(square).remove(rankOf(square), slot);
            this.json.set(slot);
            this.held.delete(slot);
        }
    }

    /** The entries within the circle, its edge included, from the centre's latitude outwards. */
    within(circle: Circle): Scan {
        const stretches: Stretch[] = [];
        coverCircle(circle, (tile, firstRank, lastRank) => {
            const rows = this.tiles.get(tile);
            const start = rows?.firstFrom(firstRank) ?? 0;
            const end = rows?.firstFrom(lastRank + 1) ?? 0;
            if (rows && start < end) {
                stretches.push({rows, start, end});
            }
        });
        return new Scan(stretches.reverse(), onSphere(circle), radiusInMetres(circle.radiusKm));
    }

    private put(slot: number, entry: Entry): void {
        const square = squareOf(entry);
        if (this.has(slot) && this.squares[slot] === square) {
            this.tileAt(square).replace(rankOf(square), slot, entry);
        } else {
            this.set(slot, undefined);
            this.tileAt(square).add(rankOf(square), slot, entry);
        }
        this.held.add(slot);
        this.squares[slot] = square;
        // A copy is flat, and takes a byte per letter even if the names needed two.
        this.words[slot] = Buffer.from(entry.record.words).toString();
        this.json.set(slot, entry.json);
        this.latestMs = Math.max(this.latestMs, entry.createdAtMs, entry.publishedAtMs);
    }

    private tileAt(square: Square): Tile {
        const key = tileOf(square);
        const tile = this.tiles.get(key) ?? new Tile({slots: this.slots, words: this.words});
        this.tiles.set(key, tile);
        return tile;
    }
}
