import type {Course, Menu} from '@dailymenu/core/api/menus';
import {COURSE_TYPES, type CourseType, type FormulaKind, type Language} from '@dailymenu/core/vocabulary';

export type TypedCourse = Omit<Course, 'supplement'> & {supplement?: string};

/** A menu as it is typed. */
export interface MenuValues {
    courses: TypedCourse[];
    price: string;
    formulaPrice: string;
    formulaKind: FormulaKind | null;
    mainPrice: string;
}

type Prices = Pick<Menu, 'price' | 'formulaPrice' | 'formulaKind' | 'mainPrice'>;

export const blankCourse = (type: CourseType): TypedCourse => ({type, name: '', dishTags: []});

export const isNamed = (course: TypedCourse): boolean => course.name.trim() !== '';

export const hasDishes = ({courses}: MenuValues): boolean => courses.some(isNamed);

function typedPrice(price: number | null | undefined, language: Language): string {
    return price?.toFixed(2).replace('.', language === 'fr' ? ',' : '.') ?? '';
}

export function typedCourse({supplement, ...course}: Course, language: Language): TypedCourse {
    return supplement ? {...course, supplement: typedPrice(supplement, language)} : course;
}

export function typedPrices(
    prices: Partial<Prices> | null | undefined,
    language: Language,
): Omit<MenuValues, 'courses'> {
    return {
        price: typedPrice(prices?.price, language),
        formulaPrice: typedPrice(prices?.formulaPrice, language),
        formulaKind: prices?.formulaKind ?? null,
        mainPrice: typedPrice(prices?.mainPrice, language),
    };
}

export function inMealOrder(courses: TypedCourse[]): TypedCourse[] {
    return COURSE_TYPES.flatMap(type => courses.filter(course => course.type === type));
}

/** In the order of a meal, and with a line to type a starter, a main course and a dessert on. */
export function arranged(courses: TypedCourse[]): TypedCourse[] {
    const missing = COURSE_TYPES.filter(type => type !== 'drink' && !courses.some(course => course.type === type));
    return inMealOrder([...courses, ...missing.map(blankCourse)]);
}

/** A day that has no `menu` starts from the prices of the `previous` one. */
export function menuValues(menu: Menu | null | undefined, language: Language, previous?: Menu): MenuValues {
    return {
        courses: arranged(menu?.courses.map(course => typedCourse(course, language)) ?? []),
        ...typedPrices(menu ?? previous, language),
    };
}

/** What `menuInputSchema` takes of it. Lines left empty are no courses. */
export function menuFields({courses, price, formulaPrice, formulaKind, mainPrice}: MenuValues): object {
    return {
        courses: inMealOrder(courses)
            .filter(isNamed)
            .map(course => ({...course, supplement: course.supplement?.trim() || null})),
        price: price.trim() || null,
        formulaPrice: formulaPrice.trim() || null,
        formulaKind: formulaPrice.trim() ? formulaKind : null,
        mainPrice: mainPrice.trim() || null,
    };
}
