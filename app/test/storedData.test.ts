import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {waitFor} from '@testing-library/react-native';
import first from './releases/0.1.0.json';
import latest from './releases/0.2.0.json';
import {
    appModule,
    crashlytics,
    goBack,
    keychain,
    locale,
    network,
    notifications,
    openTab,
    see,
    START,
    startApp,
    tap,
    visible,
} from './support';
import {expectTyped, openDashboard} from './support/manager';
import {expectListed} from './support/nearby';

const RELEASES = {'0.1.0': first, '0.2.0': latest};
const {signedIn} = latest;
const realNow = Date.now;
const mapValues = (saved, change) =>
    Object.fromEntries(Object.entries(saved).map(([key, text]) => [key, key === 'installed' ? text : change(text)]));

afterEach(() => jest.restoreAllMocks());

/** Offline and with no server, a moment after the data was saved. */
async function startFrom(device, savedAt = latest.savedAt) {
    const behind = realNow() - Date.parse(savedAt);
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() - behind);
    Object.assign(keychain, device.keychain);
    await asyncStorage.setMany(device.storage);
    network.isConnected = false;
    await startApp({url: 'http://127.0.0.1'} as any);
}

/** Goes online, to a server that refuses for now, and gives the bodies that the app then sends to `path`. */
async function sentOnceOnline(path: string) {
    const sent: string[] = [];
    network.intercept = (_request, url, body) => {
        sent.push(`${url} ${body}`);
        return Response.json({code: 'unavailable', message: ''}, {status: 503, headers: {date: START}});
    };
    await network.goOnline();
    await waitFor(() => expect(sent.join()).toContain(path));
    return sent.join();
}

describe.each(Object.entries(RELEASES))('what %s stored', (_version, {savedAt, signingIn, signedIn}) => {
    beforeEach(() => void (locale.language = 'fr'));

    test('in the middle of signing in keeps the code step, the link and the sign-out to report', async () => {
        await startFrom(signingIn, savedAt);
        await see(/odile@example\.com/);
        await tap(/address/);
        await see('Sign in to open the menu that was shared with you.');
        expect(await sentOnceOnline('/auth/sign-out')).toContain(JSON.parse(signingIn.keychain.signOuts).tokens[0]);
    });

    test('for an account opens whole', async () => {
        const stateOf = name =>
            JSON.parse(Object.entries(signedIn.storage).find(([key]) => key.endsWith(name))![1]).state;
        notifications.initial = {id: stateOf('tappedNotifications').ids[0], data: {link: '/manager/bookings'}};
        await startFrom(signedIn, savedAt);
        await expectListed('Chez Odile');
        await see(/^1 menu within/);
        visible().getByRole('button', {name: /^Remove Meat/});
        visible().getByRole('checkbox', {name: 'Favourite: Chez Odile', checked: true});
        visible().getByRole('checkbox', {name: 'Like: Chez Odile, 1 like', checked: true});
        await tap('Invite to lunch: Chez Odile');
        await expectTyped('Note (optional)', 'Meet in the lobby');
        await goBack();
        await tap(/^Nantes/);
        await see('Nantes');
        await goBack();

        await openTab('myMenus');
        await see('Bœuf bourguignon');
        await see('Upcoming lunches');
        await tap('My bookings');
        await see(/^Tomorrow at 12:30 · 3/);

        await openDashboard();
        await tap(/^Booking requests/);
        await see('Bea');
        await goBack();
        await tap(/^Finish/);
        await expectTyped('Main 1', 'Quenelle de brochet');

        const answers = appModule('services/queryClient')
            .queryClient.getQueryCache()
            .getAll()
            .map(query => query.state.data);
        expect(JSON.stringify(answers)).toMatch(
            /"lunchDays":null,"closedUntil":null,"services":\[\].*"mainPrice":null/,
        );

        const sent = await sentOnceOnline('/');
        expect(sent).toContain(`after=${stateOf('inbox').after}`);
        expect(sent).toContain(`/views {"restaurantId":"${stateOf('unsentViews').ids[0]}"}`);
    });
});

const RESHAPED = ['lat', 'places', 'items', 'filters', 'ids', 'choice', 'path', 'queries', 'roles', 'tokens'];

test.each([
    ['cut short', text => text.slice(0, -5)],
    ['of another version', text => JSON.stringify({...JSON.parse(text), version: 99})],
    [
        'of another shape',
        text => JSON.stringify(JSON.parse(text, (key, value) => (RESHAPED.includes(key) ? true : value))),
    ],
])('the app starts without data that is %s', async (_case, spoil) => {
    await startFrom({...signedIn, storage: mapValues(signedIn.storage, spoil)});
    await see('What is for lunch near you?');
    await startFrom({...signedIn, keychain: mapValues(signedIn.keychain, spoil)});
    await see('E-mail address');
});

test('a value that the device refuses to read takes no other with it', async () => {
    const {getItem} = asyncStorage;
    const refusal = new Error('Row too big to fit into CursorWindow');
    jest.spyOn(asyncStorage, 'getItem').mockImplementation(key =>
        key === 'queries' ? Promise.reject(refusal) : getItem(key),
    );
    await startFrom(signedIn);
    await expectListed('Chez Odile');
    expect(crashlytics.recorded.splice(0)).toEqual([refusal]);
});
