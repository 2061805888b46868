import {button, expect, expectAccessible, newDiner, newManager, openTab, settled, test, visible} from './support';
import {withCentre} from './support/centre';

const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Files that differ in their last bytes are different photos. */
function photoForm(end: string) {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(PIXEL, 'base64'), end], {type: 'image/png'}), 'photo.png');
    return form;
}

test('Detail opens from a card offline, fills in once online, and leads to My menus', async ({open, server}) => {
    const manager = await newManager(server);
    const {restaurant} = await manager.openWithMenu();
    await manager.ok('POST', `/restaurants/${restaurant.id}/photos`, photoForm('1'));
    await manager.ok('POST', `/restaurants/${restaurant.id}/photos`, photoForm('2'));
    const page = await open('/app/', withCentre(server, await newDiner(server)));
    const screen = visible(page);
    await expect(screen.getByTestId('menu-card')).toBeVisible();
    await settled(page);

    await page.context().setOffline(true);
    await screen.getByTestId('menu-card').getByText('Bœuf bourguignon').click();
    await expect(screen.getByText('Lunch from 12:00 to 14:00')).toBeVisible();
    await expect(screen.getByText('€14.50')).toBeVisible();
    await button(page, 'Request booking').click();
    await expect(screen.getByRole('alert')).toHaveText("You're offline");

    await page.context().setOffline(false);
    await page.reload();
    await expect(page).toHaveURL(`/app/r/${restaurant.id}`);
    await button(page, 'Open photo 2 of 2').click();
    await expect(screen.getByAltText('Photo 2 of 2')).toHaveJSProperty('naturalWidth', 1);
    await expectAccessible(page);
    await button(page, 'Next').click();
    await expect(screen.getByAltText('Photo 1 of 2')).toBeAttached();
    await button(page, 'Back').click();
    await expect(button(page, 'Open photo 1 of 2')).toBeVisible();
    await expectAccessible(page);

    await openTab(page, 'My menus');
    await expect(screen.getByText('Add favourites to see their menus here')).toBeVisible();
    await expectAccessible(page);
    await openTab(page, 'Nearby');
    await screen.getByRole('checkbox', {name: /^Favourite/}).click();
    await screen.getByRole('checkbox', {name: /^Like/}).click();
    await openTab(page, 'My menus');
    await expect(screen.getByText('Bœuf bourguignon')).toBeVisible();
    await expectAccessible(page);
    for (const list of ['Favourites', 'Liked menus']) {
        await button(page, list).click();
        await expect(screen.getByRole('heading', {name: list})).toBeVisible();
        await expect(screen.getByText(restaurant.name)).toBeVisible();
        await expectAccessible(page);
        await page.goBack();
    }
});

test('a reported restaurant is hidden, then shown again', async ({open, server}) => {
    const {restaurant} = await (await newManager(server)).openWithMenu();
    const diner = await open(`/app/r/${restaurant.id}`, {as: await newDiner(server)});
    await button(diner, 'Report this restaurant').click();
    await diner.getByLabel('What is wrong?').fill('Nom abusif');
    await expectAccessible(diner);
    await button(diner, 'Send report').click();
    await expect(visible(diner).getByText('Thank you. A moderator will look at it.')).toBeVisible();

    const maud = await newDiner(server, 'Maud');
    await server.makeModerator(maud.user.authSubject);
    const moderator = await open('/app/moderation', {as: maud});
    await expect(moderator.getByText('“Nom abusif”')).toBeVisible();
    await expectAccessible(moderator);
    await button(moderator, /^Hide:/).click();
    await expect(moderator.getByText('Nothing to review')).toBeVisible();
    await diner.reload();
    await expect(visible(diner).getByText('Restaurant unavailable')).toBeVisible();
    await expectAccessible(diner);

    await moderator.getByRole('radio', {name: 'Resolved'}).click();
    await button(moderator, /^Undo Hide:/).click();
    await expect(moderator.getByText('Not hidden')).toBeVisible();
    await diner.reload();
    await expect(visible(diner).getByText('€14.50')).toBeVisible();
});
