import {Linking} from 'react-native';
import {reportCrash} from './crashReports';

/** MainActivity drops the old link of an activity that Android restores, so this one is always new. */
export async function startingLink(): Promise<string | null> {
    return (await Linking.getInitialURL().catch(reportCrash)) ?? null;
}

export function watchLinks(onLink: (url: string) => unknown): void {
    Linking.addEventListener('url', ({url}) => onLink(url));
}
