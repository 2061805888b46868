import {useWindowDimensions} from 'react-native';

const LARGE_TEXT = 1.2;

/** Whether the phone's text is set so large that what stands side by side must be stacked. */
export function useLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_TEXT;
}
