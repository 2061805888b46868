import {expect, test} from 'vitest';
import {newDiner} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest, plannedLunch} from './support';

const server = useServer();

const repliesOf = async ({host, api}) =>
    (await host.ok('GET', api)).replies.map(({name, answer}) => `${name} ${answer}`).sort();

/** A guest answers on the page, in the browser where `member` is signed in. */
async function answerInBrowserOf(member, page, name) {
    const browser = new Guest(server);
    await browser.answer(page, {name});
    member.headers.cookie = browser.headers.cookie;
    return browser;
}

test.each(['Ines', 'inès bernard'])(
    'a reply given as %s becomes that of Inès Bernard when she signs in',
    async name => {
        const lunch = await plannedLunch(server);
        const ines = await newDiner(server, 'Inès Bernard');
        await answerInBrowserOf(ines, lunch.page, name);

        expect(await ines.ok('POST', '/me/invitations/adopt')).toEqual({adopted: 1});
        expect(await ines.ok('GET', lunch.api)).toMatchObject({answer: 'in', headcount: 2});
    },
);

test("a guest's reply in the host's browser, or in another user's, stays the guest's", async () => {
    const lunch = await plannedLunch(server);
    const marc = await newDiner(server, 'Marc');
    await answerInBrowserOf(lunch.host, lunch.page, 'Omar');
    await answerInBrowserOf(marc, lunch.page, 'Zoé');

    for (const member of [lunch.host, marc]) {
        expect(await member.ok('POST', '/me/invitations/adopt')).toEqual({adopted: 0});
    }
    await marc.ok('PUT', `${lunch.api}/reply`, {answer: 'out'});
    expect(await repliesOf(lunch)).toEqual(['Marc out', 'Omar in', 'Zoé in']);
});

test('a reply that this browser gave under another name is claimed only by saying so', async () => {
    const lunch = await plannedLunch(server);
    const zoe = await newDiner(server, 'Zoé');
    await answerInBrowserOf(zoe, lunch.page, 'Zo');

    expect(await zoe.ok('PUT', `${lunch.api}/reply`, {answer: 'in'})).toMatchObject({namesake: 'Zo', headcount: 3});
    await zoe.ok('PUT', `${lunch.api}/reply`, {answer: 'in', isNamesake: true});
    expect(await repliesOf(lunch)).toEqual(['Zoé in']);
});

test("the page never acts as an account: the next person sees no guest list and cannot change the account's answer", async () => {
    const lunch = await plannedLunch(server);
    await new Guest(server).answer(lunch.page, {name: 'Omar'});
    const ines = await newDiner(server, 'Inès');
    const browser = await answerInBrowserOf(ines, lunch.page, 'Inès');
    await ines.ok('POST', '/me/invitations/adopt');
    await ines.ok('POST', '/auth/sign-out', {refreshToken: ines.refreshToken});

    expect(await browser.read(lunch.page)).not.toMatch(/class="people"|Omar|role="status"/);
    expect((await browser.answer(lunch.page, {answer: 'out'})).status).toBe(422);
    await browser.answer(lunch.page, {name: 'Marc', answer: 'out'});
    expect(await repliesOf(lunch)).toEqual(['Inès in', 'Marc out', 'Omar in']);
});

test('a second guest answers in the same browser, and leaves the first reply alone', async () => {
    const lunch = await plannedLunch(server);
    const browser = new Guest(server);
    await browser.answer(lunch.page, {name: 'Inès'});
    expect(await browser.read(lunch.page)).toContain("I'm not Inès");

    await browser.answer(lunch.page, {forget: 'yes'});
    expect(await browser.read(lunch.page)).not.toContain('Inès');
    await browser.answer(lunch.page, {name: 'Marc', answer: 'out'});
    expect(await repliesOf(lunch)).toEqual(['Inès in', 'Marc out']);
});

test.each(['/i', '/r', '/i/', '/i?from=chat'])('a link cut to %s gets a page', async path => {
    expect(await new Guest(server).get(path)).toMatchObject({
        status: 404,
        body: expect.stringContaining('leads nowhere'),
    });
});
