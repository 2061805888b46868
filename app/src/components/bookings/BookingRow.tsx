import type {ListedBooking} from '@dailymenu/core/api/bookings';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, makeStyles} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {BookingStatusLabel} from './BookingStatusLabel';
import {useSlotLabels} from './useSlotLabels';

interface Props {
    booking: ListedBooking;
    /** The other party: the restaurant, or the diner. */
    title: string;
    subtitle?: string;
    /** In place of the booking's own status. */
    status?: ReactNode;
    onPress?: () => void;
    /** Its buttons. */
    children?: ReactNode;
}

export function BookingRow({booking, title, subtitle, status, onPress, children}: Props): ReactNode {
    const styles = useStyles();
    const labels = useSlotLabels();
    const summary = (
        <View style={styles.summary}>
            <View style={styles.texts}>
                <Text variant="title">{title}</Text>
                <Text>{labels.table(booking)}</Text>
                {booking.replaces && (
                    <Text variant="title" color={booking.status === 'pending' ? 'warning' : 'muted'}>
                        {labels.change(booking.replaces, booking)}
                    </Text>
                )}
                {[subtitle, booking.note].filter(Boolean).map((line, index) => (
                    <Text key={index} variant="subtitle" color="muted">
                        {line}
                    </Text>
                ))}
            </View>
            {onPress && <Icon name="chevron-right" size={13} />}
        </View>
    );
    return (
        <View testID="booking" style={styles.row}>
            {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
            <View style={styles.foot}>
                {status ?? <BookingStatusLabel booking={booking} />}
                <View style={styles.actions}>{children}</View>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, paddingBottom: 8},
    texts: {flex: 1, gap: 2},
    foot: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingBottom: 12,
    },
    actions: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8, marginLeft: 'auto'},
}));
