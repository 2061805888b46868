import {network, northOf, openTab, see, seeNo, serverForFile, tap, type, visible} from './support';
import {cardOf, expectListed, gate, leaveAndReturn, newDistrict, seeOnCard} from './support/nearby';

const server = serverForFile();
const WISH = 'Wish of the day';
const serving = (name: string) => ({courses: [{type: 'main', name}]});

test('results come as one types, and a slow answer never replaces a newer one', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Da Nonna', 100, {}, serving('Lasagne'));
    await open('Le Souk', 200, {}, serving('Couscous royal'));
    await visit();
    await tap(WISH);
    const [asked, answer] = [gate(), gate()];
    network.intercept = (_request, url) => {
        if (String(url).includes('lasagnes')) {
            asked.open();
            return answer.wait;
        }
    };
    await type(WISH, 'lasagnes');
    await asked.wait;
    await type(WISH, 'cous');
    await see('Le Souk');
    answer.open();
    await seeNo('Da Nonna');
    await type(WISH, '???');
    await see('No menu has “???”.');
    await type(WISH, 'lasagnes');
    await tap('Da Nonna');
    await see(/12 rue Terme/);
});

test('a corrected slip is said in the search, the list, Menu match and offline, and outlasts an edit', async () => {
    const {open, visit, manager} = await newDistrict(server);
    const {restaurant} = await open('Le Souk', 200, {}, serving('Couscous royal'));
    await open('Chez Paul', 300);
    const notice = 'No menu has “couscouss”. Showing “couscous”.';
    await visit();
    await tap(WISH);
    await type(WISH, 'couscouss');
    await see(notice);
    await tap('Show 1 menu');
    await expectListed('Le Souk');
    await see(notice);
    expect(cardOf('Le Souk').getByTestId('mark')).toHaveTextContent('Couscous');
    await openTab('match');
    await see(notice);

    // Menu match hears of the edit, and the list checks the changed card again with no answer of its own.
    await manager.publish(restaurant, {...serving('Couscous royal'), price: 11});
    await leaveAndReturn();
    await see('€11.00');
    await network.goOffline();
    await openTab('nearby');
    await seeOnCard('€11.00');

    await tap(WISH);
    await type(WISH, 'bourgignon');
    await see('No menu has “bourgignon”. Showing “bourguignon”.');
    await see('Only the menus saved on this device are searched.');
    await tap('Show 1 menu');
    await expectListed('Chez Paul');
});

test('a name finds a restaurant that has no menu, or that the radius and the filters leave out', async () => {
    const {open, visit, manager, centre} = await newDistrict(server);
    await manager.createRestaurant({name: 'Le Discret', ...northOf(centre, 200)});
    await open('Le Lointain', 4000, {}, {price: 25});
    await open('Chez Paul', 300, {}, {price: 12});
    await visit();
    await tap('Up to €15');
    await tap(WISH);
    await type(WISH, 'discret');
    await see('Le Discret');
    await see('Menu not posted yet');
    await type(WISH, 'lointain');
    await see('Further away, or outside your filters');
    await see('Le Lointain');
    expect(visible().queryByText(/^Show \d/)).toBeNull();
});

test('a wish that a wider radius answers offers it, and can be cleared', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Chez Paul', 300);
    await open('Le Souk', 2500, {}, serving('Couscous'));
    await visit();
    await tap(WISH);
    await type(WISH, 'couscous');
    await tap(/^Widen to 3\skm: 1 menu/);
    await tap('Show 1 menu');
    await expectListed('Le Souk');
    await tap(WISH);
    await tap('Clear');
    await tap('Apply');
    await expectListed('Chez Paul', 'Le Souk');
});
