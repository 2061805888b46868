import type {Route, ScreenName} from './screens';
import type {Tab} from './tabs';

export interface TopBar {
    title: string;
    buttons: {label: string; onPress: () => void}[];
}

/** What the phone and the browser each provide. `from` is the id of the screen that asks. */
export interface Navigator {
    start(launch: () => Promise<void>): void;
    showAlone(name: ScreenName): void;
    showTabs(): Promise<void>;
    /** Without `from`, on top of the current tab. */
    push(route: Route, from?: string): void;
    /**
     * Shows what a link names, unless it is on top already: over the screen that is open or, from a tab's first
     * screen, in its own tab.
     */
    follow(route: Route): Promise<void>;
    replace(route: Route, from: string): void;
    back(from: string): void;
    switchTab(tab: Tab): void;
}

/** One screen in a stack. */
export interface Entry extends Route {
    id: string;
    /** The first of its stack, with nothing to go back to. */
    isRoot: boolean;
}
