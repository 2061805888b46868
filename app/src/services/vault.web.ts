import type {Vault} from './vault';

export function openVault(name: string): Vault {
    return {
        read: async () => localStorage.getItem(name),
        write: async secret => (secret ? localStorage.setItem(name, secret) : localStorage.removeItem(name)),
        // Plain HTTP, as when the sample is tried from a phone, has no locks.
        exclusively: async work => (isSecureContext ? await navigator.locks.request(name, work) : work()),
        watch(onChange) {
            addEventListener('storage', event => event.key === name && onChange());
            // Back may bring a page out of the browser's memory, where it heard of no change.
            addEventListener('pageshow', event => event.persisted && onChange());
        },
    };
}
