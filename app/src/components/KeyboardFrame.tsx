import type {ReactNode} from 'react';
import {Platform, StyleSheet, type ScrollViewProps} from 'react-native';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from 'react-native-keyboard-controller';

export interface KeyboardFrameProps extends ScrollViewProps {
    footer: ReactNode;
}

/** Room for the footer, and for the message under the field. */
const CLEARANCE = 112;

/** Keeps the focused field and the footer above the keyboard. On Android the navigator shrinks the screen. */
export function KeyboardFrame({footer, ...scroll}: KeyboardFrameProps): ReactNode {
    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset enabled={Platform.OS === 'ios'} style={styles.frame}>
            <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...scroll} />
            {footer}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({frame: {flex: 1}});
