import * as v from 'valibot';
import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {persist} from 'zustand/middleware';
import {savedFormat, type SavedSchema} from './savedFormat';
import {storage, wipeStorage} from './storage';

type Store<State> = UseBoundStore<StoreApi<State>>;

const reloaders = {device: [] as (() => unknown)[], account: [] as (() => unknown)[]};
let accountId: string | undefined;

const accountStorage: typeof storage = {
    getItem: name => (accountId ? storage.getItem(`${accountId}/${name}`) : null),
    setItem: (name, value) => accountId && storage.setItem(`${accountId}/${name}`, value),
    removeItem: name => accountId && storage.removeItem(`${accountId}/${name}`),
};

function savedStore<State extends object>(
    scope: keyof typeof reloaders,
    name: string,
    schema: SavedSchema<State>,
    initial: State,
    version: number,
): Store<State> {
    const {getItem, setItem, removeItem} = scope === 'device' ? storage : accountStorage;
    const format = savedFormat(v.object({state: v.looseObject({})}), version);
    const store = create<State>()(
        persist<State, [], [], Record<string, unknown>>(() => initial, {
            name,
            storage: {
                getItem: key => format.deserialize(getItem(key)) ?? null,
                setItem: (key, value) => setItem(key, format.serialize(value)),
                removeItem,
            },
            merge(saved) {
                const state = {...initial, ...(saved as object | undefined)};
                return v.is(schema, state) ? state : initial;
            },
        }),
    );
    reloaders[scope].push(store.persist.rehydrate);
    return store;
}

/**
 * A zustand store of JSON data that is remembered on this device, whoever is signed in. What does not fit
 * `schema` when it is read gives way to `initial`.
 */
export function deviceStore<State extends object>(
    name: string,
    schema: SavedSchema<State>,
    initial: NoInfer<State>,
    version = 0,
): Store<State> {
    return savedStore('device', name, schema, initial, version);
}

/** The same for the signed-in account. Choosing to sign out wipes it; an expired sign-in keeps it. */
export function accountStore<State extends object>(
    name: string,
    schema: SavedSchema<State>,
    initial: NoInfer<State>,
    version = 0,
): Store<State> {
    return savedStore('account', name, schema, initial, version);
}

export function openDeviceStores(): void {
    reloaders.device.forEach(reload => reload());
}

export function openAccountStores(id: string | undefined): void {
    accountId = id;
    reloaders.account.forEach(reload => reload());
}

export function wipeAccountStores(id: string): Promise<void> {
    return wipeStorage(`${id}/`);
}
