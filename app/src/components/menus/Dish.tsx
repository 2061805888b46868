import type {Course} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {dietsOf, tagsOf} from '@dailymenu/core/courses';
import type {DishTag} from '@dailymenu/core/vocabulary';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text as NativeText, StyleSheet} from 'react-native';
import {Text} from '../Text';
import {useFormat} from '../useFormat';
import {DishTagIcons} from './DishTagIcons';
import {Highlighted, Mark} from './Highlighted';
import {unbroken} from './unbroken';

interface Props {
    course: Course;
    filters: Filters;
    /** The tag for which the menu is listed, if this course is the reason. */
    wanted?: DishTag;
}

/** A course's name and tags, then what the search asked for, a main's marks and any supplement. Goes inside a Text. */
export function Dish({course, filters, wanted}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const {type, name, diets = [], supplement} = course;
    const isMain = type === 'main';
    const wantedDiets = isMain ? dietsOf(course).filter(diet => filters.diets?.includes(diet)) : [];
    const reasons: string[] = [
        ...(wanted ? [t(isMain ? `vocabulary.dishTag.${wanted}` : `nearby.card.wanted.${wanted}.${type}`)] : []),
        ...wantedDiets.map(diet => t(`vocabulary.diet.${diet}`)),
    ];
    const marks = isMain ? diets.filter(diet => !wantedDiets.includes(diet)) : [];
    // "No pork, gluten or milk" takes less room than three marks.
    const absent = marks.flatMap(mark => (mark === 'vegan' ? [] : unbroken(t(`nearby.card.ingredient.${mark}`))));
    const last = absent.pop();
    const notes = new Set([
        ...reasons,
        ...(marks.includes('vegan') ? [t('vocabulary.diet.vegan')] : []),
        ...(last
            ? [
                  t(absent.length > 0 ? 'nearby.card.withoutAny' : 'nearby.card.without', {
                      names: absent.join(', '),
                      last,
                  }),
              ]
            : []),
        ...(supplement ? [`+${format.price(supplement)}`] : []),
    ]);
    return (
        <>
            <NativeText>
                <Highlighted text={name} wish={filters.text} />
            </NativeText>
            <DishTagIcons tags={tagsOf(course)} size={isMain ? 13 : 11} />
            {notes.size > 0 && (
                <Text variant="caption" color="muted" style={styles.notes}>
                    {[...notes].map((note, index) => (
                        <Fragment key={note}>
                            {index === 0 ? '\u00a0 ' : '\u00a0· '}
                            {reasons.includes(note) ? <Mark>{unbroken(` ${note} `)}</Mark> : note}
                        </Fragment>
                    ))}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({notes: {fontWeight: '400'}});
