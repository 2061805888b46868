import {launch} from '../src/launch';
import {loadedScreens, setScreenLoaders} from '../src/navigation/loadScreen';
import {navigator} from '../src/navigation/navigator';
import {screenLoaders} from '../src/screens/loaders';
import Nearby from '../src/screens/Nearby/List';
import Start from '../src/screens/SignIn/Start';
import {openLink} from '../src/services/links';
import {gateway} from '../src/services/push/gateway';

/** The service worker downloads the whole app, so the first screen goes first. */
const WORKER_DELAY_MS = 3000;

// zod would otherwise try `new Function`, which the pages' content security policy reports.
Object.assign(globalThis, {__zod_globalConfig: {jitless: true}});

gateway.onOpen(openLink);
setScreenLoaders(screenLoaders);
// Nearly every visit starts on these, so they come with the app's own file.
loadedScreens.set('SignIn/Start', Start).set('Nearby/List', Nearby);
navigator.start(launch);

// Plain HTTP and some private windows have no service worker, and the app does without.
setTimeout(
    () => window.navigator.serviceWorker?.register('/app/serviceWorker.js').catch(console.warn),
    WORKER_DELAY_MS,
);
