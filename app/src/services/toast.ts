import {focusManager} from '@tanstack/react-query';
import {create} from 'zustand';
import {translator} from './language';

export interface Toast {
    id: number;
    message: string;
    action?: {label: string; onPress: () => void};
}

const SHOWN_MS = {plain: 5000, withAction: 8000};
export const MAX_TOASTS_SHOWN = 3;

/** Oldest first. The first few are on screen, and the others wait for their turn. */
export const useToasts = create<{toasts: Toast[]; foot?: {height: number}}>(() => ({toasts: []}));
const timers = new Map<number, ReturnType<typeof setTimeout>>();
let toastsMade = 0;

/** A toast's time runs only while the user can see it. */
function updateTimers(): void {
    const seen = focusManager.isFocused() ? useToasts.getState().toasts.slice(0, MAX_TOASTS_SHOWN) : [];
    for (const [id, timer] of timers) {
        if (!seen.some(toast => toast.id === id)) {
            clearTimeout(timer);
            timers.delete(id);
        }
    }
    for (const {id, action} of seen.filter(toast => !timers.has(toast.id))) {
        timers.set(
            id,
            setTimeout(() => hideToast(id), action ? SHOWN_MS.withAction : SHOWN_MS.plain),
        );
    }
}

useToasts.subscribe(updateTimers);
focusManager.subscribe(updateTimers);

export function hideToast(id: number): void {
    useToasts.setState(({toasts}) => ({toasts: toasts.filter(toast => toast.id !== id)}));
}

export function hideAllToasts(): void {
    useToasts.setState({toasts: []});
}

function addToast(message: string, action?: Toast['action']): number {
    const id = ++toastsMade;
    useToasts.setState(({toasts}) => ({
        // The same words, such as "You're offline" at each tap, are shown once.
        toasts: [...toasts.filter(other => other.action || other.message !== message), {id, message, action}],
    }));
    return id;
}

/** A short message at the foot of the screen. It stays through a change of screen, and displaces no other. */
export function showToast(message: string, action?: Toast['action']): void {
    addToast(message, action);
}

/** Says what was removed, by name, and offers it back. The function that it returns withdraws the offer. */
export function offerUndo(message: string, undo: () => void): () => void {
    const id = addToast(message, {label: translator.t('common.undo'), onPress: undo});
    return () => hideToast(id);
}

/** Keeps toasts off what a screen pins at its foot, until the function that it returns is called. */
export function keepToastsAbove(height: number): () => void {
    const own = {height};
    useToasts.setState({foot: own});
    // The next screen may have spoken already.
    return () => useToasts.setState(({foot}) => ({foot: foot === own ? undefined : foot}));
}
