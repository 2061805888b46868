import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';

export interface FieldProps {
    /** The value's dotted path in the form. */
    name: string;
    label: string;
    hint?: string;
}

interface Props extends Omit<FieldProps, 'name'> {
    error?: string;
    children: ReactNode;
}

/** A control with its label above and its error, or else its hint, below. */
export function FieldFrame({label, hint, error, children}: Props): ReactNode {
    return (
        <View style={styles.field}>
            <Text variant="subtitle" style={styles.label}>
                {label}
            </Text>
            {children}
            {error || hint ? (
                <Text role={error ? 'alert' : undefined} variant="subtitle" color={error ? 'error' : 'muted'}>
                    {error ?? hint}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({field: {gap: 6}, label: {fontWeight: '600'}});
