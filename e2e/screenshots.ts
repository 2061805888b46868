// Takes the pictures in docs/screenshots from the sample: npm run build && npx tsx e2e/screenshots.ts
import {chromium, type Page} from '@playwright/test';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {startTestServer} from '../server/test/support/testServer';
import config from './playwright.config';
import {button, newDiner, newManager, settled, TODAY, visible, Visitor, type Member} from './support';
import {withCentre} from './support/centre';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');

const server = await startTestServer({sample: true, time: `${TODAY}T11:40:00+01:00`});
const browser = await chromium.launch(config.use!.launchOptions);

async function open(member: Member, path: string) {
    const page = await browser.newPage({
        ...withCentre(server, member),
        viewport: config.use!.viewport,
        deviceScaleFactor: 2,
        isMobile: true,
        hasTouch: true,
        locale: 'en-GB',
        serviceWorkers: 'block',
    });
    // A notification would show as a toast.
    await page.route('**/me/notifications*', () => {});
    await page.goto(server.url + path);
    return page;
}

async function capture(page: Page, name: string, awaited: string | RegExp) {
    await visible(page).getByText(awaited).first().waitFor();
    await settled(page);
    await sharp(await page.screenshot())
        .png({palette: true})
        .toFile(join(FOLDER, `${name}.png`));
}

try {
    await mkdir(FOLDER, {recursive: true});
    const host = await newDiner(server, 'Camille');
    const nearby = await open(host, '/app/');
    await visible(nearby).getByTestId('suggestion').first().waitFor();
    await capture(nearby, 'nearby', /menus within/);

    await button(nearby, 'Filters').click();
    // Any sooner, it would be ignored as the second of a double tap.
    await nearby.waitForTimeout(2000);
    await nearby.getByRole('checkbox', {name: /^Vegetarian/}).click();
    await capture(nearby, 'filters', /^Show \d+ menu/);

    const [{restaurant}] = (await host.nearby()).items;
    const lunch = {restaurantId: restaurant.id, date: TODAY, time: '12:30', note: 'Meet in the lobby at 12:20'};
    const {token} = await host.ok('POST', '/invitations', lunch);
    for (const name of ['Inès', 'Hugo', 'Malik']) {
        await new Visitor(server).post(`/i/${token}`, new URLSearchParams({name, answer: 'in'}));
    }
    await capture(await open(host, `/app/i/${token}`), 'invitation', 'Book for 4');

    const manager = await newManager(server);
    const own = await manager.createRestaurant();
    await manager.publish(own, {status: 'draft'});
    await capture(await open(manager, `/app/manager/restaurants/${own.id}/menu`), 'menu-editor', 'Main courses');
} finally {
    await browser.close();
    await server.stop();
}
