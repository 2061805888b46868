import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {api} from '../services/api';
import {ApiError, messageOf} from '../services/apiError';
import {fileOf, type PickedPhoto} from '../services/photoPicker';
import {showRestaurant} from './manager';

export interface PhotoChanges {
    added: (PickedPhoto & {failed?: boolean})[];
    /** By their URLs. */
    removed: string[];
    /** Why the first of them that could not be sent was not. */
    failure?: string;
}

export const NO_PHOTO_CHANGES: PhotoChanges = {added: [], removed: []};

/** Sends the changes, removals first to make room, and gives those that failed. */
export async function sendPhotoChanges(restaurant: Restaurant, {added, removed}: PhotoChanges): Promise<PhotoChanges> {
    const {id} = restaurant;
    const left: PhotoChanges = {added: [], removed: []};
    let latest = restaurant;

    async function attempt(request: Promise<Restaurant>, onFailure: () => void): Promise<void> {
        try {
            latest = await request;
        } catch (error) {
            left.failure ??= (error instanceof ApiError && error.fields.photo) || messageOf(error);
            onFailure();
        }
    }

    for (const url of removed) {
        const params = {id, name: url.slice(url.lastIndexOf('/') + 1)};
        await attempt(api('DELETE /restaurants/:id/photos/:name', {params}), () => left.removed.push(url));
    }
    for (const photo of added) {
        const form = new FormData();
        form.append('photo', await fileOf(photo));
        await attempt(api('POST /restaurants/:id/photos', {params: {id}, form}), () =>
            left.added.push({...photo, failed: true}),
        );
    }
    if (latest !== restaurant) {
        showRestaurant(latest);
    }
    return left;
}
