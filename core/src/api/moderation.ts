import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {idField, idParams, listOf, pageQuery, textField} from './fields';
import {restaurantWithMenuSchema} from './restaurants';

const targetType = z.enum(['restaurant', 'menu']);
const status = z.enum(['open', 'resolved']);

export const reportInputSchema = z.object({targetType, targetId: idField, reason: textField(1, MAX_LENGTH.reason)});
export type ReportInput = z.infer<typeof reportInputSchema>;

const reportSchema = z.object({
    id: z.string(),
    reporterId: z.string().nullable().describe('Null once the reporter has deleted their account'),
    targetType,
    targetId: z.string(),
    reason: z.string(),
    status,
    createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const queuedReportSchema = reportSchema.extend({
    target: restaurantWithMenuSchema.describe('What was reported, as it stands; `menu` is null for a restaurant'),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const verdictSchema = z.object({action: z.enum(['hide', 'dismiss', 'unhide'])});
export type ModerationAction = z.infer<typeof verdictSchema>['action'];

export const moderationEndpoints = {
    'POST /reports': {summary: 'Report a restaurant or a menu', body: reportInputSchema, response: reportSchema},
    'GET /reports': {
        summary: 'For a moderator: open reports, oldest first, or resolved ones, latest first',
        query: pageQuery.extend({status: status.default('open')}),
        response: listOf(queuedReportSchema),
    },
    'PATCH /reports/:id': {
        summary: 'For a moderator: hide what was reported, dismiss the report, or undo a Hide',
        params: idParams,
        body: verdictSchema,
        response: reportSchema,
    },
} satisfies EndpointTable;
