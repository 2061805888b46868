import {button, CENTRE, expect, expectAccessible, newDiner, newManager, northOf, test} from './support';
import {withCentre} from './support/centre';

test('acceptance check 11: with location denied, a typed city gives the menus around it', async ({open, server}) => {
    const manager = await newManager(server);
    const [nantes] = (await manager.ok('GET', '/geocode?q=Nantes')).items;
    await manager.openWithMenu({name: 'Chez Lyon'});
    await manager.openWithMenu({name: 'Chez Nantes', ...northOf(nantes, 300)});

    const page = await open('/app/', {as: await newDiner(server), permissions: []});
    await expect(page.getByText(/Your position finds today's menus/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Use my position').click();
    await expect(page.getByText(/allow Location for this site/)).toBeVisible();
    await expect(button(page, 'Open Settings')).toHaveCount(0);
    await expectAccessible(page);

    await button(page, 'Type a town or address').click();
    await page.getByLabel('Town, postcode or address').pressSequentially('nantes');
    await expect(button(page, /^Nantes 44/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Nantes 44/).click();
    await expect(page.getByTestId('menu-card').getByText('Chez Nantes')).toBeVisible();
    await expect(page.getByText('Chez Lyon')).toHaveCount(0);

    await page.context().grantPermissions(['geolocation']);
    await button(page, /^Nantes/).click();
    await expect(page.getByRole('heading', {name: 'Recent places'})).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Use my position').click();
    await expect(page.getByTestId('menu-card').getByText('Chez Lyon')).toBeVisible();
});

test('an approximate position is used and named, and one that is lost is marked as outdated', async ({
    open,
    server,
}) => {
    await (await newManager(server)).openWithMenu({name: 'Chez Lyon'});
    const page = await open('/app/', {
        ...withCentre(server, await newDiner(server), {...northOf(CENTRE, 9000), source: 'device', name: null}),
        geolocation: {latitude: CENTRE.lat, longitude: CENTRE.lon, accuracy: 3000},
    });
    await expect(page.getByTestId('menu-card').getByText('Chez Lyon')).toBeVisible();
    await expect(page.getByText(/Approximate position, to about 3\skm/)).toBeVisible();

    await page.context().setGeolocation(null);
    await page.reload();
    await expect(page.getByText('Your location may be outdated')).toBeVisible();
    await expect(page.getByTestId('menu-card').getByText('Chez Lyon')).toBeVisible();
    await expectAccessible(page);
});
