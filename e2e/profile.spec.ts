import {button, expect, expectAccessible, newDiner, signInOnScreen, test, visible} from './support';

test('a diner changes their name and language, becomes a manager and deletes the account', async ({open, server}) => {
    const diner = await newDiner(server);
    const page = await open('/app/profile', {as: diner});
    const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', {name});
    await button(page, /^Your name/).click();
    await page.getByLabel('Your name').fill('Béatrice');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(button(page, /^Your name/)).toContainText('Béatrice');

    await button(page, /^Become a manager/).click();
    await inDialog('Continue').click();
    await expect(button(page, /^Become a manager/)).toBeHidden();
    await expectAccessible(page);
    await button(page, 'About').click();
    await expect(page.getByRole('link', {name: /OpenStreetMap.*ODbL/})).toBeVisible();
    await expectAccessible(page);
    await page.goBack();

    await button(page, 'Passkeys').click();
    await expect(visible(page).getByText(/Open the app at http:\/\/localhost:\d+/)).toBeVisible();
    await expect(button(page, 'Add a passkey')).toBeHidden();
    await page.goBack();

    await button(page, /^Language/).click();
    await inDialog('Français').click();
    await page.reload();
    await button(page, 'Supprimer mon compte').click();
    await expectAccessible(page);
    await inDialog('Supprimer définitivement').click();
    await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
    await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(diner.user.id);
    expect((await diner.get('/me')).status).toBe(401);
});

test('a passkey is added, signs in, and is removed', async ({open, server}) => {
    const {user} = await newDiner(server, 'Inès');
    const page = await open(`${server.url.replace('127.0.0.1', 'localhost')}/app/profile/passkeys`);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    // With no passkey, the browser answers as it does when the user cancels.
    await Promise.all([page.waitForResponse(/passkey\/options/), button(page, 'Use a passkey').click()]);
    await expect(button(page, 'Use a passkey')).toHaveAttribute('aria-busy', 'false');
    await expect(page.getByRole('alert')).toBeHidden();
    await expectAccessible(page);

    await signInOnScreen(page, server, user.authSubject);
    await button(page, 'Add a passkey').click();
    await expect(page.getByText('Not used yet')).toBeVisible();
    await button(page, 'Add a passkey').click();
    await expect(page.getByRole('alert').last()).toHaveText('This device already has a passkey for your account.');
    await expectAccessible(page);

    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await button(page, 'Use a passkey').click();
    await expect(page.getByText(/^Last used on/)).toBeVisible();
    await button(page, /^Remove the passkey/).click();
    await button(page, 'Remove').click();
    await expect(page.getByText('No passkey yet')).toBeVisible();
});

test("a toast stays off a form's error", async ({open, server}) => {
    const page = await open('/app/');
    await page.getByLabel('E-mail address').fill((await newDiner(server)).user.authSubject);
    await button(page, 'Continue').click();
    await page.getByLabel('6-digit code').fill('123456');
    await page.context().setOffline(true);
    await button(page, 'Sign in').click();
    await button(page, 'Send a new code').click();
    const alerts = page.getByRole('alert');
    await expect(alerts).toHaveCount(2);
    await expect(async () => {
        const [banner, toast] = await Promise.all([alerts.first().boundingBox(), alerts.last().boundingBox()]);
        expect(toast!.y + toast!.height).toBeLessThan(banner!.y);
    }).toPass();
});
