import {request} from 'node:http';
import {describe, expect, onTestFinished, test} from 'vitest';
import {SignInCodes, TokenPairs} from '../src/accounts/tables';
import {digest} from '../src/tokens';
import {newDiner, signIn, TODAY, Visitor} from './support/cast';
import {startMailServer} from './support/mailServer';
import {startTestServer} from './support/testServer';
import {useServer} from './support/useServer';

const server = useServer({env: {RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1'}});

/** A visitor whom the proxy reports at that documentation address. */
function from(host) {
    const visitor = new Visitor(server);
    visitor.headers['x-forwarded-for'] = `203.0.113.${host}`;
    return {
        ask: async email => (await visitor.post('/auth/otp/request', {email})).status,
        verify: async (email, code) => (await visitor.post('/auth/otp/verify', {email, code})).status,
    };
}

async function times(count, action) {
    const results = [];
    for (let index = 0; index < count; index++) {
        results.push(await action(index));
    }
    return results;
}

describe('codes', () => {
    test('go through SMTP in the asked language, and sign-in recovers when the mail server returns', async () => {
        let mail = await startMailServer();
        const mailing = await startTestServer({env: mail.env});
        onTestFinished(async () => void (await Promise.all([mailing.stop(), mail.stop()])));
        const visitor = new Visitor(mailing);
        visitor.headers['accept-language'] = 'fr-FR,en;q=0.5';

        await visitor.ok('POST', '/auth/otp/request', {email: ' Bea@Example.com '});
        const code = await mail.codeFor('bea@example.com');
        const {user} = await visitor.ok('POST', '/auth/otp/verify', {email: 'BEA@example.com', code});

        expect(mail.mails[0].subject).toBe(`${code} est votre code Daily Menu`);
        expect(user).toMatchObject({authSubject: 'bea@example.com', displayName: '', roles: ['diner']});

        await mail.stop();
        expect(await visitor.post('/auth/otp/request', {email: 'bea@example.com'})).toMatchObject({
            status: 503,
            body: {code: 'mailUnavailable'},
        });
        mail = await startMailServer(mail.port);
        expect((await signIn({url: mailing.url, codeFor: mail.codeFor}, 'bea@example.com')).user.id).toBe(user.id);
        expect(mailing.printed.join('\n')).not.toContain('bea@');
    });

    test('are stored hashed and work once; 000000 does not work', async () => {
        await from(1).ask('once@example.com');
        const code = await server.codeFor('once@example.com');
        const [stored] = await server.database.read(db => db.findBy(SignInCodes, {email: 'once@example.com'}));

        expect(Object.values(stored)).not.toContain(code);
        expect(await from(1).verify('once@example.com', '000000')).toBe(401);
        expect(await times(2, () => from(1).verify('once@example.com', code))).toEqual([200, 401]);
    });

    test.each([
        ['09:09:30', 200],
        ['09:10:30', 401],
    ])('last ten minutes: at %s the answer is %i', async (time, status) => {
        const email = `late${status}@example.com`;
        await from(2).ask(email);
        await server.setTime(`${TODAY}T${time}Z`);

        expect(await from(2).verify(email, await server.codeFor(email))).toBe(status);
    });

    test.each([
        [4, 200],
        [5, 401],
    ])('allow five tries: after %i wrong ones the answer is %i', async (wrong, status) => {
        const email = `tries${wrong}@example.com`;
        await from(3).ask(email);
        await times(wrong, () => from(3).verify(email, '000000'));

        expect(await from(3).verify(email, await server.codeFor(email))).toBe(status);
    });

    test('can be used from another network', async () => {
        await from(4).ask('moving@example.com');

        expect(await from(5).verify('moving@example.com', await server.codeFor('moving@example.com'))).toBe(200);
    });

    test('let forty colleagues behind one address in', async () => {
        const statuses = await times(40, async index => {
            const email = `colleague${index}@example.com`;
            await from(6).ask(email);
            return from(6).verify(email, await server.codeFor(email));
        });

        expect(new Set(statuses)).toEqual(new Set([200]));
    });

    test("are limited, but a stranger's requests and guesses lock nobody out", async () => {
        const email = 'target@example.com';
        expect(await times(6, () => from(7).ask(email))).toEqual([204, 204, 204, 204, 204, 429]);
        await times(6, () => from(8).ask(email));

        expect(await from(9).ask(email)).toBe(204);
        await times(10, () => from(7).verify(email, '000000'));
        expect(await from(9).verify(email, await server.codeFor(email))).toBe(200);
    });
});

describe('tokens', () => {
    const refresh = refreshToken => new Visitor(server).post('/auth/refresh', {refreshToken});
    const me = accessToken =>
        Object.assign(new Visitor(server), {headers: {authorization: `Bearer ${accessToken}`}}).get('/me');

    test('a rotated refresh token works until its successor is used', async () => {
        const {refreshToken: first} = await newDiner(server);
        const lost = (await refresh(first)).body;
        const second = (await refresh(first)).body;

        expect((await refresh(second.refreshToken)).status).toBe(200);
        expect([(await refresh(first)).status, (await refresh(lost.refreshToken)).status]).toEqual([401, 401]);
    });

    test('a refresh token used again and again keeps 50 successors, the latest among them', async () => {
        const {refreshToken} = await newDiner(server);
        const answers = await times(55, () => refresh(refreshToken));

        expect(await server.database.read(db => db.countBy(TokenPairs, {parentHash: digest(refreshToken)}))).toBe(50);
        expect((await refresh(answers.at(-1).body.refreshToken)).status).toBe(200);
    });

    test('an access token lasts an hour', async () => {
        const {accessToken} = await newDiner(server);
        await server.setTime(`${TODAY}T09:59:00Z`);
        expect((await me(accessToken)).status).toBe(200);
        await server.setTime(`${TODAY}T10:01:00Z`);
        expect((await me(accessToken)).status).toBe(401);
    });

    test('signing out ends that device at once, and no other', async () => {
        const phone = await newDiner(server);
        const laptop = await signIn(server, phone.user.authSubject);

        await phone.ok('POST', '/auth/sign-out', {refreshToken: phone.refreshToken});

        expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
    });

    test('nobody makes themselves a moderator, and a moderator stays one', async () => {
        const diner = await newDiner(server);
        expect((await diner.patch('/me', {roles: ['moderator']})).status).toBe(422);

        await server.makeModerator(diner.user.authSubject);

        expect((await diner.ok('PATCH', '/me', {roles: ['manager']})).roles).toEqual(['diner', 'manager', 'moderator']);
        const moderator = await diner.ok('GET', '/me');
        expect(await diner.ok('PATCH', '/me', moderator)).toEqual(moderator);
    });
});

describe('with rate limits off', () => {
    const unguarded = useServer();

    test.each([
        [{}, 200],
        [{'x-forwarded-for': '203.0.113.1'}, 403],
        [{forwarded: 'for=203.0.113.1'}, 403],
        [{host: 'menus.example.com'}, 403],
    ])('a request with the headers %o gets %i', async (headers, status) => {
        const answer: any = await new Promise(resolve => request(`${unguarded.url}/health`, {headers}, resolve).end());

        expect(answer.resume().statusCode).toBe(status);
    });
});
