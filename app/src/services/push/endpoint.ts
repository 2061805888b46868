import {create} from 'zustand';
import {api} from '../api';
import {ApiError} from '../apiError';

/** Whether the server can push to this device. Undefined until the device has tried to register. */
export const useIsPushed = create<boolean | undefined>(() => undefined);

/** Gives the server the JSON of this device's subscription, or null once that has ended. */
export async function saveEndpoint(subscription: string | null): Promise<void> {
    try {
        await api('PUT /me/push-endpoint', {body: subscription ? JSON.parse(subscription) : {endpoint: null}});
        useIsPushed.setState(subscription !== null);
    } catch (error) {
        // The server will not post there, as to a push service on a private network.
        if (!(error instanceof ApiError && error.status === 422)) {
            throw error;
        }
        useIsPushed.setState(false);
    }
}
