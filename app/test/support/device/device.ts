// What the device mocks share. Each mock is made once per test file, so its state outlives a restart of the app.
import {act} from '@testing-library/react-native';

const onKill: (() => void)[] = [];

/** Makes `name` resolve to `module` in every life of the app. */
export function provide(name: string, module: object) {
    jest.doMock(name, () => ({__esModule: true, ...module}));
}

/** A mock's controls, put back as `make` gives them before each test. */
export function controls<State extends object>(make: () => State): State {
    const state = make();
    beforeEach(() => void Object.assign(state, make()));
    return state;
}

export function whenKilled(release: () => void) {
    onKill.push(release);
}

export function releaseDevice() {
    onKill.forEach(release => release());
}

/** The app's listeners to one kind of event. They die with the app. */
export function listeners<Event>() {
    const all = new Set<(event: Event) => unknown>();
    whenKilled(() => all.clear());
    return {
        add(listener: (event: Event) => unknown) {
            all.add(listener);
            return () => void all.delete(listener);
        },
        /** Resolves once every listener has finished. */
        emit: (event: Event) => act(async () => void (await Promise.all([...all].map(listener => listener(event))))),
    };
}
