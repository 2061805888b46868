import {startClock} from './clock';
import {watchConnection} from './connection';
import {reportCrash} from './crashReports';
import {wipePhotos} from './photoPicker';
import {openQueryCache} from './queryClient';
import {currentSession, hasLeft, loadSession, useSession, vault} from './session';
import {reportEarlierSignOuts, signOut} from './signOuts';
import {loadStorage, storage} from './storage';
import {openAccountStores, openDeviceStores, wipeAccountStores} from './stores';

let account: (ReturnType<typeof openQueryCache> & {id: string}) | undefined;

/** Keeps the stores and the query cache on the account that is signed in. */
function followAccount(): void {
    const id = currentSession()?.user.id;
    if (id === account?.id) {
        return;
    }
    if (account && hasLeft()) {
        wipeAccountStores(account.id).catch(reportCrash);
        wipePhotos().catch(reportCrash);
    }
    account?.close();
    account = id ? {id, ...openQueryCache(id)} : undefined;
    openAccountStores(id);
}

async function start(): Promise<void> {
    watchConnection();
    const [stored] = await Promise.all([loadStorage().catch(reportCrash), loadSession().catch(reportCrash)]);
    // Removing the app empties its storage, but iOS keeps its keychain.
    if (stored?.wasEmpty && currentSession()) {
        await signOut();
    }
    storage.setItem('installed', 'yes');
    openDeviceStores();
    startClock();
    followAccount();
    useSession.subscribe(followAccount);
    vault.watch(loadSession);
    reportEarlierSignOuts();
    await account?.restored.catch(reportCrash);
}

let started: Promise<void> | undefined;

/** Reads what the device remembers, with no request. Work that runs without a screen awaits it too. */
export function startServices(): Promise<void> {
    return (started ??= start());
}
