import {expect, onTestFinished, test} from 'vitest';
import {CENTRE, searching} from './support/cast';
import {serve} from './support/commands';
import {inDatabase} from './support/contents';
import {startMailServer} from './support/mailServer';
import {ALLOW_LOCAL_PUSH, startPushService} from './support/pushService';
import {hostsView, newPeople, SCENE_SETTINGS, useEverything} from './support/scene';
import {newStorage} from './support/storage';
import {until} from './support/useNotifications';

test('all that a server prints, failures included, holds no position, token, code or e-mail address', async () => {
    const [storage, mail, pushes] = [await newStorage(), await startMailServer(), await startPushService()];
    onTestFinished(async () => void (await pushes.stop(), await storage.remove()));
    const server = await serve({...storage.env, ...mail.env, ...SCENE_SETTINGS, ...ALLOW_LOCAL_PUSH});
    onTestFinished(async () => void (await server.stop()));
    const people = await newPeople({...server, codeFor: mail.codeFor});
    const {stranger, host, owner} = people;
    const device = pushes.subscribe({status: 500});
    await owner.ok('PUT', '/me/push-endpoint', device.subscription);
    const scene = await useEverything(people);
    const {token} = scene.invitation;
    await hostsView(host, scene);
    await until(() => device.requests.length > 0);

    await mail.stop();
    const failures = [await stranger.post('/auth/otp/request', {email: 'unlucky@example.com'})];
    await inDatabase(storage.env, database =>
        database.write(async db => {
            for (const table of ['invitations', 'views', 'token_pairs', 'sign_in_codes']) {
                await db.rows(`ALTER TABLE ${table} RENAME TO lost_${table}`);
            }
        }),
    );
    failures.push(
        await host.get(`/invitations/${token}`),
        await stranger.get(`/i/${token}`),
        await owner.get(`/discover?${searching()}`),
        await stranger.post('/auth/refresh', {refreshToken: host.refreshToken}),
        await stranger.post('/auth/otp/verify', {email: 'undecided@example.com', code: '918273'}),
        await stranger.get(`/i/${token}%/?${searching()}`),
    );
    await server.stop();

    const log = server.printed.join('\n');
    expect(failures.map(({status}) => status)).toEqual([503, 500, 500, 500, 500, 500, expect.any(Number)]);
    expect(log).toMatch(/mail server[^]*"route":"\/invitations\/:token"[^]*"route":"\/discover"/);
    const codes = ['918273', ...mail.mails.map(({text}) => /\d{6}/.exec(text)![0])];
    expect(log.match(/\b\d{6}\b(?!,"hostname")/g)?.filter(number => codes.includes(number)) ?? []).toEqual([]);
    const tokens = [host, owner].flatMap(member => [member.accessToken, member.refreshToken]);
    for (const secret of [...tokens, token, device.subscription.endpoint, 'example.com', CENTRE.lat, CENTRE.lon]) {
        expect(log).not.toContain(String(secret));
    }
});
