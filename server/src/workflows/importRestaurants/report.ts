import {formatCount, RowReasons} from '../../inputFiles/rowReasons';
import type {Candidate} from './candidates';
import type {Defaults} from './details';

/** What became of each row of a file. */
export class Report {
    added = 0;
    readonly skipped: RowReasons;
    private readonly defaulted: RowReasons;
    private readonly dropped: RowReasons;
    private readonly defaultLabels: Record<keyof Defaults, string>;

    constructor(unit: string, {lunchHours, avgLunchMinutes, priceBand}: Defaults, listsAllRows: boolean) {
        const newReasons = (): RowReasons => new RowReasons(unit, listsAllRows ? Infinity : undefined);
        this.skipped = newReasons();
        this.defaulted = newReasons();
        this.dropped = newReasons();
        this.defaultLabels = {
            lunchHours: `lunch hours ${lunchHours.lunchOpen}-${lunchHours.lunchClose}`,
            avgLunchMinutes: `lunch duration ${avgLunchMinutes} min`,
            priceBand: `price band ${priceBand}`,
        };
    }

    noteAdded({line, details: {address, defaulted, dropped}}: Candidate): void {
        this.added++;
        defaulted.forEach(field => this.defaulted.add(this.defaultLabels[field], line));
        dropped.forEach(field => this.dropped.add(field, line));
        if (!address) {
            this.defaulted.add('address "Near" the closest town', line);
        }
    }

    describe(): string {
        const section = (title: string, reasons: RowReasons): string[] =>
            reasons.total ? [title, ...reasons.describe()] : [];
        return [
            `Added ${formatCount(this.added)}, skipped ${formatCount(this.skipped.total)}.`,
            ...section('Skipped:', this.skipped),
            ...section('Added with a default:', this.defaulted),
            ...section('Added without a value that was not understood:', this.dropped),
        ].join('\n');
    }
}
