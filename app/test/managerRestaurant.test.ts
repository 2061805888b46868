import {
    CENTRE,
    geolocation,
    imagePicker,
    network,
    newManager,
    northOf,
    pick,
    see,
    seeNo,
    serverForFile,
    signInOnScreen,
    startApp,
    tap,
    type,
    unreachable,
    visible,
} from './support';
import {expectTyped, openDashboard, owned, PHOTOS} from './support/manager';
import {cardOf, expectListed, newDistrict} from './support/nearby';

const server = serverForFile();

const NOT_A_PHOTO = __filename;

async function describeRestaurant(name: string, {lat, lon}) {
    await type('Name', name);
    await type('Address', '12 rue Terme, 69001 Lyon');
    await type('Or paste coordinates', `${lat.toFixed(6)}, ${lon.toFixed(6)}`);
}

async function startCreating() {
    const district = await newDistrict(server);
    await startApp(server, {as: district.manager});
    await openDashboard();
    await tap('Create a restaurant');
    return district;
}

test('acceptance check 1: a published menu appears nearby, with its main course and price', async () => {
    const {centre, visit} = await newDistrict(server);
    await startApp(server);
    await signInOnScreen(server, 'alain@example.com');
    await type('Your name', 'Alain');
    await tap('I also run a restaurant');
    await tap('Continue');
    await openDashboard();
    await see('Create your first restaurant');
    await tap('Create a restaurant');
    await describeRestaurant('Le Bouchon des Canuts', northOf(centre, 500));
    await tap('Create restaurant');
    await tap(/^Post today's menu/);
    await type('Main 1', 'Quenelle sauce Nantua');
    await type('Menu price (€)', '14,50');
    await tap('Publish');
    await see('Published');

    await visit();
    await expectListed('Le Bouchon des Canuts');
    for (const text of [/^Quenelle sauce Nantua/, '€14.50', /500\sm/]) {
        expect(cardOf('Le Bouchon des Canuts').getAllByText(text)).not.toHaveLength(0);
    }
});

test('a town is no position, errors keep what was typed, and the draft is back after a restart', async () => {
    const {manager} = await startCreating();
    await type('Name', 'Chez Paulette');
    await type('Address', 'Villeurbanne');
    await see(/^This address is not in our data/);
    await seeNo(/^Villeurbanne/);
    await type('Phone (optional)', '04 65');
    await pick('Lunch ends', '11:00');
    await tap('Create restaurant');
    await see(/^Pick a suggested address/);
    await see(/^Enter a phone number/);
    await type('Or paste coordinates', 'https://maps.app.goo.gl/Ab1');
    await see(/^No coordinates found/);

    await startApp(server);
    await openDashboard();
    await tap('Create a restaurant');
    await expectTyped('Name', 'Chez Paulette');
    geolocation.position.accuracy = 101;
    await tap('I am at the restaurant');
    await see(/^Your position is only good to 101\sm/);
    geolocation.position.accuracy = 100;
    await tap('I am at the restaurant');
    await see('Placed at 45.76750, 4.83350');
    await type('Address', '3 rue Racine, Villeurbanne');
    await type('Phone (optional)', '04.65.71.12.34');
    await tap('Create restaurant');
    await see('Lunch must end after it starts.');
    await pick('Lunch ends', '14:30');
    await tap('Italian');
    await tap('Terrace');
    await tap('€\u2060€\u2060€');
    await tap('Create restaurant');

    await see('Not posted');
    expect(await owned(manager)).toMatchObject([
        {
            ...CENTRE,
            phone: '+33465711234',
            cuisines: ['italian'],
            atmospheres: ['terrace'],
            priceBand: 3,
            lunchClose: '14:30',
        },
    ]);
    await tap('Edit Chez Paulette');
    await type('Address', '5 rue Racine, Villeurbanne');
    await seeNo(/^Placed at/);
    await tap('Keep its current position');
    await tap('Save');
    await see('5 rue Racine, Villeurbanne');
    await tap('Edit Chez Paulette');
    await tap('See its page');
    await seeNo('See its page');
    await see('5 rue Racine, Villeurbanne');
});

test('a failed upload loses no photo and creates no second restaurant', async () => {
    const {manager, centre} = await startCreating();
    await describeRestaurant('La Mère Jean', centre);
    imagePicker.files = [...PHOTOS.slice(0, 2), NOT_A_PHOTO, ...PHOTOS.slice(2), PHOTOS[0]];
    await tap('Add photos');
    await see(/at most 6 photos/);
    let uploads = 0;
    network.intercept = request => request.endsWith('/photos') && ++uploads === 2 && unreachable();
    await tap('Create restaurant');
    await see('Close this restaurant');
    await see(/^The restaurant is saved, but a photo was not sent: The server is not answering/);
    expect(visible().getAllByText('Not sent')).toHaveLength(2);

    await tap('Save');
    await see(/This is not a photo that can be read/);
    await tap('Remove photo 6');
    await tap('Remove photo 1');
    await tap('Save');
    await see('Not posted');
    expect((await owned(manager)).map(restaurant => restaurant.photoUrls.length)).toEqual([4]);
});

test("somebody else's twin is not created, and can be claimed", async () => {
    const {manager, centre} = await startCreating();
    await (await newManager(server)).createRestaurant({name: 'Café des Fédérations', ...northOf(centre, 60)});
    await describeRestaurant('cafe des federations', centre);
    await tap('Create restaurant');
    await tap('Cancel');
    expect(await owned(manager)).toEqual([]);
    await tap('Create restaurant');
    await see('Café des Fédérations is already listed here');
    await seeNo('Go ahead anyway');
    await tap('This is my restaurant');
    await seeNo('Create restaurant');
    await see(/Café des Fédérations/);
    expect(await owned(manager)).toEqual([]);
});

test('a creation whose answer was lost is not made twice', async () => {
    const {manager, centre} = await startCreating();
    await describeRestaurant('Le Garet', centre);
    network.loseAnswerTo = 'POST /restaurants';
    await tap('Create restaurant');
    await tap('Try again');
    await tap('Update that one');
    await see('Not posted');
    expect(await owned(manager)).toHaveLength(1);
});
