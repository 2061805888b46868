import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = process.env.PATH!.split(delimiter).map(folder => join(folder, 'chromium'));

const UNWANTED_FEATURES = [
    // The address bar's pop-ups are web pages, which each new window would take two seconds to load.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    // This list replaces Playwright's own, which turns these off for steady tests.
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'MediaRouter',
    'OptimizationHints',
    'PaintHolding',
];

export default defineConfig({
    globalSetup: '../server/test/support/startHost.cjs',
    outputDir: '../test-results',
    workers: 1,
    timeout: 120_000,
    expect: {timeout: 20_000},
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        // Far from Paris, so that a screen that trusts the device's day fails.
        timezoneId: 'America/Los_Angeles',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? onPath.find(path => existsSync(path)),
            args: [
                '--disable-gpu',
                `--disable-features=${UNWANTED_FEATURES}`,
                // Whatever the browser would ask of its maker stays on this machine.
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
            ],
        },
    },
});
