import type {Course} from '@dailymenu/core/api/menus';
import {labelsClash} from '@dailymenu/core/courses';
import {MAX_COURSES} from '@dailymenu/core/limits';
import {COURSE_TYPES, DISH_TAGS, type CourseType} from '@dailymenu/core/vocabulary';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Input} from '../../../components/forms/Input';
import {toggled} from '../../../components/forms/toggled';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {FieldError} from '../FieldError';
import {blankCourse, isNamed} from './values';

interface LineProps {
    course: Course;
    label: string;
    /** Its place among the courses that are sent, which is how errors name it. */
    sentIndex: number;
    autoFocus: boolean;
    onChange: (course: Course) => void;
    onRemove: () => void;
}

function CourseLine({course, label, sentIndex, autoFocus, onChange, onRemove}: LineProps): ReactNode {
    const {t} = useTranslation();
    const {error} = useFormField(`courses.${sentIndex}.name`);
    return (
        <View style={styles.course}>
            <View style={styles.line}>
                <Input
                    label={label}
                    placeholder={t(`manager.menu.example.${course.type}`)}
                    value={course.name}
                    onChangeText={name => onChange({...course, name})}
                    invalid={Boolean(error)}
                    autoFocus={autoFocus}
                    style={styles.grow}
                />
                <IconButton
                    icon="xmark"
                    size={16}
                    color="muted"
                    label={t('manager.menu.remove', {course: label})}
                    onPress={onRemove}
                />
            </View>
            <FieldError message={error} />
            {isNamed(course) && (
                <ChipGroup label={t('manager.menu.tags', {course: label})}>
                    {DISH_TAGS.map(tag => (
                        <Chip
                            key={tag}
                            label={t(`vocabulary.dishTag.${tag}`)}
                            selected={course.dishTags.includes(tag)}
                            onPress={() =>
                                onChange({
                                    ...course,
                                    dishTags: toggled(course.dishTags, tag).filter(other => !labelsClash([tag, other])),
                                })
                            }
                        />
                    ))}
                </ChipGroup>
            )}
        </View>
    );
}

/** The form's `courses`, grouped by type as on a bill of fare. */
export function CoursesField(): ReactNode {
    const {t} = useTranslation();
    const {value: courses, setValue, error} = useFormField<Course[]>('courses');
    const [added, setAdded] = useState<Course>();
    const sent = courses.filter(isNamed);

    function add(type: CourseType): void {
        const course = blankCourse(type);
        setAdded(course);
        setValue([...courses, course]);
    }

    return COURSE_TYPES.map(type => (
        <View key={type} style={styles.course}>
            <View style={styles.line}>
                <Text variant="title" heading={3} style={styles.grow}>
                    {t(`manager.menu.group.${type}`)}
                </Text>
                {courses.length < MAX_COURSES && (
                    <IconButton icon="circle-plus" label={t(`manager.menu.add.${type}`)} onPress={() => add(type)} />
                )}
            </View>
            {courses
                .filter(course => course.type === type)
                .map((course, index) => (
                    <CourseLine
                        key={index}
                        course={course}
                        label={`${t(`vocabulary.course.${type}`)} ${index + 1}`}
                        sentIndex={sent.indexOf(course)}
                        autoFocus={course === added}
                        onChange={changed => setValue(courses.map(other => (other === course ? changed : other)))}
                        onRemove={() => setValue(courses.filter(other => other !== course))}
                    />
                ))}
            {type === 'main' && <FieldError message={error} />}
        </View>
    ));
}

const styles = StyleSheet.create({
    course: {gap: 4},
    line: {flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -12},
    grow: {flex: 1, minWidth: 0},
});
