import {beforeAll, expect, test} from 'vitest';
import {Restaurants} from '../src/restaurants/tables';
import {transferRestaurant} from '../src/workflows/transferRestaurant';
import {newDiner, newManager, signIn, TOMORROW} from './support/cast';
import {fetched} from './support/useNotifications';
import {useServer} from './support/useServer';

const server = useServer();
let moderator;

beforeAll(async () => {
    moderator = await newDiner(server, 'Maud');
    await server.makeModerator(moderator.user.authSubject);
});

const claim = (member, {id}, message = 'Je suis la gérante') =>
    member.ok('POST', `/restaurants/${id}/claim`, {message});
const decide = ({id}, action) => moderator.patch(`/claims/${id}`, {action});
const queueFor = async ({id}) => (await moderator.ok('GET', '/claims')).items.filter(item => item.restaurantId === id);

async function scene() {
    const [holder, claimant] = [await newManager(server), await newDiner(server, 'Odile')];
    return {holder, claimant, restaurant: await holder.createRestaurant()};
}

test('a claim waits beside the listed phone, once however often it is sent, and shows no e-mail address', async () => {
    const {claimant, restaurant} = await scene();
    const {id} = await claim(claimant, restaurant);
    await claim(claimant, restaurant, 'Appelez après 15 h');

    const queue = await queueFor(restaurant);

    expect(queue).toMatchObject([
        {
            id,
            status: 'pending',
            claimantName: 'Odile',
            message: 'Appelez après 15 h',
            restaurant: {phone: '+33465711234'},
        },
    ]);
    expect(JSON.stringify(queue)).not.toContain('@');
    expect((await claimant.patch(`/restaurants/${restaurant.id}`, {name: 'À moi'})).status).toBe(403);
});

test('approval makes a diner its manager, with its requests and its guessed values, and tells both sides', async () => {
    const {holder, claimant, restaurant} = await scene();
    const {id} = restaurant;
    await (
        await newDiner(server)
    ).ok('POST', '/bookings', {restaurantId: id, date: TOMORROW, time: '12:30', partySize: 2});
    await server.database.write(db => db.update(Restaurants, {id}, {defaulted: ['priceBand']}));
    const filed = await claim(claimant, restaurant);

    expect((await decide(filed, 'approve')).body).toEqual({...filed, status: 'approved'});

    expect((await claimant.ok('GET', '/me')).roles).toContain('manager');
    expect((await claimant.ok('GET', '/me/restaurants')).items).toMatchObject([
        {restaurant: {id, claimed: true, defaulted: ['priceBand']}},
    ]);
    expect(await fetched(claimant)).toMatchObject([
        {kind: 'claim', title: restaurant.name, body: expect.stringContaining('You now manage'), link: `/claim/${id}`},
        {kind: 'booking'},
    ]);
    expect((await fetched(holder)).at(-1)).toMatchObject({
        kind: 'claim',
        body: expect.stringContaining('has given'),
        link: `/r/${id}`,
    });
    expect((await holder.patch(`/restaurants/${id}`, {name: 'Encore à moi'})).status).toBe(403);
    expect(await queueFor(restaurant)).toEqual([]);
});

test('a declined claim changes nothing, is told, is decided once, and can be followed by another', async () => {
    const {holder, claimant, restaurant} = await scene();
    const filed = await claim(claimant, restaurant);
    const latest = async () => (await claimant.ok('GET', `/restaurants/${restaurant.id}/claim`)).claim;

    await decide(filed, 'decline');

    expect(await decide(filed, 'approve')).toMatchObject({status: 409, body: {code: 'claimDecided'}});
    expect([await fetched(claimant), await fetched(holder)]).toMatchObject([
        [{body: expect.stringContaining('declined')}],
        [],
    ]);
    expect((await claimant.ok('GET', '/me')).roles).toEqual(['diner']);
    expect(await latest()).toMatchObject({status: 'declined'});
    expect(await claim(claimant, restaurant)).toEqual(await latest());
});

test("a restaurant with no owner can be claimed; one's own, or one that cannot be seen, cannot", async () => {
    const {holder, claimant, restaurant} = await scene();
    const closed = await holder.createRestaurant();
    await holder.ok('PATCH', `/restaurants/${closed.id}`, {closed: true});
    const statusOf = async (member, {id}) => (await member.post(`/restaurants/${id}/claim`, {message: 'Moi'})).status;
    expect([await statusOf(holder, restaurant), await statusOf(claimant, closed)]).toEqual([409, 404]);

    await holder.ok('DELETE', '/me');
    await decide(await claim(claimant, restaurant), 'approve');

    expect(await claimant.publish(restaurant)).toMatchObject({status: 'published'});
});

test("a claim goes with its author's account", async () => {
    const {claimant, restaurant} = await scene();
    const filed = await claim(claimant, restaurant);

    await claimant.ok('DELETE', '/me');

    expect([await queueFor(restaurant), (await decide(filed, 'approve')).status]).toEqual([[], 404]);
});

test('whoever was given a restaurant before their first sign-in stays its manager by answering "lunch"', async () => {
    const {restaurant} = await scene();
    await (await signIn(server, 'given@example.com')).ok('GET', '/me');
    await server.database.write(db => transferRestaurant(db, restaurant.id, 'given@example.com'));
    const owner = await signIn(server, 'given@example.com');

    expect((await owner.ok('PATCH', '/me', {displayName: 'Odile', roles: ['diner']})).roles).toEqual([
        'diner',
        'manager',
    ]);
    expect(await owner.publish(restaurant)).toMatchObject({status: 'published'});
});
