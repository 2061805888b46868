import type {Course} from '@dailymenu/core/api/menus';
import {fold} from '@dailymenu/core/folding';
import {MAX_COURSES} from '@dailymenu/core/limits';
import {MAX_PASTED_LENGTH, readPastedMenu} from '@dailymenu/core/pasting/menu';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Form} from '../../../components/forms/useForm';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {arranged, isNamed, typedCourse, typedPrices, type MenuValues, type TypedCourse} from './values';

interface Pasting {
    /** `text` is what the box of that course would now hold. */
    paste(course: TypedCourse, text: string): void;
    /** What the last paste did, with its Undo while nothing has been changed since. */
    outcome?: {message: string; undo?: () => void};
    forget(): void;
}

/** Adds a pasted menu's dishes to those of the form. A dish that was served before comes with its tags and marks. */
export function usePasting(form: Form<MenuValues>, pastDishes: Course[]): Pasting {
    const {t} = useTranslation();
    const language = useLanguage();
    const [last, setLast] = useState<{message: string; before: MenuValues; after: MenuValues}>();
    const {values} = form;

    function paste(line: TypedCourse, text: string): void {
        if (text.length > MAX_PASTED_LENGTH) {
            return showToast(t('manager.paste.tooLong'));
        }
        // Pasted after the line's own dish, it leaves that dish alone.
        const keepsLine = isNamed(line) && text.startsWith(line.name);
        const {dishes, prices, leftOut} = readPastedMenu(keepsLine ? text.slice(line.name.length) : text);
        const courses = values.courses.filter(course => isNamed(course) && (keepsLine || course !== line));
        const countBefore = courses.length;
        for (const {name, type, supplement} of dishes) {
            const isSame = (other: {name: string}): boolean => fold(other.name) === fold(name);
            const known = pastDishes.find(isSame);
            const course = {dishTags: [], ...known, name, type: type ?? known?.type ?? line.type, supplement};
            if (courses.some(other => isSame(other) && other.type === course.type)) {
                continue;
            }
            if (courses.length < MAX_COURSES) {
                courses.push(typedCourse(course, language));
            } else {
                leftOut.push(name);
            }
        }
        const count = courses.length - countBefore;
        const pastedPrices = Object.entries(typedPrices(prices, language)).filter(([name]) => name in prices);
        const after = {
            ...values,
            ...Object.fromEntries(pastedPrices),
            courses: count > 0 ? arranged(courses) : values.courses,
        };
        const said = [
            count > 0 ? t('manager.paste.done', {count}) : t('manager.paste.nothing'),
            leftOut.length > 0 && t('manager.paste.leftOut', {lines: leftOut.join(' · ')}),
        ];
        void form.setValues(after);
        setLast({message: said.filter(Boolean).join('\n'), before: values, after});
    }

    function undo(before: MenuValues): void {
        void form.setValues(before);
        setLast(undefined);
    }

    return {
        paste,
        forget: () => setLast(undefined),
        outcome: last && {message: last.message, undo: last.after === values ? () => undo(last.before) : undefined},
    };
}
