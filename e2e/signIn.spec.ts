import {button, expect, expectAccessible, newDiner, openTab, settled, signInOnScreen, test, visible} from './support';

test('a new user signs in, lands on the address that they opened, and signs out', async ({open, server}) => {
    const page = await open('/app/profile');
    await expect(page.getByText("the code appears in the server's terminal")).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('E-mail address').fill('camille@example.com');
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('6-digit code')).toBeFocused();

    await page.reload();
    const code = await server.codeFor('camille@example.com');
    await page.getByLabel('6-digit code').fill(code === '111111' ? '222222' : '111111');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');
    await expectAccessible(page);
    await page.getByLabel('6-digit code').fill(code);
    await button(page, 'Sign in').click();

    await page.getByLabel('Your name').fill('Camille');
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(visible(page).getByText('camille@example.com')).toBeVisible();
    await expect(page).toHaveTitle('Profile · Daily Menu');

    await openTab(page, 'My menus');
    await expect(page).toHaveURL('/app/my-menus');
    await page.goBack();
    await expect(page.getByRole('heading', {level: 1})).toHaveText('Profile');
    await expectAccessible(page);

    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('Sign out?');
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await expect(page.getByLabel('E-mail address')).toHaveValue('');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('camille');
});

test('two tabs share one refresh, one sign-out and one sign-in', async ({open, server}) => {
    const diner = await newDiner(server);
    const first = await open('/app/profile', {as: diner});
    const second = await first.context().newPage();
    await second.goto('/app/profile');
    await settled(second);

    const refreshes: string[] = [];
    first.context().on('request', request => request.url().endsWith('/auth/refresh') && refreshes.push(request.url()));
    await server.setTime('2027-03-09T11:00:00Z');
    await Promise.all(
        [first, second].map(page =>
            Promise.all([page.waitForResponse(answer => answer.url().endsWith('/me') && answer.ok()), page.reload()]),
        ),
    );
    expect(refreshes).toHaveLength(1);

    await button(first, 'Sign out').click();
    await first.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await signInOnScreen(second, server, diner.user.authSubject);
    await expect(first.getByRole('navigation')).toBeVisible();
});
