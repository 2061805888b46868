import type {ReactNode} from 'react';
import {Platform, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useColors} from '../styles/theme';

export interface KeyboardFrameProps extends ScrollViewProps {
    footer: ReactNode;
}

/** Room for the footer, and for the message under the field. */
const CLEARANCE = 112;

/**
 * Keeps the focused field and the footer above the keyboard. The scroll view adds the keyboard's whole height to its
 * content, so it must not also shrink: on iOS the footer rises over it, and on Android, where the navigator shrinks the
 * screen, the system's own scrolling is enough.
 */
export function KeyboardFrame({footer, ...scroll}: KeyboardFrameProps): ReactNode {
    const {background} = useColors();
    const enabled = Platform.OS === 'ios';
    return (
        <View style={styles.frame}>
            <KeyboardAwareScrollView
                enabled={enabled}
                bottomOffset={CLEARANCE}
                keyboardShouldPersistTaps="handled"
                {...scroll}
            />
            <KeyboardAvoidingView
                enabled={enabled}
                behavior="position"
                automaticOffset
                contentContainerStyle={{backgroundColor: background}}>
                {footer}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({frame: {flex: 1}});
