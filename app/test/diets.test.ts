import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {goBack, see, seeNo, serverForFile, START, startApp, tap, TOMORROW, visible} from './support';
import {cardOf, expectListed, newDistrict} from './support/nearby';

const server = serverForFile();
afterEach(() => server.setTime(START));

const main = (name: string, ...diets: string[]) => ({type: 'main', name, diets});
const turnOn = (label: string) => act(async () => fireEvent(visible().getByLabelText(label), 'valueChange', true));
const leadingPrice = (name: string) => cardOf(name).getByTestId('leading-price');

test('the Vegetarian chip means a main course, a vegan one included', async () => {
    const {open, visit} = await newDistrict(server);
    const dessert = {type: 'dessert', name: 'Salade de fruits', dishTags: ['vegetarian']};
    await open('Le Gril', 300, {}, {courses: [main('Entrecôte'), dessert]});
    await open('Le Potager', 400, {}, {courses: [main('Dahl', 'vegan', 'noGluten', 'noMilk', 'noNuts')]});
    await visit();
    await tap('Vegetarian');
    await expectListed('Le Potager');
    cardOf('Le Potager').getByText(/Vegan · No gluten, milk or nuts/);
    await tap('Filters, 1 set');
    expect((await visible().findByLabelText('In a main course')).props.value).toBe(true);
});

test('the budget chip finds formulas and mains, and a card leads with the fullest meal that fits', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Formula', 100, {}, {price: 19, formulaPrice: 15, formulaKind: 'mainDessert', mainPrice: 11});
    await open('Main', 200, {}, {price: 24, formulaPrice: 19, mainPrice: 14});
    await open('Dish', 300, {}, {price: 12, courses: [main('Pho'), {...main('Bo bun'), supplement: 2}]});
    await open('Dear', 400, {}, {price: 30, mainPrice: 15.01});
    await visit();
    await expectListed('Formula', 'Main', 'Dish', 'Dear');
    expect(leadingPrice('Formula')).toHaveTextContent('€19.00Full menu');
    expect(leadingPrice('Dish')).toHaveTextContent('€12.00Main alone');
    cardOf('Dish').getByText('+€2.00');

    await tap('Up to €15');
    await expectListed('Formula', 'Main', 'Dish');
    expect(leadingPrice('Formula')).toHaveTextContent('€15.00Main + dessert');
    expect(leadingPrice('Main')).toHaveTextContent('€14.00Main alone');
    cardOf('Main').getByText('Full menu €24.00');

    await tap('Sort: Nearest first');
    await tap('Cheapest first');
    await expectListed('Formula', 'Dish', 'Main');
    expect(leadingPrice('Formula')).toHaveTextContent('€11.00Main alone');
});

test('diets and services narrow one another, and each count is what a tap gives', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Both', 100, {services: ['takeaway']}, {courses: [main('Dahl', 'vegan', 'noGluten')]});
    await open(
        'Each',
        200,
        {services: ['takeaway', 'mealVouchers']},
        {courses: [main('Seitan', 'vegan'), main('Dorade', 'noGluten')]},
    );
    await open('One', 300, {services: ['mealVouchers']}, {courses: [main('Risotto', 'noGluten')]});
    await visit();
    await expectListed('Both', 'Each', 'One');
    await tap('Filters');
    await visible().findByLabelText('No gluten: 3 menus');
    await tap('Vegan: 2 menus');
    await tap('No gluten: 1 menu');
    await see('Show 1 menu');
    await see('Each diet may have its own main: 2 menus');
    await turnOn('A dish for each of us');
    await tap('Meal vouchers: 1 menu');
    await tap('Takeaway: 1 menu');
    await tap('Show 1 menu');
    await expectListed('Each');
});

test('beside a diet, the vegetarian chip asks for one main course that suits both', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Both', 100, {}, {courses: [main('Dahl', 'vegan', 'noGluten')]});
    await open('Each', 200, {}, {courses: [main('Seitan', 'vegan'), main('Dorade', 'noGluten')]});
    await visit();
    await expectListed('Both', 'Each');
    await tap('Filters');
    await tap('No gluten: 2 menus');
    await tap('Show 2 menus');
    await tap('No meat or fish');
    await expectListed('Both');
});

test('a diet outlasts Reset and the night, stays in sight, and is blamed for an empty list', async () => {
    const {open, visit, manager} = await newDistrict(server);
    await open('Le Potager', 100, {}, {courses: [main('Dahl', 'noGluten')]});
    const {restaurant} = await open('Chez Paul', 200);
    await manager.publish(restaurant, {date: TOMORROW});
    await visit();
    await expectListed('Le Potager', 'Chez Paul');
    await tap('Filters');
    await tap('No gluten: 1 menu');
    await tap('€10: 0 menus');
    await tap('Reset');
    await goBack();
    await expectListed('Le Potager');

    await server.setTime('2027-03-10T09:00:00Z');
    await startApp(server);
    await see('No menu matches your filters');
    visible().getByLabelText('Remove No gluten');
    await tap('Whatever the diet: 1 menu');
    await expectListed('Chez Paul');
});

test('Filters folds what gives nothing, and never what is chosen', async () => {
    const {open, visit} = await newDistrict(server);
    await open('El Sol', 100, {cuisines: ['mexican']});
    await visit();
    await expectListed('El Sol');
    await tap('Filters');
    await see('Mexican');
    await seeNo('Thai');
    await tap('24 more, Cuisine');
    await tap('Thai: 0 menus');
    await tap('Fewer, Cuisine');
    await seeNo('Korean');
    await waitFor(() => visible().getByRole('checkbox', {name: /^Thai/, checked: true}));
});
