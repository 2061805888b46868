import type {Course, Menu} from '@dailymenu/core/api/menus';
import {capitalised, formatPrice} from '@dailymenu/core/format';
import {linkPath} from '@dailymenu/core/links';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import * as vocabulary from '@dailymenu/core/texts/vocabulary';
import {COURSE_TYPES, type Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../../texts';
import {render, type Visit} from './templates';

/** Several menus share one page, which must stay small. */
const BRIEF_COURSES = 6;

const inServingOrder = (a: Course, b: Course): number => COURSE_TYPES.indexOf(a.type) - COURSE_TYPES.indexOf(b.type);

// Fixed texts are read directly: a translator's look-up would be most of the page's time.
function courseView({type, name, dishTags, diets = [], supplement}: Course, language: Language): object {
    const labels = vocabulary[language];
    return {
        type,
        name,
        label: labels.course[type],
        tags: [
            ...dishTags.map(key => ({key, label: labels.dishTag[key]})),
            ...diets.map(key => ({key: 'diet', label: labels.diet[key]})),
        ],
        supplement: supplement && textsIn[language]('linkPages.supplement', {price: formatPrice(supplement, language)}),
    };
}

/** Cheapest first, each with what it buys. */
function pricesOf(menu: Menu, language: Language): {label: string; buys: string; amount: string}[] {
    const [words, labels] = [linkPages[language], vocabulary[language]];
    const served = COURSE_TYPES.filter(type => menu.courses.some(course => course.type === type));
    const whole = capitalised(served.map(type => labels.course[type].toLowerCase()).join(', '));
    return [
        {label: words.mainPrice, buys: '', euros: menu.mainPrice},
        {
            label: words.formulaPrice,
            buys: menu.formulaKind ? labels.formulaKind[menu.formulaKind] : '',
            euros: menu.formulaPrice,
        },
        {label: words.menuPrice, buys: whole, euros: menu.price},
    ].flatMap(({euros, ...price}) => (euros === null ? [] : [{...price, amount: formatPrice(euros, language)}]));
}

export function fullMenu(menu: Menu, visit: Visit): string {
    return render('menu', visit, {
        courses: menu.courses.toSorted(inServingOrder).map(course => courseView(course, visit.language)),
        prices: pricesOf(menu, visit.language),
        hasMarks: menu.courses.some(({diets}) => diets),
    });
}

/** A long menu keeps its main courses first, and links to the rest. */
export function briefMenu(menu: Menu, visit: Visit): string {
    const {language} = visit;
    const mainsFirst = menu.courses.toSorted((a, b) => Number(b.type === 'main') - Number(a.type === 'main'));
    const count = menu.courses.length - BRIEF_COURSES;
    return render('briefMenu', visit, {
        courses: mainsFirst
            .slice(0, BRIEF_COURSES)
            .sort(inServingOrder)
            .map(course => courseView(course, language)),
        prices: pricesOf(menu, language),
        more: count > 0 && {
            text: textsIn[language]('linkPages.moreCourses', {count}),
            path: `${linkPath({kind: 'restaurant', id: menu.restaurantId})}?date=${menu.date}`,
        },
    });
}
