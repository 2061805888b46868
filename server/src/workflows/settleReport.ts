import type {ModerationAction, Report} from '@dailymenu/core/api/moderation';
import {endSessions} from '../accounts/sessions';
import {setSuspended} from '../accounts/users';
import type {Writer} from '../database/access';
import {updateMenu} from '../menus/writing';
import {declineClaimsOf} from '../moderation/claims';
import {reportById, reportedManager, setReportStatus} from '../moderation/reports';
import {addSuspendedRestaurants, removeSuspendedRestaurants} from '../moderation/suspensions';
import type {ReportRow} from '../moderation/tables';
import {Refusal} from '../refusal';
import {changeAvailability} from './changeAvailability';

async function setHidden(db: Writer, {targetType, targetId, restaurantId}: ReportRow, hidden: boolean): Promise<void> {
    if (targetType === 'menu') {
        await updateMenu(db, {id: targetId, restaurantId}, {hidden});
        return;
    }
    // A verdict on this one restaurant outlasts the undoing of a suspension.
    await removeSuspendedRestaurants(db, {restaurantId});
    await changeAvailability(db, [restaurantId], {hidden});
}

async function managerIdFor(db: Writer, report: ReportRow): Promise<string> {
    const manager = await reportedManager(db, report);
    if (!manager) {
        throw new Refusal(409, 'moderationMessages.nobodyToSuspend');
    }
    return manager.id;
}

const ACTIONS: Record<ModerationAction, (db: Writer, report: ReportRow) => Promise<unknown>> = {
    dismiss: async () => undefined,
    reopen: async () => undefined,
    async hide(db, report) {
        await setHidden(db, report, true);
        await setReportStatus(db, {targetId: report.targetId}, 'resolved');
    },
    unhide: (db, report) => setHidden(db, report, false),
    async suspend(db, report) {
        const userId = await managerIdFor(db, report);
        await setSuspended(db, userId, true);
        await endSessions(db, userId);
        await changeAvailability(db, await addSuspendedRestaurants(db, userId), {hidden: true});
        await declineClaimsOf(db, userId);
        await setReportStatus(db, {ownerId: userId}, 'resolved');
    },
    async unsuspend(db, report) {
        const userId = await managerIdFor(db, report);
        await setSuspended(db, userId, false);
        await changeAvailability(db, await removeSuspendedRestaurants(db, {userId}), {hidden: false});
    },
};

/** Hide and Suspend also answer everyone else who reported the same thing, or the same manager. */
export async function settleReport(db: Writer, id: string, action: ModerationAction): Promise<Report> {
    const report = await reportById(db, id);
    await ACTIONS[action](db, report);
    const status = action === 'reopen' ? 'open' : 'resolved';
    await setReportStatus(db, {id}, status);
    return {...report, status};
}
