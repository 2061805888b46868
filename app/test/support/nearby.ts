// Nearby as a user meets it. Each test gets a district of its own, so that one server does for a whole file.
import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {CENTRE, newDiner, newManager, northOf, type Backend} from '../../../server/test/support/cast';
import {startApp} from './app';
import {rememberCentre} from './centre';
import {appState} from './device/appState';
import {visible} from './user';

let districts = 0;

export async function newDistrict(server: Backend) {
    const centre = northOf(CENTRE, 25_000 * ++districts);
    const [manager, diner] = await Promise.all([newManager(server), newDiner(server)]);
    return {
        centre,
        manager,
        diner,
        /** A restaurant that many metres from the centre, with today's menu. */
        open: (name: string, metres: number, restaurant = {}, menu = {}) =>
            manager.openWithMenu({name, ...northOf(centre, metres), ...restaurant}, menu),
        async visit(member = diner, place = {}) {
            await rememberCentre(member, {...centre, ...place});
            await startApp(server, {as: member});
        },
    };
}

const cards = () => visible().queryAllByTestId('menu-card');

/** Queries on the card that shows this text. */
export function cardOf(text: string) {
    const card = cards().find(each => within(each).queryByText(text));
    if (!card) {
        throw new Error(`No card shows ${text}`);
    }
    return within(card);
}

/** Waits for a text on a card of the list. The "New for you" strip may show the same. */
export const seeOnCard = (text: string) => waitFor(() => cardOf(text));

/** The restaurants in the list, in sight or not. Undefined while it loads. */
export const listed = (): string[] =>
    visible()
        .UNSAFE_getByProps({testID: 'nearby-list'})
        .props.items?.map(item => item.restaurant.name);

/** Waits for the list to hold exactly these restaurants, in this order, with the first of them on screen. */
export const expectListed = (...names: string[]) =>
    waitFor(() => {
        expect(listed()).toEqual(names);
        expect(cards().length > 0).toBe(names.length > 0);
        names.slice(0, 5).forEach(name => expect(visible().getByLabelText(`Favourite: ${name}`)).toBeTruthy());
    });

/** Every card measures 100 here, in a window of 900. */
export function scrollToCard(index: number) {
    const nativeEvent = {
        contentOffset: {x: 0, y: index * 100},
        contentSize: {width: 400, height: listed().length * 100},
        layoutMeasurement: {width: 400, height: 900},
    };
    return act(async () => fireEvent.scroll(visible().getByTestId('nearby-list'), {nativeEvent}));
}

export const pullToRefresh = () =>
    act(() => visible().getByTestId('nearby-list').props.refreshControl.props.onRefresh());

export async function leaveAndReturn() {
    await appState.toBackground();
    await appState.toForeground();
}

/** Holds the requests that pass through `wait` until `open` is called. */
export function gate() {
    let open!: () => void;
    const wait = new Promise<void>(resolve => (open = resolve));
    return {wait, open};
}
