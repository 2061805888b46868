import {waitFor} from '@testing-library/react-native';
import {newAuthenticator} from '../../server/test/support/authenticator';
import {keychain, newDiner, openTab, passkey, see, seeNo, serverForFile, startApp, tap, visible} from './support';

const SITE = 'https://menus.example';
// Only the sample prints its codes while it has a public address.
const server = serverForFile({sample: true, env: {PUBLIC_URL: SITE, RATE_LIMITS: 'on'}});

async function openPasskeys() {
    await openTab('profile');
    await tap('Passkeys');
}

test('a passkey is added, signs in, and no longer does once removed', async () => {
    const key = newAuthenticator(SITE);
    await startApp(server, {as: await newDiner(server, 'Inès')});
    await openPasskeys();

    const cancelled = jest.spyOn(passkey, 'create');
    await tap('Add a passkey');
    await waitFor(() => expect(cancelled).toHaveBeenCalled());
    await waitFor(() => expect(visible().getByRole('button', {name: 'Add a passkey'})).not.toBeBusy());
    await seeNo(/could not|went wrong/);

    passkey.create = async options => key.create(options);
    await tap('Add a passkey');
    await see('Not used yet');

    keychain.secret = null;
    await startApp(server);
    await tap('Use a passkey');
    await see(/^No passkey was used. If you have none yet/);
    passkey.get = () => Promise.reject({error: 'NoCredentials'});
    await tap('Use a passkey');
    await see(/This device has no passkey/);
    passkey.get = async options => key.get(options);
    await tap('Use a passkey');
    await openPasskeys();
    await see(/^Last used on Tue,? 9 Mar$/);

    await tap(/^Remove the passkey/);
    await tap('Remove');
    await see('No passkey yet');
    keychain.secret = null;
    await startApp(server);
    await tap('Use a passkey');
    await see(/This passkey was not accepted/);
});

test('a phone without passkeys is told so, and offered none', async () => {
    passkey.isSupported = () => false;
    await startApp(server, {as: await newDiner(server)});
    await openPasskeys();
    await see('This device or browser does not support passkeys.');
    await seeNo('Add a passkey');
});
