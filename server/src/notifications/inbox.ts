import type {Notification} from '@dailymenu/core/api/notifications';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import type {Language} from '@dailymenu/core/vocabulary';
import {EventEmitter, once} from 'node:events';
import {In, MoreThan} from 'typeorm';
import type {Database} from '../database/database';
import {asId} from './ids';
import {prepareDeliveries} from './rendering';
import {Notifications} from './tables';

interface InboxRequest {
    sessionId: string;
    language: Language;
    after?: string;
}

/** Notifications for the devices that come to fetch them. */
export class Inbox {
    /** Its events are the ids of sessions. */
    private readonly arrivals = new EventEmitter().setMaxListeners(0);

    constructor(private readonly database: Database) {
        database.changes.on(
            'notifications',
            firstIds => this.wake(firstIds),
            () => this.wake([asId(0)]),
        );
    }

    /** What came after that id. If nothing did, waits for something until the signal aborts. */
    async fetch(request: InboxRequest, signal: AbortSignal): Promise<Notification[]> {
        for (;;) {
            // Listening starts before the read, so that nothing can arrive between the two unnoticed.
            const arrived = once(this.arrivals, request.sessionId, {signal}).then(
                () => true,
                () => false,
            );
            const {items, dropped} = await this.read(request);
            if (items.length > 0 || (dropped === 0 && !(await arrived))) {
                return items;
            }
        }
    }

    private async read(request: InboxRequest): Promise<{items: Notification[]; dropped: number}> {
        const where = {sessionId: request.sessionId, id: MoreThan(asId(request.after ?? 0))};
        const {deliveries, withheldIds} = await this.database.read(async db => {
            const rows = await db.find(Notifications, {where, order: {id: 'ASC'}, take: MAX_PAGE_SIZE});
            return prepareDeliveries(db, rows, request.language);
        });
        if (withheldIds.length > 0) {
            await this.database.write(db => db.delete(Notifications, {id: In(withheldIds)}));
        }
        return {items: deliveries.map(delivery => delivery.notification), dropped: withheldIds.length};
    }

    private async wake(firstIds: string[]): Promise<void> {
        if (this.arrivals.eventNames().length === 0) {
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
