import type {ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {TARGET, useColors} from '../styles/theme';
import {choiceKeys} from './choiceKeys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** `dim` suits a shape with a colour of its own. */
    feedback?: 'fill' | 'dim';
}

/** The base of everything that can be tapped: a button of at least 44 pt that shows a press. */
export function Touchable({style, feedback = 'fill', ...props}: TouchableProps): ReactNode {
    const colors = useColors();
    const whenPressed = feedback === 'fill' ? {backgroundColor: colors.fill} : styles.dimmed;
    return (
        <Pressable
            role="button"
            style={({pressed}) => [styles.target, style, pressed && whenPressed]}
            {...choiceKeys(props)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: {minWidth: TARGET, minHeight: TARGET},
    dimmed: {opacity: 0.7},
});
