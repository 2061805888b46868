import {waitFor} from '@testing-library/react-native';
import {join} from 'node:path';
import {newManager, TODAY, type Backend} from '../../../server/test/support/cast';
import {startApp} from './app';
import {openTab, tap, visible} from './user';

export const PHOTOS = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(density =>
    join(__dirname, `../../android/app/src/main/res/mipmap-${density}/ic_launcher.png`),
);

export async function openDashboard() {
    await openTab('profile');
    await tap(/^My restaurants/);
}

/** Starts on the dashboard of a new manager with one restaurant. */
export async function manage(server: Backend, prepare = async (_manager, _restaurant): Promise<unknown> => undefined) {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant({name: `Le Bouchon ${manager.user.id.slice(0, 8)}`});
    await prepare(manager, restaurant);
    await startApp(server, {as: manager});
    await openDashboard();
    return {manager, restaurant};
}

export const owned = async manager => (await manager.ok('GET', '/me/restaurants')).items.map(item => item.restaurant);

export const menuOn = async (manager, restaurant, date = TODAY) =>
    (await manager.ok('GET', `/restaurants/${restaurant.id}/menus/${date}`)).menu;

export const expectTyped = (label: string, text: string) =>
    waitFor(() => expect(visible().getByLabelText(label).props.value).toBe(text));
