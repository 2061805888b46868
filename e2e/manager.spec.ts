import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {
    button,
    CENTRE,
    expect,
    expectAccessible,
    newDiner,
    newManager,
    northOf,
    openTab,
    signInOnScreen,
    TOMORROW,
    visible,
} from './support';
import {withCentre} from './support/centre';
import {dailymenu, test} from './support/operator';

const PHOTO = 'app/assets/web/icon-512.png';

const field = (page, name: string) => page.getByRole('textbox', {name, exact: true});

test('acceptance check 1: a published menu appears nearby, with its main course and price', async ({open, server}) => {
    const page = await open('/app/');
    await signInOnScreen(page, server, 'alain@example.com');
    await page.getByLabel('Your name').fill('Alain');
    await page.getByRole('radio', {name: 'I also run a restaurant'}).click();
    await button(page, 'Continue').click();
    await openTab(page, 'Profile');
    await button(page, /^My restaurants/).click();
    await expect(page.getByText('Create your first restaurant')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Create a restaurant').click();
    await field(page, 'Name').fill('Le Bouchon des Canuts');
    await field(page, 'Address').fill('12 rue Terme, 69001 Lyon');
    await expect(page.getByText('This address is not in our data')).toBeVisible();
    await button(page, 'Create restaurant').click();
    await expect(page.getByText('Pick a suggested address')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Or paste coordinates').pressSequentially(`${northOf(CENTRE, 500).lat.toFixed(6)}, 4.8335`);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photos').click();
    await (await chooser).setFiles([PHOTO, PHOTO]);
    await expect(page.getByText('To send')).toHaveCount(2);
    await expectAccessible(page);
    await button(page, 'Create restaurant').click();

    await button(page, /^Post today's menu/).click();
    await field(page, 'Main 1').pressSequentially('Quenelle sauce Nantua');
    await page.getByRole('checkbox', {name: 'Fish'}).click();
    await field(page, 'Menu price (€)').fill('14,50');
    await expectAccessible(page);
    await button(page, 'Publish').click();
    await expect(button(page, /^Edit today's menu/)).toBeVisible();
    await expectAccessible(page);

    const diner = await open('/app/', withCentre(server, await newDiner(server)));
    const card = diner.getByTestId('menu-card');
    await expect(card).toContainText(/Le Bouchon des Canuts.*500\sm/);
    await expect(card).toContainText(/Quenelle sauce Nantua.*€14\.50/);
    await expect(card.locator('img')).toHaveAttribute('src', /\/photos\//);
});

test('a day of work: three taps, a draft kept offline, a request, a withdrawal and a closing', async ({
    open,
    server,
}) => {
    const [manager, diner] = await Promise.all([newManager(server), newDiner(server)]);
    const {restaurant} = await manager.openWithMenu();
    await diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', partySize: 2});
    await server.setTime(`${TOMORROW}T09:30:00Z`);
    const page = await open('/app/manager', {as: manager});

    await button(page, /^Post today's menu/).click();
    await button(page, 'Copy yesterday').click();
    await expect(page.getByText('Copied from Tuesday 9 March.')).toBeVisible();
    await button(page, 'Publish').click();
    await expect(button(page, /^Edit today's menu/)).toBeVisible();
    expect((await diner.nearby()).total).toBe(1);

    await page.context().setOffline(true);
    await button(page, /^Edit today's menu/).click();
    await field(page, 'Main 1').fill('Poulet au vinaigre');
    await button(page, 'Publish changes').click();
    await expect(page.getByText("You're offline")).toBeVisible();
    await page.context().setOffline(false);
    await page.reload();
    await expect(field(page, 'Main 1')).toHaveValue('Poulet au vinaigre');
    await button(page, 'Withdraw this menu').click();
    await button(page, 'Withdraw').click();
    await expect(button(page, 'Save draft')).toBeVisible();
    expect((await diner.nearby()).total).toBe(0);
    await button(page, 'Publish').click();
    await expect(page.getByText('Menu published for')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(`menu/${restaurant.id}`);

    await page.goto('/app/manager');
    await button(page, /^Booking requests/).click();
    await expect(button(page, /^Accept: Bea/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Accept: Bea/).click();
    await expect(page.getByText('Accepted', {exact: true})).toBeVisible();
    await page.goBack();
    await button(page, `Edit ${restaurant.name}`).click();
    await button(page, 'Close this restaurant').click();
    await button(page, 'Close').click();
    await expect(visible(page).getByText('Closed', {exact: true})).toBeVisible();
    expect((await diner.nearby()).total).toBe(0);
});

test('from Nearby, a pasted menu is checked with the keyboard, and its long names wrap', async ({open, server}) => {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const page = await open('/app/', withCentre(server, manager));
    await page.context().grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
    const long = 'Suprême de volaille fermière aux morilles et au vin jaune, gratin dauphinois et haricots verts';
    await page.evaluate(text => navigator.clipboard.writeText(text), `Entrées\n• Radis\nPlats\n• ${long}\n• Aligot`);

    await button(page, /^Post today's menu/).click();
    await field(page, 'Starter 1').press('ControlOrMeta+v');
    await expect(field(page, 'Main 1')).toHaveValue(long);
    expect(await field(page, 'Main 1').evaluate(box => box.scrollHeight - box.clientHeight)).toBe(0);
    const [tall, short] = [await field(page, 'Main 1').boundingBox(), await field(page, 'Main 2').boundingBox()];
    expect(tall!.height).toBeGreaterThan(short!.height);
    await button(page, 'Diets and supplement: Main 2').click();
    await expectAccessible(page);

    await field(page, 'Main 2').press('Enter');
    await expect(field(page, 'Dessert 1')).toBeFocused();
    await page.keyboard.type('Flan\n16');
    await button(page, 'Publish').click();
    await expect(button(page, 'Share')).toBeVisible();
    await expect(button(page, /^Post today's menu/)).toHaveCount(0);
    const {menu} = await manager.ok('GET', `/restaurants/${restaurant.id}`);
    expect([...menu.courses.map(({name}) => name), menu.price]).toEqual(['Radis', long, 'Aligot', 'Flan', 16]);
});

test('a picked photo outlasts a reload, is reported if the browser drops it, and goes at sign-out', async ({
    open,
    server,
}) => {
    const manager = await newManager(server);
    const {id} = await manager.createRestaurant();
    const editor = `/app/manager/restaurants/${id}`;
    const page = await open(editor, {as: manager});
    const inKeptFiles = (method: 'count' | 'clear') =>
        page.evaluate(
            name =>
                new Promise(resolve => {
                    const opening = indexedDB.open('pickedPhotos');
                    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
                    opening.onsuccess = () => {
                        const request = opening.result.transaction('files', 'readwrite').objectStore('files')[name]();
                        request.onsuccess = () => resolve(request.result);
                    };
                }),
            method,
        );
    async function pickPhoto() {
        const chooser = page.waitForEvent('filechooser');
        await button(page, 'Add photos').click();
        await (await chooser).setFiles(PHOTO);
        await expect.poll(() => inKeptFiles('count')).toBe(1);
    }

    await pickPhoto();
    await page.reload();
    await expect(page.locator('img[src^="blob:"]')).toHaveCount(1);
    await button(page, 'Save').click();
    await expect.poll(() => inKeptFiles('count')).toBe(0);
    expect((await manager.ok('GET', `/restaurants/${id}`)).restaurant.photoUrls).toHaveLength(1);

    await page.goto(editor);
    await pickPhoto();
    await inKeptFiles('clear');
    await page.reload();
    await expect(page.getByText('can no longer be opened')).toBeInViewport();
    await expect(page.getByText('To send')).toHaveCount(0);

    await pickPhoto();
    await page.goto('/app/profile');
    await button(page, 'Sign out').click();
    await page.getByTestId('dialog').getByRole('button', {name: 'Sign out'}).click();
    await page.getByLabel('E-mail address').waitFor();
    await expect.poll(() => inKeptFiles('count')).toBe(0);
});

test('an imported restaurant gets its address from the search, and its guessed values confirmed', async ({
    open,
    server,
    storage,
}) => {
    const manager = await newManager(server);
    const file = join(storage.folder, 'restaurants.csv');
    writeFileSync(file, 'name,lat,lon\nBrasserie Foch,48.69,6.18\n');
    dailymenu(storage, 'import', 'addresses', 'server/test/fixtures/addresses-ban.csv');
    dailymenu(storage, 'import', 'restaurants', file, '--owner', manager.user.authSubject);
    await expect.poll(async () => (await manager.ok('GET', '/geocode?q=12+avenue+foch+nancy')).items).not.toEqual([]);

    const page = await open('/app/manager', {as: manager});
    await expect(page.getByText('Details to confirm')).toBeVisible();
    await button(page, 'Edit Brasserie Foch').click();
    await expect(page.getByText('Price range · to confirm')).toBeVisible();
    await field(page, 'Address').fill('99 avenue foch nancy');
    await button(page, /^99 Avenue Foch/).click();
    await expect(page.getByText('This is the middle of the street')).toBeVisible();
    await field(page, 'Address').fill('12 bis av. foch nancy');
    await expect(button(page, /^12 bis Avenue Foch/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^12 bis Avenue Foch/).click();
    await expect(page.getByText('Placed at 48.68800, 6.17200')).toBeVisible();
    await button(page, 'Save').click();

    await expect(visible(page).getByText(/^12 bis Avenue Foch/)).toBeVisible();
    await expect(page.getByText('Details to confirm')).toHaveCount(0);
    const [{restaurant}] = (await manager.ok('GET', '/me/restaurants')).items;
    expect(restaurant).toMatchObject({lat: 48.688002, lon: 6.172002, claimed: true, defaulted: []});
});
