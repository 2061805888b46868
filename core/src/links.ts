// Plain string work: React Native implements only half of the URL class.

export type Link = {kind: 'restaurant'; id: string} | {kind: 'invitation'; token: string};

export const APP_SCHEME = 'dailymenu';

/** The paths that the phone apps claim on the server's host. Nothing but links may live under them. */
export const LINK_PREFIXES: Record<Link['kind'], string> = {restaurant: '/r/', invitation: '/i/'};

export const BROWSER_APP = '/app';
const ADDRESS = /^(?:([a-z][a-z\d+.-]*):\/\/([^/?#]*))?([^?#]*)/i;
const LINK_PATH = /^\/([ri])(?:\/(.*))?$/s;
/** A key, then what a sentence or a chat may leave after it: punctuation, spaces and slashes, escaped or not. */
const KEY = /^([\w-]{1,64})(?:[^\w%-]|%(?:2[0-9a-cef]|3[a-f]|5d|[89a-f][\da-f]))*$/i;

export function linkPath(link: Link): string {
    return LINK_PREFIXES[link.kind] + (link.kind === 'restaurant' ? link.id : link.token);
}

/** The path of a restaurant, or with a date that of its menu for a later day. */
export function menuPath(restaurantId: string, date?: string): string {
    return linkPath({kind: 'restaurant', id: restaurantId}) + (date ? `?date=${date}` : '');
}

export function dateInLink(url: string): string | undefined {
    return /[?&]date=(\d{4}-\d\d-\d\d)\b/.exec(url)?.[1];
}

/** What people share: it opens the app where it is installed, and a page elsewhere. */
export function webLink(publicUrl: string, link: Link): string {
    return publicUrl.replace(/\/$/, '') + linkPath(link);
}

export function phoneAppLink(link: Link): string {
    return `${APP_SCHEME}:/${linkPath(link)}`;
}

export function browserAppPath(link: Link): string {
    return BROWSER_APP + linkPath(link);
}

/** The app's screen where a restaurant is claimed. Once it is the user's, that screen leads on to its editor. */
export function claimPath(restaurantId: string): string {
    return `/claim/${restaurantId}`;
}

/** Outside the prefixes that the phone apps claim, so that they can hand it to the browser. */
export function calendarPath(token: string): string {
    return `/calendar/${token}/lunch.ics`;
}

function hostOf(url: string): string | undefined {
    return ADDRESS.exec(url)?.[2]
        ?.toLowerCase()
        .replace(/:(80|443)$/, '');
}

function ownPath(url: string, serverUrls: string[]): string | null {
    const [, scheme, host, path = ''] = ADDRESS.exec(url) ?? [];
    if (scheme?.toLowerCase() === APP_SCHEME) {
        return host ? `/${host}${path}` : path;
    }
    if (scheme && !(/^https?$/i.test(scheme) && serverUrls.some(server => hostOf(server) === hostOf(url)))) {
        return null;
    }
    return path.startsWith(`${BROWSER_APP}/`) ? path.slice(BROWSER_APP.length) : path;
}

/**
 * Reads a link of the app's scheme, of one of `serverUrls`, or a bare path.
 * `malformed` was meant as a link and deserves a message; null is not a link of ours.
 */
export function parseLink(url: string, serverUrls: string[] = []): Link | {kind: 'malformed'} | null {
    const [, letter, rest = ''] = LINK_PATH.exec(ownPath(url.trim(), serverUrls) ?? '') ?? [];
    if (!letter) {
        return null;
    }
    const key = KEY.exec(rest)?.[1];
    if (!key) {
        return {kind: 'malformed'};
    }
    return letter === 'r' ? {kind: 'restaurant', id: key} : {kind: 'invitation', token: key};
}
