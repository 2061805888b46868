import {useTranslation} from 'react-i18next';
import {reportCrash} from '../../services/crashReports';
import {useLocationAttempt} from '../../services/location';
import {locationDevice} from '../../services/locationDevice';

interface Problem {
    title: string;
    advice: string;
    /** Opens the settings, where the remedy lies there and the app can open them. */
    settings?: {label: string; onPress: () => void};
    /** Whether asking again can be enough. */
    isPassing: boolean;
}

/** Why the device gave no position, in words, and what to do about it. */
export function useProblem(): Problem | undefined {
    const {t} = useTranslation();
    const problem = useLocationAttempt(attempt => attempt.problem);
    if (!problem) {
        return undefined;
    }
    const {openSettings} = locationDevice;
    const title = t(`location.problems.${problem}.title`);
    if (openSettings && (problem === 'blocked' || problem === 'off')) {
        const settings = {label: t('location.settings'), onPress: () => void openSettings(problem).catch(reportCrash)};
        return {title, advice: t(`location.problems.${problem}.onPhone`), settings, isPassing: false};
    }
    const isPassing = problem === 'denied' || problem === 'noFix';
    return {title, advice: t(`location.problems.${problem}.advice`), isPassing};
}

/** True while the user waits for a fix that they asked for. */
export function useLocating(): boolean {
    return useLocationAttempt(attempt => attempt.pending?.asked ?? false);
}
