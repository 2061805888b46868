import {setTimeout as pause} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {newDiner} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer({time: '2027-03-09T22:59:50Z'});

test('an answer that has waited across midnight is dated when it leaves', async () => {
    const diner = await newDiner(server);
    const waiting = diner.get('/me/notifications?waitSeconds=2');
    await pause(300);
    await server.setTime('2027-03-09T23:00:15Z');

    expect((await waiting).headers.get('date')).toMatch(/^Tue, 09 Mar 2027 23:00:/);
});
