import {api} from '../services/api';

let adoption: Promise<unknown> | undefined;

/** Makes what this browser answered on a link's page the user's own. Should it fail, answering does it too. */
export function adoptGuestReplies(): () => void {
    adoption = api('POST /me/invitations/adopt').catch(() => undefined);
    return () => (adoption = undefined);
}

export async function guestRepliesAdopted(): Promise<void> {
    await adoption;
}
