import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {
    CENTRE,
    config,
    goBack,
    network,
    newDiner,
    newManager,
    northOf,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    unreachable,
    visible,
} from './support';
import {rememberCentre} from './support/centre';
import {startOnDetail} from './support/detail';

const server = serverForFile();
const FAR = northOf(CENTRE, 6000);
const toggle = 'Show the map';

beforeAll(async () => {
    const manager = await newManager(server);
    const places = [
        ['Chez Seul', 1500, 19],
        ['Chez Voisin', 600, 12],
        ['Chez Voisine', 630, 13],
        ['Halle Un', -900, 9],
        ['Halle Deux', -900, 11],
        ['Chez Loin', 6000, 22],
    ] as const;
    for (const [name, metres, price] of places) {
        await manager.openWithMenu({name, ...northOf(CENTRE, metres)}, {price});
    }
});

async function start({centre = CENTRE, platform = 'ios' as 'ios' | 'android'} = {}) {
    const diner = await newDiner(server);
    await rememberCentre(diner, centre);
    await startApp(server, {as: diner, platform});
}

const map = () => visible().getByTestId('map');
const pins = () => visible().queryAllByRole('button', {name: /^(Menu at|\d+ menus from)/});
const seePins = (...labels: string[]) =>
    waitFor(() =>
        expect(
            pins()
                .map(pin => pin.props.accessibilityLabel)
                .sort(),
        ).toEqual(labels),
    );
const dragTo = ({lat, lon}) =>
    act(async () => fireEvent(map(), 'regionChangeComplete', {...map().props.region, latitude: lat, longitude: lon}));

test('the map shows the radius and the matching menus as pins; a pin shows its card and leads to Detail', async () => {
    await start();
    await tap(toggle);
    await seePins('2 menus from €12.00', '2 menus from €9.00', 'Menu at €19.00');
    expect(visible().getAllByTestId('circle')[0].props).toMatchObject({radius: 2000, center: {latitude: CENTRE.lat}});

    await tap('Menu at €19.00');
    await see(/^19 min walk/);
    await tap('Chez Seul');
    await see(/12 rue Terme/);
    await goBack();
    await see('Chez Seul');
    await act(async () => fireEvent(map(), 'press', {nativeEvent: {action: 'marker-press'}}));
    await see('Chez Seul');
    await act(async () => fireEvent(map(), 'press', {nativeEvent: {}}));
    await seeNo('Chez Seul');

    await tap('Up to €15');
    await seePins('2 menus from €12.00', '2 menus from €9.00');
});

test('a tapped cluster lists its menus, and offers to zoom in if that splits it', async () => {
    await start();
    await tap(toggle);
    await tap('2 menus from €9.00');
    await see('2 menus here');
    await see('Halle Un');
    await see('Halle Deux');
    expect(visible().queryByLabelText('Zoom in on these menus')).toBeNull();

    await tap('2 menus from €12.00');
    await see('Chez Voisin');
    await see('Chez Voisine');
    await seeNo('Halle Un');
    await tap('Zoom in on these menus');
    await visible().findByLabelText('Menu at €12.00');
    await visible().findByLabelText('Menu at €13.00');
    await seeNo('Chez Voisin');
});

test('the map opens fitted to its results, and follows a filter', async () => {
    const metresInView = () => map().props.region.latitudeDelta * 111_195;
    await start();
    await tap(toggle);
    await waitFor(() => expect(map().props.region.latitude).toBeCloseTo(northOf(CENTRE, 300).lat, 5));
    expect(metresInView()).toBeGreaterThan(2400);
    expect(metresInView()).toBeLessThan(3500);
    await tap('Up to €15');
    await waitFor(() => expect(metresInView()).toBeLessThan(2400));
});

test('"Search here" moves the centre of the map and of the list, and leaves the view alone', async () => {
    await start();
    await tap(toggle);
    await waitFor(() => expect(pins()).toHaveLength(3));
    await seeNo('Search here');
    const {region} = map().props;
    await dragTo(FAR);
    await tap('Search here');
    await seePins('Menu at €22.00');
    await seeNo('Search here');
    expect(map().props.region).toBe(region);

    await tap('Show the list');
    await see('Map area');
    await see('Chez Loin');
});

test('an empty map offers a way out, and pins that fail to load can be tried again', async () => {
    network.intercept = request => request.endsWith('/pins') && unreachable();
    await start({centre: northOf(FAR, 2500)});
    await tap(toggle);
    await see('The pins could not be loaded.');
    network.intercept = () => undefined;
    await tap('Try again');
    await see('No daily menu posted near you today');
    await tap(/^Widen to 3\skm: 1 menu/);
    await seePins('Menu at €22.00');
});

test.each([
    ['without a key, no map is offered or mounted', '', 0],
    ['with a key, the map is offered and Detail has one', 'key', 1],
])('on Android %s', async (_, key, maps) => {
    config.GOOGLE_MAPS_API_KEY = key;
    await start({platform: 'android'});
    await see('Chez Seul');
    expect(visible().queryAllByRole('button', {name: toggle})).toHaveLength(maps);
    await tap(/^19 min walk \+/);
    await see(/12 rue Terme/);
    await waitFor(() => expect(visible().queryAllByTestId('map')).toHaveLength(maps));
});

test('offline, the saved menus have pins, which lead to their cards', async () => {
    await start();
    await see('Chez Seul');
    network.isConnected = false;
    await startApp(server);
    await tap(toggle);
    await see('No connection. Pins may be missing.');
    await tap('2 menus from €9.00');
    await see('Halle Deux');
    await tap('Menu at €19.00');
    await see('Chez Seul');
});

test('a marker keeps one native child, and on Android is made again when its layer changes', async () => {
    config.GOOGLE_MAPS_API_KEY = 'key';
    await start({platform: 'android'});
    await tap(toggle);
    const marker = () => pins().find(pin => pin.props.accessibilityLabel === 'Menu at €19.00')!;
    await waitFor(() => expect(marker().props.children.props.collapsable).toBe(false));
    const before = marker();
    await tap('Menu at €19.00');
    expect([marker().props.zIndex, marker() === before]).toEqual([3, false]);
});

test.each([
    [4200, []],
    [50, []],
    [800, ['10 min · 800 m']],
])("Detail's map, %i m from the centre, gives the real walk or none", async (metres, labels) => {
    const restaurant = await (await newManager(server)).createRestaurant(northOf(CENTRE, -metres));
    await startOnDetail(server, await newDiner(server), restaurant);
    const texts = within(map()).queryAllByText(/ min · /);
    expect(texts.map(text => text.props.children.replace(/\s/g, ' '))).toEqual(labels);
});
