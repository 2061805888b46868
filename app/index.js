import 'intl-pluralrules';
import {launch} from './src/launch';
import {navigator} from './src/navigation/navigator';

navigator.start(launch);
