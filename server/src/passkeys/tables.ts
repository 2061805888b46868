import type {Passkey} from '@dailymenu/core/api/passkeys';
import {column, table} from '../database/table';

export interface PasskeyRow extends Passkey {
    userId: string;
    credentialId: string;
    /** COSE, in base64url. */
    publicKey: string;
    /** Unsigned 32 bits, which PostgreSQL's integer cannot hold. */
    counter: number;
}

export const Passkeys = table<PasskeyRow>('passkeys', {
    id: column.key,
    userId: column.text,
    credentialId: column.text,
    publicKey: column.text,
    counter: column.real,
    createdAt: column.text,
    lastUsedAt: column.text,
});

export type Purpose = 'sign-in' | `add-to:${string}`;

export const Challenges = table<{challenge: string; purpose: Purpose; createdAt: string}>('passkey_challenges', {
    challenge: column.key,
    purpose: column.text,
    createdAt: column.text,
});

export const passkeyTables = [Passkeys, Challenges];
