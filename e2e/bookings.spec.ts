import {button, expect, expectAccessible, newDiner, newManager, test, TOMORROW, visible} from './support';

test('acceptance check 9: a request is pending, then accepted, and the diner is told', async ({open, server}) => {
    const alain = await newManager(server);
    const {restaurant} = await alain.openWithMenu();
    const diner = await open(`/app/r/${restaurant.id}`, {as: await newDiner(server)});
    await button(diner, 'Request booking').click();
    for (const name of ['Tomorrow', '12:30', '2']) {
        await diner.getByRole('radio', {name, exact: true}).click();
    }
    await button(diner, 'Send request').click();
    const booking = visible(diner).getByTestId('booking');
    await expect(booking).toContainText(/Tomorrow at 12:30 · 2 people.*Pending/);

    const manager = await open('/app/manager/bookings', {as: alain});
    await button(manager, 'Accept: Bea, Tomorrow at 12:30').click();

    await expect(diner.getByRole('alert').last()).toContainText(
        'Booking accepted: a table for 2 on Wednesday 10 March',
    );
    await expect(booking).toContainText('Accepted');
});

test('acceptance check 10: a second request for the same day is refused', async ({open, server}) => {
    const {restaurant} = await (await newManager(server)).openWithMenu();
    const diner = await newDiner(server);
    await diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', partySize: 2});
    const page = await open(`/app/r/${restaurant.id}`, {as: diner});

    await button(page, 'Request booking').click();
    await page.getByRole('radio', {name: 'Tomorrow'}).click();
    await button(page, 'Send request').click();
    await expect(page.getByText('You already have a pending request')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/app/bookings');
    await expect(visible(page).getByTestId('booking')).toHaveCount(1);
    await expectAccessible(page);
    await button(page, /^Cancel:/).click();
    await button(page, 'Cancel booking').click();
    await expect(visible(page).getByText('Cancelled', {exact: true})).toBeVisible();
});
