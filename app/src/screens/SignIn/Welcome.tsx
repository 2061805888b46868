import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {useToday} from '../../services/clock';
import {GUTTER, makeStyles, RADIUS} from '../../styles/theme';

const DISHES = [
    {name: 'Blanquette de veau', price: 14.5, icon: 'drumstick-bite', color: 'meat'},
    {name: 'Dos de cabillaud', price: 16, icon: 'fish', color: 'fish'},
    {name: 'Risotto aux cèpes', price: 13.5, icon: 'leaf', color: 'vegetarian'},
] as const;

/** In a shorter window, the picture would push the e-mail field out of sight. */
const ROOMY_HEIGHT = 700;

/** The name and the promise, over a picture of a bill of fare. */
export function Welcome(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const format = useFormat();
    const today = useToday();
    const {height, fontScale} = useWindowDimensions();
    return (
        <View style={styles.welcome}>
            <View style={styles.brand}>
                <Icon name="utensils" color="primary" />
                <Text variant="dish" color="primary">
                    {t('common.appName')}
                </Text>
            </View>
            <Text variant="headline" heading={1} style={styles.promise}>
                {t('signIn.promise')}
            </Text>
            <View aria-hidden style={[styles.bill, height / fontScale < ROOMY_HEIGHT && styles.hidden]}>
                <Text variant="caption" color="muted" centred style={styles.date}>
                    {format.date(today)}
                </Text>
                {DISHES.map(({name, price, icon, color}) => (
                    <View key={name} style={styles.line}>
                        <View style={styles.tag}>
                            <Icon name={icon} size={15} color={color} />
                        </View>
                        <Text variant="title" style={styles.dish}>
                            {name}
                        </Text>
                        <View style={styles.leader} />
                        <Text variant="dish">{format.price(price)}</Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    welcome: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: 16,
        paddingHorizontal: GUTTER,
        paddingVertical: 28,
        backgroundColor: colors.primaryTint,
    },
    brand: {flexDirection: 'row', alignItems: 'center', gap: 8},
    promise: {maxWidth: 330, fontSize: 32, lineHeight: 38},
    bill: {gap: 14, marginTop: 8, padding: GUTTER, borderRadius: RADIUS, backgroundColor: colors.background},
    hidden: {display: 'none'},
    date: {fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase'},
    line: {flexDirection: 'row', alignItems: 'center', gap: 8},
    tag: {width: 20, alignItems: 'center'},
    dish: {flexShrink: 1},
    leader: {flex: 1, height: 1, marginTop: 10, backgroundColor: colors.divider},
}));
