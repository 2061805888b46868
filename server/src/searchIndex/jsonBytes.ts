/**
 * JSON in UTF-8, held as a string with one character per byte. An ordinary string would take twice the memory as soon
 * as it held an "œ", and would be encoded again for each answer.
 */
export type JsonBytes = string;

export function toJsonBytes(value: unknown): JsonBytes {
    return Buffer.from(JSON.stringify(value)).toString('latin1');
}

export function toBuffer(json: JsonBytes): Buffer {
    return Buffer.from(json, 'latin1');
}

export function parseJsonBytes<Value>(json: JsonBytes): Value {
    return JSON.parse(toBuffer(json).toString());
}
