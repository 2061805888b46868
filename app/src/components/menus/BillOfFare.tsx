import type {Course, Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {tagsOf} from '@dailymenu/core/courses';
import {COURSE_TYPES, type CourseType, type DishTag} from '@dailymenu/core/vocabulary';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {useLargeText} from '../useLargeText';
import {Dish} from './Dish';
import {useMenuPrices} from './useMenuPrices';

interface Props {
    menu: Menu;
    /** Marks the courses and the words that these asked for. */
    filters?: Filters;
}

/** The main courses beside the leading price, then the other courses and prices. A drink shows if it matched. */
export function BillOfFare({menu, filters = {}}: Props): ReactNode {
    const {t} = useTranslation();
    const [price, ...otherPrices] = useMenuPrices(menu, filters);
    const largeText = useLargeText();
    const tagOf = (course: Course): DishTag | undefined => tagsOf(course).find(tag => filters.dishTags?.includes(tag));
    const mainMatches = menu.courses.some(course => course.type === 'main' && tagOf(course));
    // A matching main course says all. Without one, the card names the lesser course that it is listed for.
    const wantedIn = (course: Course): DishTag | undefined =>
        course.type === 'main' || !mainMatches ? tagOf(course) : undefined;
    const wish = filters.text ? readWish(filters.text) : [];
    const matched = (course: Course): boolean => Boolean(wantedIn(course)) || courseAnswersWish(course, wish);
    const coursesOf = (type: CourseType): Course[] =>
        menu.courses.filter(course => course.type === type && (type !== 'drink' || matched(course)));
    const lesserTypes = COURSE_TYPES.filter(type => type !== 'main' && coursesOf(type).length > 0);
    const mains = coursesOf('main');
    // Under a lone main they fill the room beside the price. Under several they have the whole width.
    const lesserCourses = (
        <View style={styles.line}>
            {lesserTypes.map(type => (
                <Text key={type} variant="caption">
                    <Text variant="caption" color="muted">
                        {t(`vocabulary.course.${type}`)}
                    </Text>
                    {coursesOf(type).map((course, index) => (
                        <Fragment key={index}>
                            {index === 0 ? '\u2002' : ' · '}
                            <Dish course={course} filters={filters} wanted={wantedIn(course)} />
                        </Fragment>
                    ))}
                </Text>
            ))}
        </View>
    );

    return (
        <View style={styles.bill}>
            <View style={!largeText && styles.columns}>
                <View style={[styles.bill, !largeText && styles.besidePrice]}>
                    {mains.map((course, index) => (
                        <Text key={index} style={styles.main}>
                            <Dish course={course} filters={filters} wanted={wantedIn(course)} />
                        </Text>
                    ))}
                    {mains.length <= 1 && lesserCourses}
                </View>
                {price && (
                    <View testID="leading-price" style={largeText ? styles.line : styles.price}>
                        <Text variant="dish" style={styles.amount}>
                            {price.amount}
                        </Text>
                        <Text variant="caption" color="muted" style={!largeText && styles.meal}>
                            {price.meal}
                        </Text>
                    </View>
                )}
            </View>
            {mains.length > 1 && lesserCourses}
            {otherPrices.length > 0 && (
                <View style={styles.line}>
                    {otherPrices.map(({meal, amount}) => (
                        <Text key={meal} variant="caption" color="muted">
                            {meal}
                            {'\u00a0'}
                            <Text variant="caption" style={styles.otherAmount}>
                                {amount}
                            </Text>
                        </Text>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bill: {gap: 2},
    columns: {flexDirection: 'row', gap: 8},
    besidePrice: {flex: 1},
    main: {fontWeight: '700', lineHeight: 20},
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12},
    price: {alignItems: 'flex-end', maxWidth: 104},
    amount: {lineHeight: 22},
    meal: {textAlign: 'right'},
    otherAmount: {fontWeight: '600'},
});
