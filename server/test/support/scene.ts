import {addDays} from '@dailymenu/core/parisTime';
import sharp from 'sharp';
import {newAuthenticator} from './authenticator';
import {newDiner, newManager, searching, Visitor, type Backend} from './cast';

/** Passkeys are made for this origin. */
export const SCENE_SETTINGS = {PUBLIC_URL: 'http://localhost:8080'};

export async function newPeople(server: Backend & {makeModerator(email: string): Promise<unknown>}) {
    const [diner, otherManager, owner, moderator, host] = await Promise.all([
        newDiner(server, 'Bea'),
        newManager(server, 'Omar'),
        newManager(server, 'Alain'),
        newDiner(server, 'Maud'),
        newDiner(server, 'Hélène'),
    ]);
    await server.makeModerator(moderator.user.authSubject);
    return {stranger: new Visitor(server), diner, otherManager, owner, moderator, host};
}

export type People = Awaited<ReturnType<typeof newPeople>>;

export const PICTURE = await sharp({create: {width: 8, height: 6, channels: 3, background: 'tomato'}})
    .jpeg()
    .toBuffer();

export function photoForm(bytes: Uint8Array = PICTURE) {
    const form = new FormData();
    form.set('photo', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
    return form;
}

/** A restaurant of the owner's, and all that the host, a diner, can do about it. */
export async function newScene({stranger, owner, host}: People) {
    const {date: today} = await owner.ok('GET', '/me/restaurants');
    const tomorrow = addDays(today, 1);
    const {id} = await owner.createRestaurant({name: 'L’Écaille "Saint-Jean" 🐟'});
    const restaurant = await owner.ok('POST', `/restaurants/${id}/photos`, photoForm());
    await host.ok('PUT', `/favourites/${id}`);
    const menu = await owner.publish(restaurant, {date: today, formulaPrice: 11.9});
    const lunch = {restaurantId: id, date: tomorrow, time: '12:30', note: 'Près de la fenêtre,\nsi possible'};
    const booking = await host.ok('POST', '/bookings', {...lunch, partySize: 2});
    const {token} = await host.ok('POST', '/invitations', {...lunch, date: addDays(today, 2)});
    await stranger.post(`/i/${token}`, new URLSearchParams({name: 'Gaspard', answer: 'in'}));
    const invitation = await host.ok('GET', `/invitations/${token}`);
    const report = await host.ok('POST', '/reports', {targetType: 'menu', targetId: menu.id, reason: 'Prix faux'});
    const photo = restaurant.photoUrls[0].split('/').at(-1);
    return {today, tomorrow, restaurant, photo, menu, lunch, booking, invitation, report};
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

export async function addPasskey(member: People['host']) {
    const authenticator = newAuthenticator(SCENE_SETTINGS.PUBLIC_URL);
    const credential = authenticator.create(await member.ok('POST', '/me/passkeys/options'));
    return {authenticator, passkey: await member.ok('POST', '/me/passkeys', credential)};
}

/** Leaves a row in every table that the API writes to. */
export async function useEverything(people: People) {
    const {stranger, diner, host, moderator} = people;
    const scene = await newScene(people);
    await host.ok('PUT', `/menus/${scene.menu.id}/like`);
    await host.ok('POST', '/views', {restaurantId: scene.restaurant.id});
    await host.ok('POST', '/discover/shown', {restaurantIds: [scene.restaurant.id]});
    await host.ok('PUT', '/me/tastes', {cuisines: ['thai']});
    await host.ok('GET', '/push-key');
    await host.ok('PATCH', '/me', {quietStart: '22:00', quietEnd: '08:00'});
    await addPasskey(host);
    await host.ok('POST', '/me/invitations/adopt');
    await diner.ok('PUT', `/dismissals/${scene.restaurant.id}`);
    await diner.ok('PUT', `/invitations/${scene.invitation.token}/reply`, {answer: 'in'});
    await diner.ok('POST', '/bookings', {...scene.lunch, partySize: 1});
    await people.owner.ok('PUT', `/me/blocked-diners/${diner.user.id}`);
    await diner.ok('POST', `/restaurants/${scene.restaurant.id}/claim`, {message: 'Je suis la gérante'});
    const {id: targetId} = await (await newManager(stranger.backend, 'Sam')).createRestaurant({name: 'Pourriel'});
    const {id} = await diner.ok('POST', '/reports', {targetType: 'restaurant', targetId, reason: 'Faux'});
    await moderator.ok('PATCH', `/reports/${id}`, {action: 'suspend'});
    await stranger.ok('POST', '/auth/passkey/options');
    await stranger.ok('POST', '/auth/otp/request', {email: 'undecided@example.com'});
    return scene;
}

/** What the host sees of a scene, to compare before and after a move. */
export async function hostsView(host: Visitor, {restaurant, invitation}: Pick<Scene, 'restaurant' | 'invitation'>) {
    const paths = [
        ...['', '/favourites', '/likes', '/bookings', '/invitations', '/tastes', '/passkeys'].map(list => `/me${list}`),
        '/push-key',
        `/restaurants/nearby?${searching()}`,
        `/restaurants/${restaurant.id}`,
        `/invitations/${invitation.token}`,
    ];
    return Object.fromEntries(await Promise.all(paths.map(async path => [path, await host.ok('GET', path)])));
}
