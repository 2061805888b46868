import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {waitFor} from '@testing-library/react-native';
import {planLunch} from '../../server/test/support/lunches';
import {
    appModule,
    crashlytics,
    keychain,
    killApp,
    linking,
    newDiner,
    openTab,
    see,
    seeNo,
    serverForFile,
    signIn,
    signInOnScreen,
    startApp,
    storage,
} from './support';

const server = serverForFile();

const meetRefusal = () => expect(appModule('services/api').api('GET /me')).rejects.toMatchObject({status: 401});

/** The next person signs in, and is on Nearby with nothing opened over it. */
async function expectFreshStart() {
    await see('E-mail address');
    await seeNo('Sign in to open your invitation.');
    await signInOnScreen(server, (await newDiner(server, 'Carl')).user.authSubject);
    await see('Use my position');
}

test('an account deleted on another device leaves neither its notes, nor its places, nor its invitation', async () => {
    const {host, url, restaurant} = await planLunch(server);
    const otherDevice = await signIn(server, host.user.authSubject);
    linking.initialUrl = url;
    await startApp(server, {as: host});
    await see('Your invitation');
    appModule('services/centre').rememberPlace({name: 'Rue de mon bureau', lat: 45, lon: 4});
    appModule('screens/Manager/drafts').keepDraft(`restaurant/${restaurant.id}`, {name: 'A private note'});
    await waitFor(async () => expect(await storage.dump()).toMatch(/Rue de mon bureau.*A private note/));

    await otherDevice.ok('DELETE', '/me');
    await meetRefusal();
    await see(/has been deleted/);
    expect(await storage.dump()).not.toMatch(new RegExp(`${host.user.id}|Rue de mon bureau|A private note|lobby`));
    await expectFreshStart();
});

test('an invitation that was open when the sign-in ended does not open for the next person', async () => {
    const {host, url} = await planLunch(server);
    linking.initialUrl = url;
    await startApp(server, {as: host});
    await see('Your invitation');
    await host.ok('POST', '/auth/sign-out', {refreshToken: host.refreshToken});
    await meetRefusal();
    await expectFreshStart();
});

test('a reinstall, which iOS leaves the keychain to, starts signed out and ends that sign-in', async () => {
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    await startApp(server);
    await openTab('profile');

    await killApp();
    await asyncStorage.clear();
    await startApp(server);
    await see('E-mail address');
    expect(keychain.secret).toBeNull();
    await waitFor(async () => expect((await diner.get('/me')).status).toBe(401));
});

test('storage that cannot be read is not taken for a reinstall', async () => {
    const refusal = new Error('The device is locked');
    jest.spyOn(asyncStorage, 'getAllKeys').mockRejectedValueOnce(refusal);
    await startApp(server, {as: await newDiner(server)});
    await openTab('profile');
    expect(crashlytics.recorded.splice(0)).toEqual([refusal]);
});
