import {parseLink} from '@dailymenu/core/links';
import {fieldMessages} from '@dailymenu/core/validation';
import {LANGUAGES, type Language} from '@dailymenu/core/vocabulary';
import type {FastifyError, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';
import {asRefusal} from '../../http/errors';
import {publicUrlFor} from '../../http/request';
import {Refusal} from '../../refusal';
import type {Settings} from '../../settings';
import {textsIn} from '../../texts';
import type {Visit} from './templates';

/** `usual` is the language for a visitor who states none of ours. */
export function visitOf(request: FastifyRequest, settings: Settings, usual: Language = 'en'): Visit {
    const device = request.headers['user-agent'] ?? '';
    return {
        language: (request.language([usual, ...LANGUAGES]) || usual) as Language,
        publicUrl: publicUrlFor(request, settings),
        mapsApp: device.includes('Android') ? 'android' : /iPhone|iPad|Macintosh/.test(device) ? 'apple' : 'other',
        isSample: settings.mode !== 'live',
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
        const {name} = fieldMessages(error.issues, t);
        return {status: 422, message: name ?? t('linkPages.formUnreadable'), isAboutName: Boolean(name)};
    }
    const refusal = asRefusal(error);
    if (!refusal) {
        return null;
    }
    const {status, textKey, details} = refusal;
    const key = textKey === 'refusals.unreadable' ? 'linkPages.formUnreadable' : textKey;
    return {status, message: t(key, details.values ?? {}) as string, isAboutName: details.field === 'name'};
}
