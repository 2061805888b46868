import {hash, randomBytes} from 'node:crypto';

/** 192 random bits, safe in a URL. */
export function newToken(): string {
    return randomBytes(24).toString('base64url');
}

export function digest(secret: string): string {
    return hash('sha256', secret, 'base64url');
}
