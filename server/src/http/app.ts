import accepts from '@fastify/accepts';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance} from 'fastify';
import {jsonSchemaTransform, serializerCompiler} from 'fastify-type-provider-zod';
import {compile, type ZodType} from 'zod';
import {version} from '../../../package.json';
import {oncePer, SECOND_MS} from '../clock';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import type {TokenChecker} from './caller';
import {addCompression} from './compression';
import {answerError, sayWhenToRetry} from './errors';
import {addGuards} from './guards';
import {addIdempotentWrites} from './idempotency';
import {discreetLogger} from './logging';
import {acceptJsonOrNothing, ODD_REQUEST_OPTIONS} from './oddRequests';
import {paceCallers} from './pacing';
import {proceedTogether} from './together';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** A server with all that stands before and after a route, and no route yet. */
export async function buildApp(context: Context, tokens: TokenChecker): Promise<FastifyInstance> {
    const {settings, clock, print, peers} = context;
    const app = Fastify({
        ...ODD_REQUEST_OPTIONS,
        logger: discreetLogger(print),
        // No line is ever matched with a request's id, and a logger per request costs every answer.
        childLoggerFactory: logger => logger,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        pluginTimeout: 0,
        trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    });
    app.decorate('isFirstWorker', (peers.workerNumber ?? 1) === 1);
    acceptJsonOrNothing(app);
    app.setValidatorCompiler<ZodType>(({schema}) => {
        let compiled: ZodType | undefined;
        return input => {
            const {data, error} = (compiled ??= compile(schema)).safeParse(input);
            return error ? {error} : {value: data};
        };
    });
    app.setSerializerCompiler(serializerCompiler);
    app.addHook('onError', sayWhenToRetry);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw new Refusal(404, 'refusals.notFound');
    });
    app.addHook('onRequest', proceedTogether());
    const httpDate = oncePer(SECOND_MS, now => now.toUTCString());
    app.addHook('onSend', (_request, reply, _payload, done) => {
        // Apps set their clocks by this header, so it is stamped as the answer leaves, however long that has waited.
        reply.header('date', httpDate(clock())).header('x-content-type-options', 'nosniff');
        done();
    });
    await app.register(accepts);
    await addCompression(app);
    await app.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
            openapi: '3.1.0',
            info: {title: 'Daily Menu', version},
            components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
            security: [{accessToken: []}],
        },
    });
    await addGuards(app, context, tokens);
    if (settings.RATE_LIMITS === 'on') {
        app.addHook('preValidation', paceCallers());
    }
    addIdempotentWrites(app, context);
    return app;
}
