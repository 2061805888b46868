import type {Course} from '@dailymenu/core/api/menus';
import {MAX_COURSES} from '@dailymenu/core/limits';
import {COURSE_TYPES, type CourseType} from '@dailymenu/core/vocabulary';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {offerUndo} from '../../../services/toast';
import {FieldError} from '../FieldError';
import {CourseLine} from './CourseLine';
import {blankCourse, inMealOrder, isNamed, type TypedCourse} from './values';

let linesMade = 0;
const lineKeys = new WeakMap<TypedCourse, number>();

/** A line keeps its key through its edits, and so its box and its state, while others come and go around it. */
function keyOf(course: TypedCourse, editOf = course): number {
    const key = lineKeys.get(editOf) ?? ++linesMade;
    lineKeys.set(course, key);
    return key;
}

interface Props {
    pastDishes: Course[];
    /** The dishes are an earlier day's, so typing on one replaces it. */
    isCopy: boolean;
    onPaste: (course: TypedCourse, text: string) => void;
    /** Enter was pressed on the last dish. */
    onEnd: () => void;
}

/** The form's `courses`, grouped by type as on a bill of fare. */
export function CoursesField({pastDishes, isCopy, onPaste, onEnd}: Props): ReactNode {
    const {t} = useTranslation();
    const {value: courses, setValue, error} = useFormField<TypedCourse[]>('courses');
    const [added, setAdded] = useState<TypedCourse>();
    const [activeKey, setActiveKey] = useState<number>();
    const inputs = useRef(new Map<number, TextInput | null>()).current;
    const lines = inMealOrder(courses);
    const sent = lines.filter(isNamed);

    // An Undo comes later, and means nothing once the editor has closed.
    const latest = useRef(courses);
    latest.current = courses;
    const undoOffers = useRef<(() => void)[]>([]).current;
    useEffect(() => () => undoOffers.forEach(withdraw => withdraw()), [undoOffers]);

    function add(type: CourseType): void {
        const course = blankCourse(type);
        setAdded(course);
        setValue([...courses, course]);
    }

    function change(course: TypedCourse, changed: TypedCourse): void {
        const key = keyOf(changed, course);
        if (changed.name !== course.name) {
            setActiveKey(key);
        }
        setValue(courses.map(other => (other === course ? changed : other)));
    }

    function remove(course: TypedCourse): void {
        const index = courses.indexOf(course);
        setValue(courses.filter(other => other !== course));
        if (isNamed(course)) {
            const putBack = (): void =>
                setValue([...latest.current.slice(0, index), course, ...latest.current.slice(index)]);
            undoOffers.push(offerUndo(t('manager.dish.removed', {name: course.name}), putBack));
        }
    }

    function leave(course: TypedCourse): void {
        const next = lines[lines.indexOf(course) + 1];
        setActiveKey(undefined);
        return next ? inputs.get(keyOf(next))?.focus() : onEnd();
    }

    function line(course: TypedCourse, index: number): ReactNode {
        const key = keyOf(course);
        return (
            <CourseLine
                key={key}
                course={course}
                label={`${t(`vocabulary.course.${course.type}`)} ${index + 1}`}
                path={`courses.${sent.indexOf(course)}`}
                pastDishes={key === activeKey ? pastDishes : undefined}
                input={{
                    ref: input => void inputs.set(key, input),
                    autoFocus: course === added,
                    selectTextOnFocus: isCopy,
                    onFocus: () => setActiveKey(key),
                    onSubmitEditing: () => leave(course),
                }}
                onChange={changed => change(course, changed)}
                onPaste={text => onPaste(course, text)}
                onRemove={() => remove(course)}
            />
        );
    }

    return COURSE_TYPES.map(type => (
        <View key={type} style={styles.group}>
            <View style={styles.heading}>
                <Text variant="title" heading={3} style={styles.title}>
                    {t(`manager.menu.group.${type}`)}
                </Text>
                {courses.length < MAX_COURSES && (
                    <IconButton icon="circle-plus" label={t(`manager.menu.add.${type}`)} onPress={() => add(type)} />
                )}
            </View>
            {lines.filter(course => course.type === type).map(line)}
            {type === 'main' && <FieldError message={error} />}
        </View>
    ));
}

const styles = StyleSheet.create({
    group: {gap: 4},
    heading: {flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -12},
    title: {flex: 1},
});
