import {planLunch} from '../server/test/support/lunches';
import {
    button,
    CENTRE,
    doubleTap,
    expect,
    expectAccessible,
    newDiner,
    newManager,
    northOf,
    settled,
    test,
    TOMORROW,
    visible,
} from './support';
import {withCentre} from './support/centre';

const NAMES = ['Table 1', 'Table 2', 'Table 3'];

async function threeRestaurants(server) {
    const manager = await newManager(server);
    const restaurants: any[] = [];
    for (const [index, name] of NAMES.entries()) {
        restaurants.push((await manager.openWithMenu({name, ...northOf(CENTRE, 100 + index * 100)})).restaurant);
    }
    return restaurants;
}

async function expectOneLeaves(controls, gapMs?: number) {
    await expect(controls).toHaveCount(3);
    await doubleTap(controls.first(), () => expect(controls).toHaveCount(2), gapMs);
    await settled(controls.page());
    await expect(controls).toHaveCount(2);
}

test('a double tap accepts one booking, and a tap after a look accepts the next', async ({open, server}) => {
    const manager = await newManager(server);
    const {restaurant} = await manager.openWithMenu();
    for (const [name, time] of [
        ['Bea', '12:00'],
        ['Carl', '12:15'],
        ['Dina', '12:30'],
    ]) {
        const diner = await newDiner(server, name);
        await diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TOMORROW, time, partySize: 2});
    }
    const page = await open('/app/manager/bookings', {as: manager});
    await expectOneLeaves(button(page, /^Accept:/), 500);
    await button(page, /^Accept:/)
        .first()
        .click();
    await expect(page.getByText('Accepted: Carl, Tomorrow at 12:15')).toBeVisible();
    expect((await manager.ok('GET', '/me/booking-requests')).pendingCount).toBe(1);
});

test('a double tap hides one restaurant, which the toast names', async ({open, server}) => {
    const moderator = await newDiner(server, 'Maud');
    await server.makeModerator(moderator.user.authSubject);
    for (const {id} of await threeRestaurants(server)) {
        await moderator.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'Fermé'});
    }
    const page = await open('/app/moderation', {as: moderator});
    const name = (await button(page, /^Hide:/)
        .first()
        .getAttribute('aria-label'))!.replace('Hide: ', '');
    await expectOneLeaves(button(page, /^Hide:/));
    await expect(page.getByTestId('toast')).toHaveText(`Hidden from diners: ${name}Undo`);
});

test('a double tap dismisses one suggestion', async ({open, server}) => {
    await threeRestaurants(server);
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    await button(page, /^See all/).click();
    await expectOneLeaves(visible(page).getByRole('button', {name: /^Not interested:/}), 150);
});

test('a double tap removes one favourite, and each removal keeps its own Undo', async ({open, server}) => {
    const diner = await newDiner(server);
    for (const {id} of await threeRestaurants(server)) {
        await diner.ok('PUT', `/favourites/${id}`);
    }
    const page = await open('/app/my-menus', {as: diner});
    await button(page, 'Favourites').click();
    const stars = visible(page).getByRole('checkbox', {name: /^Favourite:/});
    await expect(visible(page).getByText('12 rue Terme')).toHaveCount(3);
    await expectOneLeaves(stars);

    const name = (await stars.first().getAttribute('aria-label'))!.replace('Favourite: ', '');
    await stars.first().click();
    const toast = page.getByTestId('toast').filter({hasText: `Removed from your favourites: ${name}`});
    await toast.getByRole('button', {name: 'Undo'}).click();
    await expect(visible(page).getByRole('checkbox', {name: `Favourite: ${name}`})).toBeChecked();
    await expect.poll(async () => (await diner.ok('GET', '/me/favourite-ids')).items).toHaveLength(2);
    await expectAccessible(page);
});

test("a double tap on Menu match's Open stops at Detail, and each tap on Next counts", async ({open, server}) => {
    await threeRestaurants(server);
    const page = await open('/app/match', withCentre(server, await newDiner(server)));
    await doubleTap(button(page, 'Next'), () => expect(page.getByText('2 of 3')).toBeVisible());
    await expect(page.getByText('3 of 3')).toBeVisible();
    await doubleTap(button(page, 'Open'), () => expect(button(page, 'Request booking')).toBeVisible());
    await expect(page).toHaveURL(/\/app\/r\/[\w-]+$/);
});

test('on the link page, with no JavaScript, a double tap does not take an answer back', async ({open, server}) => {
    const {host, url, path} = await planLunch(server);
    const page = await open(url, {javaScriptEnabled: false});
    const answers = async () => (await host.ok('GET', path)).replies.map(({answer}) => answer);
    await page.getByLabel('Your first name').fill('Inès');
    await button(page, "I'm in").click();
    await expect(page.getByText("You're in, Inès.")).toBeVisible();

    await doubleTap(button(page, "Can't make it"), async () => {
        await expect(page.getByText("you can't make it")).toBeVisible();
        await expect(page.locator('.tap-shield')).toBeHidden();
    });
    await page.reload();
    expect(await answers()).toEqual(['out']);

    // Wherever the finger is, the page that has just loaded takes no tap.
    const browser = await page.context().newCDPSession(page);
    await browser.send('Animation.setPlaybackRate', {playbackRate: 0});
    await page.reload();
    await expect(button(page, "I'm in").click({timeout: 3000})).rejects.toThrow(/tap-shield.*intercepts/);
});
