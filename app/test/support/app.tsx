import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {act, cleanupAsync, render, screen} from '@testing-library/react-native';
import type {Backend, Member} from '../../../server/test/support/cast';
import {config} from './device/config';
import {releaseDevice} from './device/device';
import {keychain} from './device/keychain';
import {forgetAppModules} from './jest/modules';

export const VISIBLE_SCREEN_TEST_ID = 'VISIBLE_SCREEN_TEST_ID';

/** Ends the app with no warning. The keychain and the storage stay. */
export async function killApp() {
    await cleanupAsync();
    releaseDevice();
}

function mockNavigation() {
    const {ApplicationMock, mockNativeComponents} = require('react-native-navigation/Mock');
    mockNativeComponents();
    return ApplicationMock;
}

interface Start {
    /** Starts signed in. The app then holds this member's sign-in, as after typing the code. */
    as?: Member;
    platform?: 'ios' | 'android';
}

/** Starts the app through its real index.js, killing it first if it runs. Resolves once start-up is over. */
export async function startApp(server: Backend, {as: member, platform = 'ios'}: Start = {}) {
    await killApp();
    forgetAppModules();
    config.SERVER_URL = server.url;
    if (member) {
        const {accessToken, refreshToken, user} = member;
        keychain.secret = JSON.stringify({accessToken, refreshToken, user});
        await asyncStorage.setItem('installed', 'yes');
    }
    const ApplicationMock = mockNavigation();
    require('react-native').Platform.OS = platform;
    render(<ApplicationMock entryPoint={() => require('../../index')} />);
    await act(() => require('../../src/services/startServices').startServices());
    await screen.findByTestId(VISIBLE_SCREEN_TEST_ID);
}

/** Loads the app with no screen, as Android does for a background fetch. */
export async function startHeadless() {
    await killApp();
    forgetAppModules();
    mockNavigation();
    require('../../src/navigation/navigator').navigator.start = () => undefined;
    require('../../index');
}

/** A module of the running app, by its path under src/. An import at the top of a test would be another copy. */
export function appModule(path: string) {
    return require(`../../src/${path}`);
}
