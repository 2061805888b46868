import {waitFor} from '@testing-library/react-native';
import {ALLOW_LOCAL_PUSH, startPushService} from '../../server/test/support/pushService';
import {
    backgroundFetch,
    killApp,
    linking,
    network,
    notifications,
    openTab,
    see,
    serverForFile,
    startApp,
    startHeadless,
    tap,
    TOMORROW,
    unifiedPush,
    unreachable,
} from './support';
import {rememberCentre} from './support/centre';
import {leaveAndReturn, newDistrict} from './support/nearby';

const server = serverForFile({env: ALLOW_LOCAL_PUSH});
let service: Awaited<ReturnType<typeof startPushService>>;
beforeAll(async () => void (service = await startPushService()));
afterAll(() => service.stop());

function installDistributor() {
    const device = service.subscribe();
    Object.assign(unifiedPush, {distributor: 'ntfy', subscription: device.subscription});
    return device;
}

/** Starts the app of a diner who has a favourite. */
async function start(platform: 'ios' | 'android' = 'android') {
    const {manager, diner, centre} = await newDistrict(server);
    const restaurant = await manager.createRestaurant(centre);
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await rememberCentre(diner, centre);
    await startApp(server, {as: diner, platform});
    return {
        diner,
        publish: (menu = {}) => manager.publish(restaurant, menu),
        expectEndpoint: endpoint =>
            waitFor(async () => expect((await diner.ok('GET', '/me')).pushEndpoint).toBe(endpoint)),
    };
}

const pushed = (device, count: number) =>
    waitFor(() => {
        expect(device.requests).toHaveLength(count);
        return device.requests.at(-1).message;
    });

const bodies = () => notifications.shown.map(({body}) => body);

async function openSettings() {
    await openTab('profile');
    await tap(/^Notifications/);
}

test('a publish wakes a closed app through its distributor, is shown once, and a tap opens Detail', async () => {
    const device = installDistributor();
    const {diner, publish, expectEndpoint} = await start();
    await expectEndpoint(device.subscription.endpoint);
    expect(await diner.ok('GET', '/push-key')).toEqual({publicKey: unifiedPush.registeredWith});
    await killApp();

    await publish();
    const message = await pushed(device, 1);
    network.intercept = unreachable;
    await startHeadless();
    await unifiedPush.deliver(message);
    expect(bodies()).toEqual(["Today's menu, €14.50: Bœuf bourguignon"]);

    network.intercept = () => undefined;
    await unifiedPush.deliver(message);
    await startHeadless();
    await backgroundFetch.wakeHeadless();
    await unifiedPush.deliver(message);
    expect(notifications.shown).toHaveLength(1);

    notifications.initial = notifications.shown[0];
    await startApp(server, {platform: 'android'});
    await see(/12 rue Terme/);
});

test('a lost push is fetched even after a later one, when one comes that cannot be decrypted', async () => {
    const device = installDistributor();
    const {publish, expectEndpoint} = await start();
    await expectEndpoint(device.subscription.endpoint);
    await killApp();
    await publish({price: 11});
    await pushed(device, 1);
    await publish({date: TOMORROW, price: 12});

    await startHeadless();
    await unifiedPush.deliver(await pushed(device, 2));
    await unifiedPush.deliver(null);
    expect(bodies()).toEqual([expect.stringContaining('€12.00'), expect.stringContaining('€11.00')]);
});

test('the server hears of an endpoint that changes or ends while the app is closed', async () => {
    const [first, second] = [installDistributor(), service.subscribe()];
    const {expectEndpoint} = await start();
    await expectEndpoint(first.subscription.endpoint);

    await startHeadless();
    await unifiedPush.changeEndpoint(second.subscription);
    await expectEndpoint(second.subscription.endpoint);
    await unifiedPush.changeEndpoint(null);
    await expectEndpoint(null);
});

test('signing out ends the registration, and a push still on its way shows nothing', async () => {
    const device = installDistributor();
    const {publish, expectEndpoint} = await start();
    await expectEndpoint(device.subscription.endpoint);
    await publish();
    const message = await pushed(device, 1);
    await waitFor(() => expect(notifications.shown).toHaveLength(1));

    await openTab('profile');
    await tap('Sign out');
    await tap('Sign out');
    await waitFor(() => expect(unifiedPush.registeredWith).toBeNull());
    await unifiedPush.deliver(message);
    expect(notifications.shown).toEqual([]);
});

test('Profile says how Android is reached, and follows a distributor that is installed, refuses, then works', async () => {
    const {expectEndpoint} = await start();
    await openSettings();
    await see('With a delay when the app is closed');
    await tap('Find a distributor');
    expect(linking.opened).toEqual(['https://unifiedpush.org/users/distributors/']);

    unifiedPush.distributor = 'ntfy';
    await leaveAndReturn();
    await see(/^ntfy gave no address that works/);

    const {subscription} = installDistributor();
    await leaveAndReturn();
    await see('At once, through ntfy');
    await expectEndpoint(subscription.endpoint);

    await unifiedPush.changeEndpoint({...subscription, endpoint: 'http://ntfy.invalid/up1?up=1'});
    await see(/^ntfy gave no address that works/);
});

test('an iPhone is pointed to the web app, and a build without UnifiedPush offers nothing', async () => {
    await start('ios');
    await openSettings();
    await see(/add it to the Home Screen/);
    await tap('Open the web app');
    expect(linking.opened).toEqual([`${server.url}/app/`]);

    installDistributor();
    unifiedPush.isBuiltIn = false;
    await startApp(server, {platform: 'android'});
    await openSettings();
    await see('Notifications wait until Android next wakes the app: 15 minutes or more.');
    expect(unifiedPush.registeredWith).toBeNull();
});
