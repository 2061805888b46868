import {inject, parse} from 'regexparam';
import {routeAt} from '../paths';
import {definitionOf, type Route} from '../screens';

const BASE = '/app';

export function urlOf({name, params}: Route): string {
    const {path = '/'} = definitionOf(name);
    const {keys} = parse(path);
    const given = Object.entries(params).filter((param): param is [string, string] => param[1] !== undefined);
    const query = new URLSearchParams(given.filter(([key]) => !keys.includes(key))).toString();
    const inPath = Object.fromEntries(given.map(([key, value]) => [key, encodeURIComponent(value)]));
    return `${BASE}${inject(path, inPath)}${query && `?${query}`}`;
}

export function routeInAddressBar(): Route | undefined {
    const route = routeAt(location.pathname.slice(BASE.length) || '/');
    return route && {...route, params: {...Object.fromEntries(new URLSearchParams(location.search)), ...route.params}};
}
