import type {Course, Menu} from '@dailymenu/core/api/menus';
import {COURSE_TYPES} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DishTagIcons} from '../../components/menus/DishTagIcons';
import {Text} from '../../components/Text';
import {makeStyles} from '../../styles/theme';
import {useMenuLabels} from './useMenuLabels';

function Dish({course}: {course: Course}): ReactNode {
    const {type, name, dishTags} = course;
    const notes = useMenuLabels().notesOn(course);
    return (
        <View>
            <Text variant={type === 'main' ? 'dish' : 'body'}>
                {name}
                <DishTagIcons tags={dishTags} />
            </Text>
            {notes.length > 0 && (
                <Text variant="subtitle" color="muted">
                    {notes.join(' · ')}
                </Text>
            )}
        </View>
    );
}

/** Every course in the order of the meal, then the prices. */
export function FullMenu({menu}: {menu: Menu}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const prices = useMenuLabels().pricesOf(menu);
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
                                <Dish key={index} course={course} />
                            ))}
                        </View>
                    )
                );
            })}
            <View style={styles.prices}>
                {prices.map(({field, name, price}) => {
                    const variant = field === 'price' ? 'dish' : 'body';
                    return (
                        <View key={field} accessible style={styles.price}>
                            <Text variant={variant} style={styles.priceName}>
                                {name}
                            </Text>
                            <Text variant={variant}>{price}</Text>
                        </View>
                    );
                })}
            </View>
            {menu.courses.some(course => course.diets?.length) && (
                <Text variant="caption" color="muted">
                    {t('detail.confirmAllergy')}
                </Text>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    menu: {gap: 12},
    courses: {gap: 4},
    prices: {gap: 4, paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    price: {flexDirection: 'row', columnGap: 12},
    priceName: {flex: 1},
}));
