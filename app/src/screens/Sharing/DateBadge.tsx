import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {makeStyles, RADIUS} from '../../styles/theme';

/** A picture of the day, beside a text that names it. */
export function DateBadge({date, faded}: {date: string; faded?: boolean}): ReactNode {
    const styles = useStyles();
    const [weekday, day] = useFormat()
        .date(date, 'short')
        .split(/[.,\s]+/);
    const color = faded ? 'muted' : 'info';
    return (
        <View aria-hidden style={[styles.badge, faded && styles.faded]}>
            <Text variant="caption" color={color} allowFontScaling={false} style={styles.weekday}>
                {weekday}
            </Text>
            <Text variant="headline" color={color} allowFontScaling={false} style={styles.day}>
                {day}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    badge: {
        width: 52,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS,
        backgroundColor: colors.infoTint,
    },
    faded: {backgroundColor: colors.fill},
    weekday: {fontWeight: '700', textTransform: 'uppercase'},
    day: {lineHeight: 26},
}));
