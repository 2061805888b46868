import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {provide} from './device';

export const storage = {
    /** Everything that the app has saved, as one text to search. */
    dump: async () => JSON.stringify(await asyncStorage.getMany(await asyncStorage.getAllKeys())),
};

beforeEach(() => asyncStorage.clear());
provide('@react-native-async-storage/async-storage', {default: asyncStorage});
