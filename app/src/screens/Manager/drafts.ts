import * as v from 'valibot';
import type {PhotoChanges} from '../../queries/managerPhotos';
import {reportCrash} from '../../services/crashReports';
import {keepPhotos, type PickedPhoto} from '../../services/photoPicker';
import {accountStore} from '../../services/stores';

/** The fields that were changed in an editor and not sent, by key. */
export const useDrafts = accountStore<Record<string, object>>('drafts', v.record(v.string(), v.object({})), {});

const photosIn = (drafts: Record<string, {photos?: PhotoChanges}>): PickedPhoto[] =>
    Object.values(drafts).flatMap(({photos}) => photos?.added ?? []);

useDrafts.subscribe((now, before) => void keepPhotos(photosIn(now), photosIn(before)).catch(reportCrash));

export const restaurantDraftKey = (id: string): string => `restaurant/${id}`;
export const menuDraftKey = (restaurantId: string, date: string): string => `menu/${restaurantId}/${date}`;

export function readDraft<Values>(key: string): Partial<Values> | undefined {
    return useDrafts.getState()[key];
}

export function keepDraft(key: string, changes: object): void {
    useDrafts.setState({[key]: changes});
}

export function dropDraft(key: string): void {
    const {[key]: dropped, ...others} = useDrafts.getState();
    if (dropped) {
        useDrafts.setState(others, true);
    }
}

/** The days before `today` that still have a menu draft, oldest first. */
export function leftoverDates(drafts: object, restaurantId: string, today: string): string[] {
    const prefix = menuDraftKey(restaurantId, '');
    return Object.keys(drafts)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
        .filter(date => date < today)
        .sort();
}
