import * as v from 'valibot';
import {create} from 'zustand';
import {reportCrash} from '../crashReports';
import {useLocationAttempt} from '../location';
import {currentSession} from '../session';
import {deviceStore} from '../stores';
import {notifier} from './notifier';
import type {Permission} from './types';

const useQuestion = deviceStore('notificationQuestion', v.object({asked: v.boolean()}), {asked: false});

/** Undefined until it has been read. */
export const usePermission = create<Permission | undefined>(() => undefined);

export async function readPermission(): Promise<void> {
    await notifier.permission(useQuestion.getState().asked).then(usePermission.setState, reportCrash);
}

export async function askPermission(): Promise<void> {
    useQuestion.setState({asked: true});
    await notifier.ask().catch(reportCrash);
    await readPermission();
}

/** Asks unprompted, once on a device, and not while the system may be asking about location. */
export function offerNotifications(): void {
    const isLocating = useLocationAttempt.getState().pending?.asked;
    if (!useQuestion.getState().asked && !isLocating && currentSession()?.user.notifyEnabled) {
        void askPermission();
    }
}
