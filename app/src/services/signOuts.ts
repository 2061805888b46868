// A sign-out that the server has not heard of leaves that sign-in, and its pushes, alive. So it is kept until it has.
import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import * as v from 'valibot';
import {ApiError, isTransient} from './apiError';
import {reportCrash} from './crashReports';
import {send} from './http';
import {savedFormat} from './savedFormat';
import {currentSession, endSession} from './session';
import {openVault} from './vault';

const RETRY_MS = 60_000;

/** Refresh tokens, which belong in the keychain until they are dead. */
const vault = openVault('signOuts');
const format = savedFormat(v.object({tokens: v.array(v.string())}), 0);
let retry: ReturnType<typeof setTimeout> | undefined;
const edits = new Mutex();

async function readTokens(): Promise<string[]> {
    return format.deserialize(await vault.read())?.tokens ?? [];
}

function editTokens(edit: (tokens: string[]) => string[]): Promise<unknown> {
    return edits
        .runExclusive(async () => {
            const tokens = edit(await readTokens());
            await vault.write(tokens.length > 0 ? format.serialize({tokens}) : null);
        })
        .catch(reportCrash);
}

async function report(refreshToken: string): Promise<void> {
    try {
        await send('POST /auth/sign-out', {body: {refreshToken}});
    } catch (error) {
        if (isTransient(error) || (error instanceof ApiError && error.status === 429)) {
            clearTimeout(retry);
            retry = setTimeout(reportAll, RETRY_MS);
            return;
        }
    }
    await editTokens(tokens => tokens.filter(token => token !== refreshToken));
}

function reportAll(): void {
    readTokens().then(tokens => tokens.forEach(report), reportCrash);
}

async function reportSignOut(refreshToken: string): Promise<void> {
    await editTokens(tokens => [...tokens, refreshToken]);
    void report(refreshToken);
}

/** Works offline too: it resolves once the sign-out is safe on the device, without waiting for the server. */
export async function signOut(): Promise<void> {
    const refreshToken = currentSession()?.refreshToken;
    await Promise.all([endSession('chosen'), refreshToken && reportSignOut(refreshToken)]);
}

export function reportEarlierSignOuts(): void {
    reportAll();
    onlineManager.subscribe(online => online && reportAll());
    focusManager.subscribe(focused => focused && reportAll());
}
