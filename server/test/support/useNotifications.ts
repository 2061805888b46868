import {afterAll, beforeAll, vi} from 'vitest';
import {newDiner, type Backend, type Member} from './cast';
import {startPushService} from './pushService';
import type {TestServer} from './testServer';

type PushService = Awaited<ReturnType<typeof startPushService>>;
type Answers = Parameters<PushService['subscribe']>;

export const until = <Value>(condition: () => Value | Promise<Value>) =>
    vi.waitUntil(condition, {timeout: 60_000, interval: 20});

export async function fetched(member: Member, query = '') {
    return (await member.ok('GET', `/me/notifications?${query}`)).items;
}

/** Waits until nothing is left to fan out, and every push has been answered for good. */
export function settled({database}: Pick<TestServer, 'database'>) {
    const waiting = `SELECT id FROM notices WHERE "fanOutAfter" IS NOT NULL AND "createdAt" <= :now
                     UNION ALL SELECT id FROM notifications WHERE "pushAt" IS NOT NULL`;
    return until(async () => (await database.read(db => db.rows(waiting, {now: db.now.toISOString()}))).length === 0);
}

/** One push service for the enclosing file, and people whose devices subscribe to it. */
export function usePushService() {
    const service = {} as PushService;
    beforeAll(async () => void Object.assign(service, await startPushService()));
    afterAll(() => service.stop());

    async function register(member: Member, ...answers: Answers) {
        const device = service.subscribe(...answers);
        await member.ok('PUT', '/me/push-endpoint', device.subscription);
        return Object.assign(member, {device, pushed: () => device.requests.map(request => request.message)});
    }

    async function newFan(backend: Backend, restaurant, ...answers: Answers) {
        const diner = await newDiner(backend);
        await diner.ok('PUT', `/favourites/${restaurant.id}`);
        return register(diner, ...answers);
    }

    return {service, register, newFan};
}
