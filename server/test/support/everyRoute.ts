import {addDays} from '@dailymenu/core/parisTime';
import {newAuthenticator} from './authenticator';
import {CENTRE, menuInput, newDiner, restaurantInput, signIn, type Member} from './cast';
import {addPasskey, photoForm, PICTURE, SCENE_SETTINGS, type People, type Scene} from './scene';

/** With these, the server has all of its routes. */
export const EVERY_ROUTE_SETTINGS = {
    ...SCENE_SETTINGS,
    IOS_APP_ID: 'ABCDE12345.app.dailymenu',
    ANDROID_CERT_SHA256: Array(32).fill('FB').join(':'),
};

interface Call {
    params?: Record<string, string>;
    query?: Record<string, unknown>;
    body?: any;
}

type Stage = Scene & People & {server: any; caller: Member};
type Statuses = Record<keyof People, number>;

const everyone = (status: number): Statuses => ({
    stranger: status,
    diner: status,
    otherManager: status,
    owner: status,
    moderator: status,
    host: status,
});
const members = (status: number) => ({...everyone(status), stranger: 401});
const only = (status: number, ...who: (keyof People)[]) => ({
    ...members(403),
    ...Object.fromEntries(who.map(name => [name, status])),
});

const EMAIL = 'newcomer@example.com';
const search = (more = {}) => ({
    query: {...CENTRE, radiusKm: 2, filters: {cuisines: ['french'], text: 'bœuf'}, ...more},
});
const firstPage = () => ({query: {limit: 5, cursor: undefined}});
const theRestaurant = ({restaurant}: Stage) => ({params: {id: restaurant.id, restaurantId: restaurant.id}});
const theMenu = ({menu}: Stage) => ({params: {id: menu.id}});
const theInvitation = ({invitation: {token}}: Stage) => ({params: {token, '*': token}});
const theBlockedDiner = async ({server, lunch}: Stage) => {
    const diner = await newDiner(server);
    await diner.ok('POST', '/bookings', {...lunch, partySize: 2});
    return {params: {id: diner.user.id}};
};
const newSignIn = async ({server}: Stage) => ({body: {refreshToken: (await signIn(server, EMAIL)).refreshToken}});

/**
 * Who may call each route, and a valid call to it. The owner manages the scene's restaurant; the host is the diner who
 * booked it, invited to it and reported it.
 */
