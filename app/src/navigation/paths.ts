import {dateInLink} from '@dailymenu/core/links';
import {parse} from 'regexparam';
import {definitionOf, SCREEN_NAMES, type Route} from './screens';
import type {Tab} from './tabs';

/** The screen that a path names, with its date if it has one. A fixed path (`/restaurants/new`) wins over a pattern. */
export function routeAt(wanted: string): Route | undefined {
    const matches = SCREEN_NAMES.flatMap(name => {
        const {path} = definitionOf(name);
        const {keys, pattern} = parse(path ?? '');
        const found = path && pattern.exec(wanted.replace(/\?.*/, ''));
        return found ? [{name, inPath: keys.map((key, index) => [key, found[index + 1]])}] : [];
    });
    const [best] = matches.sort((a, b) => a.inPath.length - b.inPath.length);
    const date = dateInLink(wanted);
    return best && {name: best.name, params: {...Object.fromEntries(best.inPath), ...(date && {date})}};
}

export function homeTabOf({name}: Route): Tab {
    return definitionOf(name).tab ?? 'nearby';
}

/** Whether a screen already shows what a link asks for. */
export function alreadyShows(screen: Route | undefined, {name, params}: Route): boolean {
    return screen?.name === name && ['date', ...Object.keys(params)].every(key => screen.params[key] === params[key]);
}
