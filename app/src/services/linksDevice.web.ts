import {parseLink} from '@dailymenu/core/links';

/** A page with a history state was reloaded, and its screens are restored from that. */
export async function startingLink(): Promise<string | null> {
    return !history.state && parseLink(location.pathname) ? location.pathname + location.search : null;
}

/** In a browser, every link loads the page anew. */
export function watchLinks(): void {}
