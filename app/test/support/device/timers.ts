// Real timers, except that those of a killed app never fire, and that none keeps Jest from exiting.
import {whenKilled} from './device';

const running = new Set<any>();

for (const name of ['setTimeout', 'setInterval']) {
    const real = globalThis[name];
    globalThis[name] = Object.assign((...args) => {
        const timer = real(...args).unref();
        running.add(timer);
        return timer;
    }, real);
}

whenKilled(() => {
    running.forEach(clearTimeout);
    running.clear();
});
