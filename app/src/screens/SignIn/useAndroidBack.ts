import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over the system's Back, which would leave the app from a screen that is shown alone. */
export function useAndroidBack(onBack: () => void): void {
    useEffect(() => {
        if (Platform.OS === 'android') {
            const presses = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => presses.remove();
        }
        return undefined;
    }, [onBack]);
}
