// Parts of the kit that lean on a native library, in what they ask of it.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardFrame} from '../src/components/KeyboardFrame';
import {Providers} from '../src/navigation/Providers';

jest.mock('@react-native-masked-view/masked-view', () => 'MaskedView');
jest.mock('react-native-linear-gradient', () => 'Gradient');
jest.mock('react-native-keyboard-controller', () => ({
    KeyboardAvoidingView: 'Avoiding',
    KeyboardAwareScrollView: 'Aware',
}));

const ofType = (type: any) => screen.UNSAFE_getByType(type);

test("the skeleton's highlight fills the bars", () => {
    const Placeholder = jest.requireActual('react-native-skeleton-placeholder').default;
    render(
        <Placeholder>
            <View style={{height: 20}} />
        </Placeholder>,
    );
    fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width: 300, height: 20}}});
    const gradient = ofType('Gradient');
    expect(gradient.props.style).toMatchObject(StyleSheet.absoluteFill);
    expect(gradient.parent!.props.style).toMatchObject(StyleSheet.absoluteFill);
});

test.each([
    ['ios', true],
    ['android', false],
] as const)('on %s, room is made for the keyboard once', (platform, byTheLibrary) => {
    Platform.OS = platform;
    render(<KeyboardFrame footer={<View testID="footer" />} />, {wrapper: Providers});
    expect([ofType('Aware').props.enabled, ofType('Avoiding').props.enabled]).toEqual([byTheLibrary, byTheLibrary]);
    expect(ofType('Avoiding').findAllByType('Aware' as any)).toHaveLength(0);
    expect(ofType('Avoiding').findByProps({testID: 'footer'})).toBeTruthy();
});
