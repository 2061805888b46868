import {useWindowDimensions} from 'react-native';
import {LARGE_TEXT} from '../styles/theme';

/** Whether the phone's text is set so large that what stands side by side must be stacked. */
export function useLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_TEXT;
}
