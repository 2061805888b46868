import type {Notification} from '@dailymenu/core/api/notifications';
import type {VapidKeys} from 'web-push';
import {column, table} from '../database/table';

/** Something that happened, written once however many people hear of it. */
export interface NoticeRow {
    id: string;
    kind: Notification['kind'];
    restaurantId: string | null;
    menuId: string | null;
    /** Whom the text names. The name is read at delivery, so that it goes with the account. */
    personId: string | null;
    /** The guest's reply whose name is in `textValues`. The notice is deleted with it. */
    replyId: string | null;
    /** The key of the body's text. */
    text: string;
    textValues: Record<string, string | number>;
    link: string;
    /** The day of the lunch. */
    date: string;
    /** While favouriters remain to be told, the id of the last one who was. */
    fanOutAfter: string | null;
    /** Nobody is told before then. For a menu far ahead, it is the morning of that day. */
    createdAt: string;
    expiresAt: string;
}

export const Notices = table<NoticeRow>('notices', {
    id: column.key,
    kind: column.text,
    restaurantId: column.text,
    menuId: column.text,
    personId: column.text,
    replyId: column.text,
    text: column.text,
    textValues: column.json,
    link: column.text,
    date: column.text,
    fanOutAfter: column.text,
    createdAt: column.text,
    expiresAt: column.text,
});

/** A notice for one signed-in device. */
export interface NotificationRow {
    id: string;
    noticeId: string;
    sessionId: string;
    /** When to push next, or null for never. A server takes its lease by moving this ahead. */
    pushAt: string | null;
    pushTries: number;
}

export const Notifications = table<NotificationRow>('notifications', {
    id: column.key,
    noticeId: column.text,
    sessionId: column.text,
    pushAt: column.text,
    pushTries: column.integer,
});

export const VapidKeyPairs = table<VapidKeys>('vapid_keys', {publicKey: column.key, privateKey: column.text});

export const notificationTables = [Notices, Notifications, VapidKeyPairs];
