import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {typography, useColors, type ColorName} from '../styles/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    centred?: boolean;
    /** Its level as a heading. The top bar's title is the first. */
    heading?: 1 | 2 | 3;
}

export function Text({variant = 'body', color = 'text', centred, heading, style, ...props}: Props): ReactNode {
    const colors = useColors();
    return (
        <NativeText
            {...(heading && {role: 'heading', 'aria-level': heading})}
            style={[typography[variant], {color: colors[color]}, centred && {textAlign: 'center'}, style]}
            {...props}
        />
    );
}
