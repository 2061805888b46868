import type {Page} from '@playwright/test';
import {gzipSync} from 'node:zlib';
import {button, CENTRE, expect, expectAccessible, newDiner, newManager, northOf, test, visible} from './support';
import {withCentre} from './support/centre';

const at = (name: string, metres: number, more = {}) => ({name, ...northOf(CENTRE, metres), ...more});
const cards = (page: Page) => visible(page).getByTestId('menu-card');
const option = (page: Page, name: string) => visible(page).getByLabel(name, {exact: true});

function hasFetchedDetail() {
    const scripts = [...document.querySelectorAll<HTMLLinkElement>('link[rel=modulepreload]')].map(link => link.href);
    return scripts.some(url => url.includes('/Detail-')) && scripts.every(url => performance.getEntriesByName(url)[0]);
}

test('acceptance check 2: Italian plus terrace lists only the Italian restaurant', async ({open, server}) => {
    const manager = await newManager(server);
    await manager.openWithMenu(at('Da Nonna', 300, {cuisines: ['italian'], atmospheres: ['terrace']}));
    await manager.openWithMenu(at('El Sol', 400, {cuisines: ['mexican'], atmospheres: ['afterwork']}));
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await expect(cards(page)).toHaveCount(2);
    await expectAccessible(page);

    await button(page, 'Filters').click();
    await option(page, 'Italian: 1 menu').click();
    await option(page, 'Terrace: 1 menu').click();
    await expectAccessible(page);
    await button(page, 'Show 1 menu').click();
    await expect(cards(page)).toHaveText([/Da Nonna/]);
    await expectAccessible(page);
});

test('acceptance check 3: a maximum price of 15 keeps only the 12 € menu', async ({open, server}) => {
    const manager = await newManager(server);
    await manager.openWithMenu(at('Twelve', 300), {price: 12});
    await manager.openWithMenu(at('Eighteen', 400), {price: 18});
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await button(page, 'Filters').click();
    await option(page, '€15: 1 menu').click();
    await button(page, 'Show 1 menu').click();
    await expect(cards(page)).toHaveText([/€12\.00/]);
});

test('acceptance check 4: 20 minutes of walk and 20 of lunch are not ready within 30', async ({open, server}) => {
    await (await newManager(server)).openWithMenu(at('Le Lointain', 1600, {avgLunchMinutes: 20}));
    const page = await open('/app/', {...withCentre(server, await newDiner(server)), colorScheme: 'dark'});
    await expect(cards(page)).toContainText('20 min walk + 20 min lunch');
    await button(page, 'Filters').click();
    await option(page, '30 min: 0 menus').click();
    await button(page, 'Show 0 menus').click();
    await expect(visible(page).getByText('No menu matches your filters')).toBeVisible();
    await expect(button(page, 'Without a time limit: 1 menu')).toBeVisible();
    await expect(cards(page)).toHaveCount(0);
    await expectAccessible(page);
});

test('acceptance check 8: liking twice counts 1, then 0', async ({open, server}) => {
    await (await newManager(server)).openWithMenu();
    const diner = await newDiner(server);
    const page = await open('/app/', withCentre(server, diner));
    const like = page.getByRole('checkbox', {name: /^Like/});
    for (const count of [1, 0]) {
        await (count === 1 ? like.click() : like.press('Space'));
        await expect(like).toHaveText(new RegExp(`${count}$`));
        await expect.poll(async () => (await diner.nearby()).items[0].menu.likeCount).toBe(count);
    }
});

test('acceptance check 12: offline, Favourite answers "You\'re offline" and the list stays', async ({open, server}) => {
    await (await newManager(server)).openWithMenu();
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await expect(cards(page)).toHaveCount(1);
    await page.waitForFunction(hasFetchedDetail);
    await page.context().setOffline(true);
    await expect(visible(page).getByText(/Menus as of 10:\d\d/)).toBeVisible();
    await page.getByRole('checkbox', {name: /^Favourite/}).click();
    await expect(page.getByRole('alert')).toHaveText("You're offline");
    await expect(cards(page)).toHaveCount(1);
    await expectAccessible(page);

    await button(page, 'Filters').click();
    await button(page, 'Show 1 menu').click();
    await cards(page).getByText('Bœuf bourguignon').click();
    await expect(visible(page).getByText(/12 rue Terme/)).toBeVisible();
});

test('the list keeps its place through Detail, the map and other menus, until the pill is tapped', async ({
    open,
    server,
}) => {
    const manager = await newManager(server);
    const opened = await Promise.all(
        Array.from({length: 45}, (_, index) => manager.openWithMenu(at(`Table ${index + 1}`, 100 + index * 10))),
    );
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await page.clock.install();
    await page.reload();
    const card = (name: string) => cards(page).filter({has: page.getByText(name, {exact: true})});
    await card('Table 1').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 400);
        await expect(card('Table 35')).toBeInViewport({ratio: 1, timeout: 100});
    }).toPass({intervals: [0]});
    const top = async () => Math.round((await card('Table 35').boundingBox())!.y);
    const before = await top();

    await card('Table 35').getByText('Bœuf bourguignon').click();
    await button(page, 'Back').click();
    await button(page, 'Show the map').click();
    await button(page, 'Show the list').click();
    await expect.poll(top).toBe(before);

    await manager.openWithMenu(at('Newcomer', 205));
    await manager.ok('POST', `/menus/${opened[2].menu.id}/withdraw`);
    await page.clock.fastForward('01:30');
    await expect(button(page, '1 new menu')).toBeVisible();
    await expect.poll(top).toBe(before);
    await expectAccessible(page);

    await button(page, '1 new menu').click();
    await expect(card('Newcomer')).toBeInViewport({ratio: 0.95});

    // The keyboard reaches the tabs without crossing the list.
    await button(page, /^Lyon 1er/).press('Shift+Tab');
    await expect(button(page, 'Profile')).toBeFocused();
});

