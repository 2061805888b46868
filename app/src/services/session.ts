import type {SignedIn, User} from '@dailymenu/core/api/accounts';
import {useState} from 'react';
import * as v from 'valibot';
import {create} from 'zustand';
import {reportCrash} from './crashReports';
import {savedAnswer, savedFormat} from './savedFormat';
import {openVault} from './vault';

export const vault = openVault('session');
const format = savedFormat(
    savedAnswer<SignedIn>({
        accessToken: v.string(),
        refreshToken: v.string(),
        user: v.object({id: v.string(), authSubject: v.string(), displayName: v.string(), roles: v.array(v.string())}),
    }),
    0,
);

/** Only a sign-in that `expired` leaves the account's drafts and places on the device. */
export type Ending = 'chosen' | 'deleted' | 'expired';

/** The tokens and the cached user; once signed out, why. */
export const useSession = create<{session: SignedIn | null; ending?: Ending}>(() => ({session: null}));

export function currentSession(): SignedIn | null {
    return useSession.getState().session;
}

/** The signed-in user, for screens behind sign-in. It outlasts a sign-out for as long as the screen does. */
export function useUser(): User {
    const user = useSession(state => state.session?.user);
    const [first] = useState(user);
    const known = user ?? first;
    if (!known) {
        throw new Error('This screen needs a signed-in user.');
    }
    return known;
}

export async function loadSession(): Promise<void> {
    useSession.setState({session: format.deserialize(await vault.read()) ?? null, ending: undefined});
}

export async function saveSession(session: SignedIn): Promise<void> {
    useSession.setState({session, ending: undefined});
    await vault.write(format.serialize(session)).catch(reportCrash);
}

export async function saveUser(user: User): Promise<void> {
    const session = currentSession();
    if (session?.user.id === user.id) {
        await saveSession({...session, user});
    }
}

/** Whether the last user has left this device for good. */
export function hasLeft(): boolean {
    const {ending} = useSession.getState();
    return ending === 'chosen' || ending === 'deleted';
}

export async function endSession(ending: Ending): Promise<void> {
    useSession.setState({session: null, ending});
    await vault.write(null).catch(reportCrash);
}
