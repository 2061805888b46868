import type {Page} from '@playwright/test';
import {planLunch} from '../server/test/support/lunches';
import {button, expect, expectAccessible, newDiner, newManager, signInOnScreen, test, visible} from './support';
import {withCentre} from './support/centre';

const CLIPBOARD = {permissions: ['clipboard-read', 'clipboard-write']};
const COPIED = 'Copied. Paste it into your chat.';

const shows = (page: Page, text: string | RegExp) => expect(visible(page).getByText(text).first()).toBeVisible();
const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function answerOnPage(page: Page, name: string) {
    await page.getByLabel('Your first name').fill(name);
    await button(page, "I'm in").click();
    await expect(page.getByText(`You're in, ${name}.`)).toBeVisible();
}

async function chooseName(page: Page, name: string) {
    await page.getByLabel('Your name').fill(name);
    await button(page, 'Continue').click();
}

test('a host invites, a guest without JavaScript and a new user answer, and the host books for three', async ({
    open,
    server,
}) => {
    const manager = await newManager(server);
    await manager.openWithMenu();
    const host = await open('/app/', {...withCentre(server, await newDiner(server, 'Bea')), ...CLIPBOARD});
    await host.getByTestId('menu-card').getByText('Bœuf bourguignon').click();
    await button(host, 'Invite to lunch').click();
    await host.getByLabel('Note (optional)').fill('Meet in the <b>lobby</b>');
    await expectAccessible(host);
    await button(host, 'Send invitation').click();
    await shows(host, COPIED);
    await shows(host, 'Your invitation');
    const links = (await clipboardOf(host)).match(/http\S+/g)!;
    expect(links).toHaveLength(1);

    const guest = await open(links[0], {javaScriptEnabled: false});
    await expect(guest.getByText('Meet in the <b>lobby</b>')).toBeVisible();
    await answerOnPage(guest, 'Inès');
    await expect(button(host, 'Remove Inès')).toBeVisible();

    const newcomer = await open(links[0], {permissions: []});
    await newcomer.getByRole('link', {name: 'Continue in the browser'}).click();
    await shows(newcomer, 'Sign in to open your invitation.');
    await signInOnScreen(newcomer, server, 'carl@example.com');
    await shows(newcomer, 'Welcome');
    await newcomer.reload();
    await chooseName(newcomer, 'Carl');
    await shows(newcomer, 'Bea invites you to lunch');
    await expect(newcomer).toHaveURL(links[0].replace('/i/', '/app/i/'));
    await expectAccessible(newcomer);
    await button(newcomer, "I'm in").click();
    await shows(newcomer, 'Inès');

    await button(host, 'Book for 3').click();
    await shows(host, 'Table for 3');
    await expectAccessible(host);
    const {items} = await manager.ok('GET', '/me/booking-requests');
    expect(items).toMatchObject([{dinerName: 'Bea', partySize: 3, time: '12:30', status: 'pending'}]);
    await shows(newcomer, 'Table for 3');
    await guest.reload();
    await expect(guest.getByText('Table for 3 requested')).toBeVisible();

    await newcomer.reload();
    await shows(newcomer, "You're in");
    await newcomer.goBack();
    await shows(newcomer, 'Use my position');
    await newcomer.reload();
    await shows(newcomer, 'Use my position');
    await expect(newcomer).toHaveURL('/app/');
});

test('signing in from the browser that answered as a guest adopts the reply', async ({open, server}) => {
    const {host, url, path} = await planLunch(server);
    const page = await open(url);
    await answerOnPage(page, 'Zoe');
    await page.getByRole('link', {name: 'Continue in the browser'}).click();
    await shows(page, 'Sign in to open your invitation.');

    // She comes back without the link in the address bar.
    await page.goto('/app/');
    await signInOnScreen(page, server, 'zoe@example.com');
    await chooseName(page, 'Zoé');
    await shows(page, "You're in");
    await shows(page, 'Bea, Zoé (you)');
    expect(await host.ok('GET', path)).toMatchObject({headcount: 2, replies: [{name: 'Zoé', answer: 'in'}]});
});

test('after moving the lunch from far down the screen, the offer to tell the guests is in sight', async ({
    open,
    server,
}) => {
    const {host, token, answers} = await planLunch(server);
    await answers('in', 'Inès', 'Jean-Baptiste', 'Omar', 'Marie-Charlotte', 'Zoé', 'Maximilien');
    const page = await open(`/app/i/${token}`, {as: host, viewport: {width: 320, height: 568}});
    await button(page, 'Change time or note').click();
    await page.getByRole('radio', {name: '13:00'}).click();
    await button(page, 'Save').click();
    await expect(button(page, 'Tell them')).toBeInViewport();
    await expectAccessible(page);
});

test('Share uses the system sheet, or else copies, or else shows the message', async ({open, server}) => {
    const {host, restaurant} = await planLunch(server);
    const page = await open(`/app/r/${restaurant.id}`, {as: host, ...CLIPBOARD});
    const message = `${restaurant.name}, menu for Tuesday 9 March\nBœuf bourguignon · €14.50\n${server.url}/r/${restaurant.id}`;
    const share = () => button(page, `Share: ${restaurant.name}`).click();
    await shows(page, 'Bœuf bourguignon');

    await page.evaluate('navigator.share = async data => { window.shared = data; }');
    await share();
    expect(await page.evaluate('shared')).toEqual({title: restaurant.name, text: message});

    // The tap is too long ago for the sheet and for either way of copying.
    await page.evaluate(`
        navigator.share = navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
        document.execCommand = () => false;
        undefined`);
    await share();
    await expect(page.getByTestId('dialog')).toContainText(`${server.url}/r/${restaurant.id}`);
    await expectAccessible(page);

    // As over plain HTTP: no sheet and no clipboard.
    await page.evaluate('delete document.execCommand; navigator.share = navigator.clipboard.writeText = undefined');
    await button(page, 'Share').click();
    await shows(page, COPIED);
    expect(await clipboardOf(page)).toBe(message);
});

test('in the browser a link with a full stop opens, and a broken one gets a message', async ({open, server}) => {
    const {host, token} = await planLunch(server);
    const page = await open(`/app/i/${token}.`, withCentre(server, host));
    await shows(page, 'Your invitation');
    await button(page, 'Back').click();
    await shows(page, 'Lyon 1er');

    await page.goto('/app/i/not%20a%20token');
    await shows(page, "This link doesn't work. Ask for it again.");
    await page.goto(`/app/i/${token.slice(4)}`);
    await shows(page, 'This link leads nowhere');
    await expectAccessible(page);
});
