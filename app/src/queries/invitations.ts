import type {RequestTo} from '@dailymenu/core/api/endpoints';
import type {BookingChoices, Invitation, InvitationChanges, InvitationInput} from '@dailymenu/core/api/invitations';
import {useMutation, useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {idOf, unlessGone} from './answers';
import {COMING} from './comingInvitations';
import {guestRepliesAdopted} from './guestReplies';

type Reply = RequestTo<'PUT /invitations/:token/reply'>['body'];

const keyOf = (token: string): string[] => [...KEYS.invitations, token];
/** Answers and votes show as they come in. */
const POLL_MS = 5000;
const POLLED: Invitation['status'][] = ['voting', 'open', 'hidden'];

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
        refetchInterval: ({state}) => POLLED.some(status => status === state.data?.status) && POLL_MS,
    });
}

/** Shows a write's answer at once, and keeps a slower poll from putting the old one back. */
async function keep(invitation: Invitation): Promise<Invitation> {
    const queryKey = keyOf(invitation.token);
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, invitation);
    queryClient.setQueryData<Invitation[]>(COMING, (coming = []) => {
        const others = coming.filter(({id}) => id !== invitation.id);
        return (invitation.answer ? [...others, invitation] : others).sort((a, b) =>
            (a.date + a.time).localeCompare(b.date + b.time),
        );
    });
    return invitation;
}

export function createInvitation(body: InvitationInput): Promise<Invitation> {
    return api('POST /invitations', {body}).then(keep);
}

function write(token: string, request: Promise<Invitation>): Promise<Invitation> {
    return request.then(keep, error => {
        // A refusal often means that the screen is behind.
        void queryClient.invalidateQueries({queryKey: keyOf(token)});
        throw error;
    });
}

export function changeInvitation(token: string, changes: Partial<InvitationChanges>): Promise<Invitation> {
    return write(token, api('PATCH /invitations/:token', {params: {token}, body: {booking: 'keep', ...changes}}));
}

export function sendReply(token: string, body: Reply): Promise<Invitation> {
    return write(token, api('PUT /invitations/:token/reply', {params: {token}, body}));
}

export function bookHeadcount(token: string, body: BookingChoices): Promise<Invitation> {
    return write(token, api('PUT /invitations/:token/booking', {params: {token}, body}));
}

export function markShared({token, revision}: Invitation): Promise<Invitation> {
    return write(token, api('PUT /invitations/:token/shared', {params: {token}, body: {revision}}));
}

type Write<Input> = UseMutationResult<Invitation, Error, Input>;

/** A lunch's writes go in the order of the taps, so that the last one wins. */
function useWrite<Input>(token: string, mutationFn: (input: Input) => Promise<Invitation>): Write<Input> {
    return useMutation({mutationFn, scope: {id: token}});
}

export function useAnswer(token: string): Write<Reply> {
    return useWrite(token, reply => sendReply(token, reply));
}

export function useChangeLunch(token: string): Write<Partial<InvitationChanges>> {
    return useWrite(token, changes => changeInvitation(token, changes));
}

/** It takes an edit of the options' ids, applied when its turn comes, so that two quick edits both hold. */
export function useChangeOptions(token: string): Write<(ids: string[]) => string[]> {
    return useWrite(token, edit => {
        const options = queryClient.getQueryData<Invitation>(keyOf(token))?.options ?? [];
        return changeInvitation(token, {restaurantIds: edit(options.map(idOf))});
    });
}

export function useRemoveReply(token: string): Write<string> {
    return useWrite(token, id => write(token, api('DELETE /invitations/:token/replies/:id', {params: {token, id}})));
}

export function useRenewLink(token: string): Write<'keep' | 'remove'> {
    return useWrite(token, replies =>
        write(token, api('POST /invitations/:token/link', {params: {token}, body: {replies}})),
    );
}

export function useCancelLunch(token: string): Write<'keep' | 'cancel'> {
    return useWrite(token, booking => {
        const cancelling = api('DELETE /invitations/:token', {params: {token}, query: {booking}});
        return write(
            token,
            cancelling.then(() => api('GET /invitations/:token', {params: {token}})),
        );
    });
}
