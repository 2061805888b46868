import {APP_SCHEME, dateInLink, linkPath, menuPath, parseLink} from '@dailymenu/core/links';
import * as v from 'valibot';
import {navigator} from '../navigation/navigator';
import {routeAt} from '../navigation/paths';
import {watchCalls} from './api';
import {reportCrash} from './crashReports';
import {dismissDialog} from './dialog';
import {translator} from './language';
import {SERVER_URL} from './serverUrl';
import {useSession} from './session';
import {startServices} from './startServices';
import {deviceStore} from './stores';
import {showToast} from './toast';

/** What a notification may name, besides a restaurant or an invitation. */
const NOTIFIED_PATH = /^\/(bookings|manager\/bookings|claim\/[\w-]+)$/;
/** Someone who gave up signing in is not taken to that link days later. */
const WAITS_MS = 24 * 60 * 60 * 1000;
/** The time for the server to refuse a sign-in that the device still held. */
const JUST_OPENED_MS = 60_000;
const APP_ALONE = new RegExp(`^${APP_SCHEME}:/*$`, 'i');

const pendingSchema = v.object({path: v.nullable(v.string()), until: v.number()});
type Pending = v.InferOutput<typeof pendingSchema>;

const NONE: Pending = {path: null, until: 0};

/** A link that waits for a sign-in. It is saved: the system may end the app while the user fetches their code. */
const usePending = deviceStore('pendingLink', pendingSchema, NONE);
const waitingPath = ({path, until}: Pending): string | null => (Date.now() < until ? path : null);

let stage: 'changing' | 'signIn' | 'tabs' = 'changing';
/** One that is on its way to a screen. It is not saved: a browser tab that starts meanwhile would open it too. */
let arrived: string | null = null;
let owesMessage = false;
/** The last link opened, until the server has accepted the sign-in. If it refuses, the link waits for the next. */
let justOpened: Pending = NONE;

watchCalls(endpoint => {
    if (!endpoint.includes(' /auth/')) {
        justOpened = NONE;
    }
});

function pathOf(url: string): string | undefined {
    const link = parseLink(url, [SERVER_URL]);
    if (link?.kind === 'restaurant') {
        return menuPath(link.id, dateInLink(url));
    }
    return link?.kind === 'invitation' ? linkPath(link) : NOTIFIED_PATH.exec(url)?.[0];
}

function forget(opened: string): void {
    if (stage === 'tabs' && arrived === opened) {
        arrived = null;
    }
}

function holdForSignIn(): void {
    if (arrived) {
        usePending.setState({path: arrived, until: Date.now() + WAITS_MS});
        arrived = null;
    }
}

function followLatest(): void {
    const held = waitingPath(usePending.getState());
    if (held) {
        usePending.setState(NONE);
    }
    const path = (arrived ??= held);
    const route = path && routeAt(path);
    if (route) {
        justOpened = {path, until: Date.now() + JUST_OPENED_MS};
        dismissDialog();
        navigator.follow(route).then(() => forget(path), reportCrash);
    }
}

function deliver(): void {
    if (stage === 'changing') {
        return;
    }
    if (owesMessage) {
        owesMessage = false;
        showToast(translator.t('sharing.badLink'));
    }
    if (stage === 'signIn') {
        holdForSignIn();
    } else {
        followLatest();
    }
}

/** Says what the root shows: a link waits for the tabs. */
export function setLinkStage(shown: typeof stage): void {
    stage = shown;
    if (stage === 'signIn') {
        arrived ??= useSession.getState().ending === 'chosen' ? null : waitingPath(justOpened);
        justOpened = NONE;
    }
    deliver();
}

/**
 * The one way in for a web link, a link of the app's scheme and a notification's `link`. It may be called at any
 * moment, and twice for one tap.
 */
export async function openLink(url: string): Promise<void> {
    await startServices();
    const path = pathOf(url);
    if (path) {
        arrived = path;
    } else if (!APP_ALONE.test(url)) {
        owesMessage = true;
    }
    deliver();
}

/** What will open after signing in. */
export function useWaitingLink(): 'restaurant' | 'invitation' | undefined {
    const kind = parseLink(usePending(waitingPath) ?? '')?.kind;
    return kind === 'malformed' ? undefined : kind;
}
