import type {Menu} from '@dailymenu/core/api/menus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../components/useFormat';
import {GUTTER, makeStyles} from '../../styles/theme';

interface Props {
    title: string;
    menus: Menu[];
    /** Makes each menu a button. */
    onOpen?: (menu: Menu) => void;
}

function Summary({menu}: {menu: Menu}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const dishes = (mains: boolean): string =>
        menu.courses
            .filter(course => (course.type === 'main') === mains)
            .map(course => course.name)
            .join(' · ');
    return (
        <View style={styles.summary}>
            <Text variant="caption" color="muted">
                {format.date(menu.date)}
            </Text>
            {menu.status !== 'published' && (
                <StatusLabel
                    label={t(`detail.labels.${menu.status}`)}
                    tone={menu.status === 'hidden' ? 'error' : undefined}
                />
            )}
            <View style={styles.line}>
                <View style={styles.dishes}>
                    <Text>{dishes(true)}</Text>
                    {dishes(false) !== '' && (
                        <Text variant="subtitle" color="muted">
                            {dishes(false)}
                        </Text>
                    )}
                </View>
                <View style={styles.prices}>
                    {menu.price !== null && <Text>{format.price(menu.price)}</Text>}
                    {menu.formulaPrice !== null && (
                        <Text variant="caption" color="muted">
                            {t('detail.formula', {price: format.price(menu.formulaPrice)})}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}

/** In small type under their dates, so that none is taken for today's. */
export function OtherDays({title, menus, onOpen}: Props): ReactNode {
    const styles = useStyles();
    return (
        <>
            {menus.length > 0 && <SectionHeader title={title} />}
            {menus.map(menu =>
                onOpen ? (
                    <Touchable key={menu.id} onPress={() => onOpen(menu)} style={styles.menu}>
                        <Summary menu={menu} />
                        <Icon name="chevron-right" size={13} />
                    </Touchable>
                ) : (
                    <View key={menu.id} testID="past-menu" style={styles.menu}>
                        <Summary menu={menu} />
                    </View>
                ),
            )}
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    menu: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    summary: {flex: 1},
    line: {flexDirection: 'row', gap: 12},
    dishes: {flex: 1},
    prices: {alignItems: 'flex-end', maxWidth: '50%'},
}));
