import type {Assertion, NewCredential} from '@dailymenu/core/api/passkeys';

/** Why a ceremony gave no answer. */
export type Setback = 'cancelled' | 'duplicate' | 'absent' | 'failed';

/** The device's side of WebAuthn. `options` are the server's, passed on unread. */
export interface Authenticator {
    /** What keeps passkeys for that site from working here. */
    obstacle(site: string): 'unsupported' | 'address' | 'localhost' | undefined;
    create(options: object): Promise<NewCredential | Setback>;
    get(options: object): Promise<Assertion | Setback>;
}

/** A passkey belongs to a host name, never to an IP address. */
export function isIpAddress(site: string): boolean {
    return /\/\/([\d.]+|\[.*\])(:\d+)?$/.test(site);
}
