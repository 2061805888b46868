import type {Course, Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {COURSE_TYPES, type CourseType, type DishTag} from '@dailymenu/core/vocabulary';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {useFormat} from '../useFormat';
import {DishTagIcons} from './DishTagIcons';
import {answersWish, Highlighted, Mark} from './Highlighted';

interface Props {
    menu: Menu;
    /** Marks the courses and the words that these asked for. */
    filters?: Filters;
}

function wantedTags(course: Course, {dishTags = [], mainOnly}: Filters): DishTag[] {
    return mainOnly && course.type !== 'main' ? [] : course.dishTags.filter(tag => dishTags.includes(tag));
}

function Dish({course, filters}: {course: Course; filters: Filters}): ReactNode {
    const {t} = useTranslation();
    const [wanted] = wantedTags(course, filters);
    return (
        <>
            <Text variant={course.type === 'main' ? 'dish' : 'subtitle'}>
                <Highlighted text={course.name} wish={filters.text} />
            </Text>
            <DishTagIcons tags={course.dishTags} size={course.type === 'main' ? 14 : 12} />
            {wanted && (
                <Text variant="caption" style={styles.wanted}>
                    {' '}
                    <Mark>{`\u00a0${t(`nearby.card.wanted.${wanted}.${course.type}`).replaceAll(' ', '\u00a0')}\u00a0`}</Mark>
                </Text>
            )}
        </>
    );
}

/** Every main course with the prices at its right, then the starters and desserts. A drink shows if it matched. */
export function BillOfFare({menu, filters = {}}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const matched = (course: Course): boolean =>
        wantedTags(course, filters).length > 0 || answersWish(course.name, filters.text);
    const coursesOf = (type: CourseType): Course[] =>
        menu.courses.filter(course => course.type === type && (type !== 'drink' || matched(course)));

    return (
        <View style={styles.bill}>
            <View style={styles.head}>
                <View style={styles.mains}>
                    {coursesOf('main').map((course, index) => (
                        <Text key={index} variant="dish">
                            <Dish course={course} filters={filters} />
                        </Text>
                    ))}
                </View>
                <View style={styles.prices}>
                    {menu.price !== null && <Text variant="dish">{format.price(menu.price)}</Text>}
                    {menu.formulaPrice !== null && (
                        <Text variant="caption" color="muted" style={styles.formula}>
                            {t('nearby.card.formula', {price: format.price(menu.formulaPrice)})}
                        </Text>
                    )}
                </View>
            </View>
            <View>
                {COURSE_TYPES.filter(type => type !== 'main' && coursesOf(type).length > 0).map(type => (
                    <Text key={type} variant="subtitle" color="muted">
                        {t(`vocabulary.course.${type}`)}
                        {coursesOf(type).map((course, index) => (
                            <Fragment key={index}>
                                {index === 0 ? '\u2002' : ' · '}
                                <Dish course={course} filters={filters} />
                            </Fragment>
                        ))}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bill: {gap: 4},
    head: {flexDirection: 'row', gap: 12},
    mains: {flex: 1, gap: 4},
    prices: {alignItems: 'flex-end', maxWidth: '50%'},
    formula: {textAlign: 'right'},
    wanted: {fontWeight: '600'},
});
