import {useScreenVisible} from '../navigation/screenContext';

/** Leaves time for the answer, so that a change shows within a minute. */
const RENEWAL_MS = 50_000;
const RECOVERY_MS = 10_000;

interface Renewal {
    enabled: boolean;
    staleTime: number;
    refetchInterval: (query: {state: {error: Error | null}}) => number;
}

/**
 * Spread into every query that shows menus. It asks whenever its screen, the app or the connection comes back, and
 * keeps asking while its screen is in view.
 */
export function useRenewal(): Renewal {
    return {
        enabled: useScreenVisible(),
        staleTime: 0,
        refetchInterval: ({state}) => (state.error ? RECOVERY_MS : RENEWAL_MS),
    };
}
