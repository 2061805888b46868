import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
    appModule,
    appState,
    CENTRE,
    geolocation,
    linking,
    network,
    newDiner,
    newManager,
    northOf,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    type,
    unreachable,
    visible,
} from './support';
import {rememberCentre} from './support/centre';

const server = serverForFile();
const FIELD = 'Town, postcode or address';
const OUTDATED = /location may be outdated/;
const FAR = northOf(CENTRE, 20_000);
const onDevice = {source: 'device', name: null};

beforeAll(async () => {
    const manager = await newManager(server);
    const [nantes] = (await manager.ok('GET', '/geocode?q=Nantes')).items;
    await manager.openWithMenu({name: 'Chez Lyon'});
    await manager.openWithMenu({name: 'Chez Loin', ...FAR});
    await manager.openWithMenu({name: 'Chez Nantes', ...northOf(nantes, 300)});
});

async function start({centre = undefined as object | undefined, platform = 'ios' as 'ios' | 'android'} = {}) {
    const diner = await newDiner(server);
    if (centre) {
        await rememberCentre(diner, centre);
    }
    await startApp(server, {as: diner, platform});
}

async function leaveAndReturn() {
    await appState.toBackground();
    await appState.toForeground();
}

async function pickNantes() {
    await type(FIELD, 'nantes');
    await tap('44000');
    await see('Chez Nantes');
}

/** Notes the 10 s timers that the app sets from now on. Testing Library would take a spy for fake timers. */
function watchTenSeconds() {
    const real = globalThis.setTimeout;
    const due: (() => void)[] = [];
    globalThis.setTimeout = ((fire, ms, ...rest) => {
        if (ms === 10_000) {
            due.push(fire);
        }
        return real(fire, ms, ...rest);
    }) as typeof real;
    return {
        due,
        async pass() {
            await waitFor(() => expect(due).not.toEqual([]));
            globalThis.setTimeout = real;
            await act(async () => due.forEach(fire => fire()));
        },
    };
}

