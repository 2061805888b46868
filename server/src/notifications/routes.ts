import type {FastifyInstance} from 'fastify';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {HOUR_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {languageOf} from '../http/request';
import {route} from '../http/route';
import {setEndpoint, vapidKeys} from './endpoints';
import {fanOutBatch} from './fanOut';
import {Inbox} from './inbox';
import {pruneBatch} from './pruning';
import {Pusher} from './pusher';

const OUTBOX_POLL_MS = 200;

function deliverInBackground(app: FastifyInstance, context: Context, closing: AbortSignal): void {
    const untilDone = (batch: () => Promise<boolean>) => async (): Promise<void> => {
        while (!closing.aborted && (await batch())) {
            await letOthersRun();
        }
    };
    const pusher = new Pusher(context, app.log);
    // These hooks run last to first: the pusher closes once the jobs have ended.
    app.addHook('onClose', () => pusher.close());
    const jobs = [
        ['tell favouriters', OUTBOX_POLL_MS, () => fanOutBatch(context.database)],
        ['send pushes', OUTBOX_POLL_MS, () => pusher.sendBatch()],
        ['prune notifications', HOUR_MS, () => pruneBatch(context.database)],
    ] as const;
    for (const [name, pauseMs, batch] of jobs) {
        repeat(app, name, pauseMs, untilDone(batch));
    }
}

export function notificationRoutes(app: FastifyInstance, context: Context): void {
    const {database, settings} = context;
    const inbox = new Inbox(database);
    const closing = new AbortController();
    // Not listeners of that signal, which goes through all that it has to add or remove one.
    const waits = new Set<() => void>();
    app.addHook('preClose', async () => {
        closing.abort();
        waits.forEach(stop => stop());
    });
    deliverInBackground(app, context, closing.signal);

    route(app, 'GET /me/notifications', async (request, reply) => {
        const {caller, query} = request;
        const wanted = {sessionId: caller.sessionId, language: languageOf(request), after: query.after};
        let stop!: () => void;
        const timeUp = new Promise<void>(resolve => (stop = () => resolve()));
        const timer = setTimeout(stop, closing.signal.aborted ? 0 : query.waitSeconds * 1000);
        waits.add(stop);
        reply.raw.once('close', stop);
        try {
            return {items: await inbox.fetch(wanted, timeUp)};
        } finally {
            clearTimeout(timer);
            waits.delete(stop);
            if (closing.signal.aborted) {
                // A connection kept alive would hold the shutdown up.
                reply.header('connection', 'close');
            }
        }
    });
    route(app, 'PUT /me/push-endpoint', request => {
        const device = {id: request.caller.sessionId, language: languageOf(request)};
        return request.write(db => setEndpoint(db, device, request.body, settings));
    });
    route(app, 'GET /push-key', async () => ({publicKey: (await vapidKeys(database)).publicKey}));
}
