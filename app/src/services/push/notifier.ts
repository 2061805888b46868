// The only module that knows notifee.
import notifee, {
    AndroidImportance,
    AndroidStyle,
    AuthorizationStatus,
    EventType,
    type Event,
    type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import * as v from 'valibot';
import {reportCrash} from '../crashReports';
import {translator} from '../language';
import {startServices} from '../startServices';
import {deviceStore} from '../stores';
import type {Notifier} from './types';

const CHANNEL = 'lunch';
const TAPS_KEPT = 20;

/** notifee reports one tap as an event and as the launch notification, which can come back at a later start. */
const useTapped = deviceStore('tappedNotifications', v.object({ids: v.array(v.string())}), {ids: []});

async function isAllowed(): Promise<boolean> {
    return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android reads a notification's texts as HTML. */
function literal(text: string): string {
    return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const notifier: Notifier = {
    // Android reports a permission that was never asked for as denied.
    permission: async wasAsked => ((await isAllowed()) ? 'granted' : wasAsked ? 'refused' : 'undecided'),
    ask: () => notifee.requestPermission(),

    async show({id, tag = id, title, body, link}) {
        if (!(await isAllowed())) {
            return false;
        }
        const name = translator.t('notifications.channel');
        await notifee.createChannel({id: CHANNEL, name, importance: AndroidImportance.HIGH});
        const replaces = (await notifee.getDisplayedNotifications()).some(shown => shown.id === tag);
        await notifee.displayNotification({
            id: tag,
            title: literal(title),
            body: literal(body),
            data: {id, link},
            android: {
                channelId: CHANNEL,
                smallIcon: 'ic_notification',
                onlyAlertOnce: true,
                pressAction: {id: 'default'},
                style: {type: AndroidStyle.BIGTEXT, text: literal(body)},
            },
            ios: replaces ? {interruptionLevel: 'passive'} : {sound: 'default'},
        });
        return true;
    },

    onTap(callback) {
        async function open({data: {id, link} = {}}: Notification = {}): Promise<void> {
            await startServices();
            const {ids} = useTapped.getState();
            if (typeof id === 'string' && typeof link === 'string' && !ids.includes(id)) {
                useTapped.setState({ids: [id, ...ids].slice(0, TAPS_KEPT)});
                await callback(link);
            }
        }
        const onEvent = async ({type, detail}: Event): Promise<void> =>
            type === EventType.PRESS ? open(detail.notification) : undefined;
        notifee.onForegroundEvent(onEvent);
        notifee.onBackgroundEvent(onEvent);
        notifee.getInitialNotification().then(initial => open(initial?.notification), reportCrash);
    },

    clear: () => notifee.cancelDisplayedNotifications(),
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
};
