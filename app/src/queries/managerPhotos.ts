import {create} from 'zustand';
import {api} from '../services/api';
import {ApiError, messageOf} from '../services/apiError';
import type {PickedPhoto} from '../services/photoPicker';
import {useSession} from '../services/session';
import {showRestaurant} from './manager';

interface WaitingPhoto extends PickedPhoto {
    /** Why it was not sent. */
    failure?: string;
}

const NONE: WaitingPhoto[] = [];

/** By restaurant. They wait in memory alone, since a picked file does not outlive the app. */
const useWaiting = create<Record<string, WaitingPhoto[]>>(() => ({}));
useSession.subscribe(({session}) => session || useWaiting.setState({}, true));

export function useWaitingPhotos(key: string): WaitingPhoto[] {
    return useWaiting(waiting => waiting[key] ?? NONE);
}

export function setWaitingPhotos(key: string, photos: WaitingPhoto[]): void {
    useWaiting.setState({[key]: photos});
}

/**
 * Sends the photos that wait under `key`, in order, and gives the first failure. Those that fail go on waiting, under
 * the restaurant's id.
 */
export async function sendWaitingPhotos(key: string, id: string): Promise<string | undefined> {
    const waiting = (): WaitingPhoto[] => useWaiting.getState()[key] ?? NONE;
    const settle = (photo: WaitingPhoto, outcome: WaitingPhoto[]): void =>
        setWaitingPhotos(
            key,
            waiting().flatMap(other => (other === photo ? outcome : [other])),
        );
    for (const photo of waiting()) {
        const form = new FormData();
        form.append('photo', photo.file);
        try {
            showRestaurant(await api('POST /restaurants/:id/photos', {params: {id}, form}));
            settle(photo, []);
        } catch (error) {
            settle(photo, [{...photo, failure: (error instanceof ApiError && error.fields.photo) || messageOf(error)}]);
        }
    }
    const left = waiting();
    useWaiting.setState({[key]: NONE, [id]: left});
    return left.find(photo => photo.failure)?.failure;
}

export async function removePhoto(id: string, url: string): Promise<void> {
    const name = url.slice(url.lastIndexOf('/') + 1);
    showRestaurant(await api('DELETE /restaurants/:id/photos/:name', {params: {id, name}}));
}
