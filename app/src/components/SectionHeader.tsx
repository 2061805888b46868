import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GUTTER, makeStyles} from '../styles/theme';
import {Text} from './Text';

/** `end` is a button that concerns the whole section. */
export function SectionHeader({title, end}: {title: string; end?: ReactNode}): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <Text variant="caption" color="muted" heading={2} style={styles.title}>
                {title}
            </Text>
            {end}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    header: {
        backgroundColor: colors.canvas,
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: 8,
        paddingLeft: GUTTER,
        paddingRight: 8,
    },
    title: {flex: 1, paddingVertical: 8, fontWeight: '600'},
}));
