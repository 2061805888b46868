import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';

interface Props {
    icon: IconName;
    title: string;
    message?: string;
    /** The buttons that lead out of it. */
    children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: Props): ReactNode {
    return (
        <View style={styles.state}>
            <IconDisc name={icon} />
            <Text variant="dish" centred>
                {title}
            </Text>
            {message ? (
                <Text color="muted" centred>
                    {message}
                </Text>
            ) : null}
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32},
    actions: {alignSelf: 'stretch', gap: 8, marginTop: 8},
});
