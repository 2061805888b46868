import type {Notification} from '@dailymenu/core/api/notifications';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import type {Language} from '@dailymenu/core/vocabulary';
import DataLoader from 'dataloader';
import {EventEmitter} from 'node:events';
import {In} from 'typeorm';
import type {Reader} from '../database/access';
import type {Database} from '../database/database';
import {asId} from './ids';
import {prepareDeliveries} from './rendering';
import {Notifications, type NotificationRow} from './tables';

interface InboxRequest {
    sessionId: string;
    language: Language;
    after?: string;
}

interface InboxPage {
    items: Notification[];
    /** Some were withheld, so more may lie behind them. */
    hasDropped: boolean;
}

/** With the place of its request among those that were read together. */
type FetchedRow = NotificationRow & {request: number; language: Language};

/** The requests of so many milliseconds share their queries. */
const READ_TOGETHER = {ms: 10, requests: 32};

function readRows(db: Reader, requests: readonly InboxRequest[]): Promise<FetchedRow[]> {
    const pages = requests.map(
        (_, index) => `SELECT *, ${index} AS request, CAST(:language${index} AS text) AS language FROM (
            SELECT * FROM notifications WHERE "sessionId" = :session${index} AND id > :after${index}
            ORDER BY id LIMIT ${MAX_PAGE_SIZE}
        ) AS page`,
    );
    const parameters = requests.flatMap(({sessionId, language, after = 0}, index) => [
        [`session${index}`, sessionId],
        [`language${index}`, language],
        [`after${index}`, asId(after)],
    ]);
    return db.rows(`${pages.join(' UNION ALL ')} ORDER BY id`, Object.fromEntries(parameters));
}

/** Notifications for the devices that come to fetch them. */
export class Inbox {
    /** Its events are the ids of sessions. */
    private readonly arrivals = new EventEmitter().setMaxListeners(0);
    private readonly pages = new DataLoader((requests: readonly InboxRequest[]) => this.read(requests), {
        cache: false,
        maxBatchSize: READ_TOGETHER.requests,
        batchScheduleFn: read => setTimeout(read, READ_TOGETHER.ms),
    });
    private fetching = 0;

    constructor(private readonly database: Database) {
        database.changes.on(
            'notifications',
            firstIds => this.wake(firstIds),
            () => this.wake([asId(0)]),
        );
    }

    /** What came after that id. If nothing did, waits for something until `timeUp`. */
    async fetch(request: InboxRequest, timeUp: Promise<void>): Promise<Notification[]> {
        let announce: (hasArrived: true) => void;
        const listener = (): void => announce(true);
        // Listening starts before the read, so that nothing can arrive between the two unnoticed.
        this.arrivals.on(request.sessionId, listener);
        this.fetching += 1;
        try {
            for (;;) {
                const arrived = new Promise<true>(resolve => (announce = resolve));
                const {items, hasDropped} = await this.pages.load(request);
                if (items.length > 0 || (!hasDropped && !(await Promise.race([arrived, timeUp])))) {
                    return items;
                }
            }
        } finally {
            this.arrivals.off(request.sessionId, listener);
            this.fetching -= 1;
        }
    }

    private async read(requests: readonly InboxRequest[]): Promise<InboxPage[]> {
        const {deliveries, withheld} = await this.database.read(async db =>
            prepareDeliveries(db, await readRows(db, requests)),
        );
        if (withheld.length > 0) {
            await this.database.write(db => db.delete(Notifications, {id: In(withheld.map(({id}) => id))}));
        }
        return requests.map((_, index) => ({
            items: deliveries.filter(({row}) => row.request === index).map(({notification}) => notification),
            hasDropped: withheld.some(row => row.request === index),
        }));
    }

    private async wake(firstIds: string[]): Promise<void> {
        if (this.fetching === 0) {
            return;
        }
        const rows = await this.database.read(db =>
            db.rows<{sessionId: string}>('SELECT "sessionId" FROM notifications WHERE id >= :first', {
                first: firstIds.sort()[0],
            }),
        );
        for (const {sessionId} of rows) {
            this.arrivals.emit(sessionId);
        }
    }
}
