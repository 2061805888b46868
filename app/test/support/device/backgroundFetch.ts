import {controls, listeners, provide} from './device';
import {asHeadlessTask} from './timers';

const wakes = listeners<string>();
const headlessWakes = listeners();
let stopListening: (() => void) | undefined;

export const backgroundFetch = controls(() => ({
    /** An app that still runs is woken by an event, which does not start its timers again. */
    wake: (taskId = 'task') => wakes.emit(taskId),
    /** As Android does once the app has been closed. */
    wakeHeadless: () => asHeadlessTask(async () => headlessWakes.emit({taskId: 'task', timeout: false})),
    /** The single wakes that the app has asked for. */
    scheduled: [] as {taskId: string; delay: number}[],
    finished: [] as string[],
}));

provide('react-native-background-fetch', {
    default: {
        NETWORK_TYPE_ANY: 1,
        async configure(_options, onWake) {
            stopListening?.();
            stopListening = wakes.add(onWake);
        },
        scheduleTask: async task => void backgroundFetch.scheduled.push(task),
        registerHeadlessTask: headlessWakes.add,
        finish: taskId => backgroundFetch.finished.push(taskId),
        stop: async () => true,
    },
});
