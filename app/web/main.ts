import {showEarlyMenus} from './earlyMenus';

/** Starting the app holds the page up for over a second on a slow phone, so the early menus get this head start. */
const HEAD_START_MS = 700;

const appStarted = new AbortController();

// Whatever fails here, the app meets again and explains.
const earlyMenus = showEarlyMenus(appStarted.signal).catch(() => undefined);

void Promise.race([earlyMenus, new Promise(resolve => setTimeout(resolve, HEAD_START_MS))])
    .then(() => import('./startApp'))
    .then(() => appStarted.abort());
