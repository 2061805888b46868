import {hash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {Menus} from '../../src/menus/tables';
import {Restaurants} from '../../src/restaurants/tables';
import {newDiner, TODAY, TOMORROW} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest, guestsAnswer, invitationNotices, metaOf, picturePathOf, plannedLunch} from './support';

const server = useServer();
const read = (path: string) => new Guest(server).read(path);
const picture = async (path: string) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());

function amend(restaurant, table, where, values) {
    return server.database.write(async db => {
        await db.update(table, where, values);
        db.changed('restaurant', restaurant.id);
    });
}

test("a restaurant's page has the dated menu and the ways there, and follows edits and midnight", async () => {
    const {manager, restaurant} = await plannedLunch(server);
    const path = `/r/${restaurant.id}`;
    const french = new Guest(server);
    french.headers = {'accept-language': 'fr-FR,fr;q=0.9,en;q=0.8', 'user-agent': 'Android'};

    const html = await read(`${path}).?utm_source=chat`);
    for (const part of ['Menu for Tuesday 9 March', 'tel:+33465711234', `"dailymenu:/${path}"`, `"/app${path}"`]) {
        expect(html).toContain(part);
    }
    expect(html).not.toMatch(/today|Formula|Sample|noindex/i);
    expect(metaOf(html, 'og:description')).toBe('Tuesday 9 March · Bœuf bourguignon · €14.50');
    expect(metaOf(html, 'og:url')).toBe(server.url + path);
    expect(await french.read(path)).toMatch(/Menu du mardi 9 mars.*14,50\s€.*href="geo:/s);

    await manager.publish(restaurant, {price: 16});
    expect(await read(path)).toContain('€16.00');
    await manager.publish(restaurant, {date: TOMORROW, status: 'draft'});
    await server.setTime('2027-03-09T23:00:00Z');
    expect(await read(path)).toMatch(/Wednesday 10 March.*not posted yet/s);
    expect(await read(path)).not.toContain('bourguignon');
});

test("a later lunch's page has that day's menu, once it is published", async () => {
    const {manager, restaurant, page} = await plannedLunch(server, {date: TOMORROW});
    const menu = {date: TOMORROW, courses: [{type: 'main', name: 'Quenelle'}]};

    await manager.publish(restaurant, {...menu, status: 'draft'});
    expect(await read(page)).not.toMatch(/Quenelle|bourguignon/);
    await manager.publish(restaurant, menu);
    expect(await read(page)).toMatch(/Menu for Wednesday 10 March.*Quenelle/s);
});

test('an unclaimed restaurant promises no menu, and shows no guess as a fact', async () => {
    const {restaurant, page} = await plannedLunch(server, {date: TOMORROW, restaurant: {phone: null}});
    expect(await read(page)).toMatch(/€\u2060€.*not posted yet.*Lunch from 12:00/s);

    await amend(restaurant, Restaurants, {id: restaurant.id}, {claimed: false, defaulted: ['priceBand', 'lunchHours']});

    expect(await read(page)).not.toMatch(/€\u2060€|not posted yet|Lunch from|tel:/);
});

test('the fullest page is private, has no script or third party, and stays under 15 kB gzipped', async () => {
    const noise = (seed, length) => hash('sha512', `${seed}`, 'base64').repeat(3).slice(0, length);
    const courses = Array.from({length: 30}, (_, index) => ({type: 'main', name: noise(index, 120)}));
    const {page} = await plannedLunch(server, {note: noise('note', 200), menu: {courses}});
    const guest = new Guest(server);
    await guest.answer(page, {name: 'Inès'});
    const answers = await guestsAnswer(server, page, 100);
    const {body, headers} = await guest.get(page);

    expect(answers.filter(({status}) => status !== 303)).toMatchObject([
        {status: 409, body: expect.stringMatching(/already has 100 replies.*value="Guest \d+"/s)},
    ]);
    expect(gzipSync(body).length).toBeLessThan(15_000);
    expect(body).not.toMatch(/<script|src="http|url\(| style=/);
    expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex',
    });
    const style = hash('sha256', /<style>(.*)<\/style>/s.exec(body)![1], 'base64');
    expect(headers.get('content-security-policy')).toContain(`default-src 'none'; style-src 'sha256-${style}'`);
});

