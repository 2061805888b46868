/**
 * JSON in little more than half the memory, as a series of steps. A step is the length of a run of UTF-8, that run,
 * and the code of the phrase that follows it.
 */
export type Shorthand = Uint8Array;

/** What most cards say, in ASCII. One that goes out of use costs memory, and never a wrong answer. */
const PHRASES = [
    '","ownerId":null,"name":"',
    '","ownerId":"',
    '","restaurantId":"',
    '","address":"',
    ',"phone":"+33',
    ',"cuisines":[',
    '],"atmospheres":[',
    '],"priceBand":',
    ',"avgLunchMinutes":',
    ',"lunchOpen":"12:00","lunchClose":"14:',
    '","photoUrls":[],"status":"active","closed":false,"claimed":true,"defaulted":[],"createdAt":"',
    '","photoUrls":[],"status":"active","closed":false,"claimed":false,"defaulted":[',
    '],"status":"active","closed":false,"claimed":true,"defaulted":[],"createdAt":"',
    '"priceBand","avgLunchMinutes"',
    '","courses":[{"type":"starter","name":"',
    '","courses":[{"type":"main","name":"',
    '","dishTags":[]},{"type":"main","name":"',
    '","dishTags":["meat"]},{"type":"',
    '","dishTags":["fish"]},{"type":"',
    '","dishTags":["vegetarian"]},{"type":"',
    'main","name":"',
    'dessert","name":"',
    '","dishTags":[]}],"formulaPrice":',
    ',"status":"published","publishedAt":"',
    'Z","likeCount":',
];

const CODES = new Map(['', ...PHRASES].map((phrase, code) => [phrase, String.fromCharCode(code)]));
const ANY_PHRASE = new RegExp(`(${PHRASES.map(phrase => phrase.replace(/[[\]{}+]/g, '\\$&')).join('|')})`);
/** With no length or code of 0x7f or more, eight bytes are never a NaN, and pass through a number unchanged. */
const LONGEST_RUN = 126;

/** Each phrase lies in a row of this many bytes, by its code. */
const ROW = 128;
const LENGTHS = Uint8Array.from(CODES.keys(), phrase => phrase.length);
const ROWS = new DataView(new TextEncoder().encode([...CODES.keys()].map(text => text.padEnd(ROW)).join('')).buffer);

function toStep(run: string, phrase = ''): string {
    return run.length > LONGEST_RUN
        ? toStep(run.slice(0, LONGEST_RUN)) + toStep(run.slice(LONGEST_RUN), phrase)
        : String.fromCharCode(run.length) + run + CODES.get(phrase);
}

export function toShorthand(json: string): Shorthand {
    const parts = Buffer.from(json).toString('latin1').split(ANY_PHRASE);
    let steps = '';
    for (let index = 0; index < parts.length; index += 2) {
        steps += toStep(parts[index] as string, parts[index + 1]);
    }
    return Buffer.from(steps, 'latin1');
}

/** It overshoots by up to 16 bytes. */
function copy(source: DataView, from: number, target: DataView, to: number, length: number): void {
    let copied = 0;
    do {
        target.setFloat64(to + copied, source.getFloat64(from + copied, true), true);
        target.setFloat64(to + copied + 8, source.getFloat64(from + copied + 8, true), true);
        copied += 16;
    } while (copied < length);
}

/** The most room that so many bytes of shorthand can need. */
export function roomFor(length: number): number {
    return length * ROW;
}

/** Writes the JSON that a shorthand stands for at `to`, and tells where it ends. */
export function expand(source: DataView, start: number, end: number, target: DataView, to: number): number {
    for (let from = start; from < end;) {
        const run = source.getUint8(from);
        const code = source.getUint8(from + 1 + run);
        const length = LENGTHS[code] as number;
        copy(source, from + 1, target, to, run);
        copy(ROWS, code * ROW, target, to + run, length);
        from += run + 2;
        to += run + length;
    }
    return to;
}
