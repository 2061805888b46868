import type {ReactNode, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {makeStyles, RADIUS, typography, useColors} from '../../styles/theme';

export interface InputProps extends TextInputProps {
    /** What a screen reader says. */
    label: string;
    invalid?: boolean;
    ref?: Ref<TextInput>;
}

/** A bare text box, for use outside a form too, as in a search. */
export function Input({label, invalid, style, ...props}: InputProps): ReactNode {
    const styles = useInputStyles();
    return (
        <TextInput
            aria-label={label}
            aria-invalid={invalid}
            placeholderTextColor={useColors().muted}
            style={[styles.box, props.multiline && styles.multiline, invalid && styles.invalid, style]}
            {...props}
        />
    );
}

export const useInputStyles = makeStyles(({colors}) => ({
    box: {
        minHeight: 48,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.fill,
        color: colors.text,
        fontSize: typography.body.fontSize,
    },
    multiline: {minHeight: 88, textAlignVertical: 'top'},
    invalid: {borderColor: colors.error},
}));