test('acceptance check 11: with location denied, a typed city gives the menus around it', async () => {
    geolocation.reply = 'denied';
    await start({platform: 'android'});
    await see(/Your position finds today's menus/);
    expect(geolocation.questions).toBe(0);

    await tap('Use my position');
    await see('Your position is not shared');
    await tap('Type a town or address');
    await pickNantes();
    await seeNo('Chez Lyon');

    await leaveAndReturn();
    await startApp(server, {platform: 'android'});
    await see('Chez Nantes');
    expect(geolocation.questions).toBe(1);
});

test('blocked on iOS leads to Settings, and the menus come by themselves on return', async () => {
    geolocation.answer = 'PERMISSION_DENIED';
    await start();
    await tap('Use my position');
    await see('Location is blocked');
    await tap('Open Settings');
    expect(linking.opened).toEqual(['settings']);

    geolocation.answer = 'position';
    await leaveAndReturn();
    await see('Chez Lyon');
    await see('Near you');
});

test('on Android, "never" and the location switch each lead to their own settings', async () => {
    geolocation.reply = 'never_ask_again';
    await start({platform: 'android'});
    await tap('Use my position');
    await tap('Open Settings');
    await leaveAndReturn();
    await see('Location is blocked');

    geolocation.held = ['android.permission.ACCESS_COARSE_LOCATION'];
    geolocation.answer = 'POSITION_UNAVAILABLE';
    await leaveAndReturn();
    await see('Location is switched off');
    await tap('Open Settings');
    expect(linking.opened).toEqual(['settings', 'android.settings.LOCATION_SOURCE_SETTINGS']);
    expect(geolocation.questions).toBe(1);
});

test('an approximate permission loads Nearby, says so, and is not asked for again', async () => {
    geolocation.reply = 'approximate';
    geolocation.position.accuracy = 2000;
    await start({platform: 'android'});
    await tap('Use my position');
    await see('Chez Lyon');
    await see(/Approximate position, to about 2\skm/);
    await leaveAndReturn();
    expect(geolocation.questions).toBe(1);
});

test('a device that never answers holds nothing up, and after 10 s the last centre is marked as outdated', async () => {
    geolocation.answer = 'silent';
    const tenSeconds = watchTenSeconds();
    await start({centre: onDevice});
    await see('Chez Lyon');
    await seeNo(OUTDATED);
    await tenSeconds.pass();
    await see(OUTDATED);
    await see('Chez Lyon');

    geolocation.answer = 'position';
    await tap('Update');
    await seeNo(OUTDATED);
});

test('with no fix 10 s after the permission and no last centre, the app asks for a place', async () => {
    let allow;
    geolocation.hesitation = new Promise(resolve => (allow = resolve));
    geolocation.answer = 'silent';
    await start({platform: 'android'});
    const tenSeconds = watchTenSeconds();
    await tap('Use my position');
    await see('Finding your position…');
    expect(tenSeconds.due).toEqual([]);
    allow();
    await tenSeconds.pass();
    await see('Your position could not be found');
    await tap('Type a town or address');
    await pickNantes();
});

test('the centre follows the device on return, until a place is chosen, even over a fix under way', async () => {
    await start({centre: onDevice});
    await see('Chez Lyon');
    Object.assign(geolocation.position, FAR);
    await leaveAndReturn();
    await see('Chez Loin');

    geolocation.answer = 'silent';
    await leaveAndReturn();
    await tap(/^Near you/);
    await pickNantes();
    await act(async () => geolocation.answerLate());
    geolocation.answer = 'position';
    await leaveAndReturn();
    expect(appModule('services/centre').currentCentre()).toMatchObject({source: 'manual', name: 'Nantes'});
});

test('a typed place is kept among the recent ones, and takes over when the permission is withdrawn', async () => {
    await start({centre: onDevice});
    await tap(/^Near you/);
    await pickNantes();
    await tap(/^Nantes/);
    await see('Recent places');
    await tap('Use my position');
    await see('Chez Lyon');

    geolocation.answer = 'PERMISSION_DENIED';
    await leaveAndReturn();
    await see('Chez Nantes');
    await tap(/^Nantes/);
    await tap('Clear recent places');
    await seeNo('Recent places');
});

test("a launch in the background asks for no position, and a refusal there is not taken for the diner's", async () => {
    await start({centre: onDevice});
    await tap(/^Near you/);
    await pickNantes();
    await tap(/^Nantes/);
    await tap('Use my position');
    await see('Chez Lyon');
    const source = () => appModule('services/centre').currentCentre().source;

    await appState.toBackground();
    geolocation.requests = 0;
    await startApp(server);
    await see('Chez Lyon');
    expect([geolocation.requests, source()]).toEqual([0, 'device']);

    geolocation.answer = 'silent';
    await appState.toForeground();
    await appState.toBackground();
    await act(async () => geolocation.answerLate());
    expect(source()).toBe('lastKnown');

    geolocation.answer = 'position';
    Object.assign(geolocation.position, FAR);
    await appState.toForeground();
    await see('Chez Loin');
});

test('Android takes a fix from the GPS while the network provider is silent', async () => {
    geolocation.onlyGpsAnswers = true;
    await start({platform: 'android'});
    await tap('Use my position');
    await see('Chez Lyon');
});

test('an "only this time" permission that has run out keeps the last centre, and asks only on a tap', async () => {
    await start({centre: onDevice, platform: 'android'});
    await see(OUTDATED);
    expect(geolocation.questions).toBe(0);
    await tap('Update');
    await seeNo(OUTDATED);
    expect(geolocation.questions).toBe(1);
});

test('a slow answer never replaces a newer one, and Return waits for the text as typed', async () => {
    let release;
    network.intercept = (_, url) =>
        url.searchParams.get('q') === 'paris' &&
        new Promise(resolve => {
            const items = [{label: 'Paris', kind: 'town', city: 'Paris', postcode: '75001', lat: 48.85, lon: 2.35}];
            release = () => resolve(Response.json({items}));
        });
    await start();
    await tap('Type a town or address');
    await type(FIELD, 'paris');
    await waitFor(() => expect(release).toBeDefined());
    await type(FIELD, 'toulouse');
    await see('Toulouse');
    await act(async () => release());
    await seeNo('Paris');

    await type(FIELD, 'nantes');
    await act(async () => fireEvent(visible().getByLabelText(FIELD), 'submitEditing'));
    await see('Chez Nantes');
});

test('the search says when a village is located through a town, finds nothing, fails or is offline', async () => {
    await start();
    await tap('Type a town or address');
    await type(FIELD, 'Rochefourchat');
    await see(/No exact position: the search starts from \S/);
    await type(FIELD, 'zzzzqqq');
    await see('No place found');

    network.intercept = request => request === 'GET /geocode' && unreachable();
    await type(FIELD, 'lille');
    await see('The server is not answering.');
    network.intercept = () => undefined;
    await tap('Try again');
    await see('Lille');

    await network.goOffline();
    await type(FIELD, 'brest');
    await see("You're offline");
    await network.goOnline();
    await see('Brest');
});

test.each([
    ['a station', 'matabiau', 'Station · Toulouse', 'Toulouse Matabiau'],
    ['a village that borrows a position', 'azincourt', /the search starts from Fruges/, 'Fruges'],
])('%s is named as the centre that is really used', async (_kind, typed, row, centre) => {
    await start();
    await tap('Type a town or address');
    await type(FIELD, typed);
    await tap(row);
    await seeNo(FIELD);
    await see(new RegExp(centre));
    await seeNo(/Azincourt/);
});

test('a known restaurant is a landmark', async () => {
    await start();
    await tap('Type a town or address');
    await type(FIELD, 'chez loin');
    await see('Around a restaurant');
    await tap('Chez Loin');
    await see(/^1 menu/);
    await seeNo('Chez Lyon');
});
