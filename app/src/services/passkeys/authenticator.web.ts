import type {
    PublicKeyCredentialCreationOptionsJSON as CreationOptions,
    PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import {isIpAddress, type Authenticator, type Setback} from './types';

/** For privacy, a browser reports "no passkey here" as it does a cancellation. */
const SETBACKS: Record<string, Setback> = {
    NotAllowedError: 'cancelled',
    AbortError: 'cancelled',
    InvalidStateError: 'duplicate',
};

const setbackOf = ({name}: Error): Setback => SETBACKS[name] ?? 'failed';

export const authenticator: Authenticator = {
    obstacle(site) {
        if (!isSecureContext || site !== location.origin) {
            return 'address';
        }
        if (isIpAddress(site)) {
            return location.hostname === '127.0.0.1' ? 'localhost' : 'address';
        }
        return 'PublicKeyCredential' in window ? undefined : 'unsupported';
    },
    async create(options) {
        const {startRegistration} = await import('@simplewebauthn/browser');
        return startRegistration({optionsJSON: options as CreationOptions}).catch(setbackOf);
    },
    async get(options) {
        const {startAuthentication} = await import('@simplewebauthn/browser');
        return startAuthentication({optionsJSON: options as RequestOptions}).catch(setbackOf);
    },
};
