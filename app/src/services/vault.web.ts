import type {Vault} from './vault';

const KEY = 'session';

export const vault: Vault = {
    read: async () => localStorage.getItem(KEY),
    write: async secret => (secret ? localStorage.setItem(KEY, secret) : localStorage.removeItem(KEY)),
    // Plain HTTP, as when the sample is tried from a phone, has no locks.
    exclusively: async work => (isSecureContext ? await navigator.locks.request(KEY, work) : work()),
    watch: onChange => addEventListener('storage', event => event.key === KEY && onChange()),
};
