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
    createdAt: column.text,
});

interface SignInCodeRow {
    id: string;
    email: string;
    /** A digest of the network address that asked. */
    client: string;
    codeHash: string;
    ownTries: number;
    otherTries: number;
    createdAt: string;
}

export const SignInCodes = table<SignInCodeRow>('sign_in_codes', {
    id: column.key,
    email: column.text,
    client: column.text,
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

export const accountTables = [Users, SignInCodes, Sessions, TokenPairs];
