import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {startHostedServer} from '../server/test/support/hostedServer';
import {button, CENTRE, expect, expectAccessible, newDiner, newManager, northOf, test, visible} from './support';
import {withCentre} from './support/centre';

const MARKUP = '<img src=x onerror=alert(1)>';

test('without tiles the map draws pins and rings, leads to Detail, and searches elsewhere', async ({open, server}) => {
    const manager = await newManager(server);
    await manager.openWithMenu({name: MARKUP, ...northOf(CENTRE, -1500)}, {price: 19});
    await manager.openWithMenu({name: 'Chez Voisin', ...northOf(CENTRE, 700)}, {price: 12});
    await manager.openWithMenu({name: 'Chez Voisine', ...northOf(CENTRE, 730)}, {price: 13});
    await manager.openWithMenu({name: 'Chez Loin', ...northOf(CENTRE, 3500)}, {price: 22});

    const page = await open('/app/', withCentre(server, await newDiner(server)));
    const loaded = () => page.evaluate(() => performance.getEntriesByType('resource').map(({name}) => name));
    await expect(page.getByTestId('menu-card').getByText('Chez Voisine')).toBeVisible();
    expect((await loaded()).join()).not.toMatch(/Leaflet|Deck/);

    await button(page, 'Show the map').click();
    await expect(button(page, '2 menus from €12.00')).toBeVisible();
    await expect(page.getByText(/^13 min · 1\skm$/)).toBeVisible();
    await expect(page.getByText(/^7 min · 500\sm$/)).toBeVisible();
    expect((await loaded()).join()).toContain('Leaflet');
    expect((await loaded()).filter(url => !url.startsWith(server.url))).toEqual([]);

    await button(page, 'Menu at €19.00').press('Enter');
    const card = page.getByRole('button', {name: /Bœuf/}).filter({hasText: MARKUP});
    await expect(card).toBeVisible();
    await expect(button(page, 'Menu at €19.00')).toBeInViewport({ratio: 1});
    await expectAccessible(page);
    await card.click();
    await expect(visible(page).getByRole('img', {name: 'Map of the restaurant'})).toBeVisible();
    await expectAccessible(page);
    await page.goBack();
    await button(page, 'Close').click();

    await button(page, '2 menus from €12.00').click();
    await expect(page.getByRole('button', {name: /^Chez Voisin.*Bœuf/})).toHaveCount(2);
    await button(page, 'Zoom in on these menus').click();
    await button(page, 'Menu at €13.00').click();
    await expect(page.getByRole('button', {name: /^Chez Voisine.*Bœuf/})).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Show all the results').click();
    await expect(button(page, 'Menu at €19.00')).toBeInViewport();

    // A drag that begins on a pin moves the map, and opens no card.
    await button(page, 'Menu at €19.00').hover();
    const {x, y} = (await button(page, 'Menu at €19.00').boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + 30, y + 100, {steps: 10});
    await page.mouse.up();
    await page.mouse.move(40, 250);
    await page.mouse.down();
    await page.mouse.move(40, 750, {steps: 10});
    await page.mouse.up();
    await button(page, 'Search here').click();
    await expect(button(page, 'Menu at €22.00')).toBeVisible();
    await expect(button(page, 'Menu at €19.00')).toHaveCount(0);
    await expect(visible(page).getByText('Map area')).toBeVisible();
});

const withTiles = test.extend({
    // eslint-disable-next-line no-empty-pattern
    async server({}, use) {
        const tiles = createServer((_, response) => {
            response.setHeader('content-type', 'image/svg+xml');
            response.end('<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>');
        });
        await new Promise<void>(resolve => tiles.listen(0, '127.0.0.1', resolve));
        const TILE_URL = `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}.png`;
        const server = await startHostedServer({env: {TILE_URL, TILE_ATTRIBUTION: `© ${MARKUP}`}});
        await use(server);
        await server.stop();
        tiles.close();
    },
});

withTiles("the operator's tiles are drawn, with their credit as text", async ({open, server}) => {
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await button(page, 'Show the map').click();
    await expect(page.locator('.leaflet-tile-loaded').first()).toHaveAttribute('src', /\/1[34]\/\d+\/\d+\.png$/);
    await expect(page.getByText(`© ${MARKUP}`)).toBeVisible();
    await expect(page.getByText('No daily menu posted near you today').last()).toBeVisible();
    await expectAccessible(page);
});

test('with the API down, the banner leaves the map its size, and so asks for no other pins', async ({open, server}) => {
    await (await newManager(server)).openWithMenu({}, {price: 19});
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await expect(page.getByTestId('menu-card')).toBeVisible();
    const asked = new Set<string>();
    await page.route('**/nearby/pins?*', route => {
        asked.add(route.request().url());
        return route.fulfill({status: 503, json: {code: 'unavailable', message: 'Unavailable'}});
    });
    await button(page, 'Show the map').click();
    const size = await page.locator('.leaflet-container').boundingBox();

    await expect(page.getByText('The pins could not be loaded.')).toBeVisible();
    expect(await page.locator('.leaflet-container').boundingBox()).toEqual(size);
    await expect(button(page, 'Menu at €19.00')).toBeVisible();
    await expectAccessible(page);
    expect(asked.size).toBe(1);
});
