import iconv from 'iconv-lite';
import {isAscii} from 'node:buffer';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline, type Readable} from 'node:stream';
import {getSystemErrorMap} from 'node:util';
import {createGunzip} from 'node:zlib';

/** Hears which share of a file, from 0 to 1, has been read. */
export type OnProgress = (share: number) => void;

const CHUNK_BYTES = 64 * 1024;
const SAMPLE_BYTES = 1024 * 1024;
const ENCODINGS = ['utf-8', 'cp1252', 'utf-16', 'utf-16-le'];

export function unreadable(path: string, cause: string): Error {
    return new Error(`Cannot read ${path}: ${cause}`);
}

async function* readBytes(path: string, onProgress?: OnProgress): AsyncGenerator<Buffer> {
    try {
        const stats = await stat(path);
        if (!stats.isFile()) {
            throw new Error('it is not a file');
        }
        const file = createReadStream(path, {highWaterMark: CHUNK_BYTES});
        // A failure in the pipeline reaches the loop below.
        const bytes: Readable = /\.gz$/i.test(path)
            ? pipeline(file, createGunzip({chunkSize: CHUNK_BYTES}), () => undefined)
            : file;
        for await (const chunk of bytes) {
            onProgress?.(file.bytesRead / stats.size);
            yield chunk;
        }
    } catch (error) {
        const {code, errno, message} = error as NodeJS.ErrnoException;
        const cause = code?.startsWith('Z_')
            ? `the gzip data is damaged (${message})`
            : (getSystemErrorMap().get(Number(errno))?.[1] ?? message);
        throw unreadable(path, cause);
    }
}

/** The file's start, then the parts that tell encodings apart, however late they come. */
async function readSample(path: string): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let length = 0;
    for await (const chunk of readBytes(path)) {
        if (length === 0 || !isAscii(chunk)) {
            chunks.push(chunk);
            length += chunk.length;
        }
        if (length >= SAMPLE_BYTES) {
            break;
        }
    }
    return Buffer.concat(chunks);
}

/** The text of a file, piece by piece. One whose name ends in `.gz` is unpacked on the way. */
export async function* readText(path: string, onProgress?: OnProgress): AsyncGenerator<string> {
    // Its models are large, and the server has no use for them.
    const {chardet} = await import('jschardet');
    const {encoding} = chardet.detect(await readSample(path), {includeEncodings: ENCODINGS, maxBytes: SAMPLE_BYTES});
    if (!encoding) {
        throw unreadable(path, 'it is not a text file (unpack an archive, and save a workbook as CSV)');
    }
    const decoder = iconv.getDecoder(encoding as Parameters<typeof iconv.getDecoder>[0]);
    for await (const chunk of readBytes(path, onProgress)) {
        yield decoder.write(chunk);
    }
    yield decoder.end() ?? '';
}
