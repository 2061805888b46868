import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, type Tone} from '../styles/theme';
import {Text} from './Text';

/** A state in a word or two, such as "Published" or "Hidden". Grey without a tone. */
export function StatusLabel({label, tone}: {label: string; tone?: Tone}): ReactNode {
    return (
        <View style={styles.line}>
            <View style={[styles.label, {backgroundColor: useColors()[tone ? (`${tone}Tint` as const) : 'fill']}]}>
                <Text variant="caption" color={tone ?? 'muted'} style={styles.text}>
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row'},
    label: {flexShrink: 1, borderRadius: 6, paddingHorizontal: 8, paddingVertical: 2},
    text: {fontWeight: '600'},
});
