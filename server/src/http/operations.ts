import type {FastifyInstance} from 'fastify';
import {HOUR_MS, MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {pruneChanges} from '../database/changeFeed';
import {pruneReceipts} from '../database/receipts';
import {isDownToReserve} from '../database/reserve';
import {Refusal} from '../refusal';
import {repeat, repeatInEachWorker} from './repeat';

const CHANGE_POLL_MS = 200;

const HEALTHY = {status: 'ok'};

export function operationRoutes(app: FastifyInstance, {database, settings}: Context): void {
    app.get('/health', {config: {public: true}}, async (_request, reply) => {
        if (await database.read(db => isDownToReserve(db, settings))) {
            throw new Refusal(503, 'refusals.diskNearlyFull');
        }
        await database.assertWritable();
        return reply.header('cache-control', 'no-store').send(HEALTHY);
    });
    app.get('/health/reads', {config: {public: true}}, async (_request, reply) => {
        await database.read(db => db.rows('SELECT 1'));
        return reply.header('cache-control', 'no-store').send(HEALTHY);
    });
    app.get('/openapi.json', {config: {public: true}, schema: {hide: true}}, () => app.swagger());

    repeatInEachWorker(app, 'follow changes', CHANGE_POLL_MS, () => database.changes.catchUp());
    repeat(app, 'prune changes', HOUR_MS, () => database.write(pruneChanges));
    repeat(app, 'prune receipts', MINUTE_MS, () => database.write(pruneReceipts));
    repeat(app, 'erase deleted rows', MINUTE_MS, () => database.eraseDeleted());
}
