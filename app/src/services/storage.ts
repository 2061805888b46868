import AsyncStorage from '@react-native-async-storage/async-storage';
import {reportCrash} from './crashReports';

/** Read whole at start-up, so that a screen's first render already has what was saved. */
const saved = new Map<string, string | null>();

/** Key by key, so that one that cannot be read (Android refuses a value over 2 MB) does not take the rest with it. */
export async function loadStorage(): Promise<{wasEmpty: boolean}> {
    const load = (key: string): Promise<unknown> =>
        AsyncStorage.getItem(key).then(value => saved.set(key, value), reportCrash);
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(keys.map(load));
    return {wasEmpty: keys.length === 0};
}

export const storage = {
    getItem: (key: string): string | null => saved.get(key) ?? null,
    setItem(key: string, value: string): void {
        if (saved.get(key) !== value) {
            saved.set(key, value);
            AsyncStorage.setItem(key, value).catch(reportCrash);
        }
    },
    removeItem(key: string): void {
        saved.delete(key);
        AsyncStorage.removeItem(key).catch(reportCrash);
    },
};

export async function wipeStorage(prefix: string): Promise<void> {
    const remove = (keys: string[]): void => keys.filter(key => key.startsWith(prefix)).forEach(storage.removeItem);
    remove([...saved.keys()]);
    // Another browser tab may have saved more.
    remove(await AsyncStorage.getAllKeys());
}
