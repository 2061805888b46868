import {act, fireEvent} from '@testing-library/react-native';
import {goBack, network, see, seeNo, serverForFile, START, startApp, tap, TOMORROW, type, visible} from './support';
import {cardOf, expectListed, gate, newDistrict} from './support/nearby';

const server = serverForFile();
afterEach(() => server.setTime(START));

const main = (name: string, ...dishTags: string[]) => ({type: 'main', name, dishTags});
const marksOn = (name: string) =>
    cardOf(name)
        .queryAllByTestId('mark')
        .map(mark => mark.props.children.trim().replace(/\s/g, ' '));

test('acceptance check 2: Italian plus terrace lists only the Italian restaurant', async () => {
    const district = await newDistrict(server);
    await district.open('Da Nonna', 300, {cuisines: ['italian'], atmospheres: ['terrace']});
    await district.open('El Sol', 400, {cuisines: ['mexican'], atmospheres: ['afterwork']});
    await district.visit();
    await expectListed('Da Nonna', 'El Sol');

    await tap('Filters');
    await tap('Italian: 1 menu');
    await tap('Terrace: 1 menu');
    await visible().findByLabelText('Afterwork: 0 menus');
    await tap('Show 1 menu');
    await expectListed('Da Nonna');

    await tap('Remove Italian');
    await tap('Remove Terrace');
    await expectListed('Da Nonna', 'El Sol');
});

test('acceptance check 3: a maximum price of 15 keeps only the 12 € menu', async () => {
    const district = await newDistrict(server);
    await district.open('Twelve', 300, {}, {price: 12});
    await district.open('Eighteen', 400, {}, {price: 18, formulaPrice: 14});
    await district.visit();
    await tap('Filters');
    await tap('€15: 1 menu');
    await tap('Show 1 menu');
    await expectListed('Twelve');

    await tap('Filters, 1 set');
    await type('Or your own amount, in €', 'cheap');
    await see(/^Enter a price/);
    await type('Or your own amount, in €', '11,99');
    await see('Show 0 menus');
    await tap('Reset');
    await see('Show 2 menus');
    await goBack();
    await expectListed('Twelve', 'Eighteen');
});

test('acceptance check 4: 20 minutes of walk and 20 of lunch are not ready within 30', async () => {
    const district = await newDistrict(server);
    await district.open('Le Lointain', 1600, {avgLunchMinutes: 20});
    await district.visit();
    await see('20 min walk + 20 min lunch');
    await tap('Filters');
    await visible().findByLabelText('45 min: 1 menu');
    await tap('30 min: 0 menus');
    await tap('Show 0 menus');
    await see('No menu matches your filters');
    await expectListed();
    await tap('Without a time limit: 1 menu');
    await expectListed('Le Lointain');
});

test('a wish in words ignores accents and case, and the card marks what matched', async () => {
    const district = await newDistrict(server);
    await district.open('Chez Paul', 300);
    await district.open('Au Bœuf Couronné', 400, {}, {courses: [main('Riz au chorizo')]});
    await district.visit();
    const wish = async (text: string, button: string) => {
        await tap('Wish of the day');
        await type('Wish of the day', text);
        await tap(button);
    };

    await wish('creme brul', 'Show 1 menu');
    await expectListed('Chez Paul');
    expect(marksOn('Chez Paul')).toEqual(['Crème', 'brûlée']);
    await wish('BOEUF', 'Show 2 menus');
    await expectListed('Chez Paul', 'Au Bœuf Couronné');
    expect([marksOn('Chez Paul'), marksOn('Au Bœuf Couronné')]).toEqual([['Bœuf'], ['Bœuf']]);
    await wish('riz', 'Show 1 menu');
    await expectListed('Au Bœuf Couronné');
    expect(marksOn('Au Bœuf Couronné')).toEqual(['Riz']);
});

