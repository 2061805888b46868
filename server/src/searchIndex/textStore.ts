const CHUNK_BYTES = 1 << 20;
/** Blocks come in multiples of this, so that a freed one soon fits another text. */
const BLOCK_STEP = 16;
const LENGTH_BYTES = 4;

function blockSizeFor(length: number): number {
    return Math.ceil((LENGTH_BYTES + length) / BLOCK_STEP) * BLOCK_STEP;
}

/**
 * Texts in UTF-8, by address, outside the JavaScript heap. The garbage collector lets the heap grow in proportion to
 * what it holds, and the cards are most of a server's memory.
 */
export class TextStore {
    private readonly chunks: Buffer[] = [];
    private end = 0;
    /** Addresses, by the size of their block. */
    private readonly freed = new Map<number, number[]>();

    /** A text must be shorter than a chunk. */
    add(text: string): number {
        const length = Buffer.byteLength(text);
        const size = blockSizeFor(length);
        const address = this.freed.get(size)?.pop() ?? this.newBlock(size);
        const chunk = this.chunkAt(address);
        chunk.write(text, chunk.writeUInt32LE(length, address % CHUNK_BYTES));
        return address;
    }

    /** A view, which is good until the text is deleted. */
    bytesAt(address: number): Uint8Array {
        const start = (address % CHUNK_BYTES) + LENGTH_BYTES;
        return new Uint8Array(this.chunkAt(address).buffer, start, this.lengthAt(address));
    }

    delete(address: number): void {
        const size = blockSizeFor(this.lengthAt(address));
        const addresses = this.freed.get(size) ?? [];
        this.freed.set(size, addresses);
        addresses.push(address);
    }

    private newBlock(size: number): number {
        if (size > CHUNK_BYTES) {
            throw new RangeError(`A text of ${size} bytes does not fit a chunk`);
        }
        if (this.end + size > this.chunks.length * CHUNK_BYTES) {
            this.end = this.chunks.length * CHUNK_BYTES;
            this.chunks.push(Buffer.alloc(CHUNK_BYTES));
        }
        this.end += size;
        return this.end - size;
    }

    private chunkAt(address: number): Buffer {
        return this.chunks[Math.floor(address / CHUNK_BYTES)] as Buffer;
    }

    private lengthAt(address: number): number {
        return this.chunkAt(address).readUInt32LE(address % CHUNK_BYTES);
    }
}
