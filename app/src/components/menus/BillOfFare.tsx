import type {Course, Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {COURSE_TYPES, type CourseType, type DishTag} from '@dailymenu/core/vocabulary';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {useFormat} from '../useFormat';
import {useLargeText} from '../useLargeText';
import {DishTagIcons} from './DishTagIcons';
import {Highlighted, Mark} from './Highlighted';
import {unbroken} from './unbroken';

interface Props {
    menu: Menu;
    /** Marks the courses and the words that these asked for. */
    filters?: Filters;
}

interface DishProps {
    course: Course;
    wish?: string;
    /** The tag for which the menu is listed, if this course is the reason. */
    wanted?: DishTag;
}

function Dish({course: {type, name, dishTags}, wish, wanted}: DishProps): ReactNode {
    const {t} = useTranslation();
    const isMain = type === 'main';
    const reason = wanted && t(isMain ? `vocabulary.dishTag.${wanted}` : `nearby.card.wanted.${wanted}.${type}`);
    return (
        <>
            <Text variant={isMain ? 'dish' : 'subtitle'}>
                <Highlighted text={name} wish={wish} />
            </Text>
            <DishTagIcons tags={dishTags} size={isMain ? 14 : 12} />
            {reason && (
                <Text variant="caption" style={styles.wanted}>
                    {'  '}
                    <Mark>{unbroken(` ${reason} `)}</Mark>
                </Text>
            )}
        </>
    );
}

/** Every main course with the prices at its right, then the starters and desserts. A drink shows if it matched. */
export function BillOfFare({menu, filters = {}}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const largeText = useLargeText();
    const tagOf = (course: Course): DishTag | undefined => course.dishTags.find(tag => filters.dishTags?.includes(tag));
    const mainMatches = menu.courses.some(course => course.type === 'main' && tagOf(course));
    // A matching main course says all. Without one, the card names the lesser course that it is listed for.
    const wantedIn = (course: Course): DishTag | undefined =>
        course.type === 'main' || !mainMatches ? tagOf(course) : undefined;
    const wish = filters.text ? readWish(filters.text) : [];
    const matched = (course: Course): boolean => Boolean(wantedIn(course)) || courseAnswersWish(course, wish);
    const coursesOf = (type: CourseType): Course[] =>
        menu.courses.filter(course => course.type === type && (type !== 'drink' || matched(course)));

    return (
        <View style={styles.bill}>
            <View style={!largeText && styles.head}>
                <View style={[styles.mains, !largeText && styles.besidePrices]}>
                    {coursesOf('main').map((course, index) => (
                        <Text key={index} variant="dish">
                            <Dish course={course} wish={filters.text} wanted={wantedIn(course)} />
                        </Text>
                    ))}
                </View>
                <View style={largeText ? styles.pricesBelow : styles.prices}>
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
                                <Dish course={course} wish={filters.text} wanted={wantedIn(course)} />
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
    mains: {gap: 4},
    besidePrices: {flex: 1},
    prices: {alignItems: 'flex-end', maxWidth: '50%'},
    pricesBelow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12},
    formula: {textAlign: 'right'},
    wanted: {fontWeight: '600'},
});
