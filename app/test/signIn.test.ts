import {waitFor} from '@testing-library/react-native';
import {
    appModule,
    backButton,
    keychain,
    locale,
    network,
    newDiner,
    openTab,
    see,
    seeNo,
    serverForFile,
    signInOnScreen,
    startApp,
    tap,
    type,
    unreachable,
    visible,
    Visitor,
} from './support';

const server = serverForFile();

test('a new user is corrected, survives being killed at the code step, and reaches the tabs', async () => {
    await startApp(server);
    await type('E-mail address', 'camille');
    await tap('Continue');
    await see('Enter an e-mail address such as name@example.com.');
    await type('E-mail address', ' Camille@Example.com ');
    await tap('Continue');
    await see('Enter your code');

    await startApp(server);
    await see(/The code for camille@example.com is in its terminal/);
    const code = await server.codeFor('camille@example.com');
    await type('6-digit code', code === '111111' ? '222222' : '111111');
    await tap('Sign in');
    await see('This code is wrong or has expired.');
    await type('6-digit code', code);
    await tap('Sign in');

    await tap('I also run a restaurant');
    await tap('Continue');
    await see('This is required.');
    await type('Your name', 'Camille');
    await tap('Continue');
    await openTab('profile');
    await see('camille@example.com');
    expect(JSON.parse(keychain.secret!).user).toMatchObject({displayName: 'Camille', roles: ['diner', 'manager']});
});

test('an unreachable server gets a retry, and the address is kept', async () => {
    network.intercept = unreachable;
    await startApp(server);
    await type('E-mail address', 'dominique@example.com');
    await tap('Continue');
    await see('The server is not answering.');
    expect(visible().getByLabelText('E-mail address')).toHaveDisplayValue('dominique@example.com');

    network.intercept = () => undefined;
    await tap('Try again');
    await see('Enter your code');
});

test("Android's Back leaves the code step, not the app", async () => {
    await startApp(server, {platform: 'android'});
    await type('E-mail address', 'mistyped@example.com');
    await tap('Continue');
    await see('Enter your code');
    expect(await backButton.press()).toBe('handled');
    await waitFor(() => expect(visible().getByLabelText('E-mail address')).toHaveDisplayValue('mistyped@example.com'));
    expect(await backButton.press()).toBe('leaves');
});

describe('with rate limits', () => {
    const limited = serverForFile({env: {RATE_LIMITS: 'on'}});

    test('a code can be sent again, and past the limit an earlier one still signs in', async () => {
        const email = 'impatient@example.com';
        await startApp(limited);
        await type('E-mail address', email);
        await tap('Continue');
        await tap('Send a new code');
        await see('A new code is on its way.');
        for (let sent = 2; sent < 5; sent++) {
            await new Visitor(limited).ok('POST', '/auth/otp/request', {email});
        }
        await tap('Send a new code');
        await see(/Several codes were just sent/);

        await tap('Use another address');
        await tap('Continue');
        await see('Enter your code');
        await see(/Several codes were just sent/);
        await type('6-digit code', await limited.codeFor(email));
        await tap('Sign in');
        await see('Your name');
    });
});

test('a returning user goes straight to the tabs', async () => {
    const {user} = await newDiner(server, 'Inès');
    await startApp(server);
    await signInOnScreen(server, user.authSubject);
    await openTab('profile');
    await see('Inès');
});

test('the app opens offline, and its bars follow the language', async () => {
    locale.language = 'fr';
    network.isConnected = false;
    await startApp(server, {as: await newDiner(server)});
    await openTab('profile');
    await see('Se déconnecter');
    await see('Mes menus');

    appModule('services/language').useLanguageChoice.setState({choice: 'en'});
    await see('My menus');
    await waitFor(() => expect(visible().getAllByText('Profile')).toHaveLength(2));
    await startApp(server);
    await see('My menus');
});

test('after five wrong codes it says to ask for a new one, which works', async () => {
    const [email, advice] = ['paul@example.com', 'Too many wrong tries: this code no longer works. Ask for a new one.'];
    await startApp(server);
    await type('E-mail address', email);
    await tap('Continue');
    await see('Enter your code');
    for (let tries = 0; tries < 5; tries++) {
        await seeNo(advice);
        await type('6-digit code', ' '.repeat(tries) + '000000');
        await tap('Sign in');
        await see('This code is wrong or has expired.');
    }
    await see(advice);

    await tap('Send a new code');
    await seeNo(advice);
    await type('6-digit code', await server.codeFor(email));
    await tap('Sign in');
    await see('Your name');
});
