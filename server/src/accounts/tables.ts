import type {Language, Role} from '@dailymenu/core/vocabulary';
import {column, table} from '../database/table';

export interface UserRow {
    id: string;
    email: string;
    displayName: string;
    roles: Role[];
    notifyEnabled: boolean;
    quietStart: string | null;
    quietEnd: string | null;
    /** By a moderator. The account cannot sign in meanwhile. */
    suspendedAt: string | null;
    createdAt: string;
}

export const Users = table<UserRow>('users', {
    id: column.key,
    email: column.text,
    displayName: column.text,
    roles: column.json,
    notifyEnabled: column.boolean,
    quietStart: column.text,
    quietEnd: column.text,
    suspendedAt: column.text,
    createdAt: column.text,
});

export interface SignInCodeRow {
    id: string;
    email: string;
    /** A digest of the network address that asked. */
    client: string;
    /** The mailbox that was sent this code, or null if no mail went out for this request. */
    mailbox: string | null;
    /** The id of the mailed code that this one repeats, with tries of its own. */
    copyOf: string | null;
    codeHash: string;
    ownTries: number;
    otherTries: number;
    createdAt: string;
}

export const SignInCodes = table<SignInCodeRow>('sign_in_codes', {
    id: column.key,
    email: column.text,
    client: column.text,
    mailbox: column.text,
    copyOf: column.text,
    codeHash: column.text,
    ownTries: column.integer,
    otherTries: column.integer,
    createdAt: column.text,
});

/** One sign-in on one device. */
export interface SessionRow {
    id: string;
    userId: string;
    language: Language;
    pushEndpoint: string | null;
    pushKeys: {p256dh: string; auth: string} | null;
    createdAt: string;
    refreshedAt: string;
}

export const Sessions = table<SessionRow>('sessions', {
    id: column.key,
    userId: column.text,
    language: column.text,
    pushEndpoint: column.text,
    pushKeys: column.json,
    createdAt: column.text,
    refreshedAt: column.text,
});

interface TokenPairRow {
    refreshHash: string;
    accessHash: string;
    /** The refresh token that this pair was given for. */
    parentHash: string | null;
    sessionId: string;
    createdAt: string;
}

export const TokenPairs = table<TokenPairRow>('token_pairs', {
    refreshHash: column.key,
    accessHash: column.text,
    parentHash: column.text,
    sessionId: column.text,
    createdAt: column.text,
});

interface QuotaUseRow {
    date: string;
    /** A digest of the account's mailbox, so that neither an alias nor deleting the account starts the count again. */
    holder: string;
    quota: string;
    used: number;
}

export const QuotaUses = table<QuotaUseRow>('quota_uses', {
    date: column.key,
    holder: column.key,
    quota: column.key,
    used: column.integer,
});

export const accountTables = [Users, SignInCodes, Sessions, TokenPairs, QuotaUses];
