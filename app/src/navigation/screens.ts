import type {ComponentType} from 'react';
import {bookingsScreens} from '../screens/Bookings/screens';
import {discoveryScreens} from '../screens/Discovery/screens';
import {locationScreens} from '../screens/Location/screens';
import {managerScreens} from '../screens/Manager/screens';
import {matchScreens} from '../screens/Match/screens';
import {moderationScreens} from '../screens/Moderation/screens';
import {myMenusScreens} from '../screens/MyMenus/screens';
import {nearbyScreens} from '../screens/Nearby/screens';
import {profileScreens} from '../screens/Profile/screens';
import {restaurantScreens} from '../screens/Restaurant/screens';
import {sharingScreens} from '../screens/Sharing/screens';
import {signInScreens} from '../screens/SignIn/screens';
import type {Params, ScreenDefinition} from './screen';

const screens = {
    ...bookingsScreens,
    ...discoveryScreens,
    ...locationScreens,
    ...managerScreens,
    ...matchScreens,
    ...moderationScreens,
    ...myMenusScreens,
    ...nearbyScreens,
    ...profileScreens,
    ...restaurantScreens,
    ...sharingScreens,
    ...signInScreens,
};

export type ScreenName = keyof typeof screens;
type ParamsOf<Name extends ScreenName> = (typeof screens)[Name] extends ScreenDefinition<infer Props> ? Props : never;

/** A screen's name, then its params unless it can do without. */
export type Destination = {
    [Name in ScreenName]: Record<never, never> extends ParamsOf<Name>
        ? [name: Name, params?: ParamsOf<Name>]
        : [name: Name, params: ParamsOf<Name>];
}[ScreenName];

export interface Route {
    name: ScreenName;
    params: Params;
}

export const SCREEN_NAMES = Object.keys(screens) as ScreenName[];

export function definitionOf(name: ScreenName): ScreenDefinition {
    return screens[name] as unknown as ScreenDefinition;
}

export const loadedScreens = new Map<ScreenName, ComponentType<Params>>();

/** Fetches a screen's code. Called ahead of time, it lets the browser open that screen offline. */
export async function loadScreen(name: ScreenName): Promise<void> {
    loadedScreens.set(name, (await definitionOf(name).load()).default);
}
