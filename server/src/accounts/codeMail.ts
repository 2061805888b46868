import type {Language} from '@dailymenu/core/vocabulary';
import {createTransport} from 'nodemailer';
import type {Context} from '../context';
import {isLoopback} from '../exposure';
import {textsIn} from '../texts';
import {CODE_LIFE_MINUTES} from './signInCodes';

type SendCode = (email: string, code: string, language: Language) => Promise<void>;

const SMTP_TIMEOUT_MS = 8000;

/** Otherwise a mail server that offers no STARTTLS, or whoever strips the offer, gets the password and the codes. */
function requiringTls(smtpUrl: string): string {
    const url = new URL(smtpUrl);
    if (!isLoopback(url.hostname)) {
        url.searchParams.set('requireTLS', 'true');
    }
    return url.href;
}

export function codeSender({settings, print}: Context): SendCode {
    if (!settings.SMTP_URL || settings.mode === 'stand-in') {
        return async (email, code) => print(`Sign-in code for ${email}: ${code}`);
    }
    const transport = createTransport({
        url: requiringTls(settings.SMTP_URL),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return async (email, code, language) => {
        const t = textsIn[language];
        await transport.sendMail({
            from: settings.MAIL_FROM,
            to: {name: '', address: email},
            subject: t('mail.codeSubject', {code}),
            text: t('mail.codeBody', {code, minutes: CODE_LIFE_MINUTES}),
        });
    };
}
