import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
    goBack,
    network,
    newManager,
    openTab,
    see,
    seeNo,
    serverForFile,
    share,
    START,
    startApp,
    tap,
    TOMORROW,
    type,
    visible,
} from './support';
import {rememberCentre} from './support/centre';
import {expectTyped, manage, menuOn, owned} from './support/manager';

const server = serverForFile();
beforeEach(() => server.setTime(START));

const POST = /^Post today's menu/;
const DAHL = {type: 'main', name: 'Dahl de lentilles', dishTags: ['vegetarian'], diets: ['vegan', 'noGluten']};
const STEAK = {type: 'main', name: 'Entrecôte', dishTags: ['meat'], supplement: 4};
const PRICES = {price: 17, formulaPrice: 14, formulaKind: 'mainDessert', mainPrice: 11.5};

/** On Wednesday's dashboard, after a menu on Tuesday. */
const manageAfter = menu =>
    manage(server, async (owner, place) => {
        await owner.publish(place, menu);
        await server.setTime(`${TOMORROW}T09:00:00Z`);
        await owner.get('/me');
    });

test("yesterday's menu with one dish changed and tagged is posted in five taps from opening the app", async () => {
    const manager = await newManager(server);
    const {restaurant, menu} = await manager.openWithMenu({name: 'Chez Mounier'}, PRICES);
    await server.setTime(`${TOMORROW}T09:00:00Z`);
    await manager.get('/me');
    await rememberCentre(manager);
    const [presses, entries] = [jest.spyOn(fireEvent, 'press'), jest.spyOn(fireEvent, 'changeText')];

    await startApp(server, {as: manager});
    await tap(POST);
    await tap('Copy yesterday');
    await expectTyped('Main 1', 'Bœuf bourguignon');
    // Entering the box is a tap, and selects its text.
    expect(visible().getByLabelText('Main 1').props.selectTextOnFocus).toBe(true);
    await type('Main 1', 'Quenelle de brochet');
    await act(async () => fireEvent.press(visible().getAllByRole('checkbox', {name: 'Fish'})[1]));
    await tap('Publish');
    await see('Menu published for Wednesday 10 March.');

    expect(presses.mock.calls.length + entries.mock.calls.length).toBe(5);
    jest.restoreAllMocks();
    expect(await menuOn(manager, restaurant, TOMORROW)).toMatchObject({
        ...PRICES,
        status: 'published',
        courses: [menu.courses[0], {name: 'Quenelle de brochet', dishTags: ['fish']}, menu.courses[2]],
    });
    await seeNo(POST);
    await tap('Share');
    await waitFor(() => expect(share.sent[0]?.message).toMatch(/Wednesday 10 March.*\nQuenelle de brochet/));
});

test('Nearby asks for a menu on an open day alone, until lunch is over', async () => {
    const {manager, restaurant} = await manage(server, (owner, place) => owner.publish(place, {status: 'draft'}));
    async function expectRowAfter(changes, expected: typeof see | typeof seeNo) {
        await manager.ok('PATCH', `/restaurants/${restaurant.id}`, changes);
        await openTab('profile');
        await openTab('nearby');
        await expected(POST);
    }

    await expectRowAfter({}, see);
    await expectRowAfter({lunchDays: [1, 3]}, seeNo);
    await expectRowAfter({lunchDays: [2]}, see);
    await expectRowAfter({closedUntil: TOMORROW}, seeNo);
    await expectRowAfter({closedUntil: null}, see);
    await expectRowAfter({lunchOpen: '08:00', lunchClose: '09:30'}, seeNo);
    await manager.createRestaurant({name: 'Le Garet'});
    await expectRowAfter({lunchClose: '14:00'}, see);
    await tap(/2 restaurants have none yet/);
    await see('Le Garet');
});

test('a pasted menu becomes dishes and prices, with the tags of those served before, and can be undone', async () => {
    const {manager, restaurant} = await manageAfter({courses: [DAHL]});
    const pasted =
        'Menu du jour\nEntrées\n- Radis\n- Œuf mayo\nPlats :\n- dahl de lentilles\n- Entrecôte (+4€)\nDessert : flan\nMenu 18€';
    await tap(POST);
    await type('Main 1', 'dahl');
    await see('Dahl de lentilles');
    await type('Main 1', 'Aligot');
    await type('Starter 1', pasted);
    await see(/^5 dishes pasted.*Left out: Menu du jour/s);
    await tap('Undo');
    await expectTyped('Starter 1', '');
    await expectTyped('Menu price (€)', '14.50');
    await type('Starter 1', 'x\n'.repeat(5000));
    await see(/too long for a menu/);

    await type('Starter 1', pasted);
    await tap('Remove: Starter 2');
    await see('Œuf mayo removed.');
    await tap('Undo');
    await tap('Diets and supplement: Starter 1');
    await tap('Desserts');
    await tap('Publish');
    await see('Published');
    expect(await menuOn(manager, restaurant, TOMORROW)).toMatchObject({
        price: 18,
        courses: [
            {type: 'starter', name: 'Œuf mayo'},
            {type: 'main', name: 'Aligot'},
            DAHL,
            {name: 'Entrecôte', supplement: 4},
            {type: 'dessert', name: 'Radis'},
            {type: 'dessert', name: 'Flan'},
        ],
    });
});

