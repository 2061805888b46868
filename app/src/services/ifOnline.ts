import {noAnswer} from './apiError';
import {isOnline} from './online';
import {showToast} from './toast';

/** A tap's handler that answers "You're offline" rather than start what could not be finished. */
export function ifOnline(action: () => unknown): () => void {
    return () => void (isOnline() ? action() : showToast(noAnswer('offline').message));
}
