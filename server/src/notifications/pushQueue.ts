import {In, LessThanOrEqual, type FindOptionsWhere} from 'typeorm';
import {forgetPushEndpoint} from '../accounts/sessions';
import {HOUR_MS} from '../clock';
import type {Reader, Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {prepareDeliveries, type Delivery} from './rendering';
import {Notifications, type NotificationRow} from './tables';

/** Well above a request's time-out. Past it, the server that took the push is presumed dead. */
const LEASE_MS = 30_000;
const LEASED_AT_ONCE = 100;
const FIRST_RETRY_MS = 2000;
const MAX_TRIES = 20;

export type Push = Delivery & {endpoint: string};
export type PushOutcome = {next: 'stop' | 'forgetEndpoint'} | {next: 'retry'; waitMs: number};
export type SentPush = Push & PushOutcome;

function due(db: Reader): FindOptionsWhere<NotificationRow> {
    return {pushAt: LessThanOrEqual(db.now.toISOString())};
}

export function isPushDue(db: Reader): Promise<boolean> {
    return db.existsBy(Notifications, due(db));
}

async function schedule(db: Writer, ids: string[], at: number | null): Promise<void> {
    for (const batch of inBatches(ids)) {
        await db.update(Notifications, {id: In(batch)}, {pushAt: at === null ? null : new Date(at).toISOString()});
    }
}

/** Takes the next pushes for this server alone, and drops those that may no longer go out. */
export async function leasePushes(db: Writer): Promise<Push[]> {
    const rows = await db.find(Notifications, {where: due(db), order: {pushAt: 'ASC'}, take: LEASED_AT_ONCE});
    const {deliveries, withheld} = await prepareDeliveries(db, rows);
    const pushes = deliveries.flatMap(each =>
        each.session.pushEndpoint ? [{...each, endpoint: each.session.pushEndpoint}] : [],
    );
    const leased = pushes.map(push => push.row.id);
    const withoutEndpoint = deliveries.map(each => each.row.id).filter(id => !leased.includes(id));
    await db.delete(Notifications, {id: In(withheld.map(({id}) => id))});
    await schedule(db, withoutEndpoint, null);
    await schedule(db, leased, db.now.getTime() + LEASE_MS);
    return pushes;
}

/** When to try again: later each time, no sooner than the service asked, and never after the lunch. */
function retryTime(db: Reader, {row, expiresAt}: Push, askedMs: number): number | null {
    const at = db.now.getTime() + Math.max(askedMs, Math.min(FIRST_RETRY_MS * 2 ** row.pushTries, HOUR_MS));
    return row.pushTries + 1 < MAX_TRIES && at < Date.parse(expiresAt) ? at : null;
}

export async function recordOutcomes(db: Writer, sent: SentPush[]): Promise<void> {
    const ended = sent.filter(push => push.next !== 'retry').map(push => push.row.id);
    await schedule(db, ended, null);
    for (const push of sent) {
        if (push.next === 'forgetEndpoint') {
            await forgetPushEndpoint(db, push.endpoint);
        } else if (push.next === 'retry') {
            await schedule(db, [push.row.id], retryTime(db, push, push.waitMs));
            await db.increment(Notifications, {id: push.row.id}, 'pushTries', 1);
        }
    }
}
