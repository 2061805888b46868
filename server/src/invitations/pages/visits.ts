import {parseLink} from '@dailymenu/core/links';
import {parisDate} from '@dailymenu/core/parisTime';
import {fieldMessages} from '@dailymenu/core/validation';
import {LANGUAGES, type Language} from '@dailymenu/core/vocabulary';
import type {FastifyError, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';
import {MINUTE_MS, oncePer} from '../../clock';
import type {Context} from '../../context';
import {asRefusal} from '../../http/errors';
import {publicUrlFor} from '../../http/request';
import {Refusal} from '../../refusal';
import {textsIn} from '../../texts';
import type {Visit} from './templates';

const dateAt = oncePer(MINUTE_MS, parisDate);

/** `usual` is the language for a visitor who states none of ours. */
export function visitOf(request: FastifyRequest, {settings, clock}: Context, usual: Language = 'en'): Visit {
    const device = request.headers['user-agent'] ?? '';
    return {
        language: (request.language([usual, ...LANGUAGES]) || usual) as Language,
        publicUrl: publicUrlFor(request, settings),
        mapsApp: device.includes('Android') ? 'android' : /iPhone|iPad|Macintosh/.test(device) ? 'apple' : 'other',
        isSample: settings.mode !== 'live',
        today: dateAt(clock()),
    };
}

/** The id or token in a page's address, read as tolerantly as the app reads it. */
export function keyInPath(request: FastifyRequest): string {
    const link = parseLink(request.url);
    if (!link || link.kind === 'malformed') {
        throw new Refusal(404, 'refusals.notFound');
    }
    return link.kind === 'restaurant' ? link.id : link.token;
}

/** An error in a visitor's words; null when the fault is the server's. */
export function explain(
    error: FastifyError,
    language: Language,
): {status: number; message: string; isAboutName: boolean} | null {
    const t = textsIn[language];
    if (error instanceof ZodError) {
        const {name, note} = fieldMessages(error.issues, t);
        return {
            status: 422,
            message: name ?? (note && `${t('linkPages.replyNote')}. ${note}`) ?? t('linkPages.formUnreadable'),
            isAboutName: Boolean(name),
        };
    }
    const refusal = asRefusal(error);
    if (!refusal) {
        return null;
    }
    const {status, textKey, details} = refusal;
    const key = textKey === 'refusals.unreadable' ? 'linkPages.formUnreadable' : textKey;
    return {status, message: t(key, details.values ?? {}) as string, isAboutName: details.field === 'name'};
}
