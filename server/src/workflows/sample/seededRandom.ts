import {hash} from 'node:crypto';

/** Repeatable draws, so that the sample is the same on every machine. */
export class SeededRandom {
    private draws = 0;

    constructor(private readonly seed: string) {}

    /** From 0, up to but excluding 1. */
    fraction(): number {
        return hash('sha1', `${this.seed}/${this.draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
    }

    between(min: number, max: number): number {
        return min + Math.floor(this.fraction() * (max - min + 1));
    }

    chance(probability: number): boolean {
        return this.fraction() < probability;
    }

    one<Item>(items: readonly Item[]): Item {
        return items[this.between(0, items.length - 1)] as Item;
    }

    several<Item>(items: readonly Item[], count: number): Item[] {
        const left = [...items];
        return items.slice(0, count).flatMap(() => left.splice(this.between(0, left.length - 1), 1));
    }
}
