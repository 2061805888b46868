import {navigator} from './navigation/navigator';
import {isAwaitingCode, useCodeRequest} from './queries/account';
import {dismissDialog} from './services/dialog';
import {openLink, setLinkStage} from './services/links';
import {startingLink, watchLinks} from './services/linksDevice';
import {currentSession, useSession} from './services/session';
import {startServices} from './services/startServices';
import {hideAllToasts} from './services/toast';
import {signedInTasks} from './signedInTasks';

type SignInStep = 'SignIn/Email' | 'SignIn/Code' | 'SignIn/Name';

/** A step of signing in, or the id of the account whose tabs are shown. */
let shown: string | undefined;
let stopTasks: (() => void)[] = [];

function signInStep(): SignInStep | undefined {
    const user = currentSession()?.user;
    if (!user) {
        return isAwaitingCode() ? 'SignIn/Code' : 'SignIn/Email';
    }
    return user.displayName === '' ? 'SignIn/Name' : undefined;
}

/** The root follows the session: no screen navigates to or from sign-in. */
async function showRoot(): Promise<void> {
    const step = signInStep();
    const wanted = step ?? currentSession()?.user.id;
    if (wanted === shown) {
        return;
    }
    shown = wanted;
    setLinkStage('changing');
    stopTasks.splice(0).forEach(stop => stop());
    dismissDialog();
    hideAllToasts();
    if (step) {
        navigator.showAlone(step);
        setLinkStage('signIn');
        return;
    }
    await navigator.showTabs();
    if (shown === wanted) {
        setLinkStage('tabs');
        stopTasks = signedInTasks.map(start => start());
    }
}

watchLinks(openLink);

/** Every start goes through here. Android calls it again when it recreates the activity. */
export async function launch(): Promise<void> {
    shown = undefined;
    setLinkStage('changing');
    navigator.showAlone('SignIn/Start');
    const [link] = await Promise.all([startingLink(), startServices()]);
    if (link) {
        await openLink(link);
    }
    useSession.subscribe(showRoot);
    useCodeRequest.subscribe(showRoot);
    await showRoot();
}