test('a guest answers with a first name, then sees who is in, and can change answer and name', async () => {
    const {host, api, page} = await plannedLunch(server);
    await new Guest(server).answer(page, {name: 'Marc'});
    await new Guest(server).answer(page, {name: 'Zoé', answer: 'out'});
    const guest = new Guest(server);

    const before = await guest.get(`${page}?name=Eve&answer=in`);
    expect(before.headers.has('set-cookie')).toBe(false);
    expect(before.body).toMatch(/Hélène Roux invites you.*2 people are in/s);
    expect(before.body).not.toContain('Marc<');
    const {status, headers} = await guest.answer(page, {name: ' Ines '});
    expect([status, headers.get('location')]).toEqual([303, page]);
    expect(headers.get('set-cookie')).toMatch(/Path=\/; HttpOnly; SameSite=Lax/);
    expect(await guest.read(page)).toMatch(/3 people are in.*Marc<.*Ines \(you\)/s);
    expect(await guest.read(page)).not.toContain('Zoé');

    await guest.answer(page, {name: 'Inès'});
    await guest.answer(page, {answer: 'out'});
    expect((await host.ok('GET', api)).replies).toMatchObject([{}, {}, {name: 'Inès', answer: 'out'}]);
});

test('a form sent twice before any cookie is set counts once', async () => {
    const {host, api, page} = await plannedLunch(server);
    const key = /name="key" value="([^"]+)"/.exec(await read(page))![1];

    const answers = await Promise.all([1, 2].map(() => new Guest(server).answer(page, {name: 'Inès', key})));

    expect(answers.map(({status}) => status)).toEqual([303, 303]);
    expect((await host.ok('GET', api)).headcount).toBe(2);
    expect(await invitationNotices(host)).toHaveLength(1);
});

test('a name already there asks "Is this you?", and an account\'s reply cannot be taken over', async () => {
    const {host, api, page} = await plannedLunch(server);
    const [laptop, phone] = [new Guest(server), new Guest(server)];
    await laptop.answer(page, {name: 'Inès'});
    await (await newDiner(server, 'Marc Petit')).ok('PUT', `${api}/reply`, {answer: 'in'});

    expect((await phone.answer(page, {name: 'INES', answer: 'out'})).body).toMatch(/Is this you\?.*name="same"/s);
    for (const name of ['marc', 'Helene']) {
        expect((await phone.answer(page, {name, answer: 'out', same: 'yes'})).body).toContain('with an account');
    }
    expect((await host.ok('GET', api)).headcount).toBe(3);

    await phone.answer(page, {name: 'INES', answer: 'out', same: 'yes'});
    expect(await host.ok('GET', api)).toMatchObject({headcount: 2, replies: [{name: 'Inès', answer: 'out'}, {}]});
    expect(await laptop.read(page)).toContain("Inès: you can't make it");
});

test('a refused reply is a page that says why and keeps what was typed', async () => {
    const {host, api, page} = await plannedLunch(server);
    for (const [fields, message] of [
        [{name: ' '}, 'Enter your first name'],
        [{name: '!!'}, 'Enter your first name'],
        [{name: 'ines@example.com'}, 'leave out your e-mail'],
        [{name: 'x'.repeat(51)}, 'at most 50'],
        [{name: 'Inès', answer: 'maybe'}, 'could not be read'],
    ] as const) {
        const {status, body} = await new Guest(server).answer(page, fields);
        expect([status, body]).toEqual([422, expect.stringContaining(message)]);
        expect(body).toContain(`name="name" value="${fields.name}"`);
    }
    const elsewhere = new Guest(server);
    elsewhere.headers['sec-fetch-site'] = 'cross-site';
    expect((await elsewhere.answer(page, {name: 'Eve'})).status).toBe(403);
    expect((await host.ok('GET', api)).replies).toEqual([]);

    await host.ok('DELETE', api);
    const cancelled = await new Guest(server).answer(page, {name: 'Inès'});
    expect([cancelled.status, cancelled.body]).toEqual([409, expect.stringContaining('was cancelled')]);
    for (const answer of [new Guest(server).answer('/i/unknown', {name: 'A'}), new Guest(server).get('/i/a/b')]) {
        expect(await answer).toMatchObject({status: 404, body: expect.stringContaining('leads nowhere')});
    }
});

test('names and notes stay text in the page, its meta tags, the picture and the calendar file', async () => {
    const markup = '"><b x=1>$t(linkPages.call) {{host}} 寿司🍣';
    const {token, page} = await plannedLunch(server, {
        note: `${markup}\rEND:VEVENT\r\nATTENDEE:x;y,z`,
        restaurant: {name: `${markup}\nX:1`, address: markup},
        menu: {courses: [{type: 'main', name: markup}]},
    });
    const guest = new Guest(server);
    await guest.answer(page, {name: markup});
    const html = await guest.read(page);
    const calendar = (await guest.get(`/calendar/${token}/lunch.ics`)).body.replaceAll('\r\n ', '');

    const escaped = '&quot;&gt;&lt;b x=1&gt;$t(linkPages.call) {{host}} 寿司🍣';
    expect(html).not.toContain('<b ');
    expect(html).toContain(`You're in, ${escaped}.`);
    expect(metaOf(html, 'og:description')).toContain(escaped);
    expect(calendar.match(/^(END:VEVENT|ATTENDEE|X:)/gm)).toEqual(['END:VEVENT']);
    expect(calendar).toContain('$t(linkPages.call) {{host}} 寿司🍣\\nEND:VEVENT\\nATTENDEE:x\\;y\\,z');
    const png = await picture(picturePathOf(html));
    expect(await sharp(png).metadata()).toMatchObject({format: 'png', width: 1200, height: 630});
    expect(png.length).toBeLessThan(600_000);
});

