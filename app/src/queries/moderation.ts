import type {Page} from '@dailymenu/core/api/fields';
import type {ModerationAction, QueuedReport, Report, ReportInput} from '@dailymenu/core/api/moderation';
import {
    useInfiniteQuery,
    useMutation,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseMutationResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {queryClient} from '../services/queryClient';
import {PAGED} from './paging';

interface Verdict {
    id: string;
    action: ModerationAction;
    /** What the report is about, in words. */
    name: string;
}

export function fileReport(body: ReportInput): Promise<Report> {
    return api('POST /reports', {body});
}

export function useReports(status: Report['status']): UseInfiniteQueryResult<InfiniteData<Page<QueuedReport>>> {
    return useInfiniteQuery({
        queryKey: ['reports', status],
        queryFn: ({pageParam: cursor, signal}) => api('GET /reports', {query: {status, cursor}, signal}),
        ...PAGED,
        staleTime: 0,
    });
}

export function useSettleReport(onDone: (verdict: Verdict) => void): UseMutationResult<Report, Error, Verdict> {
    return useMutation({
        mutationFn: ({id, action}) => api('PATCH /reports/:id', {params: {id}, body: {action}}),
        async onSuccess(_report, verdict) {
            // Any list may hold what was hidden.
            void queryClient.invalidateQueries({refetchType: 'none'});
            await queryClient.refetchQueries({queryKey: ['reports'], type: 'active'});
            onDone(verdict);
        },
    });
}
