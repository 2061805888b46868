import {Platform, Share} from 'react-native';
import {reportCrash} from './crashReports';
import type {ShareOutcome} from './shareOutcome';

/** The link goes inside the text: Android ignores `url`, and beside it iOS sends the link twice or copies none. */
export async function share(title: string, text: string): Promise<ShareOutcome> {
    const result = await Share.share({title, message: text}, {subject: title}).catch(reportCrash);
    if (result?.action !== Share.sharedAction) {
        return 'closed';
    }
    return Platform.OS === 'android' ? 'unknown' : 'sent';
}
