import {addDays} from '@dailymenu/core/parisTime';
import {Sessions} from '../../accounts/tables';
import type {Writer} from '../../database/access';
import type {Database} from '../../database/database';
import {Menus} from '../../menus/tables';
import {notifyOfMenu} from '../../notifications/outbox';
import {Restaurants} from '../../restaurants/tables';

/** Tomorrow's, since a notification is dropped once its lunch has passed. */
async function announceSomeMenu(db: Writer, userId: string): Promise<void> {
    const menu = await db.findOneByOrFail(Menus, {date: addDays(db.today, 1), published: true});
    await notifyOfMenu(db, userId, await db.findOneByOrFail(Restaurants, {id: menu.restaurantId}), menu);
}

/** The stand-in's job: each new sign-in hears of one menu, so that a notification can be tried with no set-up. */
export function notificationScript(database: Database): () => Promise<void> {
    const played = new Set<string>();
    return async () => {
        const sessions = await database.read(db => db.find(Sessions));
        for (const {id, userId} of sessions.filter(session => !played.has(session.id))) {
            await database.write(db => announceSomeMenu(db, userId));
            played.add(id);
        }
    };
}
