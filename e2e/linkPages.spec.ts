import {plannedLunch, plannedVote} from '../server/test/invitations/support';
import {button, expect, expectAccessible, newDiner, test, visible} from './support';

test('without JavaScript, "Is this you?" keeps the answer, the vote and the note, on Enter too', async ({
    open,
    server,
}) => {
    const {host, ids, api, page: path} = await plannedVote(server);
    async function answer(label: string, ...ticks: string[]) {
        const page = await open(path, {javaScriptEnabled: false});
        for (const name of ticks) {
            await page.getByRole('checkbox', {name}).check();
        }
        await page.getByLabel('Your first name').fill('Marie');
        await page.getByText('Bring someone or leave a note').click();
        await page.getByLabel('Note for the host').fill(label);
        await button(page, label).click();
        return page;
    }
    await answer('Any will do');

    const second = await answer("Can't make it");
    await second.getByLabel(/^Not you/).fill('Marie D.');
    await second.keyboard.press('Enter');
    await expect(second.getByText("Noted, Marie D.: you can't make it.")).toBeVisible();
    const again = await answer("I'm in, with these", 'Le Bistrot');
    await button(again, "Yes, it's me").click();
    await expect(again.getByText('Your vote is in, Marie.')).toBeVisible();

    expect((await host.ok('GET', api)).replies).toMatchObject([
        {name: 'Marie', answer: 'in', votes: [ids[1]], note: "I'm in, with these"},
        {name: 'Marie D.', answer: 'out', note: "Can't make it"},
    ]);
});

test('the page of a vote is accessible before and after answering, in the dark too', async ({open, server}) => {
    const page = await open((await plannedVote(server)).page, {viewport: {width: 320, height: 568}});
    await expectAccessible(page);
    await page.getByRole('checkbox', {name: 'Chez Ana'}).check();
    await page.getByLabel('Your first name').fill('Inès');
    await button(page, "I'm in, with these").click();
    await expect(page.getByText('Your vote is in, Inès.')).toBeVisible();
    await expectAccessible(page);
    await page.emulateMedia({colorScheme: 'dark'});
    await expectAccessible(page);
});

test('the page recognises the user who has the app open in that browser', async ({open, server}) => {
    const {page: path} = await plannedLunch(server);
    const page = await open(`/app${path}`, {as: await newDiner(server, 'Marc Petit')});
    await expect(visible(page).getByText('Hélène Roux invites you to lunch')).toBeVisible();

    await page.goto(path);
    await button(page, "I'm in").click();
    await expect(page.getByText("You're in, Marc.")).toBeVisible();
    await page.getByRole('link', {name: 'Continue in the browser'}).click();
    await expect(visible(page).getByText('Hélène Roux, Marc (you)')).toBeVisible();
});