test('a past dish is suggested with its marks, offline too, under the last prices', async () => {
    const {manager, restaurant} = await manageAfter({courses: [DAHL, STEAK], ...PRICES});
    await tap(POST);
    await see('The prices are those of Tuesday 9 March.');
    await type('Main 1', 'lent');
    await see('Vegetarian · Vegan · No gluten');
    await network.goOffline();
    await tap(/^Dahl de lentilles/);
    await tap('Add a main course');
    await type('Main 2', 'entreco');
    await tap(/^Entrecôte/);
    await network.goOnline();
    await tap('Publish');
    await see('Published');
    expect(await menuOn(manager, restaurant, TOMORROW)).toMatchObject({courses: [DAHL, STEAK], ...PRICES});
});

test('a retyped dish loses its tags and marks, says so, and can have them back', async () => {
    const {manager, restaurant} = await manageAfter({courses: [DAHL, STEAK]});
    await tap(POST);
    await tap('Copy yesterday');
    await expectTyped('Main 2', 'Entrecôte');
    await type('Main 2', 'Entrecôte frites');
    await tap('Put back');
    await type('Main 1', 'Blanquette de veau');
    await see('Cleared with the new name: Vegetarian · Vegan · No gluten');
    await tap('Publish');
    await see('Published');
    expect((await menuOn(manager, restaurant, TOMORROW)).courses).toEqual([
        {type: 'main', name: 'Blanquette de veau', dishTags: []},
        {...STEAK, name: 'Entrecôte frites'},
    ]);
});

test('marks, a supplement and the smaller prices are typed, and what clashes gives way', async () => {
    const {manager, restaurant} = await manage(server);
    await tap(POST);
    await type('Main 1', 'Truite');
    await tap('Diets and supplement: Main 1');
    for (const chip of ['Vegan', 'No nuts', 'Fish']) {
        await tap(chip);
    }
    await type('Supplement: Main 1', '2,5');
    await type('Menu price (€)', '17');
    await type('Formula price (€, optional)', '14');
    await tap('Main and dessert');
    await type('Main course alone (€, optional)', '11,50');
    await tap('Publish');
    await see('At least one main course must come without a supplement.');
    await tap('Add a main course');
    await type('Main 2', 'Aligot');
    await tap('Publish');
    await see('Published');
    expect(await menuOn(manager, restaurant)).toMatchObject({
        ...PRICES,
        courses: [{dishTags: ['fish'], diets: ['noNuts'], supplement: 2.5}, {name: 'Aligot'}],
    });
});

test('closed, drafted and published days show, and publishing a later day offers the next open one', async () => {
    const {manager} = await manage(server, (owner, place) =>
        owner.publish(place, {date: '2027-03-13', status: 'draft'}),
    );
    await tap(/^Edit Le Bouchon/);
    for (const chip of ['Wednesday', 'Friday', 'Saturday', 'Takeaway']) {
        await tap(chip);
    }
    await tap('Closed until (optional)');
    await act(async () =>
        fireEvent(visible().getByTestId('picker'), 'valueChange', {}, new Date(`${TOMORROW}T12:00:00Z`)),
    );
    await tap('Save');
    await see('Closed today');
    expect(await owned(manager)).toMatchObject([{lunchDays: [3, 5, 6], closedUntil: TOMORROW, services: ['takeaway']}]);

    await tap('Tomorrow: Closed');
    await see(/^The restaurant is closed that day/);
    await type('Main 1', 'Aligot');
    await type('Menu price (€)', '15');
    await tap('Publish');
    await see('Next: Friday 12 March');
    await tap('Post it');
    await waitFor(() => visible().getByRole('radio', {name: 'Fri 12 Mar', checked: true}));
    await expectTyped('Menu price (€)', '15.00');
    await goBack();
    for (const name of ['Tomorrow: Published', 'Thu 11 Mar: Closed', 'Fri 12 Mar', 'Sat 13 Mar: Draft']) {
        visible().getByRole('button', {name});
    }
});
