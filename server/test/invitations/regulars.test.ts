import {expect, test} from 'vitest';
import {newDiner} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest, plannedLunch, plannedVote} from './support';

const server = useServer();
const IN = {answer: 'in'};
const namesIn = invitation => invitation.replies.map(({name}) => name);

/** The browser in which that user has opened the app. */
async function browserOf(member) {
    const browser = new Guest(server);
    browser.headers.cookie = (await member.post('/me/invitations/adopt')).headers.getSetCookie()[0].split(';')[0];
    return browser;
}

test("a returning guest's first name is filled in", async () => {
    const [first, next, guest] = [await plannedLunch(server), await plannedLunch(server), new Guest(server)];
    await guest.answer(first.page, {name: 'Inès B.'});

    expect(await guest.read(next.page)).toContain('name="name" value="Inès B."');
    expect((await next.host.ok('GET', next.api)).replies).toEqual([]);
});

test('the page knows who is signed in on that browser, until they sign out', async () => {
    const {host, api, page} = await plannedLunch(server);
    const marc = await newDiner(server, 'Marc Petit');
    const browser = await browserOf(marc);

    expect(await browser.read(page)).toContain('You are answering as Marc.');
    await browser.answer(page, {name: 'Marco', plus: '1'});
    expect(await marc.ok('PUT', `${api}/reply`, IN)).toMatchObject({
        headcount: 3,
        replies: [{name: 'Marc', isYou: true}],
    });
    expect(await (await browserOf(host)).read(page)).toMatch(/Marc \+1.*This is your invitation/s);

    await marc.ok('POST', '/auth/sign-out', {refreshToken: marc.refreshToken});
    expect(await browser.read(page)).not.toMatch(/Marc\b/);
    expect((await browser.answer(page, {answer: 'out'})).status).toBe(422);
});

test('of two namesakes who answered on the page, a user claims their own, with its vote and note', async () => {
    const {host, ids, api, page} = await plannedVote(server);
    await new Guest(server).answer(page, {name: 'Marie'});
    await new Guest(server).answer(page, {name: 'Marie D.', vote: [ids[1]], note: 'no nuts'});
    const marie = await newDiner(server, 'Marie Durand');

    const {namesake, namesakes} = await marie.ok('PUT', `${api}/reply`, IN);
    expect([namesake, namesakes.map(({name}) => name)]).toEqual([null, ['Marie', 'Marie D.']]);
    expect((await marie.put(`${api}/reply`, {...IN, isNamesake: true})).status).toBe(409);
    await marie.ok('PUT', `${api}/reply`, {...IN, namesakeId: namesakes[1].id});

    expect((await host.ok('GET', api)).replies).toMatchObject([
        {id: namesakes[0].id},
        {name: 'Marie Durand', votes: [ids[1]], note: 'no nuts'},
    ]);
});

test('the host can tell every account apart, and a title keeps its name', async () => {
    const {host, api} = await plannedLunch(server);
    let seenByGuest;
    for (const name of ['Marc Petit', 'Marc Roux', 'Marc Roux', 'M. Dupont', 'Mme Léa Blanc', 'Zoé Martin']) {
        seenByGuest = await (await newDiner(server, name)).ok('PUT', `${api}/reply`, IN);
    }

    expect(namesIn(await host.ok('GET', api))).toEqual([
        'Marc Petit',
        'Marc Roux',
        'Marc Roux (2)',
        'M. Dupont',
        'Mme Léa',
        'Zoé',
    ]);
    expect(namesIn(seenByGuest)).toEqual(['Marc', 'Marc', 'Marc', 'M. Dupont', 'Mme Léa', 'Zoé']);
});
