import {
    test as base,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Locator,
    type Page,
} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {CENTRE, type Backend, type Member} from '../../server/test/support/cast';
import {startHostedServer} from '../../server/test/support/hostedServer';

export * from '../../server/test/support/cast';
export {expect};

interface Visit extends BrowserContextOptions {
    /** Opens signed in. The browser then holds this member's sign-in, as after typing the code. */
    as?: Member;
}

interface Fixtures {
    serverOptions: Parameters<typeof startHostedServer>[0];
    /** The real server, on a database of this test's own. */
    server: Awaited<ReturnType<typeof startHostedServer>>;
    /** Opens a path or a URL in a browser of its own, which stands at CENTRE and may say so. */
    open: (path: string, visit?: Visit) => Promise<Page>;
}

function storageOf({accessToken, refreshToken, user}: Member, origin: string) {
    const localStorage = [{name: 'session', value: JSON.stringify({accessToken, refreshToken, user})}];
    return {cookies: [], origins: [{origin, localStorage}]};
}

/** A test fails if one of its pages throws, crashes a screen or breaks the content security policy. */
export const test = base.extend<Fixtures>({
    serverOptions: [{}, {option: true}],
    async server({serverOptions}, use) {
        const server = await startHostedServer(serverOptions);
        await use(server);
        await server.stop();
    },
    async open({browser, server}, use) {
        const contexts: BrowserContext[] = [];
        const faults: string[] = [];
        await use(async (path, {as: member, ...options} = {}) => {
            const context = await browser.newContext({
                baseURL: server.url,
                geolocation: {latitude: CENTRE.lat, longitude: CENTRE.lon},
                permissions: ['geolocation'],
                storageState: member && storageOf(member, server.url),
                // A service worker hides requests from `page.route`. A test that is about it says 'allow'.
                serviceWorkers: 'block',
                ...options,
            });
            // No test reaches the browser maker's push service.
            await context.addInitScript(() => {
                if ('PushManager' in window) {
                    PushManager.prototype.subscribe = async () =>
                        (window as any).pushSubscription ?? Promise.reject(new DOMException('', 'AbortError'));
                }
            });
            // A script clicks faster than a person, and the app would take that for double taps.
            await context.addInitScript(() => {
                let time = 0;
                const stamp = event =>
                    Object.defineProperty(event, 'timeStamp', {value: (time += (window as any).tapGapMs ?? 2000)});
                addEventListener('click', stamp, {capture: true});
            });
            contexts.push(context);
            context.on('weberror', error => faults.push(String(error.error().stack)));
            context.on('console', message => {
                if (message.type() === 'error' && /Error:|Content Security Policy/.test(message.text())) {
                    faults.push(message.text());
                }
            });
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });
        await Promise.all(contexts.map(context => context.close()));
        expect(faults).toEqual([]);
    },
});

/** The screen on top. Covered screens stay in the page, where `getByText` would find them too. */
export const visible = (page: Page) => page.locator('.screen:not([inert])');

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});

export const openTab = (page: Page, name: string) => page.getByRole('navigation').getByRole('button', {name}).click();

/** Clicks a control, waits for `meanwhile`, and clicks the same place again: by the page's clock, `gapMs` later. */
export async function doubleTap(control: Locator, meanwhile: () => Promise<unknown>, gapMs = 300) {
    const page = control.page();
    await control.hover();
    await page.mouse.down();
    await page.mouse.up();
    await meanwhile();
    await page.evaluate(`window.tapGapMs = ${gapMs}`);
    await page.mouse.down();
    await page.mouse.up();
    await page.evaluate('delete window.tapGapMs');
}

/** Waits until nothing has loaded for a second. Playwright's 'networkidle' never comes: the app waits on the server. */
export function settled(page: Page) {
    return page.waitForFunction(() =>
        performance
            .getEntriesByType('resource')
            .every(
                entry =>
                    entry.name.includes('/me/notifications') ||
                    entry.startTime + entry.duration < performance.now() - 1000,
            ),
    );
}

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs all of axe's default rules. Its Playwright wrapper would open a second page and load axe twice each time. */
export async function expectAccessible(page: Page) {
    if (await page.evaluate(() => !('axe' in window))) {
        await page.evaluate(AXE);
    }
    const violations = await page.evaluate(
        async () => (await (window as any).axe.run({resultTypes: ['violations']})).violations,
    );
    expect(violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`))).toEqual([]);
}

/** From the first screen to the end of the code step. */
export async function signInOnScreen(page: Page, server: Backend, email: string) {
    await page.getByLabel('E-mail address').fill(email);
    await button(page, 'Continue').click();
    await page.getByLabel('6-digit code').waitFor();
    await page.getByLabel('6-digit code').fill(await server.codeFor(email));
    await button(page, 'Sign in').click();
}
