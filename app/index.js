import 'intl-pluralrules';
import {launch} from './src/launch';
import {setScreenLoaders} from './src/navigation/loadScreen';
import {navigator} from './src/navigation/navigator';
import {screenLoaders} from './src/screens/loaders';
import {openLink} from './src/services/links';
import {registerHeadlessFetch} from './src/services/push/backgroundFetch';
import {gateway} from './src/services/push/gateway';

// The system may load this file with no screen, for a background fetch or a tap on a notification.
registerHeadlessFetch();
gateway.onOpen(openLink);

setScreenLoaders(screenLoaders);
navigator.start(launch);
