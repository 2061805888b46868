import {waitFor} from '@testing-library/react-native';
import {version} from '../package.json';
import {
    appModule,
    crashlytics,
    keychain,
    linking,
    network,
    newDiner,
    newManager,
    openTab,
    see,
    seeNo,
    serverForFile,
    startApp,
    storage,
    tap,
    TOMORROW,
    type,
} from './support';

const server = serverForFile();

async function openProfile(member) {
    await startApp(server, {as: member});
    await openTab('profile');
    await see('Sign out');
}

test('a diner changes their name and language, and becomes a manager', async () => {
    const diner = await newDiner(server);
    await openProfile(diner);
    await seeNo(/Moderation/);
    await tap(/^Your name/);
    await type('Your name', ' ');
    await tap('Save');
    await see('This is required.');
    await type('Your name', 'Béatrice');
    await tap('Save');
    await see('Béatrice');

    await tap(/^Become a manager/);
    await tap('Continue');
    await seeNo('Become a manager');
    expect(await diner.ok('GET', '/me')).toMatchObject({displayName: 'Béatrice', roles: ['diner', 'manager']});

    await tap(/^Language/);
    await tap('Français');
    await tap(/^Langue/);
    await tap('Celle de l’appareil');
    await tap('About');
    await see(`Version ${version}`);
    await tap(/OpenStreetMap/);
    expect(linking.opened).toEqual(['https://www.openstreetmap.org/copyright']);
});

test('a role granted since the last start appears', async () => {
    const diner = await newDiner(server);
    await server.makeModerator(diner.user.authSubject);
    await openProfile(diner);
    await see(/Moderation/);
});

test('deleting the account says what happens, and leaves nothing on the device', async () => {
    const [manager, diner] = await Promise.all([newManager(server), newDiner(server)]);
    const restaurant = await manager.createRestaurant();
    await diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', partySize: 2});
    await openProfile(manager);
    appModule('services/stores')
        .accountStore('draft', require('valibot').any(), {text: ''})
        .setState({text: 'half a menu'});

    await network.goOffline();
    await tap('Delete my account');
    await see("You're offline");
    await network.goOnline();
    await tap('Delete my account');
    await see(/Your restaurants will stay listed/);
    await tap('Cancel');
    expect(network.requests).not.toContain('DELETE /me');

    await tap('Delete my account');
    await tap('Delete for good');
    await see('E-mail address');
    await see('Your account has been deleted.');
    await seeNo(/has expired/);
    expect(keychain.secret).toBeNull();
    await waitFor(async () => expect(await storage.dump()).not.toContain(manager.user.id));
    expect((await manager.get('/me')).status).toBe(401);
    expect((await diner.ok('GET', '/me/bookings')).items[0].status).toBe('declined');
});

test.each([true, false])('with Crashlytics configured: %s, a crashed screen can be tried again', async configured => {
    crashlytics.configured = configured;
    await openProfile(await newDiner(server));
    expect(crashlytics.started).toBe(configured);
    jest.spyOn(appModule('screens/loaders').screenLoaders, 'Profile/About').mockRejectedValueOnce(new Error('Broken'));
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await tap('About');
    await see('Something went wrong.');
    logged.mockRestore();
    expect(crashlytics.recorded.splice(0)).toEqual(configured ? [new Error('Broken')] : []);
    await tap('Try again');
    await see(`Version ${version}`);
});
