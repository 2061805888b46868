import type {Vault} from './vault';

/** A lock passes to another tab sooner than a write to localStorage does, so it is held a little longer. */
const WRITE_SPREADS_MS = 500;

function underLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request(name, async () => {
                await work().then(resolve, reject);
                await new Promise(release => setTimeout(release, WRITE_SPREADS_MS));
            })
            .catch(reject);
    });
}

export function openVault(name: string): Vault {
    return {
        read: async () => localStorage.getItem(name),
        write: async secret => (secret ? localStorage.setItem(name, secret) : localStorage.removeItem(name)),
        // Plain HTTP, as when the sample is tried from a phone, has no locks.
        exclusively: work => (isSecureContext ? underLock(name, work) : work()),
        watch(onChange) {
            addEventListener('storage', event => event.key === name && onChange());
            // Back may bring a page out of the browser's memory, where it heard of no change.
            addEventListener('pageshow', event => event.persisted && onChange());
        },
    };
}
