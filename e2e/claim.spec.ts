import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {button, CENTRE, expect, expectAccessible, newDiner, openTab, signInOnScreen, visible} from './support';
import {dailymenu, test} from './support/operator';

const field = (page, name: string) => page.getByRole('textbox', {name, exact: true});

test('an imported restaurant goes from claim to approval to a pasted, published menu', async ({
    open,
    server,
    storage,
}) => {
    const file = join(storage.folder, 'restaurants.csv');
    writeFileSync(file, `name,lat,lon,phone\nBrasserie Foch,${CENTRE.lat},${CENTRE.lon},04 65 71 12 34\n`);
    dailymenu(storage, 'import', 'restaurants', file, '--owner', 'operator@example.com');
    const maud = await newDiner(server, 'Maud');
    await server.makeModerator(maud.user.authSubject);
    const [{id}] = (await maud.ok('GET', `/restaurants/twins?name=brasserie+foch&lat=${CENTRE.lat}&lon=${CENTRE.lon}`))
        .items;

    const owner = await open(`/r/${id}`, {permissions: ['geolocation', 'clipboard-read', 'clipboard-write']});
    await expectAccessible(owner);
    await owner.getByRole('link', {name: 'This is my restaurant'}).click();
    await signInOnScreen(owner, server, 'odile@example.com');
    await owner.getByLabel('Your name').fill('Odile');
    await button(owner, 'Continue').click();
    await field(owner, 'Who are you?').fill('Odile, la gérante. Appelez après 15 h.');
    await expectAccessible(owner);
    await button(owner, 'Send claim').click();
    await expect(owner.getByText('Claim sent')).toBeVisible();

    const moderator = await open('/app/moderation', {as: maud});
    await expect(moderator.getByTestId('claim')).toContainText(/Odile.*Brasserie Foch.*04 65 71 12 34.*après 15 h/);
    await expectAccessible(moderator);
    await button(moderator, 'Approve: Brasserie Foch').click();
    await button(moderator, 'Approve').click();
    await expect(moderator.getByText('Nothing to review')).toBeVisible();

    await expect(owner.getByText('Price range · to confirm')).toBeVisible();
    await button(owner, 'Save').click();
    await button(owner, /^My restaurants/).click();
    await button(owner, /^Post today's menu/).click();
    await owner.evaluate(() => navigator.clipboard.writeText('Entrées\nRadis beurre\nPlat : Aligot\nDesserts\nFlan'));
    await field(owner, 'Starter 1').press('ControlOrMeta+v');
    await expect(field(owner, 'Main 1')).toHaveValue('Aligot');
    await field(owner, 'Menu price (€)').fill('16');
    await button(owner, 'Publish').click();
    await expect(button(owner, 'Share')).toBeVisible();

    await openTab(moderator, 'Nearby');
    await button(moderator, 'Use my position').click();
    await expect(visible(moderator).getByText('Aligot').first()).toBeVisible();
    expect((await maud.nearby()).items).toMatchObject([
        {
            restaurant: {id, claimed: true, defaulted: []},
            menu: {price: 16, courses: [{name: 'Radis beurre'}, {name: 'Aligot'}, {name: 'Flan'}]},
        },
    ]);
});
