import * as shipped from '@notifee/react-native/jest-mock';
import {controls, listeners, provide} from './device';

const {AuthorizationStatus, EventType} = shipped;
const foreground = listeners();
const background = listeners();
const press = notification => ({type: EventType.PRESS, detail: {notification, pressAction: {id: 'default'}}});

export const notifications = controls(() => ({
    allowed: true,
    /** What the user says to the system's question, and how often it was put. */
    answer: true,
    questions: 0,
    settingsOpened: false,
    /** All that the app has shown, and what is left once each has replaced the one with its id. */
    shown: [] as any[],
    displayed: [] as any[],
    /** The notification whose tap starts the app. */
    initial: null as any,
    tap: notification => foreground.emit(press(notification)),
    tapInBackground: notification => background.emit(press(notification)),
}));

const settings = async () => ({
    authorizationStatus: notifications.allowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED,
});

provide('@notifee/react-native', {
    ...shipped,
    default: {
        ...shipped.default,
        requestPermission() {
            if (!notifications.allowed) {
                notifications.questions++;
                notifications.allowed = notifications.answer;
            }
            return settings();
        },
        openNotificationSettings: async () => void (notifications.settingsOpened = true),
        cancelDisplayedNotifications: async () => void Object.assign(notifications, {shown: [], displayed: []}),
        getNotificationSettings: settings,
        getDisplayedNotifications: async () => notifications.displayed,
        async displayNotification(notification) {
            notifications.shown.push(notification);
            notifications.displayed = [
                ...notifications.displayed.filter(({id}) => id !== notification.id),
                notification,
            ];
        },
        getInitialNotification: async () => notifications.initial && press(notifications.initial).detail,
        onForegroundEvent: foreground.add,
        onBackgroundEvent: background.add,
    },
});
