export function formatCount(count: number): string {
    return count.toLocaleString('en');
}

/** Counts rows by reason, and remembers the `kept` lowest numbers of each, in whatever order they come. */
export class RowReasons {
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
        entry.count++;
        if (entry.rows.push(row) > 2 * this.kept) {
            entry.rows = this.lowest(entry.rows);
        }
    }

    /** An indented line per reason, the commonest first: `  no name: 2 (lines 4, 9)`. */
    describe(): string[] {
        return [...this.reasons]
            .sort(([, a], [, b]) => b.count - a.count)
            .map(([reason, {count, rows}]) => {
                const listed = this.lowest(rows).join(', ') + (count > this.kept ? ', …' : '');
                return `  ${reason}: ${formatCount(count)} (${this.unit}${count > 1 ? 's' : ''} ${listed})`;
            });
    }

    private lowest(rows: number[]): number[] {
        return rows.sort((a, b) => a - b).slice(0, this.kept);
    }
}
