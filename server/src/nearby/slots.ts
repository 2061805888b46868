import {Shelf} from './shelf';
import {ticketOf} from './ticket';

const BUCKETS = 1 << 18;
const NONE = -1;

/**
 * Gives each restaurant, for good, a small number that stands for it in memory. A Map of ids would take three times
 * the room, all of it in the garbage collector's way.
 */
export class Slots {
    private readonly ids = new Shelf();
    /** The latest slot of each bucket of ids. */
    private readonly latest = new Int32Array(BUCKETS).fill(NONE);
    /** For each slot, the one before it in its bucket. */
    private readonly earlier: number[] = [];

    idOf(slot: number): string {
        return this.ids.read(slot);
    }

    find(id: string): number | undefined {
        let slot = this.latest[ticketOf(id) % BUCKETS] as number;
        while (slot !== NONE && this.idOf(slot) !== id) {
            slot = this.earlier[slot] as number;
        }
        return slot === NONE ? undefined : slot;
    }

    /** Only for an id that the database holds: a slot is never given back. */
    findOrAdd(id: string): number {
        return this.find(id) ?? this.add(id);
    }

    private add(id: string): number {
        const bucket = ticketOf(id) % BUCKETS;
        const slot = this.earlier.push(this.latest[bucket] as number) - 1;
        this.latest[bucket] = slot;
        this.ids.set(slot, Buffer.from(id));
        return slot;
    }
}
