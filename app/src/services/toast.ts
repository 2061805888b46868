import {create} from 'zustand';

interface Toast {
    message: string;
    action?: {label: string; onPress: () => void};
}

const SHOWN_MS = {plain: 5000, withAction: 8000};

export const useToast = create<{toast?: Toast; foot?: {height: number}}>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
    clearTimeout(timer);
    useToast.setState({toast: undefined});
}

/** A short message at the foot of the screen. It stays through a change of screen. */
export function showToast(message: string, action?: Toast['action']): void {
    clearTimeout(timer);
    useToast.setState({toast: {message, action}});
    timer = setTimeout(hideToast, action ? SHOWN_MS.withAction : SHOWN_MS.plain);
}

/** Keeps toasts off what a screen pins at its foot, until the function that it returns is called. */
export function keepToastsAbove(height: number): () => void {
    const own = {height};
    useToast.setState({foot: own});
    // The next screen may have spoken already.
    return () => useToast.setState(({foot}) => ({foot: foot === own ? undefined : foot}));
}
