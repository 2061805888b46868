import * as v from 'valibot';
import {accountStore} from '../../services/stores';

type FormName = 'booking' | 'claim' | 'invitation' | 'invitationChange' | 'lunchBooking' | 'reply' | 'report' | 'vote';

/** The latest text of each form, and the id of what it was about. */
const texts = accountStore(
    'unsentTexts',
    v.record(v.string(), v.optional(v.object({about: v.string(), text: v.string()}))),
    {},
);

export interface UnsentText {
    read(): string | undefined;
    keep(text: string): void;
    forget(): void;
}

/** A text that was typed and not sent, kept through Back and a restart. */
export function unsentText(form: FormName, about: string): UnsentText {
    return {
        read() {
            const kept = texts.getState()[form];
            return kept?.about === about ? kept.text : undefined;
        },
        keep: text => void texts.setState({[form]: {about, text}}),
        forget: () => void texts.setState({[form]: undefined}),
    };
}
