import type {} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {DAY_MS} from '../clock';

const NAME = 'guest';

/** Longer than an invitation lives. */
const LIFE_MS = 30 * DAY_MS;

/** The secret by which a browser is known to have replied without an account. */
export function guestKeyOf(request: FastifyRequest): string | undefined {
    return request.cookies[NAME] || undefined;
}

/** On every path, since the browser app's API calls need it to adopt the reply. */
export function rememberGuest(reply: FastifyReply, key: string, publicUrl: string): void {
    const secure = publicUrl.startsWith('https:');
    reply.setCookie(NAME, key, {path: '/', httpOnly: true, sameSite: 'lax', secure, maxAge: LIFE_MS / 1000});
}

export function forgetGuest(reply: FastifyReply): void {
    reply.clearCookie(NAME, {path: '/'});
}
