export function formatCount(count: number): string {
    return count.toLocaleString('en');
}

/** Counts rows by reason, and remembers the numbers of the first `kept` of each. */
export class Tally {
    total = 0;
    private readonly reasons = new Map<string, {count: number; rows: number[]}>();

    constructor(
        private readonly unit = 'line',
        private readonly kept = 10,
    ) {}

    add(reason: string, row: number): void {
        const entry = this.reasons.get(reason) ?? {count: 0, rows: []};
        this.reasons.set(reason, entry);
        this.total++;
        if (entry.count++ < this.kept) {
            entry.rows.push(row);
        }
    }

    /** An indented line per reason, the commonest first: `  no name: 2 (lines 4, 9)`. */
    describe(): string[] {
        return [...this.reasons]
            .sort(([, a], [, b]) => b.count - a.count)
            .map(([reason, {count, rows}]) => {
                const listed = rows.join(', ') + (count > rows.length ? ', …' : '');
                return `  ${reason}: ${formatCount(count)} (${this.unit}${count > 1 ? 's' : ''} ${listed})`;
            });
    }
}
