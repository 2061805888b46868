import {addDays, parisInstant, parisTime} from '@dailymenu/core/parisTime';
import {isQuietAt} from '@dailymenu/core/quietHours';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import type {ParseKeys} from 'i18next';
import {randomUUID} from 'node:crypto';
import {MoreThan} from 'typeorm';
import type {UserRow} from '../accounts/tables';
import {DAY_MS, timestampBefore} from '../clock';
import type {Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {bulkInsert} from '../database/bulkInsert';
import type {MenuRow} from '../menus/tables';
import type {RestaurantRow} from '../restaurants/tables';
import {Favourites} from '../saved/tables';
import {asId, nextIdNumber} from './ids';
import {Notices, Notifications, type NoticeRow} from './tables';

export interface Message {
    kind: NoticeRow['kind'];
    /** Its name is the title. A lunch has none during its vote. */
    restaurant: RestaurantRow | null;
    /** The body, which may use `{{date}}`, `{{time}}`, `{{name}}` and its own `values`. */
    text: ParseKeys;
    values?: NoticeRow['textValues'];
    /** The account whose display name is `{{name}}`. Never put that name in `values`, where it would outlive it. */
    personId?: string;
    /** The guest's reply that `values.name` comes from, and that the message must not outlive. */
    replyId?: string;
    /** The lunch after which the message is dropped. */
    date: string;
    time?: string;
    /** What a tap opens. */
    link: string;
}

type Preferences = Pick<UserRow, 'notifyEnabled' | 'quietStart' | 'quietEnd'>;
type Device = Preferences & {id: string; pushEndpoint: string | null; createdAt: string};

/** A menu further ahead than this is announced on its own morning. */
const ANNOUNCED_DAYS_AHEAD = 7;
const MORNING = '09:00';

/** A condition on `notices`: the announcements that wait for a morning after `:now`. */
export const SCHEDULED = '"fanOutAfter" IS NOT NULL AND "createdAt" > :now';

/** Pushes go out longest due first, so these times rank them: news of one's own, today's menus, then later days'. */
function pushTime(db: Writer, {kind, date}: NoticeRow): string {
    return kind === 'menu' ? timestampBefore(db.now, date === db.today ? DAY_MS : 0) : new Date(0).toISOString();
}

export function wantsNotifying(user: Preferences, timeInParis: string): boolean {
    return user.notifyEnabled && !isQuietAt(user, timeInParis);
}

const USUAL_LUNCH_CLOSE = '14:30';

function endOfLunch({restaurant, date, time}: Message): string {
    const lunchClose = restaurant?.lunchClose ?? USUAL_LUNCH_CLOSE;
    return parisInstant(date, time && time > lunchClose ? time : lunchClose).toISOString();
}

function newNotice(db: Writer, message: Message): NoticeRow {
    const {kind, restaurant, text, values, personId, replyId, date, time, link} = message;
    return {
        id: randomUUID(),
        kind,
        restaurantId: restaurant?.id ?? null,
        menuId: null,
        personId: personId ?? null,
        replyId: replyId ?? null,
        text,
        textValues: {...(time && {time}), ...values},
        link,
        date,
        fanOutAfter: null,
        createdAt: db.now.toISOString(),
        expiresAt: endOfLunch(message),
    };
}

/** Gives a notice to each device of those users that was signed in, and willing, when it was written. */
export async function address(db: Writer, notice: NoticeRow, userIds: string[]): Promise<void> {
    const time = parisTime(new Date(notice.createdAt));
    const pushAt = pushTime(db, notice);
    for (const batch of inBatches(userIds)) {
        const devices = await db.rows<Device & {lastId: string | null}>(
            `SELECT s.id, s."pushEndpoint", s."createdAt", u."notifyEnabled", u."quietStart", u."quietEnd",
                    (SELECT max(id) FROM notifications) AS "lastId"
             FROM users u JOIN sessions s ON s."userId" = u.id WHERE u.id IN (:...batch)`,
            {batch},
        );
        const signedInSince = (device: Device): boolean =>
            notice.fanOutAfter !== null && device.createdAt > notice.createdAt;
        const willing = devices.filter(each => wantsNotifying(each, time) && !signedInSince(each));
        if (willing[0]) {
            const first = nextIdNumber(willing[0].lastId, db.now);
            await bulkInsert(
                db,
                Notifications,
                willing.map((device, index) => ({
                    id: asId(first + index),
                    noticeId: notice.id,
                    sessionId: device.id,
                    pushAt: device.pushEndpoint ? pushAt : null,
                    pushTries: 0,
                })),
            );
            db.changed('notifications', asId(first));
        }
    }
}

/** Notifies a few users, in the transaction that gives the cause. */
export async function notify(db: Writer, userIds: string[], message: Message): Promise<void> {
    if (userIds.length > 0) {
        const notice = newNotice(db, message);
        await bulkInsert(db, Notices, [notice]);
        await address(db, notice, [...new Set(userIds)]);
    }
}

/** For a lunch that was brought forward: earlier notices with this message's link last no longer than it does. */
export async function expireWith(db: Writer, message: Message): Promise<void> {
    const expiresAt = endOfLunch(message);
    await db.update(Notices, {link: message.link, expiresAt: MoreThan(expiresAt)}, {expiresAt});
}

/** For a link that no longer leads anywhere. */
export async function forgetNotices(db: Writer, link: string): Promise<void> {
    await db.delete(Notices, {link});
}

/** After a restore: what has fallen due since the backup may have been sent. */
export async function keepOnlyScheduled(db: Writer): Promise<void> {
    await db.rows(`DELETE FROM notices WHERE NOT (${SCHEDULED})`, {now: db.now.toISOString()});
}

function menuNotice(db: Writer, restaurant: RestaurantRow, {id, date}: MenuRow): NoticeRow {
    const link = `/r/${restaurant.id}`;
    return {
        ...newNotice(db, {kind: 'menu', restaurant, text: 'notificationMessages.menuLater', date, link}),
        menuId: id,
    };
}

/** One row, however many favouriters there are: they are told afterwards. */
export async function announceMenu(db: Writer, restaurant: RestaurantRow, menu: MenuRow): Promise<void> {
    const notice = {...menuNotice(db, restaurant, menu), fanOutAfter: ''};
    if (menu.date > addDays(db.today, ANNOUNCED_DAYS_AHEAD)) {
        await db.insert(Notices, {...notice, createdAt: parisInstant(menu.date, MORNING).toISOString()});
    } else if (maySee(ANYONE, restaurant, menu) && (await db.existsBy(Favourites, {restaurantId: restaurant.id}))) {
        await db.insert(Notices, notice);
    }
}

export async function notifyOfMenu(
    db: Writer,
    userId: string,
    restaurant: RestaurantRow,
    menu: MenuRow,
): Promise<void> {
    const notice = menuNotice(db, restaurant, menu);
    await db.insert(Notices, notice);
    await address(db, notice, [userId]);
}
