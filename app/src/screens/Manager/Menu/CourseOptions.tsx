import {labelsClash} from '@dailymenu/core/courses';
import {COURSE_TYPES, DIET_MARKS, DISH_TAGS, type DietMark, type DishTag} from '@dailymenu/core/vocabulary';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Input} from '../../../components/forms/Input';
import {toggled} from '../../../components/forms/toggled';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import type {TypedCourse} from './values';

/** A tag or a mark takes the place of those that it clashes with. */
function withToggled(course: TypedCourse, label: DishTag | DietMark): TypedCourse {
    const labels = toggled([...course.dishTags, ...(course.diets ?? [])], label).filter(
        other => !labelsClash([label, other]),
    );
    const diets = DIET_MARKS.filter(mark => labels.includes(mark));
    return {
        ...course,
        dishTags: DISH_TAGS.filter(tag => labels.includes(tag)),
        diets: diets.length > 0 ? diets : undefined,
    };
}

interface Props {
    course: TypedCourse;
    label: string;
    /** The course's path among those that are sent, which is how errors name it. */
    path: string;
    onChange: (course: TypedCourse) => void;
}

/** A dish's tags. Its marks, its supplement and its course are folded away, except for what is set. */
export function CourseOptions({course, label, path, onChange}: Props): ReactNode {
    const {t} = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const {error} = useFormField(`${path}.supplement`);
    const {dishTags, diets = [], supplement} = course;
    return (
        <>
            <View style={styles.line}>
                <View style={styles.chips}>
                    <ChipGroup label={t('manager.menu.tags', {course: label})}>
                        {DISH_TAGS.map(tag => (
                            <Chip
                                key={tag}
                                label={t(`vocabulary.dishTag.${tag}`)}
                                selected={dishTags.includes(tag)}
                                onPress={() => onChange(withToggled(course, tag))}
                            />
                        ))}
                        {DIET_MARKS.filter(mark => isOpen || diets.includes(mark)).map(mark => (
                            <Chip
                                key={mark}
                                label={t(`vocabulary.diet.${mark}`)}
                                selected={diets.includes(mark)}
                                onPress={() => onChange(withToggled(course, mark))}
                            />
                        ))}
                    </ChipGroup>
                </View>
                <IconButton
                    icon={isOpen ? 'chevron-up' : 'ellipsis'}
                    size={16}
                    label={t('manager.dish.more', {course: label})}
                    aria-expanded={isOpen}
                    onPress={() => setIsOpen(!isOpen)}
                />
            </View>
            {(isOpen || Boolean(supplement)) && (
                <View style={styles.details}>
                    <FieldFrame label={t('manager.dish.supplement')} error={error}>
                        <Input
                            label={t('manager.dish.supplementOf', {course: label})}
                            inputMode="decimal"
                            invalid={Boolean(error)}
                            value={supplement ?? ''}
                            onChangeText={typed => {
                                // It would otherwise fold away under the cursor once emptied.
                                setIsOpen(true);
                                onChange({...course, supplement: typed || undefined});
                            }}
                            style={styles.supplement}
                        />
                    </FieldFrame>
                    {isOpen && (
                        <FieldFrame label={t('manager.dish.moveTo')}>
                            <ChipGroup label={t('manager.dish.moveTo')}>
                                {COURSE_TYPES.filter(type => type !== course.type).map(type => (
                                    <Chip
                                        key={type}
                                        label={t(`manager.menu.group.${type}`)}
                                        onPress={() => onChange({...course, type})}
                                    />
                                ))}
                            </ChipGroup>
                        </FieldFrame>
                    )}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'flex-start', marginRight: -12},
    chips: {flex: 1},
    details: {gap: 12, paddingBottom: 12},
    supplement: {width: 112},
});
