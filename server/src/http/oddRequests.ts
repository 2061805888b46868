import type {ErrorBody} from '@dailymenu/core/api/fields';
import type {ConnectionError, FastifyInstance, FastifyServerOptions} from 'fastify';
import {maxHeaderSize, STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import {Refusal} from '../refusal';
import {textsIn} from '../texts';

/** There is no request to take a language from. */
function refuseUnparsed({code: cause}: ConnectionError, socket: Socket): void {
    const [status, code] = cause === 'HPE_HEADER_OVERFLOW' ? [413, 'tooLarge' as const] : [400, 'unreadable' as const];
    const body = JSON.stringify({code, message: textsIn.en(`refusals.${code}`)} satisfies ErrorBody);
    if (socket.writable) {
        socket.write(
            `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: application/json\r\n` +
                `content-length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
        );
    }
    socket.destroy();
}

/** Left to itself, Fastify refuses some requests before any route, in a shape of its own and in English. */
export const ODD_REQUEST_OPTIONS = {
    // Routes check their own parameters, and Node caps the whole address.
    routerOptions: {maxParamLength: maxHeaderSize},
    // An address with a stray % is taken literally, so that a mangled link still gets a page.
    frameworkErrors: (_error, {raw, server}, reply) => {
        raw.url = encodeURI(raw.url ?? '').replace(/^\/?/, '/');
        server.routing(raw, reply.raw);
    },
    clientErrorHandler: refuseUnparsed,
    return503OnClosing: false,
} satisfies FastifyServerOptions;

/** A body is JSON or absent. Many clients give a type, JSON or a form, even to a request that has none. */
export function acceptJsonOrNothing(app: FastifyInstance): void {
    app.removeContentTypeParser('text/plain');
    app.addContentTypeParser('*', ({headers}, _payload, done) => {
        const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
        done(hasBody ? new Refusal(422, 'refusals.unreadable') : null);
    });
    const parse = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
        body === '' ? done(null, undefined) : parse(request, body, done),
    );
}
