import {act} from '@testing-library/react-native';
import {provide, whenKilled} from './device';

const handlers = new Set<() => boolean>();
whenKilled(() => handlers.clear());

/** Android's Back, as far as the app's own code hears it. */
export const backButton = {
    press: () => act(async () => ([...handlers].reverse().some(handle => handle()) ? 'handled' : 'leaves')),
};

provide('react-native/Libraries/Utilities/BackHandler', {
    default: {
        addEventListener(_type, handler) {
            handlers.add(handler);
            return {remove: () => handlers.delete(handler)};
        },
    },
});
