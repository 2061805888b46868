import type {FastifyInstance} from 'fastify';
import {HOUR_MS, MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {pruneChanges} from '../database/changeFeed';
import {pruneReceipts} from '../database/receipts';
import {repeat} from './repeat';

const CHANGE_POLL_MS = 200;

export function operationRoutes(app: FastifyInstance, {database}: Context): void {
    app.get('/health', {config: {public: true}}, async (_request, reply) => {
        await database.read(db => db.rows('SELECT 1'));
        return reply.header('cache-control', 'no-store').send({status: 'ok'});
    });
    app.get('/openapi.json', {config: {public: true}, schema: {hide: true}}, () => app.swagger());

    repeat(app, 'follow changes', CHANGE_POLL_MS, () => database.changes.catchUp());
    repeat(app, 'prune changes', HOUR_MS, () => database.write(pruneChanges));
    repeat(app, 'prune receipts', MINUTE_MS, () => database.write(pruneReceipts));
}
