import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import {HOUR_MS} from '../clock';
import type {Context} from '../context';
import {route} from '../http/route';
import {fileClaim, latestClaim, listClaims} from './claims';
import {fileReport, listReports} from './reports';

export function moderationRoutes(app: FastifyInstance, {database, settings}: Context): void {
    route(
        app,
        'POST /reports',
        ({caller, body, write}) =>
            write(async db => fileReport(db, await userOf(db, caller), body), {alsoWithoutKey: true}),
        {
            config: {rateLimit: {max: 30, timeWindow: HOUR_MS}},
        },
    );
    route(app, 'GET /reports', ({caller, query}) =>
        database.read(async db => {
            await userOf(db, caller, 'moderator');
            return listReports(db, query);
        }),
    );
    route(app, 'POST /restaurants/:id/claim', ({caller, params, body, write}) =>
        write(async db => fileClaim(db, settings, await userOf(db, caller), {restaurantId: params.id, ...body})),
    );
    route(app, 'GET /restaurants/:id/claim', async ({caller, params}) => ({
        claim: await database.read(db => latestClaim(db, caller.userId, params.id)),
    }));
    route(app, 'GET /claims', ({caller, query}) =>
        database.read(async db => {
            await userOf(db, caller, 'moderator');
            return listClaims(db, query);
        }),
    );
}
