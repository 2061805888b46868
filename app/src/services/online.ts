import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

export function isOnline(): boolean {
    return onlineManager.isOnline();
}

export function useOnline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
