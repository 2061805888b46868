import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {GUTTER, LIMITED_SCALE, RADIUS, useColors, type ColorName} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
    primary: {ink: 'onPrimary', ground: 'primary'},
    secondary: {ink: 'primary', ground: 'primaryTint'},
    destructive: {ink: 'error', ground: 'errorTint'},
    plain: {ink: 'primary', ground: undefined},
} satisfies Record<string, {ink: ColorName; ground: ColorName | undefined}>;

interface Props extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    /** Shows a spinner and ignores taps. */
    busy?: boolean;
}

export function Button({label, variant = 'primary', icon, busy, disabled, onPress, style, ...props}: Props): ReactNode {
    const colors = useColors();
    const {ink, ground} = VARIANTS[variant];
    return (
        <Touchable
            feedback={ground ? 'dim' : 'fill'}
            aria-busy={busy}
            disabled={disabled}
            onPress={event => busy || onPress?.(event)}
            style={[styles.button, ground && {backgroundColor: colors[ground]}, disabled && styles.disabled, style]}
            {...props}>
            {busy ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
            ) : (
                icon && <Icon name={icon} size={16} color={ink} />
            )}
            <Text variant="title" color={ink} centred maxFontSizeMultiplier={LIMITED_SCALE} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: 48,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        borderRadius: RADIUS,
    },
    disabled: {opacity: 0.5},
    label: {flexShrink: 1},
});
