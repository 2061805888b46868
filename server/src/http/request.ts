import {LANGUAGES, type Language} from '@dailymenu/core/vocabulary';
import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';
import type {Settings} from '../settings';

export function languageOf(request: FastifyRequest): Language {
    return (request.language([...LANGUAGES]) || 'en') as Language;
}

/** The origin to put in links: the setting, or else the one that this request came through. */
export function publicUrlFor(request: FastifyRequest, settings: Settings): string {
    return settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}

/** The caller's network address, as limits count it: one IPv6 subscriber holds a whole /64. */
export function clientOf(request: FastifyRequest): string {
    // A connection that has been reset has none.
    return normalizeIP(request.ip ?? '', 64);
}
