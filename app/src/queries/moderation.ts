import type {Page} from '@dailymenu/core/api/fields';
import type {
    Claim,
    ClaimAction,
    ModerationAction,
    QueuedClaim,
    QueuedReport,
    Report,
    ReportInput,
} from '@dailymenu/core/api/moderation';
import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

export type QueueItem = QueuedClaim | QueuedReport;
export type QueueAction = ClaimAction | ModerationAction;

export interface Verdict {
    id: string;
    action: QueueAction;
    /** What it is about, in words. */
    name: string;
    /** Whether it was still to review. */
    wasOpen?: boolean;
    /** For an Undo, which also brings the report back. */
    alsoReopen?: boolean;
}

const QUEUE_KEY = ['moderationQueue'];
/** Marks a cursor of the claims, which come before the reports. */
const IN_CLAIMS = 'claims:';

export function fileReport(body: ReportInput): Promise<Report> {
    return api('POST /reports', {body});
}

async function fetchQueue(
    status: Report['status'],
    cursor: string | undefined,
    signal: AbortSignal,
): Promise<Page<QueueItem>> {
    if (status === 'resolved' || (cursor && !cursor.startsWith(IN_CLAIMS))) {
        return api('GET /reports', {query: {status, cursor}, signal});
    }
    const claims = await api('GET /claims', {query: {cursor: cursor?.slice(IN_CLAIMS.length)}, signal});
    if (claims.nextCursor) {
        return {items: claims.items, nextCursor: IN_CLAIMS + claims.nextCursor};
    }
    const {items, nextCursor} = await api('GET /reports', {query: {status}, signal});
    return {items: [...claims.items, ...items], nextCursor};
}

export function useQueue(status: Report['status']): UseInfiniteQueryResult<InfiniteData<Page<QueueItem>>> {
    return useInfiniteQuery({
        queryKey: [...QUEUE_KEY, status],
        queryFn: ({pageParam: cursor, signal}) => fetchQueue(status, cursor, signal),
        ...PAGED,
        ...useRenewal(),
    });
}

async function sendVerdict({id, action, alsoReopen}: Verdict): Promise<void> {
    await (action === 'approve' || action === 'decline'
        ? api('PATCH /claims/:id', {params: {id}, body: {action}})
        : api('PATCH /reports/:id', {params: {id}, body: {action}}));
    if (alsoReopen) {
        await api('PATCH /reports/:id', {params: {id}, body: {action: 'reopen'}});
    }
}

export function useVerdict(onDone: (verdict: Verdict) => void): UseMutationResult<void, Error, Verdict> {
    return useMutation({
        mutationFn: sendVerdict,
        // After a refusal too: another moderator may have been first.
        async onSettled(_answer, error, verdict) {
            // Any list may hold what was hidden.
            void queryClient.invalidateQueries({refetchType: 'none'});
            const refetched = queryClient.refetchQueries({queryKey: QUEUE_KEY, type: 'active'});
            if (!error) {
                await refetched;
                onDone(verdict);
            }
        },
    });
}

const claimKey = (id: string): string[] => [...KEYS.manager, 'claim', id];

/** The user's latest claim to a restaurant. */
export function useClaim(id: string): UseQueryResult<Claim | null> {
    return useQuery({
        queryKey: claimKey(id),
        async queryFn({signal}) {
            const {claim} = await api('GET /restaurants/:id/claim', {params: {id}, signal});
            if (claim?.status === 'approved') {
                await queryClient.invalidateQueries({queryKey: KEYS.me});
            }
            return claim;
        },
        ...useRenewal(),
    });
}

export async function fileClaim(id: string, message: string): Promise<void> {
    queryClient.setQueryData(claimKey(id), await api('POST /restaurants/:id/claim', {params: {id}, body: {message}}));
}
