import {controls, listeners, provide} from './device';

const wakes = listeners<string>();
const headlessWakes = listeners();

export const backgroundFetch = controls(() => ({
    wake: () => wakes.emit('task'),
    /** As Android does once the app has been closed. */
    wakeHeadless: () => headlessWakes.emit({taskId: 'task', timeout: false}),
    finished: [] as string[],
}));

provide('react-native-background-fetch', {
    default: {
        NETWORK_TYPE_ANY: 1,
        configure: async (_options, onWake) => void wakes.add(onWake),
        registerHeadlessTask: headlessWakes.add,
        finish: taskId => backgroundFetch.finished.push(taskId),
        stop: async () => true,
    },
});
