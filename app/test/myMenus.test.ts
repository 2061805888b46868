import {waitFor} from '@testing-library/react-native';
import {
    appState,
    goBack,
    network,
    newDiner,
    newManager,
    openTab,
    see,
    seeNo,
    serverForFile,
    START,
    startApp,
    tap,
    TOMORROW,
} from './support';
import {moveDeviceClock, startOnDetail} from './support/detail';

const server = serverForFile();
const WEDNESDAY = '2027-03-10T09:00:00Z';
const EMPTY = 'Add favourites to see their menus here';

afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

test('My menus follows a favourite from its star to its menu, and back to the empty sentence', async () => {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    await startOnDetail(server, await newDiner(server), restaurant);
    await openTab('myMenus');
    await see(EMPTY);

    await openTab('nearby');
    await tap(/^Favourite/);
    await openTab('myMenus');
    await see('Menu not posted yet');

    await openTab('profile');
    await manager.publish(restaurant);
    await openTab('myMenus');
    await see('Bœuf bourguignon');

    await tap('Favourites');
    await see('12 rue Terme, 69001 Lyon');
    await tap(/^Favourite:/);
    await see(EMPTY);
    await goBack();
    await seeNo('Bœuf bourguignon');
});

test("offline on the next day, a favourite stays and opens, but its menu is not shown as today's", async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant} = await manager.openWithMenu();
    await manager.publish(restaurant, {date: TOMORROW, courses: [{type: 'main', name: 'Couscous royal'}]});
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await startApp(server, {as: diner});
    await openTab('myMenus');
    await see('Bœuf bourguignon');

    await network.goOffline();
    await appState.toBackground();
    moveDeviceClock(WEDNESDAY);
    await server.setTime(WEDNESDAY);
    await appState.toForeground();
    await seeNo(/Bœuf bourguignon|not posted yet/);
    await tap(/^Le Bouchon des Canuts/);
    await see('Lunch from 12:00 to 14:00');
    await seeNo(/Bœuf bourguignon/);
    await goBack();

    await network.goOnline();
    await see('Couscous royal');
});

test('a liked menu is listed under its own day, and a coming lunch above the favourites', async () => {
    const diner = await newDiner(server);
    const {restaurant, menu} = await (await newManager(server)).openWithMenu();
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    await diner.ok('POST', '/invitations', {restaurantId: restaurant.id, date: TOMORROW, time: '12:45'});
    await server.setTime(WEDNESDAY);
    await startApp(server, {as: diner});
    await openTab('myMenus');
    await see(/12:45/);

    await tap('Liked menus');
    await see('Menu for Tuesday 9 March');
    await see('Bœuf bourguignon');
    await tap(/^Like:/);
    await see('No liked menus yet');
});

test('among 40 favourites, the one that has posted comes first, however long ago it was starred', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant} = await manager.openWithMenu();
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    for (let number = 1; number < 40; number++) {
        await diner.ok('PUT', `/favourites/${(await manager.createRestaurant({name: `Table ${number}`})).id}`);
    }
    // Small pages, so that it takes several.
    network.intercept = (request, url) => request === 'GET /me/favourites' && url.searchParams.set('limit', '15');
    await startApp(server, {as: diner});
    await openTab('myMenus');
    await see('Bœuf bourguignon');
});

test('a favourite that has closed says so, and can be removed', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant} = await manager.openWithMenu();
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true});
    await startApp(server, {as: diner});
    await openTab('myMenus');
    await see('Le Bouchon des Canuts');
    await see('This restaurant has closed.');
    await tap('Favourites');
    await see('This restaurant has closed.');
    await tap(/^Favourite:/);
    await waitFor(async () => expect((await diner.ok('GET', '/me/favourite-ids')).items).toEqual([]));
});
