import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
    goBack,
    network,
    northOf,
    openTab,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    unreachable,
    visible,
} from './support';
import {leaveAndReturn, newDistrict} from './support/nearby';
import {expectSuggested, suggested, suggestion} from './support/suggestions';

const server = serverForFile();
const QUESTION = 'What do you like to eat?';

const serving = (name: string) => ({courses: [{type: 'main', name, dishTags: ['meat']}]});

test('the cuisines chosen on the first card count at once, and Profile changes them', async () => {
    const {diner, open, visit} = await newDistrict(server);
    for (const cuisine of ['french', 'thai', 'greek']) {
        await open(`The ${cuisine} one`, 300, {cuisines: [cuisine]});
    }
    await visit();
    await see(QUESTION);
    await tap('Choose');
    await tap('Thai');
    network.intercept = request => request === 'PUT /me/tastes' && unreachable();
    await tap('Save');
    await see('The server is not answering.');
    network.intercept = () => undefined;
    await tap('Save');
    await waitFor(() => expect(suggested()[0]).toBe('The thai one'));
    await seeNo(QUESTION);

    await openTab('profile');
    await see('Thai');
    await tap(/Cuisines you like/);
    await tap('Greek');
    await tap('Thai');
    await tap('Save');
    await see('Sign out');
    await openTab('nearby');
    await waitFor(() => expect(suggested()[0]).toBe('The greek one'));
    expect(await diner.ok('GET', '/me/tastes')).toEqual({cuisines: ['greek']});
});

test('a skipped question does not come back', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Near', 300);
    await visit();
    await tap('Skip');
    await seeNo(QUESTION);

    await startApp(server);
    await expectSuggested(['Near']);
    expect(visible().queryByText(QUESTION)).toBeNull();
});

test('with no menu around, the strip says so and leads to the places, until one posts', async () => {
    const {centre, manager, visit} = await newDistrict(server);
    const add = (name, metres) => manager.createRestaurant({name, ...northOf(centre, metres)});
    const [, late] = [await add('Silent', 100), await add('Late', 1900)];
    await visit();
    await see('No new place has posted a menu today');
    expect(suggested()).toEqual([]);

    await tap('Browse 2 places');
    await see('No menu posted');
    expect(suggested().sort()).toEqual(['Late', 'Silent']);
    expect(visible().queryByText(/discovered 0 of/)).toBeNull();

    await goBack();
    await manager.publish(late);
    await leaveAndReturn();
    await expectSuggested(['Late', 'Silent']);
});

test('a card names the dish that is like a liked one, and the price that meets the budget', async () => {
    const {diner, open, visit} = await newDistrict(server);
    const {menu} = await open('Le Fès', 4000, {}, serving('Couscous maison'));
    const courses = [...serving('Tajine').courses, ...serving('Couscous royal').courses];
    await open('Atlas', 300, {}, {courses, price: 19, formulaPrice: 14, mainPrice: null});
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    await visit();
    await see('Like the one you liked at Le Fès');
    expect(suggestion('Atlas').getByText(/^Couscous royal/)).toBeTruthy();

    await tap('See all');
    await see('Couscous royal, like a dish you liked at Le Fès');
    await tap('Up to €15');
    await see('From €14.00');
});

test('See all keeps what was opened, latest first, and gathers places for a vote', async () => {
    const {open, visit} = await newDistrict(server);
    await Promise.all(['One', 'Two', 'Three'].map(name => open(name, 300)));
    await visit();
    await tap('See all');
    await tap('Discovered');
    await see('Nothing discovered here yet');
    await tap('To discover');
    for (const [index, name] of ['One', 'Two'].entries()) {
        await act(async () => fireEvent.press(suggestion(name).getByText(name)));
        await see('Request booking');
        await goBack();
        await see(`You've discovered ${index + 1} of 3 places within 2 km`);
    }
    await tap(/vote.*Three|Three.*vote/);

    await tap('Discovered');
    const listed = () =>
        visible()
            .queryAllByText(/^(One|Two)$/)
            .map(text => text.props.children);
    await waitFor(() => expect(listed()).toEqual(['Two', 'One']));
    await tap(/vote.*One|One.*vote/);
    await see('Three, One');
});
