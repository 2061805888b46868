import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

/** Where tokens are kept. */
export interface Vault {
    read(): Promise<string | null>;
    write(secret: string | null): Promise<unknown>;
    /** Runs `work` while no other copy of the app (a browser tab) runs its own. */
    exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
    /** Calls back when another copy of the app writes. */
    watch(onChange: () => void): void;
}

// Background fetch reads the tokens while the phone is locked.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export function openVault(name: string): Vault {
    const service = `app.dailymenu.${name}`;
    return {
        async read() {
            const found = await getGenericPassword({service});
            return found ? found.password : null;
        },
        write: secret =>
            secret ? setGenericPassword(name, secret, {service, accessible}) : resetGenericPassword({service}),
        exclusively: work => work(),
        watch: () => undefined,
    };
}
