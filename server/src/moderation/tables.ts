import type {Report} from '@dailymenu/core/api/moderation';
import {column, table} from '../database/table';

export interface ReportRow extends Report {
    /** The target itself, or the one whose menu it is. */
    restaurantId: string;
}

export const Reports = table<ReportRow>('reports', {
    id: column.key,
    reporterId: column.text,
    targetType: column.text,
    targetId: column.text,
    restaurantId: column.text,
    reason: column.text,
    status: column.text,
    createdAt: column.text,
});

export const moderationTables = [Reports];
