import {onlineManager} from '@tanstack/react-query';

/** In a browser react-query follows the connection and the focus by itself, but assumes that it starts online. */
export function watchConnection(): void {
    onlineManager.setOnline(navigator.onLine);
}
