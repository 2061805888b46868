import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import {HOUR_MS} from '../clock';
import type {Context} from '../context';
import {route} from '../http/route';
import {fileReport, listReports, settleReport} from './reports';

export function moderationRoutes(app: FastifyInstance, {database}: Context): void {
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
    route(app, 'PATCH /reports/:id', ({caller, params, body, write}) =>
        write(async db => {
            await userOf(db, caller, 'moderator');
            return settleReport(db, params.id, body.action);
        }),
    );
}
