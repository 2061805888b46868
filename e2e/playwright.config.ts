import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = process.env
    .PATH!.split(delimiter)
    .flatMap(folder => ['chromium', 'chromium-browser'].map(name => join(folder, name)));

export default defineConfig({
    globalSetup: '../server/test/support/bundleChild.cjs',
    outputDir: '../test-results',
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
            args: ['--disable-background-networking'],
        },
    },
});
