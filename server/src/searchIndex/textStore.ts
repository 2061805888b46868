const CHUNK_BYTES = 1 << 20;
/** Blocks come in multiples of this, so that a freed one soon fits another text. */
const BLOCK_STEP = 16;
/** A block starts with two 32-bit numbers: its text's length, and its note. */
const HEADER = {length: 0, note: 4, end: 8};

/** Within its chunk. */
function startOf(address: number): number {
    return address & (CHUNK_BYTES - 1);
}

function blockSizeFor(length: number): number {
    return Math.ceil((HEADER.end + length) / BLOCK_STEP) * BLOCK_STEP;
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

    /** The note is a whole number that is kept with the text. */
    add(text: string, note = 0): number {
        const length = Buffer.byteLength(text);
        const size = blockSizeFor(length);
        const address = this.freed.get(size)?.pop() ?? this.newBlock(size);
        const [chunk, start] = [this.chunkAt(address), startOf(address)];
        chunk.writeUInt32LE(length, start + HEADER.length);
        chunk.writeUInt32LE(note, start + HEADER.note);
        chunk.write(text, start + HEADER.end);
        return address;
    }

    /** A view, which is good until the text is deleted. */
    bytesAt(address: number): Uint8Array {
        const start = startOf(address) + HEADER.end;
        return new Uint8Array(this.chunkAt(address).buffer, start, this.lengthAt(address));
    }

    noteAt(address: number): number {
        return this.chunkAt(address).readUInt32LE(startOf(address) + HEADER.note);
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
        return this.chunkAt(address).readUInt32LE(startOf(address) + HEADER.length);
    }
}
