import {useEffect, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Navigation} from 'react-native-navigation';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {statusBarOptions} from './nativeOptions';
import {Providers} from './Providers';
import {ScreenHost} from './ScreenHost';
import type {Entry, TopBar} from './types';

export const useVisibleScreen = create<{id?: string}>(() => ({}));

/** By id, oldest first, each from the command that makes it until it is unmounted. */
export const liveScreens = new Map<string, Entry>();

function NativeBars({entry: {id}, visible, title, buttons}: TopBar & {entry: Entry; visible: boolean}): null {
    const scheme = useColorScheme();
    useEffect(() => {
        if (visible) {
            Navigation.mergeOptions(id, statusBarOptions());
        }
    }, [id, scheme, visible]);

    useEffect(() => {
        const rightButtons = buttons.map(({label}, index) => ({id: String(index), text: label}));
        Navigation.mergeOptions(id, {topBar: {title: {text: title}, rightButtons}});
        const presses = Navigation.events().registerComponentListener(
            {navigationButtonPressed: ({buttonId}) => buttons[Number(buttonId)]?.onPress()},
            id,
        );
        return () => presses.remove();
    }, [id, title, buttons]);
    return null;
}

const FILL = {flex: 1};

/** react-native-navigation makes each screen a React root of its own. */
export function NativeScreen({entry, onBack}: {entry: Entry; onBack: () => void}): ReactNode {
    const visible = useVisibleScreen(screen => screen.id === entry.id);
    useEffect(() => () => void liveScreens.delete(entry.id), [entry.id]);
    return (
        <Providers>
            <KeyboardProvider>
                <SafeAreaProvider>
                    <SafeAreaView style={FILL}>
                        <ScreenHost entry={entry} visible={visible} onBack={onBack} Bar={NativeBars} />
                    </SafeAreaView>
                </SafeAreaProvider>
            </KeyboardProvider>
        </Providers>
    );
}
