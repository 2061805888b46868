import {inject, parse} from 'regexparam';
import {definitionOf, SCREEN_NAMES, type Route} from '../screens';

const BASE = '/app';

export function urlOf({name, params}: Route): string {
    const {path = '/'} = definitionOf(name);
    const {keys} = parse(path);
    const given = Object.entries(params).filter((param): param is [string, string] => param[1] !== undefined);
    const query = new URLSearchParams(given.filter(([key]) => !keys.includes(key))).toString();
    const inPath = Object.fromEntries(given.map(([key, value]) => [key, encodeURIComponent(value)]));
    return `${BASE}${inject(path, inPath)}${query && `?${query}`}`;
}

/** The screen that the address bar names. A fixed path (`/restaurants/new`) wins over a pattern. */
export function routeInAddressBar(): Route | undefined {
    const matches = SCREEN_NAMES.flatMap(name => {
        const {path} = definitionOf(name);
        const {keys, pattern} = parse(path ?? '');
        const found = path && pattern.exec(location.pathname.slice(BASE.length) || '/');
        return found ? [{name, inPath: keys.map((key, index) => [key, found[index + 1]])}] : [];
    });
    const [best] = matches.sort((a, b) => a.inPath.length - b.inPath.length);
    return (
        best && {name: best.name, params: Object.fromEntries([...new URLSearchParams(location.search), ...best.inPath])}
    );
}
