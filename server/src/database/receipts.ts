// A receipt is the result of a write, saved in that write's transaction, to answer the same request again.
import {createCipheriv, createDecipheriv, hash, randomBytes} from 'node:crypto';
import {HOUR_MS, timestampBefore} from '../clock';
import type {Reader, Writer} from './access';

const LIFE_MS = HOUR_MS;
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

const cipherKeyOf = (request: string): Buffer => hash('sha256', request, 'buffer');

/** The live receipts among those, still encrypted, by id. */
export async function readReceipts(db: Reader, ids: string[]): Promise<Map<string, string>> {
    const rows = await db.rows<{id: string; result: string}>(
        'SELECT id, result FROM receipts WHERE id IN (:...ids) AND "createdAt" > :limit',
        {ids, limit: timestampBefore(db.now, LIFE_MS)},
    );
    return new Map(rows.map(({id, result}) => [id, result]));
}

/** A result can hold tokens and personal data, so it is encrypted by its request, which is not kept. */
export async function saveReceipt(db: Writer, id: string, request: string, result: unknown): Promise<void> {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, cipherKeyOf(request), iv);
    const encrypted = Buffer.concat([iv, cipher.update(JSON.stringify({result})), cipher.final(), cipher.getAuthTag()]);
    await db.rows(
        `INSERT INTO receipts (id, result, "createdAt") VALUES (:id, :result, :createdAt)
         ON CONFLICT (id) DO UPDATE SET result = excluded.result, "createdAt" = excluded."createdAt"`,
        {id, result: encrypted.toString('base64'), createdAt: db.now.toISOString()},
    );
}

/** Undefined where there is no receipt, or where it is that of another request. */
export function decryptReceipt<Result>(receipt: string | undefined, request: string): {result: Result} | undefined {
    if (!receipt) {
        return undefined;
    }
    const bytes = Buffer.from(receipt, 'base64');
    const decipher = createDecipheriv(CIPHER, cipherKeyOf(request), bytes.subarray(0, IV_BYTES));
    const text = decipher.setAuthTag(bytes.subarray(-TAG_BYTES)).update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    try {
        decipher.final();
    } catch {
        return undefined;
    }
    return JSON.parse(text.toString());
}

export async function deleteReceipt(db: Writer, id: string): Promise<void> {
    await db.rows('DELETE FROM receipts WHERE id = :id', {id});
}

export async function pruneReceipts(db: Writer): Promise<void> {
    await db.rows('DELETE FROM receipts WHERE "createdAt" <= :limit', {limit: timestampBefore(db.now, LIFE_MS)});
}
