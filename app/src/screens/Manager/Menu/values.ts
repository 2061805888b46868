import type {Course, Menu} from '@dailymenu/core/api/menus';
import {COURSE_TYPES, type CourseType, type Language} from '@dailymenu/core/vocabulary';

/** A menu as it is typed. */
export interface MenuValues {
    courses: Course[];
    price: string;
    formulaPrice: string;
}

export const blankCourse = (type: CourseType): Course => ({type, name: '', dishTags: []});

export const isNamed = (course: Course): boolean => course.name.trim() !== '';

export function isBlank({courses, price, formulaPrice}: MenuValues): boolean {
    return !courses.some(isNamed) && price === '' && formulaPrice === '';
}

/** There is always a line to type a starter, a main course and a dessert on. */
export function menuValues(menu: Menu | null | undefined, language: Language): MenuValues {
    const typed = (price?: number | null): string =>
        price?.toFixed(2).replace('.', language === 'fr' ? ',' : '.') ?? '';
    const courses = menu?.courses ?? [];
    const missing = COURSE_TYPES.filter(type => type !== 'drink' && !courses.some(course => course.type === type));
    return {
        courses: [...courses, ...missing.map(blankCourse)],
        price: typed(menu?.price),
        formulaPrice: typed(menu?.formulaPrice),
    };
}

/** What `menuInputSchema` takes of it. Lines left empty are no courses. */
export function menuFields({courses, price, formulaPrice}: MenuValues): object {
    return {courses: courses.filter(isNamed), price: price.trim() || null, formulaPrice: formulaPrice.trim() || null};
}
