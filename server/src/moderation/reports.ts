import type {InputOf} from '@dailymenu/core/api/endpoints';
import type {Page} from '@dailymenu/core/api/fields';
import type {QueuedReport, Report, ReportInput} from '@dailymenu/core/api/moderation';
import type {Viewer} from '@dailymenu/core/visibility';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {Users, type UserRow} from '../accounts/tables';
import type {Reader, Writer} from '../database/access';
import {readById} from '../database/byId';
import {readPage} from '../database/paging';
import {visibleMenu} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus, type MenuRow} from '../menus/tables';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {Reports, type ReportRow, type Snapshot} from './tables';

function snapshotOf({name, address, phone}: RestaurantRow, menu?: MenuRow): Snapshot {
    if (!menu) {
        return {restaurant: {name, address, phone}};
    }
    const {published: _published, hidden: _hidden, likeCount: _likeCount, ...content} = menu;
    return {menu: content};
}

/** The account of an import holds restaurants that it does not run. */
const managerIdOf = ({claimed, ownerId}: RestaurantRow): string | null => (claimed ? ownerId : null);

export async function fileReport(db: Writer, reporter: Viewer, input: ReportInput): Promise<Report> {
    const {restaurant, menu} =
        input.targetType === 'menu'
            ? await visibleMenu(db, reporter, input.targetId)
            : {restaurant: await visibleRestaurant(db, reporter, input.targetId), menu: undefined};
    const report: ReportRow = {
        ...input,
        id: randomUUID(),
        reporterId: reporter.id,
        restaurantId: restaurant.id,
        ownerId: managerIdOf(restaurant),
        snapshot: snapshotOf(restaurant, menu),
        status: 'open',
        createdAt: db.now.toISOString(),
    };
    await db.insert(Reports, report);
    return report;
}

export async function reportById(db: Reader, id: string): Promise<ReportRow> {
    const report = await readById(db, Reports, id);
    if (!report) {
        throw new Refusal(404, 'moderationMessages.reportNotFound');
    }
    return report;
}

/** Who answers for what was reported: its manager at the time, not a later one. No moderator suspends another. */
export async function reportedManager(db: Reader, report: ReportRow): Promise<UserRow | undefined> {
    const id = report.snapshot
        ? report.ownerId
        : managerIdOf(await db.findOneByOrFail(Restaurants, {id: report.restaurantId}));
    const manager = id ? await readById(db, Users, id) : undefined;
    return manager?.roles.includes('moderator') && !manager.suspendedAt ? undefined : manager;
}

async function presentQueued(db: Reader, report: ReportRow): Promise<QueuedReport> {
    const now = {
        restaurant: await db.findOneByOrFail(Restaurants, {id: report.restaurantId}),
        menu: await readById(db, Menus, report.targetId),
    };
    const then = {
        restaurant: {...now.restaurant, ...report.snapshot?.restaurant},
        menu: now.menu && {...now.menu, ...report.snapshot?.menu},
    };
    const manager = await reportedManager(db, report);
    return {
        ...report,
        target: {restaurant: presentRestaurant(then.restaurant), menu: then.menu ? presentMenu(then.menu) : null},
        changed: !isDeepStrictEqual(then, {restaurant: {...now.restaurant}, menu: now.menu && {...now.menu}}),
        manager: manager
            ? {
                  displayName: manager.displayName,
                  restaurantCount: await db.countBy(Restaurants, {ownerId: manager.id}),
                  suspended: manager.suspendedAt !== null,
              }
            : null,
    };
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
    const items: QueuedReport[] = [];
    for (const report of reports) {
        items.push(await presentQueued(db, report));
    }
    return {items, nextCursor};
}

export async function setReportStatus(
    db: Writer,
    which: {id: string} | {targetId: string} | {ownerId: string},
    status: Report['status'],
): Promise<void> {
    await db.update(Reports, which, {status});
}
