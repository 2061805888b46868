import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {LIMITED_SCALE, makeStyles, palettes, typography, type ColorName} from '../styles/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    centred?: boolean;
    /** Its level as a heading. The top bar's title is the first. */
    heading?: 1 | 2 | 3;
}

/** A browser reads an alert out by itself. A phone has to be asked. */
function Announcement({text}: {text: string}): null {
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
    return null;
}

export function Text({variant = 'body', color = 'text', centred, heading, style, ...props}: Props): ReactNode {
    const inks = useInks();
    const {flex, flexShrink} = StyleSheet.flatten(style) ?? {};
    const width = flex || flexShrink ? styles.shrinking : styles.bounded;
    return (
        <>
            {props.role === 'alert' && typeof props.children === 'string' && <Announcement text={props.children} />}
            <NativeText
                {...(heading && {role: 'heading', 'aria-level': heading})}
                maxFontSizeMultiplier={variant === 'headline' ? LIMITED_SCALE : undefined}
                style={[width, styles[variant], inks[color], centred && styles.centred, style]}
                {...props}
            />
        </>
    );
}

// Made ahead: in a browser, an inline style is compiled again at each render.
const useInks = makeStyles(({colors}) =>
    Object.fromEntries((Object.keys(palettes.light) as ColorName[]).map(name => [name, {color: colors[name]}])),
);

const styles = StyleSheet.create({
    ...typography,
    centred: {textAlign: 'center'},
    // In a browser, a word longer than its line would widen the text, and push it or its neighbour off the screen.
    bounded: {maxWidth: '100%'},
    shrinking: {maxWidth: '100%', minWidth: 0},
});
