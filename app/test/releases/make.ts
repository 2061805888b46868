// Uses the app, and keeps what it stored as this release's fixture. In app/: npx jest --testMatch '**/releases/make.ts'
import {waitFor} from '@testing-library/react-native';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {version} from '../../package.json';
import {
    goBack,
    keychain,
    linking,
    network,
    newDiner,
    newManager,
    northOf,
    notifications,
    openTab,
    see,
    serverForFile,
    signInOnScreen,
    startApp,
    storage,
    tap,
    TOMORROW,
    type,
    unreachable,
} from '../support';
import {openDashboard} from '../support/manager';

const server = serverForFile();
const snapshot = async () => ({keychain: {...keychain}, storage: JSON.parse(await storage.dump())});

test(`what ${version} stores`, async () => {
    const [alain, odile, bea] = [await newManager(server), await newManager(server, 'Odile'), await newDiner(server)];
    const [nantes] = (await alain.ok('GET', '/geocode?q=Nantes')).items;
    const own = await alain.createRestaurant({name: 'Chez Alain'});
    const {restaurant} = await odile.openWithMenu({name: 'Chez Odile', ...northOf(nantes, 300)});
    const slot = {date: TOMORROW, time: '12:30'};
    await alain.ok('POST', '/bookings', {restaurantId: restaurant.id, ...slot, partySize: 3});
    await alain.ok('POST', '/invitations', {restaurantId: restaurant.id, ...slot, note: ''});

    const lost = ['POST /auth/sign-out', 'POST /views'];
    network.intercept = request => lost.includes(request) && unreachable();
    await startApp(server, {as: await newDiner(server, 'Camille')});
    await openTab('profile');
    await tap(/^Language/);
    await tap('English');
    await tap('Sign out');
    await tap('Sign out');
    await see('E-mail address');
    await linking.receive(`${server.url}/r/${restaurant.id}`);
    await type('E-mail address', 'odile@example.com');
    await tap('Continue');
    await see('Enter your code');
    const signingIn = await snapshot();

    await tap(/address/);
    await signInOnScreen(server, alain.user.authSubject);
    await tap('Favourite: Chez Odile');
    await tap(/^Like: Chez Odile/);
    await tap(/^Invite/);
    await type('Note (optional)', 'Meet in the lobby');
    await goBack();
    await goBack();
    await tap('Type a town or address');
    await type('Town, postcode or address', 'nantes');
    await tap('44000');
    await tap('Meat');
    await see(/^1 menu within/);

    await openDashboard();
    await tap(/^Post today's menu/);
    await type('Main 1', 'Quenelle de brochet');
    await bea.ok('POST', '/bookings', {restaurantId: own.id, ...slot, partySize: 4});
    await notifications.tap(await waitFor(() => notifications.shown.at(0) ?? unreachable()));
    await see('Bea');
    await openTab('myMenus');
    await see('Upcoming lunches');
    await see('Bœuf bourguignon');
    await tap('My bookings');
    await waitFor(async () => expect(await storage.dump()).toContain('[\\"bookings\\"]'));

    const fixture = {savedAt: new Date(), signingIn, signedIn: await snapshot()};
    writeFileSync(join(__dirname, `${version}.json`), JSON.stringify(fixture, null, 4) + '\n');
}, 300_000);
