import type {ErrorBody} from '@dailymenu/core/api/fields';
import {fieldMessages, type FieldMessages} from '@dailymenu/core/validation';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ParseKeys, TFunction} from 'i18next';
import {ZodError} from 'zod';
import {DatabaseUnavailable} from '../database/faults';
import {Refusal} from '../refusal';
import {textsIn} from '../texts';
import {languageOf} from './request';

function naming(fields: FieldMessages): string {
    return Object.entries(fields)
        .map(([field, message]) => `${field}: ${message}`)
        .join(' ');
}

function refusalBody({textKey, details: {field, values}}: Refusal, t: TFunction): ErrorBody {
    const code = textKey.slice(textKey.lastIndexOf('.') + 1);
    const message = t(textKey as ParseKeys, values ?? {}) as string;
    return field ? {code, message: naming({[field]: message}), fields: {[field]: message}} : {code, message};
}

function invalidBody(error: ZodError, t: TFunction): ErrorBody {
    const {'': whole, ...fields} = fieldMessages(error.issues, t);
    return {code: 'invalid', message: naming(whole ? {body: whole} : fields), fields};
}

/** The refusal that an error of Fastify or of a plugin stands for, if any. */
export function asRefusal(error: FastifyError): Refusal | null {
    if (error instanceof Refusal) {
        return error;
    }
    if (error instanceof DatabaseUnavailable) {
        return new Refusal(503, 'refusals.unavailable');
    }
    if (error.statusCode === 413) {
        return new Refusal(413, 'refusals.tooLarge');
    }
    if (error.statusCode === 404 || error.statusCode === 403) {
        return new Refusal(404, 'refusals.notFound');
    }
    return error.statusCode && error.statusCode < 500 ? new Refusal(422, 'refusals.unreadable') : null;
}

/** A hook, so that it also holds for the routes that answer their errors with a page. */
export function sayWhenToRetry(_request: FastifyRequest, reply: FastifyReply, error: Error, done: () => void): void {
    if (error instanceof Refusal && error.details.retryAfterSeconds) {
        reply.header('retry-after', error.details.retryAfterSeconds);
    }
    done();
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const t = textsIn[languageOf(request)];
    if (error instanceof ZodError) {
        reply.code(422).send(invalidBody(error, t));
        return;
    }
    if (error instanceof DatabaseUnavailable) {
        request.log.warn({cause: error.code, route: request.routeOptions.url}, 'the database is unavailable');
    }
    const refusal = asRefusal(error);
    if (refusal) {
        reply.code(refusal.status).send(refusalBody(refusal, t));
        return;
    }
    request.log.error({err: error, route: request.routeOptions.url}, 'request failed');
    reply.code(500).send({code: 'internal', message: t('refusals.internal')});
}
