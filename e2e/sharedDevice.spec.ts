import {planLunch} from '../server/test/support/lunches';
import {button, expect, newDiner, openTab, signIn, signInOnScreen, test, visible} from './support';

const NOTE = 'Meet in the lobby';

async function signInAsAnother(page, server) {
    await signInOnScreen(page, server, (await newDiner(server, 'Carl')).user.authSubject);
    await expect(page.getByRole('navigation')).toBeVisible();
}

async function expectOnNearby(page) {
    await expect(page).toHaveURL('/app/');
    await expect(
        visible(page)
            .getByText(/Use my position|within 2 km/)
            .first(),
    ).toBeVisible();
    await expect(page.getByText(NOTE)).toHaveCount(0);
}

test("Back and Forward show the next user nothing of the first user's", async ({open, server}) => {
    const {host, token} = await planLunch(server);
    const page = await open(`/app/i/${token}`, {as: host});
    await expect(page.getByText(NOTE)).toBeVisible();
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await signInAsAnother(page, server);

    for (const step of ['goBack', 'reload', 'goBack', 'goForward'] as const) {
        await page[step]();
        await expectOnNearby(page);
    }
    await openTab(page, 'Profile');
    await expect(visible(page).getByText('Carl').first()).toBeVisible();
});

for (const ending of ['deleted', 'expired']) {
    test(`the next user does not land on the invitation of an account that was ${ending}`, async ({open, server}) => {
        const {host, token} = await planLunch(server);
        const page = await open(`/app/i/${token}`, {as: host});
        await expect(page.getByText(NOTE)).toBeVisible();
        const elsewhere = await signIn(server, host.user.authSubject);
        await (ending === 'deleted'
            ? elsewhere.delete('/me')
            : host.post('/auth/sign-out', {refreshToken: host.refreshToken}));
        await expect(page.getByText(new RegExp(ending))).toBeVisible();
        await signInAsAnother(page, server);
        await expectOnNearby(page);
    });
}
