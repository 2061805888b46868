import type {Course} from '@dailymenu/core/api/menus';
import {fold, foldedWords} from '@dailymenu/core/folding';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormField} from '../../../components/forms/useFormField';
import {Row} from '../../../components/Row';
import {useLanguage} from '../../../services/language';
import {GUTTER} from '../../../styles/theme';
import {useCourseSummary} from './useCourseSummary';
import {typedCourse, type TypedCourse} from './values';

const SHOWN = 3;

interface Props {
    course: TypedCourse;
    pastDishes: Course[];
    onPick: (course: TypedCourse) => void;
}

/** The past dishes whose words begin with those typed, and that the menu lacks. Those of this course come first. */
export function DishSuggestions({course, pastDishes, onPick}: Props): ReactNode {
    const {t} = useTranslation();
    const language = useLanguage();
    const summaryOf = useCourseSummary();
    const courses = useFormField<TypedCourse[]>('courses').value;
    const folded = useMemo(() => pastDishes.map(dish => ({dish, name: fold(dish.name)})), [pastDishes]);
    const taken = courses.filter(other => other !== course).map(other => fold(other.name));
    const typed = foldedWords(course.name);
    const matching = folded
        .filter(({name}) => !taken.includes(name) && typed.every(word => ` ${name}`.includes(` ${word}`)))
        .map(({dish}) => typedCourse(dish, language))
        .filter(dish => dish.name !== course.name || (summaryOf(dish) && !summaryOf(course)));
    const ofThisCourse = matching.filter(dish => dish.type === course.type);
    const others = typed.length > 0 ? matching.filter(dish => dish.type !== course.type) : [];
    const shown = [...ofThisCourse, ...others].slice(0, SHOWN);
    return (
        shown.length > 0 && (
            <View role="group" aria-label={t('manager.dish.suggestions')} style={styles.rows}>
                {shown.map(dish => (
                    <Row
                        key={dish.name}
                        icon="clock-rotate-left"
                        title={dish.name}
                        subtitle={summaryOf(dish)}
                        chevron={false}
                        onPress={() => onPick({...dish, type: course.type})}
                    />
                ))}
            </View>
        )
    );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -GUTTER}});
