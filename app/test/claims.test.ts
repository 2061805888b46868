import {waitFor} from '@testing-library/react-native';
import {
    goBack,
    linking,
    newDiner,
    newManager,
    notifications,
    openTab,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    type,
} from './support';
import {startOnDetail} from './support/detail';

const server = serverForFile({env: {OPERATOR_CONTACT: 'bonjour@example.com'}});

async function scene(name: string) {
    const [holder, claimant, moderator] = [
        await newManager(server),
        await newDiner(server, 'Odile'),
        await newDiner(server),
    ];
    await server.makeModerator(moderator.user.authSubject);
    const restaurant = await holder.createRestaurant({name});
    const claim = () => claimant.ok('POST', `/restaurants/${restaurant.id}/claim`, {message: 'Je suis la gérante'});
    async function decide(action) {
        const {id} = (await moderator.ok('GET', '/claims')).items.find(item => item.restaurantId === restaurant.id);
        await moderator.ok('PATCH', `/claims/${id}`, {action});
    }
    return {holder, claimant, moderator, restaurant, claim, decide};
}

test('a claim is sent from Detail, and the notification of its approval opens the editor', async () => {
    const {claimant, restaurant, decide} = await scene('Chez Odile');
    await startOnDetail(server, claimant, restaurant);
    await tap('This is my restaurant');
    await tap('Send claim');
    await see(/required/i);
    await type('Who are you?', 'Odile, la gérante');
    await tap('Send claim');
    await see('Claim sent');
    await goBack();
    await tap('This is my restaurant');
    await see('Claim sent');
    await goBack();

    await decide('approve');

    await waitFor(() => expect(notifications.shown).toMatchObject([{title: 'Chez Odile'}]));
    await seeNo('This is my restaurant');
    await notifications.tap(notifications.shown[0]);
    await see('Save');
    await openTab('profile');
    await see('My restaurants');
});

test('a claim that is declined behind its open screen says so, and can be sent again', async () => {
    const {claimant, restaurant, claim, decide} = await scene('Chez Refus');
    await claim();
    await startOnDetail(server, claimant, restaurant);
    await tap('This is my restaurant');
    await see('Claim sent');

    await decide('decline');

    await see(/Your last claim was declined/);
    await type('Who are you?', 'Voici mon Kbis');
    await tap('Send claim');
    await see('Claim sent');
    await decide('decline');
});

test('the moderator calls the listed number and approves; a claim decided by another leaves the queue', async () => {
    const [first, second] = [await scene('Chez Un'), await scene('Chez Deux')];
    await first.claim();
    await second.claim();
    await startApp(server, {as: first.moderator});
    await openTab('profile');
    await tap('Moderation');
    await see(/^Claimed by Odile on/);
    await second.decide('decline');

    await tap('Decline: Chez Deux');
    await tap('Decline');
    await see('This claim has already been decided.');
    await seeNo('Chez Deux');

    await tap(/^04 65 71 12 34/);
    expect(linking.opened).toEqual(['tel:+33465711234']);
    await tap('Approve: Chez Un');
    await see(/Its present manager loses it/);
    await tap('Approve');
    await see('Nothing to review');
    expect((await first.claimant.ok('GET', '/me/restaurants')).total).toBe(1);
});

test("About gives the operator's contact", async () => {
    await startApp(server, {as: await newDiner(server)});
    await openTab('profile');
    await tap('About');
    await tap(/bonjour@example\.com/);

    expect(linking.opened).toEqual(['mailto:bonjour@example.com']);
});
