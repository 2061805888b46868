import type {Pin} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../components/useFormat';
import {makeStyles, TARGET} from '../../../styles/theme';

/** A menu's price, or a cluster's lowest with its count. The server spaces pins for this size, so it never grows. */
export function PricePin({pin: {price, count}, selected}: {pin: Pin; selected: boolean}): ReactNode {
    const styles = useStyles();
    const format = useFormat();
    return (
        <View style={styles.target}>
            <View style={[styles.pill, selected && styles.selected]}>
                <Text color={selected ? 'onPrimary' : 'text'} allowFontScaling={false} style={styles.price}>
                    {format.price(price)}
                </Text>
            </View>
            {count > 1 && (
                <View style={styles.badge}>
                    <Text color="onPrimary" allowFontScaling={false} style={styles.count}>
                        {format.number(count)}
                    </Text>
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    // Android cuts off whatever overflows a marker, so the badge stays inside.
    target: {height: TARGET + 10, alignItems: 'center', justifyContent: 'center'},
    pill: {
        paddingHorizontal: 6,
        paddingVertical: 4,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: colors.primary,
        backgroundColor: colors.background,
    },
    selected: {backgroundColor: colors.primary},
    price: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
    badge: {
        position: 'absolute',
        top: 0,
        minWidth: 18,
        paddingHorizontal: 5,
        borderRadius: 9,
        borderWidth: 1,
        borderColor: colors.background,
        backgroundColor: colors.primary,
    },
    count: {fontSize: 11, lineHeight: 16, fontWeight: '700', textAlign: 'center'},
}));
