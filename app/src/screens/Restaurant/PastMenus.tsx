import type {Menu} from '@dailymenu/core/api/menus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {GUTTER, makeStyles} from '../../styles/theme';

/** In small type under their dates, so that none is taken for today's. */
export function PastMenus({menus}: {menus: Menu[]}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const dishes = ({courses}: Menu, mains: boolean): string =>
        courses
            .filter(course => (course.type === 'main') === mains)
            .map(course => course.name)
            .join(' · ');
    return (
        <>
            {menus.length > 0 && <SectionHeader title={t('detail.pastMenus')} />}
            {menus.map(menu => (
                <View key={menu.id} testID="past-menu" style={styles.menu}>
                    <Text variant="caption" color="muted">
                        {format.date(menu.date)}
                    </Text>
                    {menu.status === 'hidden' && <StatusLabel label={t('detail.labels.hidden')} tone="error" />}
                    <View style={styles.line}>
                        <View style={styles.dishes}>
                            <Text>{dishes(menu, true)}</Text>
                            {dishes(menu, false) !== '' && (
                                <Text variant="subtitle" color="muted">
                                    {dishes(menu, false)}
                                </Text>
                            )}
                        </View>
                        <View style={styles.prices}>
                            {menu.price !== null && <Text>{format.price(menu.price)}</Text>}
                            {menu.formulaPrice !== null && (
                                <Text variant="caption" color="muted">
                                    {t('nearby.card.formula', {price: format.price(menu.formulaPrice)})}
                                </Text>
                            )}
                        </View>
                    </View>
                </View>
            ))}
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    menu: {
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    line: {flexDirection: 'row', gap: 12},
    dishes: {flex: 1},
    prices: {alignItems: 'flex-end', maxWidth: '50%'},
}));
