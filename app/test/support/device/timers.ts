// Real timers, except that those of a killed app never fire, that none keeps Jest from exiting, and that Android
// holds them back while the app is in the background and no headless task runs (JavaTimerManager.kt).
import {whenKilled} from './device';

const running = new Set<any>();
const overdue = new Map<any, () => void>();
let isPaused = false;
let headlessTasks = 0;

const isFrozen = () => isPaused && headlessTasks === 0;

/** A test goes on waiting while the app's timers stand still. */
const isSetByTest = () => /@testing-library|\.test\./.test(new Error().stack!.split('\n')[3]);

for (const name of ['setTimeout', 'setInterval']) {
    const real = globalThis[name];
    globalThis[name] = Object.assign((fire, ms, ...rest) => {
        const isExempt = isPaused && isSetByTest();
        const timer = real(
            () => (isFrozen() && !isExempt ? overdue.set(timer, () => fire(...rest)) : fire(...rest)),
            ms,
        );
        running.add(timer.unref());
        return timer;
    }, real);
}

for (const name of ['clearTimeout', 'clearInterval']) {
    const real = globalThis[name];
    globalThis[name] = timer => {
        overdue.delete(timer);
        running.delete(timer);
        real(timer);
    };
}

function fireOverdue() {
    for (const [timer, fire] of isFrozen() ? [] : overdue) {
        overdue.delete(timer);
        fire();
    }
}

export function pauseTimers(paused: boolean) {
    isPaused = paused;
    fireOverdue();
}

export async function asHeadlessTask(task: () => Promise<unknown>) {
    headlessTasks++;
    fireOverdue();
    await task().finally(() => headlessTasks--);
}

whenKilled(() => {
    running.forEach(timer => clearTimeout(timer));
    isPaused = false;
});
