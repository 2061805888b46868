import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
    CENTRE,
    goBack,
    imagePicker,
    network,
    see,
    seeNo,
    serverForFile,
    START,
    startApp,
    storage,
    tap,
    TOMORROW,
    type,
    visible,
} from './support';
import {expectTyped, manage, menuOn, openDashboard, owned, PHOTOS} from './support/manager';

const server = serverForFile();
beforeEach(() => server.setTime(START));

const EDIT = /^Edit Le Bouchon/;
const photoCount = () => visible().queryAllByLabelText(/^Photo \d/).length;

async function restart() {
    await startApp(server);
    await openDashboard();
}

describe('a restaurant', () => {
    test('an old draft follows, and does not write back, what another device has changed since', async () => {
        const {manager, restaurant} = await manage(server);
        await tap(EDIT);
        await tap('Italian');
        await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {phone: '04 65 71 00 01'});
        await restart();
        await tap(EDIT);
        await expectTyped('Phone (optional)', '04 65 71 00 01');
        await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {phone: '04 65 71 00 02', lat: 45.77, lon: 4.83});
        await tap('Save');
        await see('Restaurant saved.');
        expect(await owned(manager)).toMatchObject([
            {phone: '+33465710002', lat: 45.77, cuisines: ['french', 'italian']},
        ]);
    });

    test('"Update that one" changes what was typed, and nothing else', async () => {
        const {manager, restaurant} = await manage(server);
        await tap('Add');
        await type('Name', restaurant.name);
        await type('Address', '14 rue Terme, 69001 Lyon');
        await type('Or paste coordinates', `${restaurant.lat.toFixed(6)}, 4.8335`);
        await tap('Create restaurant');
        await tap('Update that one');
        await see('14 rue Terme, 69001 Lyon');
        expect(await owned(manager)).toMatchObject([
            {phone: restaurant.phone, cuisines: ['french'], atmospheres: ['cosy'], avgLunchMinutes: 30},
        ]);
    });

    test('picked photos are back after a restart, and one that the device has dropped is reported', async () => {
        const {manager} = await manage(server);
        await tap(EDIT);
        imagePicker.files = PHOTOS.slice(0, 2);
        await tap('Add photos');
        await see('To send');
        await restart();
        await tap(EDIT);
        await waitFor(() => expect(photoCount()).toBe(2));
        await act(async () => fireEvent(visible().getByLabelText('Photo 1'), 'error'));
        await see(/^A photo that you picked can no longer be opened/);
        await tap('Save');
        await see('Restaurant saved.');
        expect((await owned(manager))[0].photoUrls).toHaveLength(1);
    });

    test('Discard takes the picked photos and the errors with it', async () => {
        await manage(server);
        await tap('Add');
        await type('Name', 'X');
        imagePicker.files = PHOTOS.slice(0, 1);
        await tap('Add photos');
        await goBack();
        await tap('Add');
        await tap('Create restaurant');
        await see('Use at least 2 characters.');
        await tap('Discard');
        await tap('Discard');
        await waitFor(() => expect(photoCount()).toBe(0));
        await seeNo('Use at least 2 characters.');
    });

    test('a photo is removed at Save, and not before', async () => {
        const {manager} = await manage(server);
        await tap(EDIT);
        imagePicker.files = PHOTOS.slice(0, 2);
        await tap('Add photos');
        await tap('Save');
        await tap(EDIT);
        await tap('Remove photo 1');
        await tap('Remove photo 2');
        await tap('Keep photo 2');
        await see('To remove');
        const [{photoUrls}] = await owned(manager);
        expect(photoUrls).toHaveLength(2);
        await tap('Save');
        await see('Not posted');
        expect((await owned(manager))[0].photoUrls).toEqual(photoUrls.slice(1));
    });

    test('a filled address loses its error, and a position outside France is questioned', async () => {
        const {manager} = await manage(server);
        await tap('Add');
        await tap('Create restaurant');
        await see('This is required.');
        await type('Address', '12 rue Terme, 69001 Lyon');
        await seeNo('This is required.');
        await type('Name', 'Chez Lucie');
        await type('Or paste coordinates', '45.7675, -4.8335');
        await tap('Create restaurant');
        await see('This position is outside France');
        await tap('Correct it');
        expect(await owned(manager)).toHaveLength(1);
        await type('Or paste coordinates', '45.7675, 4.8335');
        await tap('Create restaurant');
        await see('Chez Lucie');
        expect((await owned(manager))[0]).toMatchObject(CENTRE);
    });
});

describe('a menu', () => {
    test('is not moved over that of another day without a word, and is marked while it is unsent', async () => {
        const {manager, restaurant} = await manage(server, (owner, place) => owner.publish(place, {date: TOMORROW}));
        await tap(/^Post today's menu/);
        await type('Main 1', 'Quenelle de brochet');
        await tap(/^Tomorrow/);
        await see('Wednesday 10 March already has a menu.');
        await tap('Keep it for Tuesday 9 March');
        await expectTyped('Main 1', 'Bœuf bourguignon');
        await type('Main 1', 'Tablier de sapeur');
        visible().getByRole('radio', {name: 'Today: Not sent'});
        await goBack();
        await tap('Tomorrow: Not sent');
        await expectTyped('Main 1', 'Tablier de sapeur');
        expect((await menuOn(manager, restaurant, TOMORROW)).courses[1].name).toBe('Bœuf bourguignon');
    });

    test('opens on a published day, and is copied from the one before, offline after a restart', async () => {
        await manage(server, (owner, place) => owner.publish(place, {date: TOMORROW, price: 17.25}));
        await waitFor(async () => expect(await storage.dump()).toContain('17.25'));
        await network.goOffline();
        await restart();
        await tap(/^Post today's menu/);
        await tap(/^Tomorrow/);
        await expectTyped('Main 1', 'Bœuf bourguignon');
        await tap(/^Thu 11 Mar/);
        await tap('Copy yesterday');
        await see('Copied from Wednesday 10 March.');
        await expectTyped('Menu price (€)', '17.25');
    });

    test.each([
        ['0', '', 'The menu is at €0.00.'],
        ['14', '41', 'The formula (€41.00) costs more than the menu (€14.00).'],
    ])('at "%s" with a formula at "%s" is questioned', async (price, formulaPrice, doubt) => {
        const {manager, restaurant} = await manage(server);
        await tap(/^Post today's menu/);
        await type('Main 1', 'Andouillette');
        await type('Menu price (€)', price);
        await type('Formula price (€, optional)', formulaPrice);
        await tap('Publish');
        await see(doubt);
        await tap('Correct it');
        expect(await menuOn(manager, restaurant)).toBeNull();
        await tap('Publish');
        await tap('Publish anyway');
        await see('Published');
    });
});
