import {defineScreen} from '../../navigation/screen';

export const signInScreens = {
    'SignIn/Start': defineScreen({title: 'common.appName', topBar: false, load: () => import('./Start')}),
    'SignIn/Email': defineScreen({title: 'signIn.title', topBar: false, load: () => import('./Email')}),
    'SignIn/Code': defineScreen({title: 'signIn.codeTitle', topBar: false, load: () => import('./Code')}),
    'SignIn/Name': defineScreen({title: 'signIn.nameTitle', topBar: false, load: () => import('./Name')}),
};
