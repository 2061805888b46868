import type {Course} from '../api/menus';
import type {Restaurant, RestaurantWithMenu} from '../api/restaurants';
import {dietsOf} from '../courses';
import {foldedWords} from '../folding';
import type {LabelKey} from './labels';
import {inFull, marked} from './words';

export function labelMark(key: LabelKey): string {
    return `#${key};`;
}

/** A name as a wish reads it: "Coquilles St-Jacques" is `CoquillesSaintJacques|`. */
export function searchableName(name: string): string {
    let text = '';
    for (const word of foldedWords(name)) {
        for (const part of inFull(word)) {
            text += marked(part);
        }
    }
    return `${text}|`;
}

/** Whoever wishes for a diet means a main course: a fruit salad makes no vegetarian lunch. */
export function labelsOfCourse(course: Course): LabelKey[] {
    return [...course.dishTags.filter(tag => tag !== 'vegetarian'), ...(course.type === 'main' ? dietsOf(course) : [])];
}

/** All that a wish can find in a restaurant and its menu. */
export function searchableText(
    {name, cuisines, atmospheres, services}: Pick<Restaurant, 'name' | 'cuisines' | 'atmospheres' | 'services'>,
    courses: Course[],
): string {
    const labels = new Set([...cuisines, ...atmospheres, ...services, ...courses.flatMap(labelsOfCourse)]);
    return [
        searchableName(name),
        ...courses.map(course => searchableName(course.name)),
        ...[...labels].map(labelMark),
    ].join('');
}

export function searchableTextOf({restaurant, menu}: RestaurantWithMenu): string {
    return searchableText(restaurant, menu?.courses ?? []);
}
