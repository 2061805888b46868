import ICAL from 'ical.js';
import {expect, test} from 'vitest';
import {useServer} from '../support/useServer';
import {Guest, plannedLunch, plannedVote} from './support';

const server = useServer();

/** As another library than the one that wrote it reads it, once the lines and the required properties are checked. */
async function readBack(token: string) {
    const {body, headers} = await new Guest(server).get(`/calendar/${token}/lunch.ics`);
    const calendar = new ICAL.Component(ICAL.parse(body));
    const method = calendar.getFirstPropertyValue('method');
    const [event, ...others] = calendar.getAllSubcomponents('vevent');

    expect(body).toMatch(/^([^\r\n]+\r\n)+$/);
    expect(body.split('\r\n').filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    expect(headers.get('content-type')).toContain(`method=${method}`);
    expect([calendar.getFirstPropertyValue('version'), calendar.hasProperty('prodid'), others]).toEqual([
        '2.0',
        true,
        [],
    ]);
    // RFC 5546, sections 3.2.1 and 3.2.5.
    for (const name of ['dtstamp', 'dtstart', 'organizer', 'sequence', 'summary', 'uid']) {
        expect(event.getAllProperties(name), name).toHaveLength(1);
    }
    expect(event.hasProperty('attendee')).toBe(false);
    return {
        method,
        ...Object.fromEntries(event.getAllProperties().map(each => [each.name, String(each.getFirstValue())])),
    };
}

test('one event follows the vote, the place, the time and the cancellation', async () => {
    const name = 'L’Écaille, "Saint-Jean"; œufs & crème brûlée 🐟 à volonté, même les jours fériés';
    const {host, ids, token, api, page} = await plannedVote(server, {
        names: [name, 'Le Bistrot'],
        note: 'Hall A,\nrez-de-chaussée',
    });

    const first = await readBack(token);
    expect(first).toMatchObject({
        method: 'PUBLISH',
        status: 'TENTATIVE',
        sequence: '0',
        dtstart: '2027-03-09T11:30:00Z',
    });
    expect(first.organizer).not.toContain(host.user.authSubject);
    const same = {uid: first.uid, organizer: first.organizer};

    await host.ok('PATCH', api, {restaurantId: ids[0], time: '13:00'});
    expect(await readBack(token)).toMatchObject({
        ...same,
        method: 'PUBLISH',
        status: 'CONFIRMED',
        sequence: '1',
        dtstart: '2027-03-09T12:00:00Z',
        dtend: '2027-03-09T13:00:00Z',
        summary: `Lunch at ${name}`,
        description: `Hall A,\nrez-de-chaussée\n\n${server.url}${page}`,
    });

    await host.ok('DELETE', api);
    expect(await readBack(token)).toMatchObject({...same, method: 'CANCEL', status: 'CANCELLED', sequence: '2'});
    expect(await new Guest(server).read(page)).toMatch(
        new RegExp(`/calendar/${token}/lunch.ics.*Remove from my calendar`),
    );
});

test('a lunch that is cancelled at a closed restaurant leaves calendars, and does not name it', async () => {
    const {manager, host, restaurant, token, api} = await plannedLunch(server, {note: 'At the Canuts'});
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true});
    await host.ok('DELETE', api);

    const event = await readBack(token);
    expect(event).toMatchObject({method: 'CANCEL', summary: 'Lunch'});
    expect(JSON.stringify(event)).not.toMatch(/Canuts|Terme/);
});
