import compress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';
import {constants} from 'node:zlib';

/** Answers are made per request, so the fastest levels win: the next ones save a few per cent for twice the time. */
export async function addCompression(app: FastifyInstance): Promise<void> {
    await app.register(compress, {
        globalDecompression: false,
        encodings: ['br', 'gzip'],
        brotliOptions: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
        zlibOptions: {level: constants.Z_BEST_SPEED},
        // Up to here, setting a stream up costs more than compressing.
        syncThreshold: 256 * 1024,
    });
}
