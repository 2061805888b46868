import type {SignedIn, UserChanges} from '@dailymenu/core/api/accounts';
import {QueryObserver, useMutation, type UseMutationResult} from '@tanstack/react-query';
import * as v from 'valibot';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {currentSession, endSession, saveSession, saveUser} from '../services/session';
import {deviceStore} from '../services/stores';
import {showToast} from '../services/toast';

const CODE_LIFE_MS = 10 * 60_000;
const NO_REQUEST = {email: '', expiresAt: 0, wrongTries: 0};

/** The address that a code went to. It is remembered, since the app may be killed while the user reads their mail. */
export const useCodeRequest = deviceStore(
    'codeRequest',
    v.object({email: v.string(), expiresAt: v.number(), wrongTries: v.number()}),
    NO_REQUEST,
);

export function isAwaitingCode(): boolean {
    return useCodeRequest.getState().expiresAt > Date.now();
}

function awaitCode(email: string): void {
    useCodeRequest.setState({email, expiresAt: Date.now() + CODE_LIFE_MS, wrongTries: 0});
}

export async function requestCode(email: string): Promise<void> {
    await api('POST /auth/otp/request', {body: {email}});
    awaitCode(email);
}

/** Goes on to the code step even when the server will send no more codes, since the earlier ones still work. */
export async function startSignIn(email: string): Promise<void> {
    try {
        await requestCode(email);
    } catch (error) {
        if (!(error instanceof ApiError && error.code === 'tooManyCodes')) {
            throw error;
        }
        awaitCode(email);
        showToast(error.message);
    }
}

export function abandonCode(): void {
    useCodeRequest.setState({expiresAt: 0});
}

export async function finishSignIn(session: SignedIn): Promise<void> {
    await saveSession(session);
    useCodeRequest.setState(NO_REQUEST);
}

/** The device counts the wrong tries: the server does not say whether an address has a live code. */
export async function signInWithCode(email: string, code: string): Promise<void> {
    try {
        await finishSignIn(await api('POST /auth/otp/verify', {body: {email, code}}));
    } catch (error) {
        if (error instanceof ApiError && error.code === 'wrongCode') {
            useCodeRequest.setState(({wrongTries}) => ({wrongTries: wrongTries + 1}));
        }
        throw error;
    }
}

export async function updateUser(changes: UserChanges): Promise<void> {
    await saveUser(await api('PATCH /me', {body: changes}));
}

/** Changes go out one at a time, so that the last tap on a switch wins. */
export function useUpdateUser(): UseMutationResult<void, Error, UserChanges> {
    return useMutation({mutationFn: updateUser, scope: {id: 'user'}});
}

export async function deleteAccount(): Promise<void> {
    await api('DELETE /me');
    await endSession('deleted');
}

/** Picks up changes made elsewhere, such as a new role, at start and on return to the foreground. */
export function keepUserFresh(): () => void {
    return new QueryObserver(queryClient, {
        queryKey: KEYS.me,
        async queryFn({signal}) {
            const before = currentSession()?.user;
            const user = await api('GET /me', {signal});
            // A change saved meanwhile is newer than this answer.
            if (currentSession()?.user === before) {
                await saveUser(user);
            }
            return user;
        },
    }).subscribe(() => undefined);
}
