import type {Page} from '@playwright/test';
import {expect, newDiner, newManager, test, TOMORROW, visible} from './support';
import {withCentre} from './support/centre';

const earlyMenus = (page: Page) => page.locator('.early-menus li');

/** Opens the page with the app's large file held back, and gives the function that lets it through. */
async function openWithoutApp(page: Page, path = '/app/') {
    let release;
    const released = new Promise(resolve => (release = resolve));
    await page.route(/assets\/app-/, route => released.then(() => route.continue()));
    await page.goto(path, {waitUntil: 'commit'});
    return release;
}

test('menus show as text before the app has loaded, and the app starts from them', async ({open, server}) => {
    await (await newManager(server)).openWithMenu({name: '<i>Chez Odile</i>'});
    const page = await open('about:blank', withCentre(server, await newDiner(server)));
    const loadApp = await openWithoutApp(page);
    await expect(earlyMenus(page)).toHaveText([/<i>Chez Odile<\/i>500\smBœuf bourguignon€14\.50/]);

    await page.route(/restaurants\/nearby/, () => undefined);
    loadApp();
    await expect(visible(page).getByTestId('menu-card')).toHaveCount(1);
    await expect(earlyMenus(page)).toHaveCount(0);

    await openWithoutApp(page);
    await expect(earlyMenus(page)).toHaveText([/Bœuf bourguignon/]);
});

test("the next day, they are that day's menus and not the saved ones", async ({open, server}) => {
    const manager = await newManager(server);
    const {restaurant} = await manager.openWithMenu();
    await manager.publish(restaurant, {date: TOMORROW, courses: [{type: 'main', name: 'Couscous', dishTags: []}]});
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await expect(visible(page).getByTestId('menu-card')).toHaveText([/Bœuf bourguignon/]);
    await page.goto('about:blank');

    await server.setTime(`${TOMORROW}T09:00:00Z`);
    await page.clock.setSystemTime(Date.now() + 24 * 60 * 60_000);
    await openWithoutApp(page);
    await expect(earlyMenus(page)).toHaveText([/Couscous/]);
});
