import type {UserChanges} from '@dailymenu/core/api/accounts';
import {QueryObserver} from '@tanstack/react-query';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {queryClient} from '../services/queryClient';
import {currentSession, endSession, saveSession, saveUser} from '../services/session';
import {deviceStore} from '../services/stores';
import {showToast} from '../services/toast';

const CODE_LIFE_MS = 10 * 60_000;

/** The address that a code went to. It is remembered, since the app may be killed while the user reads their mail. */
export const useCodeRequest = deviceStore('codeRequest', {email: '', expiresAt: 0});

export function isAwaitingCode(): boolean {
    return useCodeRequest.getState().expiresAt > Date.now();
}

function awaitCode(email: string): void {
    useCodeRequest.setState({email, expiresAt: Date.now() + CODE_LIFE_MS});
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

export async function signInWithCode(email: string, code: string): Promise<void> {
    await saveSession(await api('POST /auth/otp/verify', {body: {email, code}}));
    useCodeRequest.setState({email: '', expiresAt: 0});
}

export async function updateUser(changes: UserChanges): Promise<void> {
    await saveUser(await api('PATCH /me', {body: changes}));
}

/** Works offline too: the device forgets its tokens whether or not the server hears of it. */
export async function signOut(): Promise<void> {
    const refreshToken = currentSession()?.refreshToken;
    if (refreshToken) {
        api('POST /auth/sign-out', {body: {refreshToken}}).catch(() => undefined);
    }
    await endSession('chosen');
}

/** Picks up changes made elsewhere, such as a new role, at start and on return to the foreground. */
export function keepUserFresh(): () => void {
    return new QueryObserver(queryClient, {
        queryKey: ['me'],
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
