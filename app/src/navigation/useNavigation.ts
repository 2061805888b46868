import {useMemo} from 'react';
import {navigator} from './navigator';
import type {Params} from './screen';
import {useScreenContext} from './screenContext';
import type {Destination, Route} from './screens';
import type {Tab} from './tabs';

interface Navigation {
    push(...destination: Destination): void;
    /** Takes this screen's place, so that Back skips it. */
    replace(...destination: Destination): void;
    back(): void;
    switchTab(tab: Tab): void;
}

const routeTo = ([name, params = {}]: Destination): Route => ({name, params: params as Params});

/** The same object for as long as the screen lives. */
export function useNavigation(): Navigation {
    const {id} = useScreenContext();
    return useMemo(
        () => ({
            push: (...destination) => navigator.push(routeTo(destination), id),
            replace: (...destination) => navigator.replace(routeTo(destination), id),
            back: () => navigator.back(id),
            switchTab: navigator.switchTab,
        }),
        [id],
    );
}

/** From outside React, once the tabs are shown: opens a screen on top of the current tab. */
export function openScreen(...destination: Destination): void {
    navigator.push(routeTo(destination));
}
