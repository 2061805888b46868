import {controls, listeners, provide} from './device';
import {pauseTimers} from './timers';

const changes = listeners<string>();

function become(state: string) {
    appState.currentState = state;
    pauseTimers(state === 'background' && require('react-native').Platform.OS === 'android');
    return changes.emit(state);
}

export const appState = controls(() => ({
    currentState: 'active',
    /** On Android, this also stops the app's timers. */
    toBackground: () => become('background'),
    toForeground: () => become('active'),
    addEventListener: (type, listener) => ({remove: type === 'change' ? changes.add(listener) : () => undefined}),
}));

provide('react-native/Libraries/AppState/AppState', {default: appState});
