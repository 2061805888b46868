import type {RequestTo} from '@dailymenu/core/api/endpoints';
import type {Answer, Invitation, InvitationChanges, InvitationInput} from '@dailymenu/core/api/invitations';
import {
    useMutation,
    useQuery,
    type MutationMeta,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {unlessGone} from './answers';
import {guestRepliesAdopted} from './guestReplies';

const COMING = [...KEYS.invitations, 'coming'];
const keyOf = (token: string): string[] => [...KEYS.invitations, token];
/** The host watches the answers come in. */
const POLL_MS = 5000;

async function fetchInvitation(token: string, signal: AbortSignal): Promise<Invitation | null> {
    await guestRepliesAdopted();
    return unlessGone(api('GET /invitations/:token', {params: {token}, signal}));
}

/** Null for an unknown link. It starts from the saved list, so the address is there offline. */
export function useInvitation(token: string, visible: boolean): UseQueryResult<Invitation | null> {
    return useQuery({
        queryKey: keyOf(token),
        queryFn: ({signal}) => fetchInvitation(token, signal),
        initialData: () => queryClient.getQueryData<Invitation[]>(COMING)?.find(one => one.token === token),
        enabled: visible,
        staleTime: 0,
        refetchInterval: ({state}) => state.data?.status === 'open' && POLL_MS,
    });
}

/** Asks again each time that it becomes `visible`. */
export function useComingInvitations(visible: boolean): UseQueryResult<Invitation[]> {
    return useQuery({
        queryKey: COMING,
        async queryFn({signal}) {
            await guestRepliesAdopted();
            return (await api('GET /me/invitations', {signal})).items;
        },
        ...PERSISTED,
        enabled: visible,
        staleTime: 0,
    });
}

/** Shows a write's answer at once, and keeps a slower poll from putting the old one back. */
async function keep(invitation: Invitation): Promise<Invitation> {
    const queryKey = keyOf(invitation.token);
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, invitation);
    queryClient.setQueryData<Invitation[]>(COMING, (coming = []) => {
        const others = coming.filter(({id}) => id !== invitation.id);
        const stays = invitation.answer !== null && invitation.status !== 'cancelled';
        return (stays ? [...others, invitation] : others).sort((a, b) =>
            (a.date + a.time).localeCompare(b.date + b.time),
        );
    });
    return invitation;
}

export function createInvitation(body: InvitationInput): Promise<Invitation> {
    return api('POST /invitations', {body}).then(keep);
}

export function changeInvitation(token: string, body: InvitationChanges): Promise<Invitation> {
    return api('PATCH /invitations/:token', {params: {token}, body}).then(keep);
}

type Write<Input> = UseMutationResult<Invitation, Error, Input>;

function useWrite<Input>(
    token: string,
    write: (input: Input) => Promise<Invitation>,
    meta?: MutationMeta,
): Write<Input> {
    return useMutation({
        meta,
        mutationFn: input => write(input).then(keep),
        // In the order of the taps, so that the last one wins.
        scope: {id: token},
        // A refusal often means that the screen is behind.
        onError: () => void queryClient.invalidateQueries({queryKey: keyOf(token)}),
    });
}

export function useAnswer(token: string): Write<{answer: Answer; isNamesake?: boolean}> {
    return useWrite(token, body => api('PUT /invitations/:token/reply', {params: {token}, body}));
}

export function useRemoveReply(token: string): Write<string> {
    return useWrite(token, id => api('DELETE /invitations/:token/replies/:id', {params: {token, id}}));
}

export function useBookHeadcount(token: string): Write<RequestTo<'PUT /invitations/:token/booking'>['body']> {
    // The host is asked about another table, not just told.
    return useWrite(token, body => api('PUT /invitations/:token/booking', {params: {token}, body}), {silent: true});
}

export function useRenewLink(token: string): Write<'keep' | 'remove'> {
    return useWrite(token, replies => api('POST /invitations/:token/link', {params: {token}, body: {replies}}));
}

export function useCancelLunch(token: string): Write<'keep' | 'cancel'> {
    return useWrite(token, async booking => {
        await api('DELETE /invitations/:token', {params: {token}, query: {booking}});
        return api('GET /invitations/:token', {params: {token}});
    });
}
