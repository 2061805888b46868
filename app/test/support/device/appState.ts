import {controls, listeners, provide} from './device';

const changes = listeners<string>();

function become(state: string) {
    appState.currentState = state;
    return changes.emit(state);
}

export const appState = controls(() => ({
    currentState: 'active',
    toBackground: () => become('background'),
    toForeground: () => become('active'),
    addEventListener: (type, listener) => ({remove: type === 'change' ? changes.add(listener) : () => undefined}),
}));

provide('react-native/Libraries/AppState/AppState', {default: appState});
