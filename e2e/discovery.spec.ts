import type {Page} from '@playwright/test';
import {
    button,
    CENTRE,
    expect,
    expectAccessible,
    newManager,
    northOf,
    openTab,
    searching,
    settled,
    signIn,
    test,
    visible,
} from './support';
import {withCentre} from './support/centre';

const EMAIL = 'bea@example.com';

const strip = (page: Page) => page.getByRole('region', {name: 'New for you'});
const suggestions = (page: Page) => visible(page).getByTestId('suggestion');
const expectSuggested = (page: Page, names: string[]) =>
    expect(suggestions(page)).toHaveText(names.map(name => new RegExp(name)));

async function openAndComeBack(page: Page, name: string) {
    await suggestions(page).getByText(name).click();
    await expect(button(page, 'Request booking')).toBeVisible();
    await page.goBack();
}

async function dinerAmong(server, names: string[]) {
    const [manager, diner] = await Promise.all([newManager(server), signIn(server, EMAIL)]);
    diner.user = await diner.ok('PATCH', '/me', {displayName: 'Bea', roles: ['diner']});
    await diner.ok('PUT', '/me/tastes', {cuisines: []});
    for (const [index, name] of names.entries()) {
        await manager.openWithMenu({name, ...northOf(CENTRE, 200 + 100 * index)});
    }
    const ranked = async (): Promise<string[]> =>
        (await diner.ok('GET', `/discover?${searching()}`)).items.map(item => item.restaurant.name);
    return {manager, diner, ranked, order: await ranked()};
}

test('see it, open it, come back, it is gone: also on a second device and after being offline', async ({
    open,
    server,
}) => {
    const {manager, diner, ranked, order} = await dinerAmong(server, ['Aubrac', 'Bistrot', 'Cantine']);
    await manager.openWithMenu({name: 'Lointain', ...northOf(CENTRE, 4000)});
    const page = await open('/app/', withCentre(server, diner));
    await expectSuggested(page, order);
    await expectAccessible(page);
    await openAndComeBack(page, order[0]);
    await expectSuggested(page, order.slice(1));

    await settled(page);
    await page.context().setOffline(true);
    await openAndComeBack(page, order[1]);
    await expectSuggested(page, order.slice(2));
    expect(await ranked()).toEqual(order.slice(1));
    await page.context().setOffline(false);
    await expect.poll(ranked).toEqual(order.slice(2));

    const second = await open('/app/', {
        ...withCentre(server, await signIn(server, EMAIL)),
        colorScheme: 'dark',
    });
    await expectSuggested(second, order.slice(2));
    await expectAccessible(second);
    await button(second, 'See all').click();
    await expect(visible(second).getByText("You've discovered 2 of 3 places within 2 km")).toBeVisible();
    await expectAccessible(second);
    await openAndComeBack(second, order[2]);
    await expect(visible(second).getByText("You've seen every place within 2 km")).toBeVisible();
    await expectAccessible(second);
    await button(second, 'Widen to 5 km').click();
    await expectSuggested(second, ['Lointain']);

    await openTab(page, 'Profile');
    await button(page, 'Clear "New for you" history').click();
    await button(page, 'Clear history').click();
    await expect(page.getByRole('alert')).toHaveText('History cleared');
    await openTab(page, 'Nearby');
    await expectSuggested(page, order);
});

test('the list stays where it is while the strip loads, fails, fills and empties', async ({open, server}) => {
    const {diner} = await dinerAmong(server, ['Aubrac']);
    const page = await open('/health', {...withCentre(server, diner), viewport: {width: 320, height: 640}});
    let fail!: () => void;
    const failing = new Promise<void>(resolve => (fail = resolve));
    await page.route('**/discover?*', route => failing.then(() => route.fulfill({status: 503, json: {}})));
    await page.goto('/app/');

    const firstCard = visible(page).getByTestId('menu-card');
    await expect(firstCard).toBeInViewport();
    await expect(strip(page).getByRole('progressbar')).toBeVisible();
    await expectAccessible(page);
    const place = await firstCard.boundingBox();

    fail();
    await expect(strip(page).getByText('Suggestions could not be loaded.')).toBeVisible();
    expect(await firstCard.boundingBox()).toEqual(place);
    await expectAccessible(page);

    await page.unroute('**/discover?*');
    await button(page, 'Try again').click();
    await expectSuggested(page, ['Aubrac']);
    expect(await firstCard.boundingBox()).toEqual(place);

    await openAndComeBack(page, 'Aubrac');
    await expect(strip(page).getByText("You've seen every place within 2 km")).toBeVisible();
    expect(await firstCard.boundingBox()).toEqual(place);
});

test('a mouse scrolls the strip, which keeps its place through an opening and an Undo', async ({open, server}) => {
    const {diner, order} = await dinerAmong(server, ['Aubrac', 'Bistrot', 'Cantine', 'Dauphin', 'Escale']);
    const page = await open('/app/', withCentre(server, diner));
    const expectInFront = (name: string) =>
        expect.poll(async () => (await suggestions(page).filter({hasText: name}).boundingBox())?.x).toBe(16);
    await expectInFront(order[0]);
    await expect(button(page, 'Previous suggestions')).toBeDisabled();
    await button(page, 'Next suggestions').click();
    await expectInFront(order[1]);

    await openAndComeBack(page, order[1]);
    await expectInFront(order[2]);
    await button(page, `Not interested: ${order[2]}`).click();
    await expectInFront(order[3]);
    await button(page, 'Undo').click();
    await expectInFront(order[2]);
    await button(page, 'Previous suggestions').click();
    await expectInFront(order[0]);
});
