/**
 * JSON as UTF-8, a character per byte, with a control character for each of the phrases below; JSON never holds one.
 * A card takes half the memory this way, and cards can be joined with each other and with plain ASCII as they are.
 */
export type Shorthand = string;

/** What most cards say, 31 phrases at most. One that goes out of use costs memory, and never a wrong answer. */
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

const END = 0;
const CODES = new Map(PHRASES.map((phrase, index) => [phrase, String.fromCharCode(index + 1)]));
const ANY_PHRASE = new RegExp(PHRASES.map(phrase => phrase.replace(/[[\]{}+]/g, '\\$&')).join('|'), 'g');

/** Each phrase lies in a slot of this many bytes, by its code. */
const SLOT = 128;
const LENGTHS = Uint8Array.from(['', ...PHRASES], phrase => phrase.length);
const SLOTS = new DataView(new TextEncoder().encode(['', ...PHRASES].map(text => text.padEnd(SLOT)).join('')).buffer);

/** Holds the shorthand, then its expansion. Only the pages that get written take memory. */
let workspace = Buffer.alloc(0);

export function toShorthand(json: string): Shorthand {
    return Buffer.from(json.replace(ANY_PHRASE, phrase => CODES.get(phrase) as string)).toString('latin1');
}

/** Expands the shorthand at the start of `bytes` to `to`, and tells where that ends. Its copies overshoot freely. */
function expandWithin(bytes: DataView, to: number): number {
    for (let from = 0; ;) {
        const four = bytes.getInt32(from, true);
        bytes.setInt32(to, four, true);
        // The lowest bit that this sets is in the first byte below 0x20.
        const controls = (four - 0x20202020) & ~four & 0x80808080;
        if (controls === 0) {
            from += 4;
            to += 4;
            continue;
        }
        const plain = (31 - Math.clz32(controls & -controls)) >> 3;
        const code = (four >> (plain << 3)) & 0xff;
        from += plain + 1;
        to += plain;
        if (code === END) {
            return to;
        }
        const length = LENGTHS[code] as number;
        // Eight bytes of ASCII are never a NaN, so they pass through a number unchanged.
        for (let copied = 0; copied < length; copied += 8) {
            bytes.setFloat64(to + copied, SLOTS.getFloat64(code * SLOT + copied, true), true);
        }
        to += length;
    }
}

/** The JSON itself, as UTF-8. */
export function expand(shorthand: Shorthand): Buffer {
    const start = shorthand.length + SLOT;
    if (workspace.length < start * SLOT) {
        workspace = Buffer.alloc(2 * start * SLOT);
    }
    workspace[workspace.write(shorthand, 'latin1')] = END;
    return Buffer.from(workspace.subarray(start, expandWithin(new DataView(workspace.buffer), start)));
}
