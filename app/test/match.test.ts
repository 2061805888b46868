import {act} from '@testing-library/react-native';
import {
    appState,
    CENTRE,
    goBack,
    network,
    newDiner,
    newManager,
    northOf,
    openTab,
    see,
    serverForFile,
    startApp,
    tap,
    visible,
} from './support';
import {rememberCentre} from './support/centre';

const server = serverForFile();
const THREE = CENTRE;
const TEN = northOf(CENTRE, 30_000);

beforeAll(async () => {
    const manager = await newManager(server);
    for (const [centre, count] of [[THREE, 3] as const, [TEN, 10] as const]) {
        for (let number = 1; number <= count; number++) {
            const atmospheres = number === 2 ? ['terrace'] : [];
            await manager.openWithMenu({name: `Table ${number}`, atmospheres, ...northOf(centre, number * 50)});
        }
    }
});

async function openMatch(centre) {
    const diner = await newDiner(server);
    await rememberCentre(diner, centre);
    await startApp(server, {as: diner});
    await openTab('match');
}

const topName = () => visible().getByText(/^Table \d+$/).props.children;

function swipe(translationX: number) {
    const {fireGestureHandler, getByGestureTestId} = require('react-native-gesture-handler/jest-utils');
    return act(async () => fireGestureHandler(getByGestureTestId(topName()), [{translationX}, {translationX}]));
}

async function goThrough(count: number) {
    const names: string[] = [];
    for (let position = 1; position <= count; position++) {
        await see(`${position} of ${count}`);
        names.push(topName());
        await tap('Next');
    }
    await see('That was the last card');
    return names;
}

test('acceptance check 7: with 3 menus nearby, Menu match shows exactly 3 cards, none repeated', async () => {
    await openMatch(THREE);
    expect((await goThrough(3)).sort()).toEqual(['Table 1', 'Table 2', 'Table 3']);
    await see('You have seen every menu that matches nearby.');
    await tap('Shuffle');
    await see('1 of 3');
});

test('a draw has five cards, and Shuffle leaves them out of the next', async () => {
    await openMatch(TEN);
    const first = await goThrough(5);
    await see('5 more menus are waiting nearby.');
    await tap('Shuffle');
    expect(new Set([...first, ...(await goThrough(5))]).size).toBe(10);
});

test('left shows the next card, right opens Detail, and the draw is still there afterwards', async () => {
    await openMatch(TEN);
    await see('1 of 5');
    await swipe(-200);
    await see('2 of 5');
    const name = topName();
    await swipe(40);
    await see('2 of 5');
    await swipe(200);
    await see(/12 rue Terme/);
    await see(name);

    await goBack();
    await appState.toBackground();
    await appState.toForeground();
    await network.goOffline();
    await tap('Shuffle');
    await see("You're offline");
    await network.goOnline();
    await see('2 of 5');
    expect(topName()).toBe(name);
});

test('the filters apply, and show as set', async () => {
    await openMatch(TEN);
    await tap('Terrace');
    await see('1 of 1');
    expect(topName()).toBe('Table 2');
    await tap('Remove Terrace');
    await see('1 of 5');
});

test('with no menu in range, one tap widens the radius', async () => {
    await openMatch(northOf(THREE, -2500));
    await see('No menus nearby yet — widen the radius.');
    await tap(/^Widen to 3\skm: 3 menus/);
    await see('1 of 3');
});
