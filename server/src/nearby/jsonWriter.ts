import {expand, roomFor} from './shorthand';

const ZERO = 0x30;

/** Puts one answer after another together, in a space that it keeps. */
export class JsonWriter {
    private bytes = Buffer.alloc(0);
    private view = new DataView(this.bytes.buffer);
    private length = 0;

    /** Gives all that `writeParts` writes. */
    compose(writeParts: () => void): Buffer {
        this.length = 0;
        writeParts();
        return Buffer.from(this.bytes.subarray(0, this.length));
    }

    write(json: string): void {
        this.makeRoom(3 * json.length);
        this.length += this.bytes.write(json, this.length);
    }

    /** For a few characters, this is several times faster than `write`. */
    writeAscii(json: string): this {
        this.makeRoom(json.length);
        const {bytes, length} = this;
        for (let index = 0; index < json.length; index++) {
            bytes[length + index] = json.charCodeAt(index);
        }
        this.length += json.length;
        return this;
    }

    /** A whole number from 0 up, with no string made for it. */
    writeCount(count: number): void {
        if (count >= 10) {
            this.writeCount((count / 10) | 0);
        }
        this.makeRoom(1);
        this.bytes[this.length++] = ZERO + (count % 10);
    }

    writeShorthand(source: DataView, start: number, end: number): void {
        this.makeRoom(roomFor(end - start));
        this.length = expand(source, start, end, this.view, this.length);
    }

    private makeRoom(more: number): void {
        if (this.length + more > this.bytes.length) {
            this.grow(2 * (this.length + more));
        }
    }

    private grow(size: number): void {
        this.bytes = Buffer.concat([this.bytes], size);
        this.view = new DataView(this.bytes.buffer, this.bytes.byteOffset);
    }
}
