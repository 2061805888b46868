import type {FastifyError, FastifyServerOptions} from 'fastify';
import {withSourceLines} from './sourceLines';

/** An error's message and properties can quote a query, a token or an address; its kind and its frames cannot. */
function withoutData(error: FastifyError): {type: string; message: string; stack: string} {
    const frames = error.stack?.split('\n').filter(line => line.startsWith('    at ')) ?? [];
    return {type: error.name, message: error.code ?? '', stack: withSourceLines(frames.join('\n'))};
}

/** Warnings and errors alone, and never a URL: those hold positions and invitation tokens. */
export function discreetLogger(print: (line: string) => void): FastifyServerOptions['logger'] {
    return {
        level: 'warn',
        serializers: {err: withoutData, req: ({method}) => ({method})},
        hooks: {
            // Fastify and pino make an error's message the line's own when they have no other.
            logMethod([fields, text], log) {
                const {err} = fields as {err?: Error};
                log.call(this, fields, err && (text ?? err.message) === err.message ? 'error' : text);
            },
        },
        stream: {write: line => print(line.trimEnd())},
    };
}
