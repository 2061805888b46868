import type {ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {TARGET, useColors} from '../styles/theme';
import {choiceKeys} from './choiceKeys';
import {useSecondTapCheck} from './useSecondTapCheck';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** `dim` suits a shape with a colour of its own. */
    feedback?: 'fill' | 'dim';
    /** Each of several quick taps counts, as on a zoom button. On by default in a checkbox. */
    repeatable?: boolean;
}

/** The base of every control: a button of at least 44 pt that shows a press and ignores a double tap's second. */
export function Touchable({style, feedback = 'fill', repeatable, onPress, ...props}: TouchableProps): ReactNode {
    const colors = useColors();
    const isSecondTap = useSecondTapCheck(repeatable ?? props.role === 'checkbox');
    const whenPressed = feedback === 'fill' ? {backgroundColor: colors.fill} : styles.dimmed;
    return (
        <Pressable
            role="button"
            style={({pressed}) => [styles.target, style, pressed && whenPressed]}
            onPress={event => isSecondTap(event) || onPress?.(event)}
            {...choiceKeys(props)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: {minWidth: TARGET, minHeight: TARGET},
    dimmed: {opacity: 0.7},
});
