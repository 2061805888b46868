import {Share} from 'react-native';
import {reportCrash} from './crashReports';

/** The link goes inside the text: Android ignores `url`, and beside it iOS sends the link twice or copies none. */
export async function share(title: string, text: string): Promise<void> {
    await Share.share({title, message: text}, {subject: title}).catch(reportCrash);
}
