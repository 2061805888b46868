import type {Page, Worker} from '@playwright/test';
import {ALLOW_LOCAL_PUSH, startPushService} from '../server/test/support/pushService';
import {button, expect, expectAccessible, newDiner, newManager, openTab, test, TOMORROW, visible} from './support';
import {withCentre} from './support/centre';

const ALLOWED = {serviceWorkers: 'allow' as const, permissions: ['notifications']};

async function withFavourite(server) {
    const [manager, diner] = await Promise.all([newManager(server), newDiner(server)]);
    const restaurant = await manager.createRestaurant();
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    return {diner, restaurant, publish: (menu = {}) => manager.publish(restaurant, menu)};
}

async function workerOf(page: Page) {
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    return page.context().serviceWorkers()[0];
}

/** The bodies of the notifications that the browser is showing. */
const shown = (worker: Worker) =>
    worker.evaluate(async () => (await (self as any).registration.getNotifications()).map(({body}) => body));

/** No protocol clicks a notification. A made-up click lacks only the right to focus or open a window. */
function click(serviceWorker: Worker) {
    return serviceWorker.evaluate(async () => {
        const worker = self as any;
        let asked: string | undefined;
        worker.WindowClient.prototype.focus = async () => (asked = 'focus');
        worker.clients.openWindow = async url => (asked = url);
        const [notification] = await worker.registration.getNotifications();
        const click = new worker.NotificationEvent('notificationclick', {notification});
        await new Promise(waitUntil => worker.dispatchEvent(Object.assign(click, {waitUntil})));
        return asked;
    });
}

/** Hands a push to the service worker, as the browser does once it has decrypted one. */
async function deliver(page: Page, message: object) {
    const devTools = await page.context().newCDPSession(page);
    const updated = new Promise<any>(resolve =>
        devTools.on('ServiceWorker.workerRegistrationUpdated', ({registrations: [one]}) => one && resolve(one)),
    );
    await devTools.send('ServiceWorker.enable');
    const {registrationId, scopeURL} = await updated;
    const origin = new URL(scopeURL).origin;
    await devTools.send('ServiceWorker.deliverPushMessage', {origin, registrationId, data: JSON.stringify(message)});
}

test('acceptance check 5: a favourite publishes, one notification comes, and a click opens Detail', async ({
    open,
    server,
}) => {
    const {diner, restaurant, publish} = await withFavourite(server);
    const page = await open('/app/my-menus', {...withCentre(server, diner), ...ALLOWED});
    const worker = await workerOf(page);
    await publish();
    await expect.poll(() => shown(worker)).toEqual([expect.stringContaining('Bœuf bourguignon')]);
    await expect(visible(page).getByText('Bœuf bourguignon')).toBeVisible();

    expect(await click(worker)).toBe('focus');
    await expect(page).toHaveURL(`/app/r/${restaurant.id}`);
    await expect(visible(page).getByText('12 rue Terme')).toBeVisible();
    await expect.poll(() => shown(worker)).toEqual([]);
});

test("menus for later days take one another's place, and Profile says that the page must stay open", async ({
    open,
    server,
}) => {
    const {diner, publish} = await withFavourite(server);
    const page = await open('/app/profile/notifications', {as: diner, ...ALLOWED});
    await expect(visible(page).getByText('Only while this page is open')).toBeVisible();
    await expectAccessible(page);
    const worker = await workerOf(page);
    await publish({date: TOMORROW, price: 18});
    await expect.poll(() => shown(worker)).toEqual([expect.stringContaining('€18.00')]);
    await publish({date: '2027-03-11', price: 19});
    await expect.poll(() => shown(worker)).toEqual([expect.stringContaining('€19.00')]);
});

test('acceptance check 6: nothing comes for a menu published in quiet hours', async ({open, server}) => {
    const {diner, restaurant, publish} = await withFavourite(server);
    const page = await open('/app/profile/notifications', {as: diner});
    await button(page, /^Quiet hours/).click();
    await page.getByLabel('From').selectOption('11:00');
    await page.getByLabel('Until').selectOption('12:00');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(visible(page).getByText('11:00 to 12:00, Paris time')).toBeVisible();
    await expectAccessible(page);

    await server.setTime('2027-03-09T10:30:00Z');
    await publish();
    // The next one shows that the first was dropped, not slow. With no permission, it is a toast.
    await server.setTime('2027-03-09T11:00:00Z');
    await publish({date: TOMORROW, price: 19});
    await expect(page.getByRole('alert')).toContainText('€19.00');
    await button(page, 'Open').click();
    await expect(page).toHaveURL(`/app/r/${restaurant.id}?date=${TOMORROW}`);
    expect((await diner.ok('GET', '/me/notifications')).items).toHaveLength(1);
});

test.describe('on a public server', () => {
    // Only the sample prints its codes while it has a public address.
    test.use({
        serverOptions: {
            sample: true,
            env: {...ALLOW_LOCAL_PUSH, PUBLIC_URL: 'https://menus.example', RATE_LIMITS: 'on'},
        },
    });

    test('a push reaches a closed app, in its language, once, and ends at sign-out', async ({open, server}) => {
        const service = await startPushService();
        const device = service.subscribe();
        const {diner, restaurant, publish} = await withFavourite(server);
        const page = await open('/health', {...withCentre(server, diner), ...ALLOWED});
        await page.addInitScript(pushSubscription => Object.assign(window, {pushSubscription}), device.subscription);
        const registered = () => page.waitForResponse(answer => answer.url().endsWith('/push-endpoint') && answer.ok());
        await Promise.all([registered(), page.goto('/app/profile')]);
        await button(page, /^Language/).click();
        await Promise.all([registered(), button(page, 'Français').click()]);
        await button(page, /^Notifications/).click();
        await expect(visible(page).getByText('Même quand cette page est fermée.')).toBeVisible();

        const worker = await workerOf(page);
        await page.goto('/health');
        await publish();
        await expect.poll(() => device.requests.length).toBe(1);
        const {message} = device.requests[0];
        expect(message.body).toMatch(/14,50/);
        await deliver(page, message);
        await expect.poll(() => shown(worker)).toEqual([message.body]);
        expect(await click(worker)).toBe(`/app/r/${restaurant.id}`);

        await page.goto(`/app/r/${restaurant.id}`);
        await expect(visible(page).getByText('12 rue Terme')).toBeVisible();
        await publish({date: TOMORROW, price: 19});
        await expect.poll(() => shown(worker)).toEqual([expect.stringContaining('19,00')]);

        await openTab(page, 'Profil');
        await button(page, 'Se déconnecter').click();
        await page.getByRole('dialog').getByRole('button', {name: 'Se déconnecter'}).click();
        await expect.poll(() => shown(worker)).toEqual([]);
        await expect.poll(async () => (await diner.get('/me')).status).toBe(401);
        await service.stop();
    });
});
