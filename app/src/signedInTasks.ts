import {keepUserFresh} from './queries/account';
import {keepSendingViews} from './queries/discoveryHistory';
import {keepSendingShown} from './queries/discoveryShown';
import {adoptGuestReplies} from './queries/guestReplies';
import {followNotifications} from './queries/notifications';
import {followDevice} from './services/location';

/** Each starts once the tabs are shown, and returns the function that stops it at sign-out. */
export const signedInTasks: (() => () => void)[] = [
    keepUserFresh,
    followDevice,
    adoptGuestReplies,
    followNotifications,
    keepSendingViews,
    keepSendingShown,
];
