import {parseLink} from '@dailymenu/core/links';
import {navigate} from 'wouter/use-browser-location';
import {create} from 'zustand';
import {currentSession, hasLeft} from '../../services/session';
import {alreadyShows, homeTabOf} from '../paths';
import type {Route} from '../screens';
import {TABS, type Tab} from '../tabs';
import type {Entry, Navigator} from '../types';
import {routeInAddressBar, urlOf} from './urls';

/** Each entry of the browser's history holds its tab's whole stack, so that Back, Forward and reload restore it. */
interface Place {
    tab: Tab;
    stack: Entry[];
    /** Whether the history entry before this one is the screen beneath. */
    pushed: boolean;
}

interface Shown {
    alone?: Entry;
    tab: Tab;
    /** Those of the tabs visited so far. */
    stacks: Partial<Record<Tab, Entry[]>>;
}

export const useShown = create<Shown>(() => ({tab: 'nearby', stacks: {}}));

function entryFor(route: Route, isRoot = false): Entry {
    return {...route, isRoot, id: isRoot ? route.name : Math.random().toString(36).slice(2)};
}

const rootOf = (tab: Tab): Entry => entryFor({name: TABS[tab].root, params: {}}, true);
/** The history outlasts a sign-in, so each entry names its account, and is nothing to any other. */
function currentPlace(): Place | null {
    const place: (Place & {accountId?: string}) | null = history.state;
    return place?.accountId === currentSession()?.user.id ? place : null;
}

function show({tab, stack}: Place): void {
    useShown.setState(({stacks}) => {
        // History hands back copies; the mounted screens keep their own params.
        const kept = stack.map(entry => stacks[tab]?.find(({id}) => id === entry.id) ?? entry);
        return {alone: undefined, tab, stacks: {...stacks, [tab]: kept}};
    });
}

function go(place: Place, replace = false): void {
    navigate(urlOf(place.stack.at(-1) ?? rootOf(place.tab)), {
        state: {...place, accountId: currentSession()?.user.id},
        replace,
    });
    show(place);
}

function startAt(tab: Tab): void {
    go({tab, stack: [rootOf(tab)], pushed: false}, true);
}

/** The current place, unless the screen that asks is no longer on top. */
function placeOf(screenId: string | undefined): Place | null {
    const place = useShown.getState().alone ? null : currentPlace();
    return !screenId || place?.stack.at(-1)?.id === screenId ? place : null;
}

/** `history.back()` takes a moment, and what is asked meanwhile waits for it. */
let afterBack: (() => void)[] | undefined;

export function followHistory(): void {
    addEventListener('popstate', () => {
        const place = placeOf(undefined);
        if (place) {
            show(place);
        } else if (!useShown.getState().alone) {
            startAt('nearby');
        }
        const waiting = afterBack;
        afterBack = undefined;
        waiting?.forEach(command => command());
    });
}

function inTurn<Arguments extends unknown[]>(command: (...given: Arguments) => void): (...given: Arguments) => void {
    return (...given) => (afterBack ? void afterBack.push(() => command(...given)) : command(...given));
}

export const commands: Omit<Navigator, 'start'> = {
    showAlone(name) {
        // The address bar says where to go after signing in, unless it is where the last user left off.
        if (hasLeft()) {
            navigate(urlOf(rootOf('nearby')), {replace: true});
        }
        useShown.setState({alone: entryFor({name, params: {}}, true), stacks: {}});
    },

    async showTabs() {
        useShown.setState({stacks: {}});
        const reloaded = currentPlace();
        if (reloaded) {
            show(reloaded);
            return;
        }
        // Another account's place is not opened. A shared link comes in through `openLink`, as on the phone.
        const route = history.state || parseLink(location.pathname) ? undefined : routeInAddressBar();
        const tab = route ? homeTabOf(route) : 'nearby';
        startAt(tab);
        if (route && route.name !== TABS[tab].root) {
            commands.push(route);
        }
    },

    push: inTurn((route, from) => {
        const place = placeOf(from);
        if (place) {
            go({...place, stack: [...place.stack, entryFor(route)], pushed: true});
        }
    }),

    async follow(route) {
        const {tab, stacks} = useShown.getState();
        if (stacks[tab]?.length === 1) {
            commands.switchTab(homeTabOf(route));
        }
        if (!alreadyShows(currentPlace()?.stack.at(-1), route)) {
            commands.push(route);
        }
    },

    replace: inTurn((route, from) => {
        const place = placeOf(from);
        if (place && place.stack.length > 1) {
            go({...place, stack: [...place.stack.slice(0, -1), entryFor(route)]}, true);
        }
    }),

    back: inTurn(from => {
        const place = placeOf(from);
        if (place?.pushed) {
            afterBack = [];
            history.back();
        } else if (place && place.stack.length > 1) {
            go({...place, stack: place.stack.slice(0, -1)}, true);
        }
    }),

    switchTab: inTurn(tab => {
        const {tab: current, stacks} = useShown.getState();
        const stack = stacks[tab] ?? [rootOf(tab)];
        if (tab !== current) {
            go({tab, stack, pushed: false});
        } else if (stack.length > 1) {
            go({tab, stack: stack.slice(0, 1), pushed: false});
        }
    }),
};
