import type {Course, Menu} from '@dailymenu/core/api/menus';
import {COURSE_TYPES} from '@dailymenu/core/vocabulary';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DishTagIcons} from '../../../components/menus/DishTagIcons';
import {unbroken} from '../../../components/menus/unbroken';
import {Text} from '../../../components/Text';
import {useMenuLabels} from '../../Restaurant/useMenuLabels';

function Dish({course}: {course: Course}): ReactNode {
    const notes = useMenuLabels().notesOn(course);
    return (
        <Text variant={course.type === 'main' ? 'body' : 'subtitle'}>
            {course.name}
            <DishTagIcons tags={course.dishTags} size={12} />
            {notes.length > 0 && (
                <Text variant="caption" color="info">{`\u2002${notes.map(unbroken).join(', ')}`}</Text>
            )}
        </Text>
    );
}

/** A whole menu in few lines, to be compared with others: the mains, the other courses, then the smaller prices. */
export function OptionMenu({menu}: {menu: Menu}): ReactNode {
    const {t} = useTranslation();
    const prices = useMenuLabels()
        .pricesOf(menu)
        .filter(({field}) => field !== 'price');
    const coursesOf = (type: Course['type']): Course[] => menu.courses.filter(course => course.type === type);
    return (
        <>
            {coursesOf('main').map((course, index) => (
                <Dish key={index} course={course} />
            ))}
            {COURSE_TYPES.filter(type => type !== 'main' && coursesOf(type).length > 0).map(type => (
                <Text key={type} variant="subtitle" color="muted">
                    {t(`vocabulary.course.${type}`)}
                    {coursesOf(type).map((course, index) => (
                        <Fragment key={index}>
                            {index === 0 ? '\u2002' : ' · '}
                            <Dish course={course} />
                        </Fragment>
                    ))}
                </Text>
            ))}
            {prices.map(({field, name, price}) => (
                <View key={field} style={styles.price}>
                    <Text variant="caption" color="muted" style={styles.priceName}>
                        {name}
                    </Text>
                    <Text variant="caption" color="muted">
                        {price}
                    </Text>
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({price: {flexDirection: 'row', columnGap: 12}, priceName: {flex: 1}});
