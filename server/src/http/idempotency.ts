import type {FastifyInstance, FastifyRequest, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import type {Context} from '../context';
import type {Writer} from '../database/access';
import type {Database} from '../database/database';
import {decryptReceipt, deleteReceipt, readReceipts, saveReceipt} from '../database/receipts';
import {Refusal} from '../refusal';
import {digest} from '../tokens';

interface WriteOptions<Result> {
    /** For what nobody wants twice in a row: without a key, the same as the account's latest write is a repeat too. */
    alsoWithoutKey?: boolean;
    /** A digest of what the request carried outside its JSON. */
    upload?: string;
    /** Runs after the commit, and not for a repeat. If it fails, the same request counts as a new one. */
    afterwards?: (result: Result) => Promise<void>;
}

type Write = <Result>(work: (db: Writer) => Promise<Result>, options?: WriteOptions<Result>) => Promise<Result>;

declare module 'fastify' {
    interface FastifyRequest {
        /** The request's one write. A repeat of the request gets the first result, which must be plain JSON. */
        write: Write;
    }
    interface FastifyContextConfig {
        endsSignIn?: true;
    }
}

const KEY_HEADER = 'idempotency-key';

export const writeHeaders = z.looseObject({
    [KEY_HEADER]: z
        .string()
        .min(16)
        .max(255)
        .optional()
        .describe('Random, and new for each write. Sent again with the same request, it gives the first answer'),
});

const receiptIdOf = (sender: string, key = ''): string => digest(JSON.stringify([sender, key]));

/** Where the request's receipt is, and the text that decrypts it. */
function identify(request: FastifyRequest, upload?: string): {id: string; text: string} {
    const {caller, headers, method, params, query, body, routeOptions} = request;
    // An access token may be renewed between two tries, while an account that was deleted is no longer known.
    const sender = (routeOptions.config.endsSignIn ? headers.authorization : caller?.userId) ?? '';
    const key = headers[KEY_HEADER] as string | undefined;
    return {
        id: receiptIdOf(sender, key),
        text: JSON.stringify([sender, key, method, routeOptions.url, params, query, body, upload]),
    };
}

function writeOnce({database, settings}: Context, request: FastifyRequest): Write {
    return async <Result>(work: (db: Writer) => Promise<Result>, options: WriteOptions<Result> = {}) => {
        if (database.isOverloaded(settings.MAX_WAITING_WRITES)) {
            throw new Refusal(503, 'refusals.busy', {retryAfterSeconds: 1});
        }
        const keylessId = request.caller && receiptIdOf(request.caller.userId);
        const isRecognised = request.headers[KEY_HEADER] || (keylessId && options.alsoWithoutKey);
        const own = isRecognised ? identify(request, options.upload) : undefined;
        const ids = [own?.id, keylessId].filter(id => typeof id === 'string');

        const {result, isRepeat} = await database.write(async db => {
            const receipts = ids.length > 0 ? await readReceipts(db, ids) : new Map<string, string>();
            const first = own && decryptReceipt<Result>(receipts.get(own.id), own.text);
            if (first) {
                return {result: first.result, isRepeat: true};
            }
            const result = await work(db);
            // This write may undo the one before it, which its sender may then want again.
            if (keylessId && receipts.has(keylessId)) {
                await deleteReceipt(db, keylessId);
            }
            if (own) {
                await saveReceipt(db, own.id, own.text, result);
            }
            return {result, isRepeat: false};
        });

        if (!isRepeat) {
            await options.afterwards?.(result).catch(async (error: unknown) => {
                await (own && database.write(db => deleteReceipt(db, own.id)));
                throw error;
            });
        }
        return result;
    };
}

/** Gives each request its `write`, by which it is safe to send again. */
export function addIdempotentWrites(app: FastifyInstance, context: Context): void {
    app.decorateRequest('write', {
        getter() {
            return writeOnce(context, this);
        },
    });
}

/** For a route that answers 204 and ends its caller's sign-in, so that its repeat comes with a dead token. */
export function endingSignIn(database: Database): RouteShorthandOptions {
    return {
        config: {endsSignIn: true},
        async errorHandler(error, request, reply) {
            const {id, text} = identify(request);
            const isSignedOut = error instanceof Refusal && error.status === 401;
            if (isSignedOut && decryptReceipt((await database.read(db => readReceipts(db, [id]))).get(id), text)) {
                return reply.code(204).send();
            }
            throw error;
        },
    };
}
