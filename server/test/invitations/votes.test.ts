import {hash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {eraseExpiredInvitations} from '../../src/invitations/expiry';
import {remindHosts} from '../../src/invitations/reminders';
import {changeAvailability} from '../../src/workflows/changeAvailability';
import {newDiner, TODAY, TOMORROW} from '../support/cast';
import {useServer} from '../support/useServer';
import {
    Guest,
    guestsAnswer,
    invitationNotices,
    LONG_NAMES,
    metaOf,
    picturePathOf,
    plannedVote,
    RICH_MENU,
} from './support';

const server = useServer();
const countsOf = invitation => invitation.options.map(({votes}) => votes);
const picture = async html => Buffer.from(await (await fetch(server.url + picturePathOf(html))).arrayBuffer());

test('a link goes from a vote through a declined table to an accepted one elsewhere, with every reply', async () => {
    const {manager, host, ids, invitation, api, page} = await plannedVote(server);
    const [ana, bistrot] = ids;
    const [marc, ines, noe] = [await newDiner(server, 'Marc'), new Guest(server), new Guest(server)];
    const answer = ({booking}, status) => manager.ok('PATCH', `/bookings/${booking.id}`, {status});
    expect(invitation).toMatchObject({
        status: 'voting',
        restaurant: null,
        leaderId: null,
        options: ids.map(id => ({restaurant: {id}, menu: {price: 14.5}, votes: 0})),
    });
    expect((await host.put(`${api}/booking`)).body.code).toBe('voteNotEnded');

    await marc.ok('PUT', `${api}/reply`, {answer: 'in', votes: [ana], plus: 1, note: 'no gluten'});
    await ines.answer(page, {name: 'Inès', vote: [ana, bistrot]});
    await ines.answer(page, {vote: [bistrot]});
    await noe.answer(page, {name: 'Noé', answer: 'any', vote: [ana]});
    await new Guest(server).answer(page, {name: 'Zoé', answer: 'out', vote: [ana], plus: '3'});
    const counted = await host.ok('PUT', `${api}/reply`, {answer: 'in', votes: [bistrot]});
    expect(counted).toMatchObject({headcount: 5, anyVotes: 1, leaderId: bistrot});
    expect(countsOf(counted)).toEqual([1, 2, 0]);
    expect(await ines.read(page)).toMatch(
        new RegExp(`Your vote is in, Inès.*"${bistrot}" checked.*Leading.*2 votes`, 's'),
    );

    const confirmed = await host.ok('PATCH', api, {restaurantId: bistrot, booking: 'move'});
    expect(confirmed).toMatchObject({status: 'open', url: invitation.url, booking: {partySize: 5}, runnerUpId: ana});
    expect(await marc.ok('GET', api)).toMatchObject({answer: 'in', votedElsewhere: true});
    expect((await invitationNotices(marc)).at(-1)).toContain('You voted for other places');

    await answer(confirmed, 'declined');
    const moved = await host.ok('PATCH', api, {restaurantId: ana});
    expect(moved).toMatchObject({
        bookingDeclined: false,
        runnerUpId: ids[2],
        replies: counted.replies.map(({id}) => ({id})),
    });
    expect(await ines.read(page)).toMatch(/Lunch is at Chez Ana.*You voted for other places.*value="out">/s);
    expect(await answer(await host.ok('PUT', `${api}/booking`, {note: 'no gluten'}), 'accepted')).toMatchObject({
        restaurantId: ana,
        partySize: 5,
        note: 'no gluten',
    });
});

test('only the host and its author see a vote or a note, and both are erased with the names', async () => {
    const {host, ids, api, page} = await plannedVote(server);
    const [marc, zoe, guest] = [await newDiner(server, 'Marc'), await newDiner(server, 'Zoé'), new Guest(server)];
    const details = {votes: [ids[0]], plus: 2, note: '"><b>coeliac'};
    expect((await marc.ok('PUT', `${api}/reply`, {answer: 'in', ...details})).own).toMatchObject(details);
    expect((await marc.ok('PUT', `${api}/reply`, {answer: 'in'})).own).toMatchObject(details);

    expect(await zoe.ok('GET', api)).toMatchObject({replies: [], own: null, options: [{votes: 1}, {}, {}]});
    expect((await zoe.ok('PUT', `${api}/reply`, {answer: 'in'})).replies[0]).toMatchObject({
        votes: [],
        plus: 2,
        note: '',
    });
    expect((await host.ok('GET', api)).replies[0]).toMatchObject(details);
    await guest.answer(page, {name: 'Inès', note: '"><b>mine'});
    expect(await guest.read(page)).toMatch(/Marc \+2.*value="&quot;&gt;&lt;b&gt;mine"/s);
    expect(await guest.read(page)).not.toContain('coeliac');

    await server.setTime('2027-03-16T11:30:00Z');
    expect(await host.ok('GET', api)).toMatchObject({status: 'expired', options: [], replies: []});
    await server.database.write(eraseExpiredInvitations);
    expect(JSON.stringify(await server.database.read(db => db.rows('SELECT note FROM replies')))).not.toContain(
        'coeliac',
    );
});

test('bad votes and replies are refused beside their field', async () => {
    const {host, ids, api} = await plannedVote(server, {names: [...'ABCDE'].map(letter => `Table ${letter}`)});
    const slot = {date: TODAY, time: '13:00'};
    for (const [send, field] of [
        [() => host.post('/invitations', slot), 'restaurantId'],
        [() => host.post('/invitations', {...slot, restaurantId: ids[0], restaurantIds: ids}), 'restaurantId'],
        [() => host.post('/invitations', {...slot, restaurantIds: [ids[0], ids[0]]}), 'restaurantIds'],
        [() => host.patch(api, {restaurantIds: [...ids, 'sixth']}), 'restaurantIds'],
        [() => host.put(`${api}/reply`, {answer: 'in', votes: ['other']}), 'votes'],
        [() => host.put(`${api}/reply`, {answer: 'in', plus: 4}), 'plus'],
        [() => host.put(`${api}/reply`, {answer: 'in', note: 'x'.repeat(81)}), 'note'],
    ] as const) {
        const {status, body} = await send();
        expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
    expect((await host.post('/invitations', {...slot, restaurantIds: [ids[0], 'absent']})).status).toBe(404);
});

test('changing the choices keeps the other votes, and a page that still has the old ones asks again', async () => {
    const {manager, host, ids, api, page} = await plannedVote(server);
    const added = await manager.createRestaurant({name: 'Le Dernier'});
    const [ines, noe] = [new Guest(server), new Guest(server)];
    await ines.answer(page, {name: 'Inès', vote: [ids[0], ids[1]]});
    await noe.answer(page, {name: 'Noé', vote: [ids[0]]});

    const changed = await host.ok('PATCH', api, {restaurantIds: [ids[1], ids[2], added.id]});
    expect([countsOf(changed), changed.anyVotes, changed.headcount]).toEqual([[1, 0, 0], 0, 3]);
    expect(await noe.read(page)).toMatch(/have dropped out.*Le Dernier.*No menu posted yet/s);
    const stale = await new Guest(server).answer(page, {name: 'Zoé', vote: [ids[0], ids[2]], note: 'Late'});
    expect(stale.status).toBe(422);
    expect(stale.body).toMatch(new RegExp(`choices have changed.*"${ids[2]}" checked.*value="Zoé".*value="Late"`, 's'));
});

test('a vote sent after the end changes no result, counts its guest in, and is told what was chosen', async () => {
    const {host, ids, api, page} = await plannedVote(server);
    const late = new Guest(server);
    await host.ok('PATCH', api, {restaurantId: ids[0]});

    expect((await late.answer(page, {name: 'Inès', vote: [ids[1]]})).status).toBe(303);
    expect(await late.read(page)).toContain('The vote is over. Lunch is at Chez Ana.');
    expect(await host.ok('GET', api)).toMatchObject({
        restaurant: {id: ids[0]},
        headcount: 2,
        options: Array(3).fill({votes: 0}),
    });
    expect((await host.patch(api, {restaurantIds: ids})).body.code).toBe('voteEnded');
});

test('twenty votes at once against a confirmation: all are in, and the counts are those that it saw', async () => {
    const {host, ids, api, page} = await plannedVote(server);
    const members = await Promise.all(Array.from({length: 10}, (_, index) => newDiner(server, `Member${index}`)));
    const votes = members.flatMap((member, index) => [
        () => member.put(`${api}/reply`, {answer: 'in', votes: [ids[1]]}),
        () => new Guest(server).answer(page, {name: `Guest${index}`, vote: [ids[1]]}),
    ]);

    const sent = votes.slice(0, 10).map(send => send());
    const confirming = Promise.race(sent).then(() => host.ok('PATCH', api, {restaurantId: ids[0]}));
    sent.push(...votes.slice(10).map(send => Promise.race(sent).then(send)));
    const [confirmed, ...answers] = await Promise.all([confirming, ...sent]);

    expect(answers.filter(({status}) => status >= 400)).toEqual([]);
    const final = await host.ok('GET', api);
    expect(final).toMatchObject({status: 'open', restaurant: {id: ids[0]}, headcount: 21});
    expect([countsOf(final), countsOf(confirmed)]).toEqual(Array(2).fill([0, confirmed.replies.length, 0]));
    const wasIn = member => confirmed.replies.some(({name}) => name === member.user.displayName);
    for (const member of members) {
        expect(await invitationNotices(member)).toHaveLength(wasIn(member) ? 1 : 0);
    }
});

test.each(['hidden', 'closed'])(
    'a %s place drops out of the API, the page and the picture, and the host is told',
    async how => {
        const {host, ids, api, page} = await plannedVote(server);
        const guest = new Guest(server);
        await guest.answer(page, {name: 'Inès', vote: [ids[0], ids[1]]});
        const before = await guest.read(page);
        const pictured = await picture(before);
        expect(metaOf(before, 'og:description')).toBe('Tuesday 9 March at 12:30 · Chez Ana · Le Bistrot · La Cantine');

        await server.database.write(db => changeAvailability(db, [ids[0]], {[how]: true}));

        const seen = [await guest.read(page), await host.ok('GET', api), await host.ok('GET', '/me/notifications')];
        expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Chez Ana|${ids[0]}`));
        expect(seen[1]).toMatchObject({leaderId: ids[1], replies: [{votes: [ids[1]]}]});
        expect((await picture(before)).equals(pictured)).toBe(false);
        expect((await invitationNotices(host)).at(-1)).toContain('dropped out of the vote');
        expect((await host.patch(api, {restaurantId: ids[0]})).status).toBe(404);
    },
);

test('the host of a vote that is still open half an hour before is reminded, once for each time', async () => {
    const [{host, api}, confirmed] = [await plannedVote(server), await plannedVote(server)];
    await confirmed.host.ok('PATCH', confirmed.api, {restaurantId: confirmed.ids[0]});
    const remindersAt = async instant => {
        await server.setTime(instant);
        await Promise.all([remindHosts(server.database), remindHosts(server.database)]);
        return invitationNotices(host);
    };

    expect(await remindersAt('2027-03-09T10:59:00Z')).toEqual([]);
    expect(await remindersAt('2027-03-09T11:00:00Z')).toEqual([
        'Lunch is at 12:30, and the vote is still open. Choose the place.',
    ]);
    await host.ok('PATCH', api, {time: '13:00'});
    expect(await remindersAt('2027-03-09T11:30:00Z')).toHaveLength(2);
    expect(await invitationNotices(confirmed.host)).toEqual([]);
});

test('what has changed stays untold until the host has shared the latest of it', async () => {
    const {host, ids, api} = await plannedVote(server, {date: TOMORROW});
    const shared = async ({revision}) => (await host.ok('PUT', `${api}/shared`, {revision})).untold;

    const earlier = await host.ok('PATCH', api, {time: '13:00', note: ''});
    const latest = await host.ok('PATCH', api, {note: 'Upstairs', restaurantId: ids[0]});

    expect((await (await newDiner(server)).ok('GET', api)).untold).toEqual([]);
    expect([earlier.untold, await shared(earlier), await shared(latest)]).toEqual([
        ['time'],
        ['time', 'place', 'note'],
        [],
    ]);
});

test('a vote among five rich menus is under 15 kB uncompressed, in French and once eight have answered', async () => {
    const {ids, page} = await plannedVote(server, {
        names: LONG_NAMES,
        menu: RICH_MENU,
        note: 'Rendez-vous dans le hall',
    });
    const guest = new Guest(server);
    guest.headers['accept-language'] = 'fr';
    await guestsAnswer(server, page, 7);
    await guest.answer(page, {name: 'Inès', vote: ids.slice(0, 2)});
    const {body} = await guest.get(page);

    expect(body.match(/Curry de légumes/g)).toHaveLength(5);
    expect(Buffer.byteLength(body)).toBeLessThan(15_000);
});

test('the fullest vote is under 15 kB once gzipped', async () => {
    const noise = (seed, length) => hash('sha512', `${seed}`, 'base64').repeat(3).slice(0, length);
    const {manager, restaurants, page} = await plannedVote(server, {
        names: [0, 1, 2, 3, 4].map(seed => noise(seed, 80)),
        note: noise('note', 200),
    });
    for (const restaurant of restaurants) {
        const courses = Array.from({length: 30}, (_, index) => ({
            type: 'main',
            name: noise(restaurant.id + index, 120),
        }));
        await manager.publish(restaurant, {courses});
    }
    const guest = new Guest(server);
    await Promise.all(
        Array.from({length: 99}, (_, index) => new Guest(server).answer(page, {name: noise(index + 9, 50)})),
    );
    await guest.answer(page, {name: 'Inès'});
    const html = await guest.read(page);

    expect(gzipSync(html).length).toBeLessThan(15_000);
    expect(html).not.toMatch(/<script|src="http|url\(| style=/);
    expect(await sharp(await picture(html)).metadata()).toMatchObject({width: 1200, height: 630});
});
