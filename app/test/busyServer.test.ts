import {appModule, network, newDiner, newManager, serverForFile, startApp} from './support';

const server = serverForFile();

/** The server turns away so many of the diner's writes, as server/test/writeGroups.test.ts shows it doing. */
async function busyFor(refusals) {
    const {id} = await (await newManager(server)).createRestaurant();
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    const firstRefusal = new Promise(refused => {
        network.intercept = request => {
            if (request.startsWith('PUT /favourites') && refusals-- > 0) {
                setTimeout(refused, 300);
                const body = {code: 'busy', message: 'The service is very busy'};
                return Response.json(body, {status: 503, headers: {'retry-after': '1'}});
            }
        };
    });
    return {
        id,
        firstRefusal,
        send: method =>
            appModule('services/api').api(`${method} /favourites/:restaurantId`, {params: {restaurantId: id}}),
        sent: () => network.requests.filter(each => each.endsWith(`/favourites/${id}`)).map(each => each.split(' ')[0]),
        favourites: async () => (await diner.ok('GET', '/me/favourite-ids')).items,
    };
}

test('a write that a busy server turned away is sent again by itself', async () => {
    const {id, send, sent, favourites} = await busyFor(1);

    await send('PUT');

    expect([sent(), await favourites()]).toEqual([['PUT', 'PUT'], [id]]);
});

test('what undoes it does not overtake it', async () => {
    const {send, sent, favourites, firstRefusal} = await busyFor(1);

    await Promise.all([send('PUT'), firstRefusal.then(() => send('DELETE'))]);

    expect([sent(), await favourites()]).toEqual([['PUT', 'PUT', 'DELETE'], []]);
});

test("after four tries, it fails with the server's words", async () => {
    const {send, sent} = await busyFor(Infinity);

    await expect(send('PUT')).rejects.toThrow('very busy');

    expect(sent()).toHaveLength(4);
});
