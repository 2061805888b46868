import type {Page} from '@playwright/test';
import {Guest, LONG_NAMES, plannedVote, RICH_MENU} from '../server/test/invitations/support';
import {button, CENTRE, expect, expectAccessible, newDiner, newManager, northOf, test, visible} from './support';
import {withCentre} from './support/centre';

const shows = (page: Page, text: string | RegExp) => expect(visible(page).getByText(text).first()).toBeVisible();
const tick = (page: Page, name: string) => page.getByRole('checkbox', {name}).click();

test('four browsers go from three choices through a declined table to an accepted one elsewhere', async ({
    open,
    server,
}) => {
    const manager = await newManager(server);
    const names = ['Chez Ana', 'Le Bistrot', 'La Cantine'];
    for (const [index, name] of names.entries()) {
        await manager.openWithMenu({name, ...northOf(CENTRE, 100 * index)});
    }
    const host = await open('/app/', {
        ...withCentre(server, await newDiner(server, 'Bea')),
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    for (const name of names) {
        await host
            .getByTestId('menu-card')
            .getByRole('checkbox', {name: `Add to the vote: ${name}`})
            .click();
    }
    await expectAccessible(host);
    await button(host, 'Start a vote').click();
    await shows(host, 'Places to vote on');
    await expectAccessible(host);
    await button(host, 'Send the vote').click();
    await shows(host, /^Copied/);
    const [link] = (await host.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)!;

    const ines = await open(link, {javaScriptEnabled: false});
    await tick(ines, 'Le Bistrot');
    await ines.getByLabel('Your first name').fill('Inès');
    await ines.getByText('Bring someone or leave a note').click();
    await ines.getByLabel('Note for the host').fill('no <b>gluten</b>');
    await button(ines, "I'm in, with these").click();

    const marc = await open(link.replace('/i/', '/app/i/'), {as: await newDiner(server, 'Marc')});
    await tick(marc, 'Le Bistrot');
    await tick(marc, 'La Cantine');
    await button(marc, "I'm in, with these").click();
    await button(marc, 'Bring someone or leave a note').click();
    await marc.getByRole('radio', {name: '+1'}).click();
    await expectAccessible(marc);
    await button(marc, 'Save').click();

    await shows(host, '4 people are in');
    await expect(host.getByTestId('vote-option').nth(1)).toContainText(/2 votes.*Leading.*(Inès, Marc|Marc, Inès)/);
    await button(host, 'Confirm: Le Bistrot').click();

    const owner = await open('/app/manager/bookings', {as: manager});
    async function requestTable(answer: RegExp) {
        await button(host, 'Book for 4').click();
        await button(host, 'Send request').click();
        await shows(host, 'Pending');
        await owner.reload();
        await shows(owner, 'no <b>gluten</b>');
        await button(owner, answer).click();
    }
    await requestTable(/^Decline/);
    await owner.getByTestId('dialog').getByRole('button', {name: 'Decline', exact: true}).click();
    await shows(host, 'The restaurant declined the booking request.');
    await expectAccessible(host);
    await button(host, /Go to La Cantine instead/).click();
    await expect(visible(host).getByText('Le Bistrot')).toHaveCount(0);
    await requestTable(/^Accept/);

    await shows(host, 'Accepted');
    await shows(marc, 'Accepted');
    await shows(marc, 'La Cantine');
    await ines.reload();
    await expect(ines.locator('main')).toContainText(
        /Lunch is at La Cantine.*4 people are in.*Table for 4 confirmed.*You voted for other places/s,
    );
    await button(host, 'Back').click();
    await expect(host.getByTestId('todays-lunch')).toContainText(
        /12:30 · La Cantine.*4 people are in · Table for 4 confirmed/,
    );
});

test('an answer makes a toast only while its vote is not on screen', async ({open, server}) => {
    const {host, page: path} = await plannedVote(server);
    const page = await open(`/app${path}`, {as: host});
    await shows(page, '1 person is in');
    const delivered = page.waitForResponse(
        async response => response.url().includes('/me/notifications') && (await response.text()).includes('Inès'),
    );
    await new Guest(server).answer(path, {name: 'Inès'});
    await delivered;
    await shows(page, '2 people are in');
    expect(await page.getByText(/Inès is in/).count()).toBe(0);

    await button(page, 'Back').click();
    await page.getByTestId('todays-lunch').waitFor();
    await new Guest(server).answer(path, {name: 'Noé'});
    await shows(page, /Noé is in/);
    await page.getByTestId('todays-lunch').click();
    await shows(page, 'Any will do for 2 people');
    expect(await page.getByText(/Noé is in/).count()).toBe(0);
});

test('five long names and rich menus fit a small phone, for the host and a guest, in the dark too', async ({
    open,
    server,
}) => {
    const {host, page: path} = await plannedVote(server, {names: LONG_NAMES, menu: RICH_MENU});
    for (const member of [host, await newDiner(server)]) {
        const page = await open(`/app${path}`, {as: member, locale: 'fr-FR', viewport: {width: 320, height: 568}});
        await tick(page, LONG_NAMES[4]);
        const widths = await page.getByTestId('vote-option').evaluateAll(all => all.map(each => each.scrollWidth));
        expect(widths).toEqual(Array(5).fill(320));
        await expectAccessible(page);
        await page.emulateMedia({colorScheme: 'dark'});
        await expectAccessible(page);
    }
});
