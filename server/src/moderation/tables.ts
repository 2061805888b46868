import type {Claim, Report} from '@dailymenu/core/api/moderation';
import {column, table} from '../database/table';
import type {MenuRow} from '../menus/tables';
import type {RestaurantRow} from '../restaurants/tables';

/** The words of a reported restaurant or menu. */
export interface Snapshot {
    restaurant?: Partial<RestaurantRow>;
    menu?: Partial<MenuRow>;
}

export interface ReportRow extends Report {
    /** The target itself, or the one whose menu it is. */
    restaurantId: string;
    /** Who managed it when it was reported. */
    ownerId: string | null;
    /** Null in a report from before these were kept. */
    snapshot: Snapshot | null;
}

export const Reports = table<ReportRow>('reports', {
    id: column.key,
    reporterId: column.text,
    targetType: column.text,
    targetId: column.text,
    restaurantId: column.text,
    ownerId: column.text,
    snapshot: column.json,
    reason: column.text,
    status: column.text,
    createdAt: column.text,
});

/** Those that a suspension hid, and that undoing it brings back. */
export const SuspendedRestaurants = table<{restaurantId: string; userId: string}>('suspended_restaurants', {
    restaurantId: column.key,
    userId: column.text,
});

export const Claims = table<Claim>('claims', {
    id: column.key,
    restaurantId: column.text,
    claimantId: column.text,
    message: column.text,
    status: column.text,
    createdAt: column.text,
});

export const moderationTables = [Reports, SuspendedRestaurants, Claims];
