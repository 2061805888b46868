import {waitFor} from '@testing-library/react-native';
import {
    appModule,
    keychain,
    network,
    newDiner,
    openTab,
    see,
    signInOnScreen,
    START,
    startApp,
    storage,
    tap,
    TODAY,
    unreachable,
    serverForFile,
    Visitor,
} from './support';

const server = serverForFile();
beforeEach(() => server.setTime(START));

const api = (...call) => appModule('services/api').api(...call);
const drafts = () => appModule('services/stores').accountStore('drafts', require('valibot').any(), {text: ''});
const expireAccessTokens = () => server.setTime('2027-03-09T11:00:00Z');

async function startWithSavedData() {
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    drafts().setState({text: 'half a menu'});
    const {queryClient, PERSISTED} = appModule('services/queryClient');
    await queryClient.fetchQuery({queryKey: ['private'], queryFn: () => 'a saved answer', ...PERSISTED});
    await waitFor(async () => expect(await storage.dump()).toContain('a saved answer'));
    return diner;
}

test('calls that meet a 401 together share one refresh', async () => {
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    await expireAccessTokens();
    const users = await Promise.all([api('GET /me'), api('GET /me'), api('GET /me')]);
    expect(users.map(user => user.id)).toEqual(Array(3).fill(diner.user.id));
    expect(network.requests.filter(request => request === 'POST /auth/refresh')).toHaveLength(1);
    expect(keychain.secret).not.toContain(diner.refreshToken);
});

test.each([
    ['is lost', unreachable],
    ['meets a server error', () => Response.json({code: 'internal', message: 'Sorry'}, {status: 500})],
    ["meets a captive portal's 401", () => new Response('<html>', {status: 401})],
])('a refresh that %s does not sign out', async (_case, fail) => {
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    network.intercept = request => request === 'POST /auth/refresh' && fail();
    await expireAccessTokens();
    await expect(api('GET /me')).rejects.toThrow();

    network.intercept = () => undefined;
    expect(await api('GET /me')).toMatchObject({id: diner.user.id});
});

test('a refused refresh returns to sign-in, and keeps the drafts for that account alone', async () => {
    const diner = await startWithSavedData();
    await diner.ok('POST', '/auth/sign-out', {refreshToken: diner.refreshToken});
    await expireAccessTokens();
    await expect(api('GET /me')).rejects.toMatchObject({status: 401});
    await see(/Your sign-in has expired/);
    expect(keychain.secret).toBeNull();
    expect(drafts().getState().text).toBe('');

    await signInOnScreen(server, diner.user.authSubject);
    await openTab('profile');
    expect(drafts().getState().text).toBe('half a menu');
    await startApp(server, {as: await newDiner(server)});
    expect(drafts().getState().text).toBe('');
});

test('saved answers are back after a restart, for their own account alone', async () => {
    await startWithSavedData();
    const saved = () => appModule('services/queryClient').queryClient.getQueryData(['private']);
    await startApp(server);
    expect(saved()).toBe('a saved answer');
    await startApp(server, {as: await newDiner(server)});
    expect(saved()).toBeUndefined();
});

test('signing out asks first, wipes the device and ends the sign-in on the server', async () => {
    const {refreshToken} = await startWithSavedData();
    await openTab('profile');
    await tap('Sign out');
    await tap('Cancel');
    expect(keychain.secret).not.toBeNull();
    await tap('Sign out');
    await tap('Sign out');
    await see('E-mail address');
    expect(keychain.secret).toBeNull();
    expect(await storage.dump()).not.toMatch(/half a menu|a saved answer/);
    await waitFor(async () =>
        expect((await new Visitor(server).post('/auth/refresh', {refreshToken})).status).toBe(401),
    );
});

test('a sign-out made offline reaches the server later, even after a restart', async () => {
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    await network.goOffline();
    await openTab('profile');
    await tap('Sign out');
    await tap('Sign out');
    await see('E-mail address');
    await waitFor(() => expect(keychain.signOuts).toContain(diner.refreshToken));
    expect(await storage.dump()).not.toContain(diner.refreshToken);

    await startApp(server);
    expect((await diner.get('/me')).status).toBe(200);
    await network.goOnline();
    await waitFor(() => expect(keychain.signOuts).toBeNull());
    expect((await diner.get('/me')).status).toBe(401);
});

test('a server that answers 503 does not make the phone offline', async () => {
    await startApp(server);
    expect(await network.isReachable(new Response(null, {status: 503}))).toBe(true);
});

test('a write goes out while the connection is not known yet, and fails at once offline', async () => {
    network.isConnected = null;
    await startApp(server, {as: await newDiner(server)});
    await api('PATCH /me', {body: {displayName: 'Béa'}});
    await network.goOffline();
    await expect(api('PATCH /me', {body: {displayName: 'B'}})).rejects.toThrow("You're offline");
    expect(network.requests.filter(request => request === 'PATCH /me')).toHaveLength(1);
});

test("today is the server's day in Paris, also after an offline restart", async () => {
    const today = () => appModule('services/clock').useClock.getState().today;
    await startApp(server, {as: await newDiner(server)});
    await waitFor(() => expect(today()).toBe(TODAY));
    await server.setTime('2027-07-01T22:30:00Z');
    await api('GET /auth/config');
    expect(today()).toBe('2027-07-02');
    await network.goOffline();
    await startApp(server);
    expect(today()).toBe('2027-07-02');
});
