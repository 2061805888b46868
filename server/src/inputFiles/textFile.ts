import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline, type Readable} from 'node:stream';
import {getSystemErrorMap} from 'node:util';
import {createGunzip} from 'node:zlib';

/** Hears which share of a file, from 0 to 1, has been read. */
export type OnProgress = (share: number) => void;

const CHUNK_BYTES = 64 * 1024;
const DECODING = {detectEncodings: ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'], consumeSize: 512 * 1024};

export function unreadable(path: string, cause: string): Error {
    return new Error(`Cannot read ${path}: ${cause}`);
}

/** The text of a file, piece by piece. One whose name ends in `.gz` is unpacked on the way. */
export async function* readText(path: string, onProgress?: OnProgress): AsyncGenerator<string> {
    // The server has no use for its tables.
    const {default: Decoder} = await import('autodetect-decoder-stream');
    try {
        const stats = await stat(path);
        if (!stats.isFile()) {
            throw new Error('it is not a file');
        }
        const file = createReadStream(path, {highWaterMark: CHUNK_BYTES});
        const unpacking = /\.gz$/i.test(path) ? [createGunzip({chunkSize: CHUNK_BYTES})] : [];
        const text: Readable = new Decoder(DECODING);
        // A failure in the pipeline reaches the loop below.
        pipeline([file, ...unpacking, text], () => undefined);
        for await (const piece of text) {
            onProgress?.(file.bytesRead / stats.size);
            yield piece;
        }
    } catch (error) {
        const {code, errno, message} = error as NodeJS.ErrnoException;
        const cause = code?.startsWith('Z_')
            ? `the gzip data is damaged (${message})`
            : (getSystemErrorMap().get(Number(errno))?.[1] ?? message);
        throw unreadable(path, cause);
    }
}
