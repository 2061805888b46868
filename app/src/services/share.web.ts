import {confirm} from './dialog';
import {translator} from './language';
import type {ShareOutcome} from './shareOutcome';
import {showToast} from './toast';

/** Undefined where there is no sheet to show. */
async function showSheet(title: string, text: string): Promise<ShareOutcome | undefined> {
    try {
        await navigator.share({title, text});
        return 'sent';
    } catch (error) {
        const wasShown = error instanceof DOMException && ['AbortError', 'InvalidStateError'].includes(error.name);
        return wasShown ? 'closed' : undefined;
    }
}

/** The only way to the clipboard over plain HTTP. */
function copyByCommand(text: string): boolean {
    const fill = (event: ClipboardEvent): void => {
        event.clipboardData?.setData('text/plain', text);
        event.preventDefault();
    };
    document.addEventListener('copy', fill);
    const copied = document.execCommand('copy');
    document.removeEventListener('copy', fill);
    return copied;
}

async function copy(text: string): Promise<boolean> {
    try {
        await navigator.clipboard.writeText(text);
    } catch {
        if (!copyByCommand(text)) {
            return false;
        }
    }
    showToast(translator.t('sharing.copied'));
    return true;
}

/** A browser allows its sheet and its clipboard just after a tap alone, so past that it shows the text and asks for one. */
export async function share(title: string, text: string): Promise<ShareOutcome> {
    const askForTap = (): Promise<boolean> =>
        confirm({
            title: translator.t('sharing.readyToSend'),
            message: text,
            label: translator.t('share' in navigator ? 'sharing.share' : 'sharing.copy'),
            cancelLabel: translator.t('sharing.close'),
        });
    do {
        const outcome = (await showSheet(title, text)) ?? ((await copy(text)) && 'sent');
        if (outcome) {
            return outcome;
        }
    } while (await askForTap());
    return 'closed';
}
