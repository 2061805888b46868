import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {useUser} from '../../services/session';
import {GUTTER, makeStyles} from '../../styles/theme';

export function AccountHeader(): ReactNode {
    const styles = useStyles();
    const {displayName, authSubject} = useUser();
    const [initial] = displayName.toUpperCase();
    return (
        <View style={styles.header}>
            <View aria-hidden style={styles.avatar}>
                <Text variant="headline" color="onPrimary" allowFontScaling={false}>
                    {initial}
                </Text>
            </View>
            <View style={styles.names}>
                <Text variant="dish">{displayName}</Text>
                <Text variant="subtitle" color="muted">
                    {authSubject}
                </Text>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    header: {flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER},
    avatar: {
        width: 60,
        height: 60,
        borderRadius: 30,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primary,
    },
    names: {flex: 1},
}));
