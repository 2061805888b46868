import {button, expect, newDiner, newManager, openTab, test, visible} from './support';
import {withCentre} from './support/centre';

test('the app can be installed, reloads with no server, and keeps no old version', async ({open, server}) => {
    await (await newManager(server)).openWithMenu();
    const page = await open('/app/', {...withCentre(server, await newDiner(server)), serviceWorkers: 'allow'});
    const dish = visible(page).getByTestId('menu-card').getByText('Bœuf bourguignon');
    await expect(dish).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    const {errors, data} = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const {src} of JSON.parse(data!).icons) {
        expect((await page.request.get(`/app/${src}`)).headers()['content-type']).toBe('image/png');
    }

    const savePage = (html: string) =>
        page.evaluate(async html => {
            const cache = await caches.open((await caches.keys()).find(name => name.startsWith('files-'))!);
            const before = await (await cache.match('/app/'))!.text();
            await cache.put('/app/', new Response(html, {headers: {'content-type': 'text/html'}}));
            return before;
        }, html);
    const current = await savePage('An old version');
    await page.reload();
    await expect(dish).toBeVisible();
    await savePage(current);

    await server.stop();
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.context().setOffline(true);
    await page.reload();
    await expect(dish).toBeVisible();
    await openTab(page, 'Profile');
    await button(page, 'About').click();
    await expect(visible(page).getByText('GeoNames')).toBeVisible();
});
