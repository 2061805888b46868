import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {act, screen} from '@testing-library/react-native';
import {planLunch} from '../../server/test/support/lunches';
import {
    appModule,
    goBack,
    killApp,
    linking,
    network,
    newDiner,
    openTab,
    see,
    seeNo,
    serverForFile,
    signIn,
    signInOnScreen,
    startApp,
    tap,
    type,
    visible,
} from './support';
import {rememberCentre} from './support/centre';
import {gate} from './support/nearby';

const server = serverForFile();
const INVITES = 'Bea invites you to lunch';

let lunch: Awaited<ReturnType<typeof planLunch>>;
let other: {id: string};

beforeAll(async () => {
    lunch = await planLunch(server);
    other = (await lunch.manager.openWithMenu({name: 'Chez Odile'})).restaurant;
});

async function startSignedIn(options = {}) {
    const diner = await newDiner(server, 'Carl');
    await rememberCentre(diner);
    await startApp(server, {as: diner, ...options});
}

async function expectNearby() {
    await see('Lyon 1er');
    expect(visible().queryByTestId('back')).toBeNull();
}

test.each(['ios', 'android'] as const)(
    'a cold start on %s opens the link, and Back leads to Nearby',
    async platform => {
        linking.initialUrl = lunch.url;
        await startSignedIn({platform});
        await see(INVITES);
        await goBack();
        await expectNearby();
    },
);

test('a link does not wait on the location prompt', async () => {
    linking.initialUrl = `dailymenu://r/${other.id}`;
    await startApp(server, {as: await newDiner(server)});
    await see("Today's menu");
    await goBack();
    await see('Use my position');
});

test('a link that is delivered twice opens once, and opens again when it is tapped again', async () => {
    linking.initialUrl = lunch.url;
    await startSignedIn();
    await linking.receive(lunch.url);
    await see(INVITES);
    await linking.receive(`dailymenu://i/${lunch.token}`);
    await goBack();
    await expectNearby();

    await linking.receive(lunch.url);
    await see(INVITES);
});

test('an opened link does not come back at the next start, nor when Android recreates the activity', async () => {
    linking.initialUrl = lunch.url;
    await startSignedIn({platform: 'android'});
    await see(INVITES);

    // MainActivity drops the old intent.
    linking.initialUrl = null;
    await act(() => appModule('launch').launch());
    await expectNearby();
    await startApp(server);
    await expectNearby();
});

test('signed in, a link is never saved, where a browser tab that starts meanwhile would find it', async () => {
    const saving = jest.spyOn(asyncStorage, 'setItem');
    linking.initialUrl = lunch.url;
    await startSignedIn();
    await see(INVITES);

    expect(saving).toHaveBeenCalled();
    expect(saving.mock.calls.filter(([, value]) => value.includes(`"/i/${lunch.token}"`))).toEqual([]);
});

test('link B opens over restaurant A and Back returns to A, then to Nearby from whichever tab', async () => {
    await startSignedIn();
    await openTab('profile');
    await linking.receive(`${server.url}/r/${other.id}`);
    await see('Chez Odile');
    await linking.receive(`${lunch.url}?utm_source=chat`);
    await see(INVITES);
    await goBack();
    await see('Chez Odile');
    await seeNo(INVITES);
    await goBack();
    await expectNearby();
});

test('signed out, the link waits through the code, a killed app and the role choice, and opens once', async () => {
    linking.initialUrl = lunch.url;
    await startApp(server);
    await see('Sign in to open your invitation.');
    await type('E-mail address', 'dora@example.com');
    await tap('Continue');
    await see('Enter your code');

    await killApp();
    linking.initialUrl = null;
    await startApp(server);
    await type('6-digit code', await server.codeFor('dora@example.com'));
    await tap('Sign in');
    await see('Welcome');

    await startApp(server);
    await type('Your name', 'Dora');
    await tap('Continue');
    await see(INVITES);
    await goBack();
    await see('Use my position');
    expect(screen.queryAllByText(INVITES)).toHaveLength(0);
});

test('at sign-in the latest link wins, and a malformed one does not displace it', async () => {
    await (await signIn(server, 'eli@example.com')).ok('PATCH', '/me', {displayName: 'Eli'});
    await startApp(server);
    await linking.receive(lunch.url);
    await linking.receive(`dailymenu://r/${other.id}`);
    await linking.receive('dailymenu://i/');
    await see("This link doesn't work. Ask for it again.");
    await signInOnScreen(server, 'eli@example.com');
    await see('Chez Odile');
    await goBack();
    await see('Use my position');
});

test('a link that finds the sign-in expired opens after signing in again', async () => {
    const member = await signIn(server, 'fay@example.com');
    const user = await member.ok('PATCH', '/me', {displayName: 'Fay'});
    member.hold({user, accessToken: 'stale', refreshToken: 'stale'});
    linking.initialUrl = lunch.url;
    await startApp(server, {as: member});
    await see('Sign in to open your invitation.');
    await signInOnScreen(server, 'fay@example.com');
    await see(INVITES);
    await goBack();
    await see('Use my position');
});

test('a link left waiting for more than a day is dropped', async () => {
    linking.initialUrl = lunch.url;
    await startApp(server);
    await see('Sign in to open your invitation.');

    const now = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 25 * 60 * 60 * 1000);
    linking.initialUrl = null;
    await startSignedIn();
    await expectNearby();
    clock.mockRestore();
});

test('a malformed or unknown link gets a plain message', async () => {
    linking.initialUrl = 'dailymenu://nowhere/at/all';
    await startSignedIn();
    await see("This link doesn't work. Ask for it again.");
    await expectNearby();

    await linking.receive(lunch.url.slice(0, -4));
    await see('This link leads nowhere');
    await linking.receive('dailymenu://r/unknown');
    await see('Restaurant unavailable');
});

test("a notification's link opens its screen, and no other screen can be linked to", async () => {
    const open = (link: string) => act(() => appModule('services/links').openLink(link));
    await startSignedIn();
    await open(`/invite/${other.id}`);
    await see("This link doesn't work. Ask for it again.");
    await open('/bookings');
    await see('No bookings yet');
    await open(`/i/${lunch.token}`);
    await see(INVITES);
});

test('a form that is answered after a link has covered it does not close the link', async () => {
    await startSignedIn();
    await linking.receive(`dailymenu://r/${other.id}`);
    await tap('Report this restaurant');
    await type('What is wrong?', 'It has moved.');
    const report = gate();
    network.intercept = request => request === 'POST /reports' && report.wait;
    await tap('Send report');
    await linking.receive(lunch.url);
    await see(INVITES);
    report.open();
    await see('Thank you. A moderator will look at it.');
    await see(INVITES);
});
