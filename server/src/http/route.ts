import type {Endpoint} from '@dailymenu/core/api/endpoint';
import {endpoints, type AnswerOf, type EndpointName, type InputOf, type IsPublic} from '@dailymenu/core/api/endpoints';
import {errorSchema} from '@dailymenu/core/api/fields';
import type {FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import type {Caller} from './caller';
import {writeHeaders} from './idempotency';

export type RequestOf<Name extends EndpointName> = Omit<FastifyRequest, 'params' | 'query' | 'body' | 'caller'> &
    InputOf<Name> & {caller: IsPublic<Name> extends true ? null : Caller};

/** The answer, or a Buffer that already holds its JSON. */
type Answer<Name extends EndpointName> = AnswerOf<Name> extends undefined ? unknown : AnswerOf<Name> | Buffer;

/** Serves an endpoint of the contract, which says how to validate, who may call, and which fields may leave. */
export function route<Name extends EndpointName>(
    app: FastifyInstance,
    name: Name,
    handler: (request: RequestOf<Name> & FastifyRequest, reply: FastifyReply) => Answer<Name> | Promise<Answer<Name>>,
    options: RouteShorthandOptions = {},
): void {
    const {summary, params, query, body, response, public: isPublic}: Endpoint = endpoints[name];
    const [method, url] = name.split(' ') as [string, string];
    app.route({
        ...options,
        method,
        url,
        config: {...options.config, public: isPublic},
        schema: {
            summary,
            ...(isPublic && {security: []}),
            ...(method !== 'GET' && {headers: writeHeaders}),
            ...(params && {params}),
            ...(query && {querystring: query}),
            ...(body && {body}),
            response: {...(response ? {200: response} : {204: z.undefined()}), default: errorSchema},
        },
        handler: async (request, reply) => {
            const answer = await handler(request as RequestOf<Name> & FastifyRequest, reply);
            reply.header('cache-control', 'no-store');
            return response ? reply.type('application/json; charset=utf-8').send(answer) : reply.code(204).send();
        },
    });
}
