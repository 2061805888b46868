import {parseLink} from '@dailymenu/core/links';
import {reportCrash} from '../crashReports';
import {translator} from '../language';
import {openLink} from '../links';
import {queryClient} from '../queryClient';
import {KEYS} from '../queryKeys';
import {hideToast, showToast, useToasts} from '../toast';
import {notifier} from './notifier';
import type {Message} from './types';

/** The starts of the query keys that each kind of message makes stale. */
const CONCERNED: Record<Message['kind'], string[][]> = {
    menu: [KEYS.favourites],
    booking: [KEYS.bookings, KEYS.manager, KEYS.invitations],
    invitation: [KEYS.invitations],
    claim: [KEYS.manager, KEYS.me],
};

/** An invitation that is on screen shows its own news, which a toast for each answer would cover. */
function isOnScreen(link: string): boolean {
    const target = parseLink(link);
    const queries = queryClient.getQueryCache();
    return (
        target?.kind === 'invitation' &&
        Boolean(queries.find({queryKey: [...KEYS.invitations, target.token], type: 'active'}))
    );
}

const linkOfAction = new WeakMap<object, string>();

/** Withdraws the toasts that offer to open a link, once it is open. */
export function hideToastsLeadingTo(link: string): void {
    const about = useToasts.getState().toasts.filter(({action}) => action && linkOfAction.get(action) === link);
    about.forEach(({id}) => hideToast(id));
}

/** Refreshes what a message concerns, and shows it: as a notification or, failing that, as a toast. */
export async function showMessage(message: Message): Promise<void> {
    const {kind, restaurantId, title, body, link} = message;
    for (const queryKey of [[...KEYS.restaurant, restaurantId], ...CONCERNED[kind]]) {
        void queryClient.invalidateQueries({queryKey});
    }
    if (!(await notifier.show(message).catch(reportCrash)) && !isOnScreen(link)) {
        const action = {label: translator.t('notifications.open'), onPress: () => openLink(link)};
        linkOfAction.set(action, link);
        showToast(`${title}\n${body}`, action);
    }
}