test('a page says what each price buys, with supplements and diet marks, and shows the coming menus', async () => {
    const courses = [
        {type: 'main', name: 'Dahl', diets: ['vegan', 'noGluten']},
        {type: 'main', name: 'Entrecôte', supplement: 4},
        {type: 'dessert', name: 'Flan'},
    ];
    const menu = {courses, price: 18, formulaPrice: 15, formulaKind: 'mainDessert', mainPrice: 12};
    const {manager, restaurant, page} = await plannedLunch(server, {menu});
    const many = Array.from({length: 8}, (_, index) => ({type: 'main', name: `Quenelle ${index}`}));
    await manager.publish(restaurant, {date: TOMORROW, courses: many});
    await manager.publish(restaurant, {date: '2027-03-11', status: 'draft'});
    const path = `/r/${restaurant.id}`;

    for (const html of [await read(page), await read(path)]) {
        expect(html).toMatch(/Vegan.*No gluten.*Dahl.*Entrecôte.*\+€4.00 supplement.*Confirm an allergy/s);
        expect(html).toMatch(/Main alone.*€12.00.*€15.00.*Main and dessert.*€18.00.*Main, dessert/s);
    }
    expect(await read(path)).toMatch(/Coming menus.*Wednesday 10 March.*Quenelle 5.*\?date=2027-03-10">2 more dishes/s);
    expect(await read(path)).not.toMatch(/Thursday|Quenelle 7/);
    expect(await read(`${path}?date=${TOMORROW}`)).toMatch(/Menu for Wednesday 10 March.*Quenelle 7/s);
});

test('hidden content leaks through none of page, picture, calendar file and API, even once cached', async () => {
    const {host, restaurant, menu, token, api, page} = await plannedLunch(server, {note: 'At the Canuts'});
    const pages = [page, `/r/${restaurant.id}`];
    const pictures = (await Promise.all(pages.map(read))).map(picturePathOf);
    const withDish = await Promise.all(pictures.map(picture));

    await amend(restaurant, Menus, {id: menu.id}, {hidden: true});
    for (const [index, path] of pages.entries()) {
        expect(await read(path)).not.toContain('bourguignon');
        expect((await picture(pictures[index])).equals(withDish[index])).toBe(false);
    }

    await amend(restaurant, Restaurants, {id: restaurant.id}, {hidden: true});
    for (const path of [...pages, ...pictures, `/calendar/${token}/lunch.ics`]) {
        const {status, body} = await new Guest(server).get(path);
        expect([status, /Canuts|Terme/.test(body)]).toEqual([404, false]);
    }
    expect(await read(page)).toContain('This restaurant is not available');
    expect(await host.ok('GET', api)).toMatchObject({status: 'hidden', restaurant: null, menu: null, note: ''});
    await host.ok('DELETE', api);
    expect(await read(page)).not.toContain('Canuts');
});

test("a crawler that states no language gets the host's", async () => {
    const {host, restaurant} = await plannedLunch(server);
    host.headers['accept-language'] = 'fr';
    const {token} = await host.ok('POST', '/invitations', {restaurantId: restaurant.id, date: TODAY, time: '13:00'});
    const english = new Guest(server);
    english.headers['accept-language'] = 'en-GB';

    expect(await read(`/i/${token}`)).toContain('<html lang="fr">');
    expect(await english.read(`/i/${token}`)).toContain('<html lang="en">');
});

describe('with rate limits', () => {
    const limited = useServer({env: {RATE_LIMITS: 'on'}});

    test('forty colleagues behind one address get through, and a flood does not', async () => {
        const {host, api, page} = await plannedLunch(limited);
        await guestsAnswer(limited, page, 40);
        expect((await host.ok('GET', api)).headcount).toBe(41);

        for (let round = 0; round < 4; round++) {
            await guestsAnswer(limited, page, 40);
        }
        const {status, body} = await new Guest(limited).answer(page, {name: 'Inès'});
        expect([status, body]).toEqual([429, expect.stringMatching(/Too many requests.*value="Inès"/s)]);
    });
});
