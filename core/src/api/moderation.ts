import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import type {EndpointTable} from './endpoint';
import {idField, idParams, listOf, pageQuery, textField} from './fields';
import {restaurantSchema, restaurantWithMenuSchema} from './restaurants';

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
    target: restaurantWithMenuSchema.describe(
        'What was reported, as it read then, with the status that it has now; `menu` is null for a restaurant',
    ),
    changed: z.boolean().describe('Whether it has been edited since'),
    manager: z
        .object({displayName: z.string(), restaurantCount: z.number(), suspended: z.boolean()})
        .nullable()
        .describe('The account that `suspend` would act on, or null if there is none'),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const verdictSchema = z.object({action: z.enum(['hide', 'dismiss', 'reopen', 'unhide', 'suspend', 'unsuspend'])});
export type ModerationAction = z.infer<typeof verdictSchema>['action'];

export const claimInputSchema = z.object({message: textField(1, MAX_LENGTH.reason)});

const claimStatus = z.enum(['pending', 'approved', 'declined']);

const claimSchema = z.object({
    id: z.string(),
    restaurantId: z.string(),
    claimantId: z.string(),
    message: z.string(),
    status: claimStatus,
    createdAt: z.string(),
});
export type Claim = z.infer<typeof claimSchema>;

const queuedClaimSchema = claimSchema.extend({claimantName: z.string(), restaurant: restaurantSchema});
export type QueuedClaim = z.infer<typeof queuedClaimSchema>;

const decisionSchema = z.object({action: z.enum(['approve', 'decline'])});
export type ClaimAction = z.infer<typeof decisionSchema>['action'];

export const moderationEndpoints = {
    'POST /reports': {summary: 'Report a restaurant or a menu', body: reportInputSchema, response: reportSchema},
    'GET /reports': {
        summary: 'For a moderator: open reports, oldest first, or resolved ones, latest first',
        query: pageQuery.extend({status: status.default('open')}),
        response: listOf(queuedReportSchema),
    },
    'PATCH /reports/:id': {
        summary: 'For a moderator: dismiss the report, hide what was reported, suspend its manager, or undo each',
        params: idParams,
        body: verdictSchema,
        response: reportSchema,
    },
    'POST /restaurants/:id/claim': {
        summary: 'Ask a moderator to make the caller its manager, or reword that request while it waits',
        params: idParams,
        body: claimInputSchema,
        response: claimSchema,
    },
    'GET /restaurants/:id/claim': {
        summary: "The caller's latest claim to a restaurant",
        params: idParams,
        response: z.object({claim: claimSchema.nullable()}),
    },
    'GET /claims': {
        summary: 'For a moderator: pending claims, oldest first, or decided ones, latest first',
        query: pageQuery.extend({status: claimStatus.default('pending')}),
        response: listOf(queuedClaimSchema),
    },
    'PATCH /claims/:id': {
        summary: 'For a moderator: give the restaurant to the claimant, or decline',
        params: idParams,
        body: decisionSchema,
        response: claimSchema,
    },
} satisfies EndpointTable;
