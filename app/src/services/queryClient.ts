import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {MutationCache, QueryClient} from '@tanstack/react-query';
import {persistQueryClient, type PersistedClient} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import {isTransient, messageOf} from './apiError';
import {savedAnswer, savedFormat} from './savedFormat';
import {storage} from './storage';
import {showToast} from './toast';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: {persist?: boolean};
        /** A failed mutation shows a toast, unless it is silent. */
        mutationMeta: {silent?: boolean};
    }
}

const SAVED_KEY = 'queries';
const format = savedFormat(
    savedAnswer<PersistedClient>({
        timestamp: v.number(),
        clientState: v.object({queries: v.array(v.object({queryKey: v.array(v.unknown()), state: v.object({})}))}),
    }),
    0,
);
const KEPT_MS = 7 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its answer for the next start, and for offline use. */
export const PERSISTED = {meta: {persist: true}, gcTime: KEPT_MS};

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {staleTime: 30_000, retry: (failures, error) => failures < 1 && isTransient(error)},
        // Offline, a write fails at once; it does not wait for the connection.
        mutations: {networkMode: 'always'},
        hydrate: {queries: {gcTime: KEPT_MS}},
    },
    mutationCache: new MutationCache({
        onError(error, _variables, _context, mutation) {
            if (!mutation.meta?.silent) {
                showToast(messageOf(error));
            }
        },
    }),
});

/** Restores an account's saved answers and keeps saving them. `close` stops that and forgets them all. */
export function openQueryCache(accountId: string): {restored: Promise<void>; close: () => void} {
    let open = true;
    const [stopSaving, restored] = persistQueryClient({
        queryClient,
        buster: accountId,
        maxAge: KEPT_MS,
        persister: createAsyncStoragePersister({
            key: SAVED_KEY,
            serialize: format.serialize,
            // The library takes undefined for nothing saved, though its types do not say so.
            deserialize: text => format.deserialize(text) as PersistedClient,
            // Saving is throttled, so a last save can come after the sign-out.
            storage: {...storage, setItem: (key, value) => open && storage.setItem(key, value)},
        }),
        dehydrateOptions: {
            // A failed refresh keeps the answer before it.
            shouldDehydrateQuery: query => Boolean(query.meta?.persist) && query.state.data !== undefined,
            shouldDehydrateMutation: () => false,
        },
    });
    return {
        restored,
        close() {
            open = false;
            stopSaving();
            queryClient.clear();
            storage.removeItem(SAVED_KEY);
        },
    };
}
