import type {Course} from '@dailymenu/core/api/menus';
import {fold} from '@dailymenu/core/folding';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Input, type InputProps} from '../../../components/forms/Input';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import {GUTTER} from '../../../styles/theme';
import {FieldError} from '../FieldError';
import {CourseOptions} from './CourseOptions';
import {DishSuggestions} from './DishSuggestions';
import {useCourseSummary} from './useCourseSummary';
import {blankCourse, isNamed, type TypedCourse} from './values';

interface Props {
    course: TypedCourse;
    label: string;
    /** The course's path among those that are sent, which is how errors name it. */
    path: string;
    /** Given to the line that is being typed on. */
    pastDishes?: Course[];
    input: Pick<InputProps, 'ref' | 'autoFocus' | 'selectTextOnFocus' | 'onFocus' | 'onSubmitEditing'>;
    onChange: (course: TypedCourse) => void;
    /** The box was given several lines. */
    onPaste: (text: string) => void;
    onRemove: () => void;
}

export function CourseLine({course, label, path, pastDishes, input, onChange, onPaste, onRemove}: Props): ReactNode {
    const {t} = useTranslation();
    const summaryOf = useCourseSummary();
    const {error} = useFormField(`${path}.name`);
    /** The dish as it stood before its name was changed. */
    const [replaced, setReplaced] = useState<TypedCourse>();

    /** Another name may be another dish, which must not pass for vegetarian because the last one was. */
    function rename(name: string): void {
        if (fold(name) === fold(course.name) || !summaryOf(course)) {
            onChange({...course, name});
        } else {
            setReplaced(course);
            onChange({...blankCourse(course.type), name});
        }
    }

    function describe(described: TypedCourse): void {
        setReplaced(undefined);
        onChange(described);
    }

    return (
        <View style={styles.course}>
            <View style={styles.line}>
                <Input
                    {...input}
                    label={label}
                    placeholder={t(`manager.menu.example.${course.type}`)}
                    value={course.name}
                    onChangeText={text => (/[\n\r]/.test(text) ? onPaste(text) : rename(text))}
                    invalid={Boolean(error)}
                    multiline
                    enterKeyHint="next"
                    // Enter then submits, and adds no line: a phone reads the first, react-native-web the second.
                    submitBehavior="submit"
                    blurOnSubmit
                    style={styles.name}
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
            {pastDishes && <DishSuggestions course={course} pastDishes={pastDishes} onPick={describe} />}
            {isNamed(course) && <CourseOptions course={course} label={label} path={path} onChange={describe} />}
            {isNamed(course) && replaced && (
                <View style={styles.fullWidth}>
                    <Banner
                        tone="info"
                        message={t('manager.dish.cleared', {labels: summaryOf(replaced)})}
                        action={{
                            label: t('manager.dish.putBack'),
                            onPress: () => describe({...replaced, name: course.name}),
                        }}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    course: {gap: 4},
    line: {flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -12},
    name: {flex: 1, minWidth: 0, minHeight: 48, paddingVertical: 14},
    fullWidth: {marginHorizontal: -GUTTER},
});
