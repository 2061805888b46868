// Guests answer on a link's page, so only the browser has replies to adopt.

export function adoptGuestReplies(): () => void {
    return () => undefined;
}

export async function guestRepliesAdopted(): Promise<void> {}
