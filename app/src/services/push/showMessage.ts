import {reportCrash} from '../crashReports';
import {translator} from '../language';
import {openLink} from '../links';
import {queryClient} from '../queryClient';
import {KEYS} from '../queryKeys';
import {showToast} from '../toast';
import {notifier} from './notifier';
import type {Message} from './types';

/** The starts of the query keys that each kind of message makes stale. */
const CONCERNED: Record<Message['kind'], string[][]> = {
    menu: [KEYS.favourites],
    booking: [KEYS.bookings, KEYS.manager, KEYS.invitations],
    invitation: [KEYS.invitations],
    claim: [KEYS.manager, KEYS.me],
};

/** Refreshes what a message concerns, and shows it: as a notification or, failing that, as a toast. */
export async function showMessage(message: Message): Promise<void> {
    const {kind, restaurantId, title, body, link} = message;
    for (const queryKey of [[...KEYS.restaurant, restaurantId], ...CONCERNED[kind]]) {
        void queryClient.invalidateQueries({queryKey});
    }
    if (!(await notifier.show(message).catch(reportCrash))) {
        showToast(`${title}\n${body}`, {label: translator.t('notifications.open'), onPress: () => openLink(link)});
    }
}
