import type {Invitation} from '@dailymenu/core/api/invitations';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {guestRepliesAdopted} from './guestReplies';
import {useRenewal} from './renewal';

export const COMING = [...KEYS.invitations, 'coming'];

/** The lunches that the user hosts or has answered, soonest first. A cancelled one may still be in calendars. */
export function useComingInvitations(): UseQueryResult<Invitation[]> {
    return useQuery({
        queryKey: COMING,
        async queryFn({signal}) {
            await guestRepliesAdopted();
            return (await api('GET /me/invitations', {query: {withCancelled: true}, signal})).items;
        },
        ...PERSISTED,
        ...useRenewal(),
    });
}
