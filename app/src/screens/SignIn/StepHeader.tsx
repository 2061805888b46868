import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';

export function StepHeader({icon, title, message}: {icon: IconName; title: string; message: string}): ReactNode {
    return (
        <View style={styles.header}>
            <IconDisc name={icon} />
            <Text variant="headline" heading={1}>
                {title}
            </Text>
            <Text color="muted">{message}</Text>
        </View>
    );
}

const styles = StyleSheet.create({header: {gap: 12, paddingTop: 32}});
