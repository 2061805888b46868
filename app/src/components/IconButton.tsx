import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TARGET} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'>, Omit<ComponentProps<typeof Icon>, 'name'> {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
}

export function IconButton({icon, label, size = 20, color = 'primary', outline, style, ...props}: Props): ReactNode {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...props}>
            <Icon name={icon} size={size} color={color} outline={outline} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2},
});
