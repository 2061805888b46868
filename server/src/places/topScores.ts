import {bisect} from '../bisect';

/** Keeps the few best of what it is offered, each thing once. Of equals, the first offered stays ahead. */
export class TopScores<Entry extends {score: number}> {
    /** Best first. */
    readonly entries: Entry[] = [];
    /** What an entry must beat. */
    scoreToBeat = -Infinity;

    constructor(
        private readonly size: number,
        private readonly identityOf: (entry: Entry) => unknown,
    ) {}

    offer(entry: Entry): void {
        const {entries, size, identityOf} = this;
        const identity = identityOf(entry);
        const earlier = entries.findIndex(other => identityOf(other) === identity);
        const place = bisect(entries, ({score}) => score >= entry.score);
        if (place < size && (earlier < 0 || earlier >= place)) {
            for (let at = earlier < 0 ? Math.min(entries.length, size - 1) : earlier; at > place; at--) {
                entries[at] = entries[at - 1] as Entry;
            }
            entries[place] = entry;
            this.scoreToBeat = entries[size - 1]?.score ?? -Infinity;
        }
    }
}