export const EVERY_ROUTE: Record<string, [Statuses, ((stage: Stage) => Call | Promise<Call>)?]> = {
    'GET /': [everyone(302)],
    'GET /app': [everyone(302)],
    // What the browser app's build holds is the journeys' business.
    'GET /app/*': [everyone(404), () => ({params: {'*': 'absent.js'}})],
    'GET /health': [everyone(200)],
    'GET /health/reads': [everyone(200)],
    'GET /openapi.json': [everyone(200)],
    'GET /.well-known/apple-app-site-association': [everyone(200)],
    'GET /.well-known/assetlinks.json': [everyone(200)],

    'GET /auth/config': [everyone(200)],
    'POST /auth/otp/request': [everyone(204), () => ({body: {email: EMAIL}})],
    'POST /auth/otp/verify': [
        everyone(200),
        async ({stranger, server}) => {
            await stranger.ok('POST', '/auth/otp/request', {email: EMAIL});
            return {body: {email: EMAIL, code: await server.codeFor(EMAIL)}};
        },
    ],
    'POST /auth/refresh': [everyone(200), newSignIn],
    'POST /auth/sign-out': [everyone(204), newSignIn],
    'POST /auth/passkey/options': [everyone(200)],
    'POST /auth/passkey/verify': [
        everyone(200),
        async ({stranger, server}) => {
            const {authenticator} = await addPasskey(await signIn(server, EMAIL));
            return {body: authenticator.get(await stranger.ok('POST', '/auth/passkey/options'))};
        },
    ],

    'GET /me': [members(200)],
    'PATCH /me': [members(200), () => ({body: {displayName: 'Camille', notifyEnabled: true, quietStart: '23:00'}})],
    'GET /me/passkeys': [members(200)],
    'POST /me/passkeys/options': [members(200)],
    'POST /me/passkeys': [
        members(200),
        async ({caller, stranger, host}) => {
            const options = await (caller === stranger ? host : caller).ok('POST', '/me/passkeys/options');
            return {body: newAuthenticator(SCENE_SETTINGS.PUBLIC_URL).create(options)};
        },
    ],
    'DELETE /me/passkeys/:id': [members(204), () => ({params: {id: 'already-removed'}})],
    'GET /me/notifications': [members(200), () => ({query: {after: '1'}})],
    'PUT /me/push-endpoint': [members(204), () => ({body: {endpoint: null, keys: null}})],
    'GET /push-key': [members(200)],

    'GET /geocode/restaurants': [members(200), () => ({query: {q: 'Chez', ...CENTRE}})],
    'GET /geocode': [members(200), () => ({query: {q: '12 rue Terme, Lyon', ...CENTRE}})],
    'GET /restaurants/nearby': [members(200), () => search(firstPage().query)],
    'GET /restaurants/nearby/alternatives': [members(200), () => search()],
    'GET /restaurants/nearby/pins': [members(200), () => search({zoom: 14, west: 4, south: 45, east: 5, north: 46})],
    'GET /restaurants/nearby/pins/menus': [
        members(200),
        () => search({zoom: 14, pinLat: CENTRE.lat, pinLon: CENTRE.lon, sort: 'favourites'}),
    ],
    'GET /restaurants/search': [members(200), () => search({q: 'Chez', ...firstPage().query})],
    'GET /restaurants/nearby/match': [members(200), ({restaurant}) => search({exclude: [restaurant.id]})],
    'GET /discover': [members(200), () => search(firstPage().query)],
    'GET /discovered': [members(200), () => search(firstPage().query)],
    'POST /discover/shown': [members(204), ({restaurant}) => ({body: {restaurantIds: [restaurant.id]}})],
    'GET /me/tastes': [members(200)],
    'PUT /me/tastes': [members(204), () => ({body: {cuisines: ['thai']}})],
    'POST /views': [members(204), ({restaurant}) => ({body: {restaurantId: restaurant.id}})],
    'PUT /dismissals/:restaurantId': [members(204), theRestaurant],
    'DELETE /dismissals/:restaurantId': [members(204), theRestaurant],
    'GET /me/discovery-history/today': [members(200)],
    'DELETE /me/discovery-history': [members(204)],

    'GET /restaurants/:id': [members(200), theRestaurant],
    'GET /restaurants/twins': [members(200), ({restaurant: {name, lat, lon}}) => ({query: {name, lat, lon}})],
    'GET /me/restaurants': [members(200), () => ({query: {...firstPage().query, text: 'écaille'}})],
    'POST /restaurants': [
        only(200, 'owner', 'otherManager'),
        ({caller}) => ({body: restaurantInput({name: `Chez ${caller.user?.id}`})}),
    ],
    'PATCH /restaurants/:id': [
        only(200, 'owner'),
        stage => ({...theRestaurant(stage), body: restaurantInput({name: `Chez ${stage.owner.user.id}`})}),
    ],
    'GET /photos/:name': [everyone(200), ({photo}) => ({params: {name: photo}, query: {size: 'card'}})],
    'POST /restaurants/:id/photos': [
        only(200, 'owner'),
        stage => ({...theRestaurant(stage), body: photoForm(Buffer.from([...PICTURE, 1]))}),
    ],
    'DELETE /restaurants/:id/photos/:name': [
        only(200, 'owner'),
        ({restaurant, photo}) => ({params: {id: restaurant.id, name: photo}}),
    ],
    'GET /restaurants/:id/menus/:date': [
        only(200, 'owner'),
        ({restaurant, today}) => ({params: {id: restaurant.id, date: today}}),
    ],
    'GET /restaurants/:id/dishes': [only(200, 'owner'), ({restaurant}) => ({params: {id: restaurant.id}})],
    'PUT /menus/:date': [
        only(200, 'owner'),
        ({restaurant, tomorrow}) => ({params: {date: tomorrow}, body: menuInput(restaurant, {formulaPrice: '12,50'})}),
    ],
    'POST /menus/:id/withdraw': [only(200, 'owner'), theMenu],

    'PUT /menus/:id/like': [members(200), theMenu],
    'DELETE /menus/:id/like': [members(200), theMenu],
    'PUT /favourites/:restaurantId': [members(204), theRestaurant],
    'DELETE /favourites/:restaurantId': [members(204), theRestaurant],
    'GET /me/favourites': [members(200), firstPage],
    'GET /me/favourite-ids': [members(200)],
    'GET /me/likes': [members(200), firstPage],
    'GET /me/like-ids': [members(200)],

    'POST /bookings': [members(200), ({lunch, today}) => ({body: {...lunch, date: addDays(today, 3), partySize: 4}})],
    'PATCH /bookings/:id': [
        {...members(404), host: 403, owner: 200},
        ({booking}) => ({params: {id: booking.id}, body: {status: 'accepted'}}),
    ],
    'GET /me/bookings': [members(200), firstPage],
    'GET /me/booking-requests': [only(200, 'owner', 'otherManager'), firstPage],
    'GET /me/blocked-diners': [only(200, 'owner', 'otherManager')],
    'PUT /me/blocked-diners/:id': [{...only(204, 'owner'), otherManager: 404}, theBlockedDiner],
    'DELETE /me/blocked-diners/:id': [only(204, 'owner', 'otherManager'), theBlockedDiner],

    'POST /invitations': [members(200), ({lunch}) => ({body: lunch})],
    'GET /invitations/:token': [members(200), theInvitation],
    'PATCH /invitations/:token': [
        only(200, 'host'),
        stage => ({...theInvitation(stage), body: {date: stage.tomorrow, time: '13:00', note: '', booking: 'keep'}}),
    ],
    'DELETE /invitations/:token': [only(204, 'host'), stage => ({...theInvitation(stage), query: {booking: 'cancel'}})],
    'PUT /invitations/:token/reply': [members(200), stage => ({...theInvitation(stage), body: {answer: 'in'}})],
    'DELETE /invitations/:token/replies/:id': [
        only(200, 'host'),
        ({invitation: {token, replies}}) => ({params: {token, id: replies[0].id}}),
    ],
    'PUT /invitations/:token/booking': [only(200, 'host'), theInvitation],
    'PUT /invitations/:token/shared': [only(200, 'host'), stage => ({...theInvitation(stage), body: {revision: 0}})],
    'POST /invitations/:token/link': [only(200, 'host'), stage => ({...theInvitation(stage), body: {replies: 'keep'}})],
    'GET /me/invitations': [members(200)],
    'POST /me/invitations/adopt': [members(200)],
    'GET /r/*': [everyone(200), ({restaurant}) => ({params: {'*': restaurant.id}})],
    'GET /r': [everyone(404)],
    'GET /i': [everyone(404)],
    'GET /i/*': [everyone(200), theInvitation],
    'POST /i/*': [
        everyone(303),
        stage => ({
            ...theInvitation(stage),
            body: new URLSearchParams({name: 'Gaspard', answer: 'out', same: 'yes', key: 'k'.repeat(32)}),
        }),
    ],
    'GET /logo.svg': [everyone(200)],
    'GET /calendar/:token/lunch.ics': [everyone(200), theInvitation],
    'GET /previews/:language/:kind/:key.png': [
        everyone(200),
        ({invitation}) => ({params: {language: 'fr', kind: 'i', key: invitation.token}}),
    ],

    'POST /reports': [
        members(200),
        ({restaurant}) => ({body: {targetType: 'restaurant', targetId: restaurant.id, reason: 'Fermé'}}),
    ],
    'GET /reports': [only(200, 'moderator'), () => ({query: {...firstPage().query, status: 'open'}})],
    'PATCH /reports/:id': [only(200, 'moderator'), ({report}) => ({params: {id: report.id}, body: {action: 'hide'}})],
    'POST /restaurants/:id/claim': [
        {...members(200), owner: 409},
        stage => ({...theRestaurant(stage), body: {message: 'C’est le mien'}}),
    ],
    'GET /restaurants/:id/claim': [members(200), theRestaurant],
    'GET /claims': [only(200, 'moderator'), () => ({query: {...firstPage().query, status: 'pending'}})],
    'PATCH /claims/:id': [
        only(200, 'moderator'),
        async ({diner, restaurant}) => ({
            params: {id: (await diner.ok('POST', `/restaurants/${restaurant.id}/claim`, {message: 'Le mien'})).id},
            body: {action: 'decline'},
        }),
    ],

    // Last, since it ends the cast.
    'DELETE /me': [members(204)],
};

export const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

export function send(caller: People['stranger'], route: string, {params = {}, query = {}, body}: Call) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') => encodeURIComponent(params[name]));
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return caller.send(
        method,
        `${path}?${new URLSearchParams(given.map(([key, value]) => [key, asText(value)]))}`,
        body,
    );
}
