import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {SERVER_URL} from './serverUrl';

/** Feeds react-query's online and focus managers, which the rest of the app reads. */
export function watchConnection(): void {
    NetInfo.configure({
        reachabilityUrl: `${SERVER_URL}/health/reads`,
        // Any answer will do: a server in trouble is no reason to tell users that they are offline.
        reachabilityTest: async () => true,
        useNativeReachability: false,
    });
    // Both are null until known, which is not offline.
    NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        onlineManager.setOnline(isConnected !== false && (isConnected === null || isInternetReachable !== false)),
    );
    // The system may launch the app in the background, for a fetch or a push.
    const followState = (): void => focusManager.setFocused(AppState.currentState === 'active');
    followState();
    AppState.addEventListener('change', followState);
}
