import type {Course} from '../api/menus';
import {labelMark, labelsOfCourse, searchableName} from './searchableText';
import type {Wish} from './wish';

const WORD = /([\p{L}\p{N}\p{M}]+)/u;

/** Whether the course answers a term of the wish, by its name or by its tags and marks. */
export function courseAnswersWish(course: Course, wish: Wish): boolean {
    const text = searchableName(course.name) + labelsOfCourse(course).map(labelMark).join('');
    return wish.flat().some(({pattern}) => pattern.test(text));
}

/** A name cut into its words and what stands between them, with the words that answer the wish told apart. */
export function highlightWish(name: string, wish: Wish): {text: string; isAnswer: boolean}[] {
    const parts = name.split(WORD).filter(Boolean);
    const searchable = searchableName(name);
    const found = wish.flat().flatMap(({pattern}) => [...searchable.matchAll(new RegExp(pattern, 'g'))]);
    let end = 0;
    return parts.map(text => {
        const start = end;
        end += searchableName(text).length - 1;
        return {
            text,
            isAnswer: end > start && found.some(match => match.index < end && match.index + match[0].length > start),
        };
    });
}
