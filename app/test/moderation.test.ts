import {newDiner, newManager, openTab, see, seeNo, serverForFile, startApp, tap, type} from './support';
import {startOnDetail} from './support/detail';

const server = serverForFile();

async function openQueue() {
    const moderator = await newDiner(server, 'Maud');
    await server.makeModerator(moderator.user.authSubject);
    await startApp(server, {as: moderator});
    await openTab('profile');
    await tap('Moderation');
}

test('a reported menu is hidden from diners, labelled for its owner, and comes back when the Hide is undone', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant} = await manager.openWithMenu();
    const menuForDiners = async () => (await diner.ok('GET', `/restaurants/${restaurant.id}`)).menu;
    await startOnDetail(server, diner, restaurant);
    await tap('Report this menu');
    await tap('Send report');
    await see(/required/i);
    await type('What is wrong?', 'Le prix est faux');
    await tap('Send report');
    await see('Thank you. A moderator will look at it.');
    await see("Today's menu");

    await openQueue();
    await see('“Le prix est faux”');
    await see(/Bœuf bourguignon/);
    await tap(/^Hide:/);
    await see('Nothing to review');
    expect(await menuForDiners()).toBeNull();

    await startOnDetail(server, manager, restaurant);
    await see('Hidden');

    await openQueue();
    await tap('Resolved');
    await tap(/^Undo Hide:/);
    await see('Not hidden');
    expect(await menuForDiners()).toMatchObject({status: 'published'});
});

test('Dismiss leaves a restaurant visible, and the toast of a Hide undoes it', async () => {
    const diner = await newDiner(server);
    const restaurant = await (await newManager(server)).createRestaurant({name: 'Chez Mimi'});
    const statusForDiners = async () => (await diner.get(`/restaurants/${restaurant.id}`)).status;
    await startOnDetail(server, diner, restaurant);
    await tap('Report this restaurant');
    await type('What is wrong?', 'Nom abusif');
    await tap('Send report');
    await see("Today's menu");

    await openQueue();
    await tap('Dismiss: Chez Mimi');
    await see('Report dismissed: Chez Mimi');
    await seeNo('“Nom abusif”');
    expect(await statusForDiners()).toBe(200);

    await tap('Resolved');
    await tap('Hide: Chez Mimi');
    await see('Hidden from diners: Chez Mimi');
    expect(await statusForDiners()).toBe(404);
    await tap('Undo');
    await see('No longer hidden: Chez Mimi');
    expect(await statusForDiners()).toBe(200);
});

test('a menu reads as it was reported; Suspend asks first, says how much it hides, and is undone', async () => {
    const [manager, diner] = [await newManager(server, 'Sam'), await newDiner(server)];
    const {restaurant, menu} = await manager.openWithMenu(
        {name: 'Chez Sam'},
        {courses: [{type: 'main', name: 'Insulte'}]},
    );
    const other = await manager.createRestaurant({name: 'Sam Bis'});
    const statusForDiners = async () => (await diner.get(`/restaurants/${other.id}`)).status;
    await diner.ok('POST', '/reports', {targetType: 'menu', targetId: menu.id, reason: 'Injurieux'});
    await manager.publish(restaurant);

    await openQueue();
    await see(/Insulte/);
    await see('Edited since the report');
    await tap('Suspend: Chez Sam');
    await see(/^Their 2 restaurants will be hidden/);
    expect(await statusForDiners()).toBe(200);
    await tap('Suspend');
    await see('Suspended: Sam');
    expect(await statusForDiners()).toBe(404);

    await tap('Resolved');
    await tap('Undo Suspend: Chez Sam');
    await see('No longer suspended: Sam');
    expect(await statusForDiners()).toBe(200);
});

test('Undo brings back a dismissed or hidden report, and the queue is read again on returning to it', async () => {
    const diner = await newDiner(server);
    const {id} = await (await newManager(server)).createRestaurant({name: 'Chez Lulu'});
    await openQueue();
    await see('Nothing to review');
    await openTab('myMenus');
    await diner.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'Fermé'});
    await openTab('profile');

    for (const verdict of ['Dismiss', 'Hide']) {
        await tap(`${verdict}: Chez Lulu`);
        await see('Nothing to review');
        await tap('Undo');
        await see('“Fermé”');
    }
    expect((await diner.get(`/restaurants/${id}`)).status).toBe(200);
});