test('the last card can be scrolled clear of the pill', async ({open, server}) => {
    const manager = await newManager(server);
    await Promise.all(
        Array.from({length: 6}, (_, index) => manager.openWithMenu(at(`Table ${index + 1}`, 300 + index))),
    );
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await page.clock.install();
    await page.reload();
    await cards(page).first().hover();
    await manager.openWithMenu(at('Newcomer', 100));
    await page.clock.fastForward('01:30');
    const pill = (await button(page, '1 new menu').boundingBox())!;

    const like = page.getByRole('checkbox', {name: /^Like: Table 6/});
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        const {y, height} = (await like.boundingBox({timeout: 500}))!;
        expect(y + height).toBeLessThanOrEqual(pill.y);
    }).toPass();
});

test('a start shows the nearest of the menus posted since, at the top', async ({open, server}) => {
    const manager = await newManager(server);
    await Promise.all([1, 2, 3, 4].map(number => manager.openWithMenu(at(`Old ${number}`, 500 + number))));
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await expect(cards(page).first()).toBeVisible();
    await Promise.all(
        Array.from({length: 8}, (_, index) => manager.openWithMenu(at(`Table ${index + 1}`, 100 + index))),
    );
    // The saved list is laid out before the answer comes.
    await page.route('**/restaurants/nearby?*', route =>
        cards(page)
            .first()
            .waitFor()
            .then(() => route.continue()),
    );
    await page.reload();

    await expect(cards(page).getByText('Table 1', {exact: true})).toBeInViewport();
    await expect(page.getByRole('heading', {name: 'New for you'})).toBeInViewport();
    await expect(button(page, /new menus?$/)).toHaveCount(0);
});

test('a pull refreshes the list, and losing the connection moves nothing', async ({open, server}) => {
    const manager = await newManager(server);
    await manager.openWithMenu(at('First', 100));
    const page = await open('/app/', {...withCentre(server, await newDiner(server)), hasTouch: true});
    const {y} = (await cards(page).boundingBox())!;

    await manager.openWithMenu(at('Second', 200));
    const finger = await page.context().newCDPSession(page);
    for (const down of [0, 50, 100, 150]) {
        const type = down === 0 ? 'touchStart' : 'touchMove';
        await finger.send('Input.dispatchTouchEvent', {type, touchPoints: [{x: 200, y: y + 20 + down}]});
    }
    await finger.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await expect(cards(page)).toHaveCount(2);

    await page.context().setOffline(true);
    await expect(page.getByText(/^No connection\. Menus as of/)).toBeVisible();
    await expect.poll(async () => (await cards(page).first().boundingBox())!.y).toBe(y);
});

test('Nearby shows with at most 300 kB of gzipped JavaScript and 50 kB of fonts', async ({open, server}) => {
    await (await newManager(server)).openWithMenu();
    const page = await open('about:blank', withCentre(server, await newDiner(server)));
    const loaded = new Set<string>();
    page.on('request', request => loaded.add(request.url()));
    // What is fetched ahead waits for a timer, which the list does not need.
    await page.addInitScript(() => {
        const start = window.setTimeout;
        window.setTimeout = ((run, ms = 0) => (ms < 900 ? start(run, ms) : 0)) as any;
    });
    await page.goto('/app/');
    await expect(cards(page)).toHaveCount(1);
    await page.evaluate(() => document.fonts.ready);

    async function weigh(extension: string) {
        const urls = [...loaded].filter(url => url.endsWith(extension));
        const bodies = await Promise.all(urls.map(async url => (await page.request.get(url)).body()));
        expect(bodies).not.toHaveLength(0);
        return bodies.reduce((bytes, body) => bytes + gzipSync(body).length, 0);
    }
    expect(await weigh('.js')).toBeLessThanOrEqual(300_000);
    expect(await weigh('.woff2')).toBeLessThanOrEqual(50_000);
});

test.describe('the sample', () => {
    test.use({serverOptions: {sample: true}});

    test('says what it is, and offers one of its cities to a diner far from them', async ({open, server}) => {
        const nancy = {name: 'Nancy', lat: 48.69, lon: 6.18};
        const page = await open('/app/', withCentre(server, await newDiner(server), nancy));
        await button(page, 'Try Nantes').click();
        await expect(visible(page).getByText('Sample: these restaurants are invented.')).toBeVisible();
        await expect(cards(page).first()).toBeVisible();
    });
});
