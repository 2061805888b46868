import {parse} from 'regexparam';
import {definitionOf, SCREEN_NAMES, type Route} from './screens';
import type {Tab} from './tabs';

/** The screen that a path names. A fixed path (`/restaurants/new`) wins over a pattern. */
export function routeAt(wanted: string): Route | undefined {
    const matches = SCREEN_NAMES.flatMap(name => {
        const {path} = definitionOf(name);
        const {keys, pattern} = parse(path ?? '');
        const found = path && pattern.exec(wanted);
        return found ? [{name, inPath: keys.map((key, index) => [key, found[index + 1]])}] : [];
    });
    const [best] = matches.sort((a, b) => a.inPath.length - b.inPath.length);
    return best && {name: best.name, params: Object.fromEntries(best.inPath)};
}

export function homeTabOf({name}: Route): Tab {
    return definitionOf(name).tab ?? 'nearby';
}

/** Whether a screen already shows what a link asks for. */
export function alreadyShows(screen: Route | undefined, {name, params}: Route): boolean {
    return screen?.name === name && Object.entries(params).every(([key, value]) => screen.params[key] === value);
}
