import {randomUUID} from 'node:crypto';
import {Sessions, Users} from '../../src/accounts/tables';
import {inBatches} from '../../src/database/batches';
import type {Database} from '../../src/database/database';
import {Favourites} from '../../src/saved/tables';

/** A signed-in favouriter for each push subscription: more than could sign in one by one. */
export function addFavouriters(database: Database, restaurantId: string, subscriptions: any[]) {
    const createdAt = '2020-01-01T00:00:00.000Z';
    return database.write(async db => {
        const account: any = {displayName: 'Bea', roles: ['diner'], notifyEnabled: true, createdAt};
        const device: any = {language: 'en', createdAt, refreshedAt: db.now.toISOString()};
        for (const batch of inBatches(subscriptions.map(each => ({...each, id: randomUUID()})))) {
            await db.insert(
                Users,
                batch.map(({id}) => ({...account, id, email: `${id}@example.com`})),
            );
            await db.insert(
                Favourites,
                batch.map(({id}) => ({userId: id, restaurantId, createdAt})),
            );
            await db.insert(
                Sessions,
                batch.map(({id, endpoint, keys}) => ({
                    ...device,
                    id,
                    userId: id,
                    pushEndpoint: endpoint,
                    pushKeys: keys,
                })),
            );
        }
    });
}
