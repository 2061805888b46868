import type {EndpointName} from '@dailymenu/core/api/endpoints';
import {focusManager, QueryObserver, type QueryObserverOptions} from '@tanstack/react-query';
import {watchCalls} from '../services/api';
import {reportCrash} from '../services/crashReports';
import {translator, useLanguageChoice} from '../services/language';
import {saveEndpoint, useIsPushed} from '../services/push/endpoint';
import {gateway} from '../services/push/gateway';
import {notifier} from '../services/push/notifier';
import {offerNotifications, readPermission, usePermission} from '../services/push/permission';
import {showMessage} from '../services/push/showMessage';
import {queryClient} from '../services/queryClient';
import {currentSession} from '../services/session';

/** After one of these the user has something to hear about, and sees why the app asks to notify them. */
const MOMENTS_TO_ASK: EndpointName[] = [
    'PUT /favourites/:restaurantId',
    'POST /bookings',
    'POST /invitations',
    'PUT /invitations/:token/reply',
    'GET /me/restaurants',
];

/** A query, so that a failure is tried again on return to the app or to the network. */
function registration(): QueryObserverOptions<string | null> {
    return {
        // The server writes pushes in the language of this request.
        queryKey: ['pushEndpoint', translator.language, usePermission.getState()],
        async queryFn() {
            const token = await gateway.register();
            if (token) {
                await saveEndpoint(token);
            } else {
                useIsPushed.setState(false);
            }
            return token;
        },
        enabled: usePermission.getState() !== undefined,
        // The user may come back from installing a distributor.
        staleTime: () => (useIsPushed.getState() ? Infinity : 0),
        gcTime: 0,
    };
}

function keepRegistered(): () => void {
    const observer = new QueryObserver(queryClient, registration());
    function renew(): void {
        const options = registration();
        // Going back to an earlier language must not find its old answer.
        queryClient.removeQueries({queryKey: options.queryKey, type: 'inactive'});
        observer.setOptions(options);
    }
    const stops = [
        observer.subscribe(() => undefined),
        useLanguageChoice.subscribe(renew),
        usePermission.subscribe(renew),
    ];
    return () => stops.forEach(stop => stop());
}

/** Receives and shows the signed-in user's notifications. */
export function followNotifications(): () => void {
    void readPermission();
    const stops = [
        keepRegistered(),
        gateway.onMessage(showMessage),
        focusManager.subscribe(focused => focused && readPermission()),
        watchCalls(endpoint => MOMENTS_TO_ASK.includes(endpoint) && offerNotifications()),
    ];
    return () => {
        stops.forEach(stop => stop());
        if (!currentSession()) {
            useIsPushed.setState(undefined);
            gateway.unregister().catch(reportCrash);
            notifier.clear().catch(reportCrash);
        }
    };
}
