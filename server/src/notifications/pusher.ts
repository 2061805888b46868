import type {FastifyBaseLogger} from 'fastify';
import {setImmediate as letOthersRun, setTimeout as sleep} from 'node:timers/promises';
import type {Context} from '../context';
import {vapidKeys} from './endpoints';
import {isPushDue, leasePushes, recordOutcomes, type SentPush} from './pushQueue';
import {WebPushClient} from './webPush';

const MAX_UNDER_WAY = 1000;
const SHUTDOWN_GRACE_MS = 2000;

/** Sends what is due without waiting for the answers, so that an endpoint that hangs holds up no other. */
export class Pusher {
    private readonly client: WebPushClient;
    private readonly underWay = new Set<Promise<void>>();
    private readonly answered: SentPush[] = [];

    constructor(
        private readonly context: Context,
        log: FastifyBaseLogger,
    ) {
        this.client = new WebPushClient(context, log);
    }

    /** Starts one batch, and says whether there was one. */
    async sendBatch(): Promise<boolean> {
        const {database} = this.context;
        await this.recordAnswers();
        if (this.underWay.size >= MAX_UNDER_WAY || !(await database.read(isPushDue))) {
            return false;
        }
        const keys = await vapidKeys(database);
        for (const push of await database.write(leasePushes)) {
            const sending = this.client.send(push, keys).then(outcome => {
                this.answered.push({...push, ...outcome});
                this.underWay.delete(sending);
            });
            this.underWay.add(sending);
            await letOthersRun();
        }
        return true;
    }

    async close(): Promise<void> {
        await Promise.race([Promise.all(this.underWay), sleep(SHUTDOWN_GRACE_MS, undefined, {ref: false})]);
        this.client.close();
        await Promise.all(this.underWay);
        // Without the database, the leases run out and the pushes are sent again.
        await this.recordAnswers().catch(() => undefined);
    }

    private async recordAnswers(): Promise<void> {
        const answers = [...this.answered];
        if (answers.length > 0) {
            await this.context.database.write(db => recordOutcomes(db, answers));
            this.answered.splice(0, answers.length);
        }
    }
}
