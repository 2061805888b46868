import type {InputOf} from '@dailymenu/core/api/endpoints';
import type {Page} from '@dailymenu/core/api/fields';
import type {ModerationAction, QueuedReport, Report, ReportInput} from '@dailymenu/core/api/moderation';
import type {Viewer} from '@dailymenu/core/visibility';
import {randomUUID} from 'node:crypto';
import type {Reader, Writer} from '../database/access';
import {readByIds} from '../database/byId';
import {readPage} from '../database/paging';
import {visibleMenu} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import {updateMenu} from '../menus/writing';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants} from '../restaurants/tables';
import {updateRestaurant} from '../restaurants/writing';
import {Reports, type ReportRow} from './tables';

export async function fileReport(db: Writer, reporter: Viewer, input: ReportInput): Promise<Report> {
    const restaurant =
        input.targetType === 'menu'
            ? (await visibleMenu(db, reporter, input.targetId)).restaurant
            : await visibleRestaurant(db, reporter, input.targetId);
    const report: ReportRow = {
        ...input,
        reporterId: reporter.id,
        status: 'open',
        id: randomUUID(),
        restaurantId: restaurant.id,
        createdAt: db.now.toISOString(),
    };
    await db.insert(Reports, report);
    return report;
}

export async function listReports(
    db: Reader,
    {status, ...page}: InputOf<'GET /reports'>['query'],
): Promise<Page<QueuedReport>> {
    const {items: reports, nextCursor} = await readPage(
        db,
        {table: Reports, where: 'status = :status', parameters: {status}},
        {by: ['createdAt', 'id'], direction: status === 'open' ? 'ASC' : 'DESC'},
        page,
    );
    const restaurants = await readByIds(
        db,
        Restaurants,
        reports.map(report => report.restaurantId),
    );
    const menus = await readByIds(
        db,
        Menus,
        reports.map(report => report.targetId),
    );
    const items = reports.flatMap(report => {
        const [restaurant, menu] = [restaurants.get(report.restaurantId), menus.get(report.targetId)];
        return restaurant
            ? [{...report, target: {restaurant: presentRestaurant(restaurant), menu: menu ? presentMenu(menu) : null}}]
            : [];
    });
    return {items, nextCursor};
}

export async function settleReport(db: Writer, id: string, action: ModerationAction): Promise<Report> {
    const report = await db.findOneBy(Reports, {id});
    if (!report) {
        throw new Refusal(404, 'moderationMessages.reportNotFound');
    }
    const {targetType, targetId} = report;
    if (action !== 'dismiss') {
        const change = {hidden: action === 'hide'};
        await (targetType === 'menu'
            ? updateMenu(db, {id: targetId, restaurantId: report.restaurantId}, change)
            : updateRestaurant(db, {id: targetId}, change));
    }
    // A Hide answers everyone who reported the same thing.
    await db.update(Reports, action === 'hide' ? {targetId} : {id}, {status: 'resolved'});
    return {...report, status: 'resolved'};
}
