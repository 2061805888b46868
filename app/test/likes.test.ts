import {waitFor} from '@testing-library/react-native';
import {
    appModule,
    goBack,
    network,
    newDiner,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    unreachable,
    visible,
} from './support';
import {expectListed, gate, leaveAndReturn, newDistrict, scrollToCard, seeOnCard} from './support/nearby';

const server = serverForFile();
const LIKE = /^Like: Chez Paul/;
const FAVOURITE = 'Favourite: Chez Paul';

const expectChecked = (name: string, checked: boolean) => visible().findByRole('checkbox', {name, checked});
const expectSaved = (member, path: string, ids: string[]) =>
    waitFor(async () => expect((await member.ok('GET', path)).items).toEqual(ids));

/** The app has had the server's answer to a like or a favourite, and has stored it. */
const expectKept = (id: string) =>
    waitFor(() => expect(appModule('services/storage').storage.getItem('queries')).toContain(id));

async function atChezPaul() {
    const district = await newDistrict(server);
    return {...district, ...(await district.open('Chez Paul', 50))};
}

test('acceptance check 8: liking twice counts 1, then 0', async () => {
    const {visit, diner, menu} = await atChezPaul();
    await visit();
    await tap('Like: Chez Paul, 0 likes');
    await expectChecked('Like: Chez Paul, 1 like', true);
    await expectSaved(diner, '/me/like-ids', [menu.id]);
    await tap(LIKE);
    await expectChecked('Like: Chez Paul, 0 likes', false);
    await expectSaved(diner, '/me/like-ids', []);
});

test('acceptance check 12: offline, Favourite answers "You\'re offline" and the list stays', async () => {
    const {visit} = await atChezPaul();
    await visit();
    await expectListed('Chez Paul');
    await network.goOffline();
    await tap(FAVOURITE);
    await see("You're offline");
    await expectChecked(FAVOURITE, false);
    await expectListed('Chez Paul');
    await see(/Menus as of 10:\d\d/);
});

test('a connection that is not known yet is not offline', async () => {
    const {visit, diner, restaurant} = await atChezPaul();
    network.isConnected = null;
    await visit();
    await tap(FAVOURITE);
    await expectSaved(diner, '/me/favourite-ids', [restaurant.id]);
    await seeNo("You're offline");
});

test('taps show at once, the last one wins, and the result is there offline after a restart', async () => {
    const {visit, diner, menu} = await atChezPaul();
    await visit();
    await expectListed('Chez Paul');
    const answers = gate();
    network.intercept = request => (request.endsWith('/like') ? answers.wait : undefined);
    for (const count of [1, 0, 1, 0, 1]) {
        await tap(LIKE);
        await expectChecked(count ? 'Like: Chez Paul, 1 like' : 'Like: Chez Paul, 0 likes', count === 1);
    }
    answers.open();
    await expectSaved(diner, '/me/like-ids', [menu.id]);
    expect(network.requests.filter(request => request.endsWith('/like'))).toEqual([`PUT /menus/${menu.id}/like`]);

    await expectKept(menu.id);
    network.isConnected = false;
    await startApp(server);
    await expectChecked('Like: Chez Paul, 1 like', true);
});

test('a refused like rolls back with a message', async () => {
    const {visit, manager, menu} = await atChezPaul();
    await visit();
    await expectListed('Chez Paul');
    // Renewed suggestions would take the card away.
    network.intercept = request => request === 'GET /discover' && unreachable();
    await manager.ok('POST', `/menus/${menu.id}/withdraw`);
    const {message} = (await manager.put('/menus/absent/like')).body;
    await tap(LIKE);
    await see(message);
    await expectChecked('Like: Chez Paul, 0 likes', false);
});

test('a list that was read before a like and arrives after it does not undo the count', async () => {
    const {visit, diner, centre, menu, open} = await atChezPaul();
    await visit();
    await expectListed('Chez Paul');
    await open('Le Zinc', 900);
    const before = JSON.stringify(await diner.nearby(centre));
    const late = gate();
    network.intercept = request => request === 'GET /restaurants/nearby' && late.wait.then(() => new Response(before));
    await leaveAndReturn();
    await tap(LIKE);
    await expectKept(menu.id);
    late.open();
    await see('1 new menu');
    await expectChecked('Like: Chez Paul, 1 like', true);
});

test("an owner's like is shown but not counted, and another diner's is picked up", async () => {
    const {visit, manager, diner, menu} = await atChezPaul();
    await visit(manager);
    await tap(LIKE);
    await expectChecked('Like: Chez Paul, 0 likes', true);
    await expectSaved(manager, '/me/like-ids', [menu.id]);
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    await leaveAndReturn();
    await expectChecked('Like: Chez Paul, 1 like', true);
});

test('the list and Detail show the same like and the same count', async () => {
    const {visit, menu} = await atChezPaul();
    await visit();
    await tap(LIKE);
    await expectKept(menu.id);
    await (await newDiner(server)).ok('PUT', `/menus/${menu.id}/like`);
    await tap(/Crème brûlée/);
    await see(/12 rue Terme/);
    await expectChecked('Like: Chez Paul, 2 likes', true);
    network.intercept = unreachable;
    await goBack();
    await expectListed('Chez Paul');
    await expectChecked('Like: Chez Paul, 2 likes', true);
});

test('a like renders one card again at most, and no recycled card shows it', async () => {
    const {visit, open, restaurant, menu} = await atChezPaul();
    await Promise.all(Array.from({length: 59}, (_, index) => open(`Table ${index + 1}`, 100 + index * 5)));
    await visit();
    await see(/^60 menus/);
    // By the end of this round trip, all that the start asked for has been shown.
    await tap(FAVOURITE);
    await expectKept(restaurant.id);

    // Every card calls both hooks each time that it renders.
    const likes = jest.spyOn(appModule('queries/saved'), 'useLike');
    const favourites = jest.spyOn(appModule('queries/saved'), 'useFavourite');
    await tap(LIKE);
    await expectKept(menu.id);
    expect(new Set(likes.mock.calls.map(([liked]: any) => liked.id))).toEqual(new Set([menu.id]));
    expect(favourites.mock.calls.filter(([{id}]: any) => id !== restaurant.id)).toEqual([]);

    await scrollToCard(21);
    await seeOnCard('Table 31');
    await scrollToCard(50);
    await seeOnCard('Table 55');
    expect(visible().queryAllByRole('checkbox', {checked: true})).toEqual([]);
    expect(visible().queryAllByLabelText(/1 like$/)).toEqual([]);
});
