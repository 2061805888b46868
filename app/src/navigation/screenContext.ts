import {createContext, useContext, useEffect, useRef} from 'react';
import type {TopBar} from './types';

interface ScreenContextValue {
    id: string;
    setTopBar: (topBar: Partial<TopBar>) => void;
}

export const ScreenContext = createContext<ScreenContextValue | null>(null);
export const VisibleContext = createContext(false);

export function useScreenContext(): ScreenContextValue {
    const context = useContext(ScreenContext);
    if (!context) {
        throw new Error('This hook works inside a screen only.');
    }
    return context;
}

/** False while another screen covers this one or another tab is selected. */
export function useScreenVisible(): boolean {
    return useContext(VisibleContext);
}

/** Replaces the title from the screen table, or adds text buttons to the top bar. Nothing needs memoising. */
export function useTopBar({title, buttons = []}: Partial<TopBar>): void {
    const {setTopBar} = useScreenContext();
    const latest = useRef(buttons);
    useEffect(() => {
        latest.current = buttons;
    });
    const labels = buttons.map(button => button.label).join();
    useEffect(() => {
        setTopBar({
            title,
            buttons: latest.current.map(({label}, index) => ({label, onPress: () => latest.current[index]?.onPress()})),
        });
        return () => setTopBar({});
    }, [setTopBar, title, labels]);
}
