// In every form, an error goes with its cause, and an unsent text is never taken for a sent one.
import {planLunch} from '../../server/test/support/lunches';
import {
    goBack,
    linking,
    network,
    newDiner,
    newManager,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    TODAY,
    type,
} from './support';
import {startOnDetail} from './support/detail';
import {expectTyped} from './support/manager';
import {newDistrict} from './support/nearby';

const server = serverForFile();

async function startBooking() {
    const diner = await newDiner(server);
    const {restaurant} = await (await newManager(server)).openWithMenu();
    await diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TODAY, time: '13:00', partySize: 2});
    await startOnDetail(server, diner, restaurant);
    await tap('Request booking');
}

test('a refusal goes with another day, and "offline" with the connection', async () => {
    await startBooking();
    await tap('Send request');
    await see('You already have a pending request');
    await tap('Tomorrow');
    await seeNo('You already have a pending request');

    await network.goOffline();
    await tap('Send request');
    await see("You're offline");
    await network.goOnline();
    await seeNo("You're offline");
});

test('a wrong code is forgotten once a new one is sent', async () => {
    await startApp(server);
    await type('E-mail address', 'hurried@example.com');
    await tap('Continue');
    await see('Enter your code');
    await type('6-digit code', '12');
    await tap('Sign in');
    await see('The code has 6 digits.');
    await tap('Send a new code');
    await seeNo('The code has 6 digits.');
    await expectTyped('6-digit code', '');
});

test('Reset clears an unreadable budget', async () => {
    await (await newDistrict(server)).visit();
    await tap(/^Filters/);
    await type('Or your own amount, in €', 'cheap');
    await see(/^Enter a price/);
    await tap('Reset');
    await seeNo(/^Enter a price/);
});

test("an abandoned note is offered, and does not take the place of the invitation's own", async () => {
    const {host, url} = await planLunch(server);
    linking.initialUrl = url;
    await startApp(server, {as: host});
    await tap(/^Change time/);
    await type('Note (optional)', 'On second thoughts');
    await goBack();
    await tap(/^Change time/);
    await expectTyped('Note (optional)', 'Meet in the lobby');
    await see(/On second thoughts/);
    await tap('Use it');
    await expectTyped('Note (optional)', 'On second thoughts');
});

test('a note that comes back into an empty field says so, and can be discarded', async () => {
    await startBooking();
    await type(/^Note/, 'A high chair');
    await goBack();
    await tap('Request booking');
    await see(/^Here is what you typed earlier/);
    await tap('Discard');
    await goBack();
    await tap('Request booking');
    await see('Send request');
    await seeNo(/typed earlier/);
    await expectTyped('Note (optional)', '');
});
