import {idField} from '@dailymenu/core/api/fields';
import {PHOTO_LIMITS} from '@dailymenu/core/limits';
import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {finished} from 'node:stream/promises';
import {z} from 'zod';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {route} from '../http/route';
import {limitEachAccount, takeTurns} from '../http/turns';
import {Refusal} from '../refusal';
import {ownedRestaurant} from '../restaurants/lookUp';
import {presentRestaurant} from '../restaurants/present';
import {readPhoto, removePhoto} from './photos';
import {storeUpload} from './uploading';

const FORM_OVERHEAD_BYTES = 64 * 1024;
/** Of one account. More than one, so that a connection that has gone silent does not hold up the next try. */
const UPLOADS_IN_MEMORY = 3;

const photoRequest = {
    summary: 'A photo, as JPEG',
    security: [],
    params: z.object({name: idField}),
    querystring: z.object({size: z.enum(['card', 'full']).default('full')}),
};

async function readUpload(request: FastifyRequest): Promise<Buffer> {
    const file = await request.file().catch(() => undefined);
    const bytes = await file?.toBuffer().catch(() => undefined);
    if (file?.file.truncated) {
        throw new Refusal(413, 'photoMessages.photoTooLarge');
    }
    if (!bytes?.length) {
        throw new Refusal(422, 'photoMessages.photoUnreadable', {field: 'photo'});
    }
    return bytes;
}

/** The parser reads a request to its end before it reports a file as too large, however long that takes. */
function receiveUpload(request: FastifyRequest): Promise<Buffer> {
    return new Promise((resolve, reject) => {
        readUpload(request).then(resolve, reject);
        // The client may have left while it waited, which the parser would never hear of.
        finished(request.raw).catch(() => reject(new Refusal(422, 'refusals.unreadable')));
        let received = 0;
        request.raw.on('data', (chunk: Buffer) => {
            received += chunk.length;
            if (received > PHOTO_LIMITS.bytes + FORM_OVERHEAD_BYTES) {
                reject(new Refusal(413, 'photoMessages.photoTooLarge'));
            }
        });
    });
}

export async function photoRoutes(app: FastifyInstance, context: Context): Promise<void> {
    const {database} = context;
    await app.register(multipart, {limits: {fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 5, fieldSize: 1000}});
    // A large photo takes 200 MB while it is decoded.
    const inTurn = takeTurns();
    const inMemory = limitEachAccount(UPLOADS_IN_MEMORY);

    route(
        app,
        'POST /restaurants/:id/photos',
        async request => {
            const {caller, params} = request;
            await database.read(db => ownedRestaurant(db, caller, params.id));
            return inMemory(caller.userId, async () => {
                const upload = await receiveUpload(request);
                return presentRestaurant(await inTurn(caller.userId, () => storeUpload(context, request, upload)));
            });
        },
        {config: {rateLimit: {max: 30, timeWindow: MINUTE_MS}}},
    );

    route(app, 'DELETE /restaurants/:id/photos/:name', async ({caller, params, write}) =>
        presentRestaurant(
            await write(async db => removePhoto(db, await ownedRestaurant(db, caller, params.id), params.name)),
        ),
    );

    app.get<{Params: z.infer<typeof photoRequest.params>; Querystring: z.infer<typeof photoRequest.querystring>}>(
        '/photos/:name',
        {config: {public: true}, schema: photoRequest},
        async ({params, query}, reply) => {
            const picture = await database.read(db => readPhoto(db, params.name, query.size));
            // Private, so that no shared cache goes on serving a photo after a Hide.
            return reply.type('image/jpeg').header('cache-control', 'private, max-age=604800, immutable').send(picture);
        },
    );
}