test('a vegetarian dessert is named as such, and "in a main course" leaves it out', async () => {
    const district = await newDistrict(server);
    const dessert = {type: 'dessert', name: 'Salade de fruits', dishTags: ['vegetarian']};
    await district.open('Le Gril', 300, {}, {courses: [main('Entrecôte', 'meat'), dessert]});
    await district.open('Le Potager', 400, {}, {courses: [main('Dahl', 'vegetarian'), dessert]});
    await district.visit();
    await tap('Filters');
    await tap('Vegetarian: 2 menus');
    await tap('Show 2 menus');
    await expectListed('Le Gril', 'Le Potager');
    expect([marksOn('Le Gril'), marksOn('Le Potager')]).toEqual([['Vegetarian dessert'], ['Vegetarian']]);

    await tap('Filters, 1 set');
    await see('Not only in a starter or a dessert: 1 menu');
    await act(async () => fireEvent(visible().getByLabelText('In a main course'), 'valueChange', true));
    await tap('Show 1 menu');
    await expectListed('Le Potager');
    await see('Vegetarian main');
});

test('an empty result offers counted ways out', async () => {
    const district = await newDistrict(server);
    await district.open('Dear', 300, {atmospheres: ['terrace']}, {price: 19});
    await district.open('Indoors', 400, {}, {price: 12});
    await district.open('Far', 2800, {atmospheres: ['terrace']}, {price: 12});
    await district.visit();
    await tap('Terrace');
    await tap('Up to €15');
    for (const way of [
        'Up to €20: 1 menu',
        'At any price: 1 menu',
        'Without Terrace: 1 menu',
        'Choose another place',
    ]) {
        await see(way);
    }
    await tap('Widen to 3 km: 1 menu');
    await expectListed('Far');

    await tap('Fish');
    await tap('Remove 3 km');
    await tap('Without filters: 2 menus');
    await expectListed('Dear', 'Indoors');
});

test('a search that no single change helps can widen and drop its filters at once', async () => {
    const district = await newDistrict(server);
    await district.open('Far', 4000);
    await district.visit();
    await tap('Fish');
    await tap('Widen to 5 km, without filters: 1 menu');
    await expectListed('Far');
});

test('radius, budget and the vegetarian choice outlast the day; the other wishes only a restart', async () => {
    const district = await newDistrict(server);
    const {restaurant} = await district.open('Chez Paul', 300);
    await district.manager.publish(restaurant, {date: TOMORROW});
    await district.visit();
    await tap('Wish of the day');
    await type('Wish of the day', 'boeuf');
    await tap('Show 1 menu');
    await tap('Filters, 1 set');
    await tap(/more, Cuisine$/);
    await tap(/more, Atmosphere$/);
    for (const option of [/^Vegetarian/, /^Fish/, /^€20/, /^45 min/, /^5\skm/, /^Quiet/, /^Thai/, /^Show/]) {
        await tap(option);
    }
    const chips = () =>
        visible()
            .getAllByLabelText(/^Remove/)
            .map(chip => chip.props.accessibilityLabel.replace('Remove ', '').replace(/\s/g, ' '));

    await startApp(server);
    await see('“boeuf”');
    expect(chips()).toEqual(['“boeuf”', 'Vegetarian', 'Fish', 'Up to €20', 'Within 45 min', 'Quiet', 'Thai', '5 km']);

    await server.setTime('2027-03-10T09:00:00Z');
    await startApp(server);
    await seeNo('“boeuf”');
    expect(chips()).toEqual(['Vegetarian', 'Up to €20', '5 km']);
    await expectListed('Chez Paul');
});

test('Filters gives no number until it is known', async () => {
    const {open, visit} = await newDistrict(server);
    await open('El Sol', 100, {cuisines: ['mexican']});
    await open('Chez Paul', 200);
    await visit();
    await tap('Filters');
    await see('Show 2 menus');
    const answers = gate();
    network.intercept = () => answers.wait;
    await tap('Mexican: 1 menu');
    await seeNo(/^Show \d/);
    expect(visible().queryAllByLabelText(/: \d+ menus?$/).length).toBe(0);
    answers.open();
    await see('Show 1 menu');
});

test("a wish's small words mark nothing by themselves", async () => {
    const {open, visit} = await newDistrict(server);
    const courses = ["Souris d'agneau", 'Daurade', "Dos d'églefin"].map(name => ({type: 'main', name}));
    await open('Le Duc', 100, {}, {courses});
    await visit();
    await tap('Wish of the day');
    await type('Wish of the day', "Souris d'agneau");
    await tap(/^Show/);
    await expectListed('Le Duc');
    expect(marksOn('Le Duc')).toEqual(['Souris', 'agneau']);
});
