// People who use a running server through its HTTP API. Shared by the server's tests, the app's flows and the journeys.

// Flows replace the global fetch to take the app offline; the cast stays online.
const realFetch = globalThis.fetch;

/** A Tuesday, 10:00 in Paris: where every test server's clock starts. */
export const START = '2027-03-09T09:00:00Z';
export const TODAY = '2027-03-09';
export const TOMORROW = '2027-03-10';

/** Place des Terreaux, Lyon. */
export const CENTRE = {lat: 45.7675, lon: 4.8335};

export function northOf(from, metres) {
    return {lat: from.lat + (metres / 6_371_008.8) * (180 / Math.PI), lon: from.lon};
}

export interface Backend {
    url: string;
    /** The latest sign-in code printed for that address. */
    codeFor(email: string): Promise<string>;
}

/** `get`, `post` and the others give `{status, body, headers}`; `ok` gives the body, and throws on a refusal. */
export class Visitor {
    headers: Record<string, string> = {};
    backend: Backend;
    /** As the app does, unless `headers` holds one. */
    sendsNewKeys = true;

    constructor(backend: Backend) {
        this.backend = backend;
    }

    async send(method: string, path: string, body?: unknown): Promise<{status: number; body: any; headers: Headers}> {
        const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
        const response = await realFetch(this.backend.url + path, {
            method,
            redirect: 'manual',
            headers: {
                ...(isJson && {'content-type': 'application/json'}),
                ...(method !== 'GET' && this.sendsNewKeys && {'idempotency-key': crypto.randomUUID()}),
                ...this.headers,
            },
            body: isJson ? JSON.stringify(body) : (body as any),
        });
        const text = await response.text();
        const answersJson = text && response.headers.get('content-type')?.includes('json');
        return {status: response.status, body: answersJson ? JSON.parse(text) : text, headers: response.headers};
    }

    async ok(method: string, path: string, body?: unknown) {
        const answer = await this.send(method, path, body);
        if (answer.status >= 300) {
            throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
        }
        return answer.body;
    }

    get = (path: string) => this.send('GET', path);
    post = (path: string, body?: unknown) => this.send('POST', path, body);
    put = (path: string, body?: unknown) => this.send('PUT', path, body);
    patch = (path: string, body?: unknown) => this.send('PATCH', path, body);
    delete = (path: string) => this.send('DELETE', path);
}

export function restaurantInput(overrides = {}) {
    return {
        name: 'Le Bouchon des Canuts',
        address: '12 rue Terme, 69001 Lyon',
        ...northOf(CENTRE, 500),
        phone: '04 65 71 12 34',
        cuisines: ['french'],
        atmospheres: ['cosy'],
        priceBand: 2,
        avgLunchMinutes: 30,
        lunchOpen: '12:00',
        lunchClose: '14:00',
        ...overrides,
    };
}

/** On the circle of 500 m around `CENTRE`, over 100 m from one another. */
const SPOTS = 30;
let namesakes = 0;

const renamed = overrides => ({...overrides, name: `${restaurantInput(overrides).name} ${++namesakes}`});

function apart(overrides, tries) {
    const [angle, radius] = [(2 * Math.PI * tries) / SPOTS, northOf(CENTRE, 500).lat - CENTRE.lat];
    const lat = CENTRE.lat + radius * Math.cos(angle);
    const lon = CENTRE.lon + (radius * Math.sin(angle)) / Math.cos((lat * Math.PI) / 180);
    return 'lat' in overrides ? renamed(overrides) : {...overrides, lat, lon};
}

export function menuInput(restaurant, overrides = {}) {
    return {
        restaurantId: restaurant.id,
        courses: [
            {type: 'starter', name: 'Velouté de potimarron', dishTags: ['vegetarian']},
            {type: 'main', name: 'Bœuf bourguignon', dishTags: ['meat']},
            {type: 'dessert', name: 'Crème brûlée', dishTags: []},
        ],
        price: 14.5,
        status: 'published',
        ...overrides,
    };
}

/** A query string for Nearby and its kin, around `CENTRE` unless told otherwise. */
export function searching({filters, ...rest}: any = {}) {
    return new URLSearchParams({...CENTRE, ...rest, ...(filters && {filters: JSON.stringify(filters)})}).toString();
}

/** A signed-in user, who refreshes their tokens when a test moves the clock past them. */
export class Member extends Visitor {
    user: any;
    accessToken = '';
    refreshToken = '';

    hold({accessToken, refreshToken, user}) {
        Object.assign(this, {accessToken, refreshToken, user});
        this.headers.authorization = `Bearer ${accessToken}`;
    }

    override async send(method: string, path: string, body?: unknown) {
        const answer = await super.send(method, path, body);
        const renewal =
            answer.status === 401 && (await super.send('POST', '/auth/refresh', {refreshToken: this.refreshToken}));
        if (!renewal || renewal.status !== 200) {
            return answer;
        }
        this.hold(renewal.body);
        return super.send(method, path, body);
    }

    /** Tests share a server, so it steps aside from another manager's twin. */
    async createRestaurant(overrides = {}) {
        for (let tries = 0; tries < SPOTS; tries++) {
            const {status, body} = await this.post(
                '/restaurants',
                restaurantInput(tries ? apart(overrides, tries) : overrides),
            );
            if (status === 200) {
                return body;
            }
            if (body.code !== 'twin') {
                break;
            }
        }
        return this.ok('POST', '/restaurants', restaurantInput(renamed(overrides)));
    }

    publish(restaurant, {date = TODAY, ...overrides}: any = {}) {
        return this.ok('PUT', `/menus/${date}`, menuInput(restaurant, overrides));
    }

    /** A new restaurant with today's menu. */
    async openWithMenu(restaurantOverrides = {}, menuOverrides = {}) {
        const restaurant = await this.createRestaurant(restaurantOverrides);
        return {restaurant, menu: await this.publish(restaurant, menuOverrides)};
    }

    nearby(search = {}) {
        return this.ok('GET', `/restaurants/nearby?${searching(search)}`);
    }
}

/** Signs in as a new device would. */
export async function signIn(backend: Backend, email: string) {
    const member = new Member(backend);
    await member.ok('POST', '/auth/otp/request', {email});
    member.hold(await member.ok('POST', '/auth/otp/verify', {email, code: await backend.codeFor(email)}));
    return member;
}

let accounts = 0;

async function signUp(backend: Backend, displayName: string, roles: string[]) {
    const member = await signIn(backend, `user${++accounts}-${process.pid}@example.com`);
    member.user = await member.ok('PATCH', '/me', {displayName, roles});
    return member;
}

export const newDiner = (backend: Backend, name = 'Bea') => signUp(backend, name, ['diner']);
export const newManager = (backend: Backend, name = 'Alain') => signUp(backend, name, ['diner', 'manager']);

export function lastCodeIn(lines: string[], email: string) {
    return lines.findLast(line => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
}
