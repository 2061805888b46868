import {launch} from '../src/launch';
import {navigator} from '../src/navigation/navigator';

// zod would otherwise try `new Function`, which the pages' content security policy reports.
Object.assign(globalThis, {__zod_globalConfig: {jitless: true}});

navigator.start(launch);
