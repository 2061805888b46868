import type {ComponentType} from 'react';
import type {Params} from './screen';
import type {ParamsOf, ScreenName} from './screens';

export type ScreenLoaders = {[Name in ScreenName]: () => Promise<{default: ComponentType<ParamsOf<Name>>}>};

let loaders: ScreenLoaders;

/** The entry point hands these over before it starts the navigator. */
export function setScreenLoaders(given: ScreenLoaders): void {
    loaders = given;
}

export const loadedScreens = new Map<ScreenName, ComponentType<Params>>();

/** Fetches a screen's code. Called ahead of time, it lets the browser open that screen offline. */
export async function loadScreen(name: ScreenName): Promise<void> {
    loadedScreens.set(name, (await loaders[name]()).default as ComponentType<Params>);
}
