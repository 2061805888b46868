import {act} from '@testing-library/react-native';
import {
    appModule,
    appState,
    network,
    newDiner,
    newManager,
    openTab,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    unreachable,
    visible,
} from './support';

const server = serverForFile();

const toasts = () =>
    visible()
        .queryAllByRole('alert')
        .map(alert => alert.props.children);
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

afterEach(() => jest.useRealTimers());

test('toasts wait their turn, and their time runs only while the app is in front', async () => {
    await startApp(server);
    await see('E-mail address');
    const {showToast} = appModule('services/toast');
    await appState.toBackground();
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date', 'performance']});
    await act(() => ['One', 'Two', 'Three', 'Four', 'Four'].forEach(message => showToast(message)));
    await wait(60_000);
    await appState.toForeground();
    expect(toasts()).toEqual(['One', 'Two', 'Three']);
    await wait(5000);
    expect(toasts()).toEqual(['Four']);
    await wait(5000);
    expect(toasts()).toEqual([]);
});

test('an error leaves the Undo of a removed like, and a removal that fails withdraws its own', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    for (const name of ['Chez Mimi', 'Chez Lulu']) {
        await diner.ok('PUT', `/menus/${(await manager.openWithMenu({name})).menu.id}/like`);
    }
    await startApp(server, {as: diner});
    await openTab('myMenus');
    await tap('Liked menus');
    await visible().findAllByRole('checkbox', {name: /^Like:/, checked: true});
    await tap(/^Like: Chez Mimi/);
    await seeNo('Chez Mimi');

    network.intercept = request => request.startsWith('DELETE') && unreachable();
    await tap(/^Like: Chez Lulu/);
    await see(/server/);
    expect(toasts()).toEqual(['No longer liked: the menu of Chez Mimi', expect.stringMatching(/server/)]);
    await tap('Undo');
    await see('Chez Mimi');
    expect((await diner.ok('GET', '/me/like-ids')).items).toHaveLength(2);
});
