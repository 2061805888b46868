import type {Notification} from '@dailymenu/core/api/notifications';
import {formatDate, formatPrice} from '@dailymenu/core/format';
import {menuPath} from '@dailymenu/core/links';
import {toEuros} from '@dailymenu/core/money';
import {parisTime} from '@dailymenu/core/parisTime';
import {ANYONE, mayBeNamed, maySee} from '@dailymenu/core/visibility';
import type {Language} from '@dailymenu/core/vocabulary';
import type {ParseKeys} from 'i18next';
import type {EntitySchema} from 'typeorm';
import {Sessions, Users, type SessionRow, type UserRow} from '../accounts/tables';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {Menus, type MenuRow} from '../menus/tables';
import {Restaurants} from '../restaurants/tables';
import {textsIn} from '../texts';
import {wantsNotifying} from './outbox';
import {Notices, type NoticeRow, type NotificationRow} from './tables';

/** At 6 bytes a character in the worst case, this leaves room for the rest in Web Push's 3,993 bytes. */
const MAX_BODY_CHARACTERS = 400;

export interface Delivery<Row = NotificationRow> {
    row: Row;
    session: SessionRow;
    expiresAt: string;
    notification: Notification;
}

interface Prepared<Row> {
    deliveries: Delivery<Row>[];
    /** To be deleted: kept, what quiet hours hold back would come out when they end. */
    withheld: Row[];
}

function menuBody(db: Reader, menu: MenuRow, language: Language): string {
    const mains = menu.courses.filter(course => course.type === 'main');
    return textsIn[language](`notificationMessages.${menu.date === db.today ? 'menuToday' : 'menuLater'}`, {
        date: formatDate(menu.date, language),
        price: formatPrice(toEuros(Number(menu.priceCents)), language),
        dishes: mains.map(course => course.name).join(' · '),
    });
}

function noticeBody(notice: NoticeRow, person: UserRow | undefined, language: Language): string {
    const t = textsIn[language];
    return t(notice.text as ParseKeys, {
        name: person?.displayName || t('notificationMessages.someone'),
        date: formatDate(notice.date, language),
        ...notice.textValues,
    }) as string;
}

function shorten(body: string): string {
    const characters = [...body];
    return characters.length > MAX_BODY_CHARACTERS ? `${characters.slice(0, MAX_BODY_CHARACTERS).join('')}…` : body;
}

/** The rows that others refer to, by id. */
function referredTo<Row extends {id: string}, Column extends string>(
    db: Reader,
    table: EntitySchema<Row>,
    by: Iterable<Record<Column, string | null>>,
    column: Column,
): Promise<Map<string | null, Row>> {
    const ids = [...by].flatMap(row => row[column] ?? []);
    return readByIds(db, table, ids);
}

/** What may go out now, in the language asked for or else its device's: the one gate for pushed and fetched alike. */
export async function prepareDeliveries<Row extends NotificationRow & {language?: Language}>(
    db: Reader,
    rows: Row[],
): Promise<Prepared<Row>> {
    const notices = await referredTo(db, Notices, rows, 'noticeId');
    const sessions = await referredTo(db, Sessions, rows, 'sessionId');
    const users = await referredTo(db, Users, sessions.values(), 'userId');
    const restaurants = await referredTo(db, Restaurants, notices.values(), 'restaurantId');
    const menus = await referredTo(db, Menus, notices.values(), 'menuId');
    const people = await referredTo(db, Users, notices.values(), 'personId');
    const [now, time] = [db.now.toISOString(), parisTime(db.now)];

    const deliveries = rows.flatMap(row => {
        const [notice, session] = [notices.get(row.noticeId), sessions.get(row.sessionId)];
        const user = session && users.get(session.userId);
        const restaurant = notice && restaurants.get(notice.restaurantId);
        if (!notice || !session || !user) {
            return [];
        }
        const {kind, restaurantId, link, expiresAt} = notice;
        const menu = menus.get(notice.menuId);
        if (
            expiresAt <= now ||
            !wantsNotifying(user, time) ||
            (menu && restaurant && !maySee(ANYONE, restaurant, menu))
        ) {
            return [];
        }
        const language = row.language ?? session.language;
        const body = menu ? menuBody(db, menu, language) : noticeBody(notice, people.get(notice.personId), language);
        // News of a table or a lunch matters all the more at a hidden restaurant, and goes out without its name.
        const isNamed = restaurant && (mayBeNamed(restaurant) || user.id === restaurant.ownerId);
        const title = isNamed ? restaurant.name : textsIn[language]('notificationMessages.untitled');
        const notification = {id: row.id, kind, restaurantId, title, body: shorten(body), link};
        const isLater = menu && menu.date > db.today;
        const forLater = isLater && {link: menuPath(menu.restaurantId, menu.date), tag: `later:${restaurantId}`};
        return [{row, session, expiresAt, notification: {...notification, ...forLater}}];
    });
    const passed = new Set(deliveries.map(delivery => delivery.row));
    return {deliveries, withheld: rows.filter(row => !passed.has(row))};
}
