import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GUTTER, makeStyles} from '../styles/theme';
import {Text} from './Text';

export function SectionHeader({title}: {title: string}): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <Text variant="caption" color="muted" heading={2} style={styles.title}>
                {title}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    header: {backgroundColor: colors.canvas, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8},
    title: {fontWeight: '600'},
}));
