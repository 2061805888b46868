import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, useColors} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useLargeText} from './useLargeText';

const ICONS = {
    info: 'circle-info',
    success: 'circle-check',
    warning: 'triangle-exclamation',
    error: 'circle-exclamation',
} satisfies Record<string, IconName>;

interface Props {
    tone: keyof typeof ICONS;
    message: string;
    icon?: IconName;
    action?: {label: string; onPress: () => void};
}

export function Banner({tone, message, icon = ICONS[tone], action}: Props): ReactNode {
    const stacked = useLargeText();
    return (
        <View style={[styles.banner, stacked && styles.stacked, {backgroundColor: useColors()[`${tone}Tint`]}]}>
            <Icon name={icon} size={14} color={tone} />
            <Text role={tone === 'error' ? 'alert' : 'status'} variant="subtitle" color={tone} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable
                    feedback="dim"
                    onPress={action.onPress}
                    style={[styles.action, stacked && styles.actionBelow]}>
                    <Text variant="subtitle" color={tone} style={styles.actionLabel}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER},
    message: {flex: 1, paddingVertical: 8},
    action: {justifyContent: 'center', maxWidth: '40%'},
    stacked: {flexWrap: 'wrap', rowGap: 0},
    actionBelow: {width: '100%', maxWidth: '100%', alignItems: 'flex-end'},
    actionLabel: {fontWeight: '700', textDecorationLine: 'underline'},
});
