import type {Menu} from '@dailymenu/core/api/menus';
import {COURSE_TYPES} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DishTagIcons} from '../../components/menus/DishTagIcons';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {makeStyles} from '../../styles/theme';

/** Every course in the order of the meal, then the prices. */
export function FullMenu({menu}: {menu: Menu}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();

    function priceLine(field: 'price' | 'formulaPrice'): ReactNode {
        const [euros, variant] = [menu[field], field === 'price' ? 'dish' : 'body'] as const;
        return (
            euros !== null && (
                <View accessible style={styles.price}>
                    <Text variant={variant}>{t(`detail.${field}`)}</Text>
                    <Text variant={variant}>{format.price(euros)}</Text>
                </View>
            )
        );
    }

    return (
        <View style={styles.menu}>
            {COURSE_TYPES.map(type => {
                const courses = menu.courses.filter(course => course.type === type);
                return (
                    courses.length > 0 && (
                        <View key={type} style={styles.courses}>
                            <Text variant="caption" color="muted">
                                {t(`vocabulary.course.${type}`)}
                            </Text>
                            {courses.map((course, index) => (
                                <Text key={index} variant={type === 'main' ? 'dish' : 'body'}>
                                    {course.name}
                                    <DishTagIcons tags={course.dishTags} />
                                </Text>
                            ))}
                        </View>
                    )
                );
            })}
            <View style={styles.prices}>
                {priceLine('price')}
                {priceLine('formulaPrice')}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    menu: {gap: 12},
    courses: {gap: 2},
    prices: {gap: 4, paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    price: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
}));
