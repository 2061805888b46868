import type {} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {DAY_MS} from '../clock';

/** Holds "KEY.NAME": the secret by which a browser is known to have replied without an account, and the name it gave. */
const GUEST = 'guest';
/** Holds the secret of a browser in which the app is signed in. */
const MEMBER = 'member';

/** Longer than an invitation lives. */
const LIFE_MS = 30 * DAY_MS;

/** On every path, since both the pages and the browser app's API calls need them. */
function setCookie(reply: FastifyReply, name: string, value: string, publicUrl: string): void {
    const secure = publicUrl.startsWith('https:');
    reply.setCookie(name, value, {path: '/', httpOnly: true, sameSite: 'lax', secure, maxAge: LIFE_MS / 1000});
}

export function guestKeyOf(request: FastifyRequest): string | undefined {
    return request.cookies[GUEST]?.split('.')[0] || undefined;
}

export function guestNameOf(request: FastifyRequest): string {
    return request.cookies[GUEST]?.replace(/^[^.]*\.?/, '') ?? '';
}

export function memberKeyOf(request: FastifyRequest): string | undefined {
    return request.cookies[MEMBER] || undefined;
}

export function rememberGuest(reply: FastifyReply, key: string, name: string, publicUrl: string): void {
    setCookie(reply, GUEST, `${key}.${name}`, publicUrl);
}

export function rememberMember(reply: FastifyReply, key: string, publicUrl: string): void {
    setCookie(reply, MEMBER, key, publicUrl);
}

export function forgetVisitor(reply: FastifyReply): void {
    reply.clearCookie(GUEST, {path: '/'}).clearCookie(MEMBER, {path: '/'});
}
