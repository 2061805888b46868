import type {Page} from '@dailymenu/core/api/fields';
import {queryClient} from '../services/queryClient';

export const IDS_KEY = ['savedIds'];
export const idsKey = (kind: 'likes' | 'favourites'): string[] => [...IDS_KEY, kind];

/** As the server last confirmed them. */
export function favouriteIds(): Set<string> {
    return new Set(queryClient.getQueryData<Page<string>>(idsKey('favourites'))?.items);
}
