import 'intl-pluralrules';
import {launch} from './src/launch';
import {setScreenLoaders} from './src/navigation/loadScreen';
import {navigator} from './src/navigation/navigator';
import {screenLoaders} from './src/screens/loaders';
import {openLink} from './src/services/links';
import {registerHeadlessFetch} from './src/services/push/backgroundFetch';
import {gateway} from './src/services/push/gateway';
import {registerPushTasks} from './src/services/push/unifiedPush';

// The system may load this file with no screen, for a background fetch, a push or a tap on a notification.
registerHeadlessFetch();
registerPushTasks();
gateway.onOpen(openLink);

setScreenLoaders(screenLoaders);
navigator.start(launch);
