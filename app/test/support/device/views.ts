// Native views, which have nothing to draw on here.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {provide} from './device';

provide('react-native-safe-area-context', {
    SafeAreaProvider: 'View',
    SafeAreaView: 'View',
    useSafeAreaInsets: () => ({top: 0, right: 0, bottom: 0, left: 0}),
});
provide('react-native-skeleton-placeholder', {default: 'View'});
provide('@react-native-community/datetimepicker', {default: 'View'});
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
