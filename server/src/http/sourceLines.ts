import {existsSync, readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';

const MAP_FILE = new URL(`${import.meta.url}.map`);
const POSITION = /(file:\S+):(\d+):(\d+)/g;

let map: SourceMap | undefined;

/** Turns a stack's places in the bundle into places in the source. Node's own option would load every package's map. */
export function withSourceLines(stack: string): string {
    return stack.replace(POSITION, (position, file: string, line: string, column: string) => {
        if (file !== import.meta.url || !(map || existsSync(MAP_FILE))) {
            return position;
        }
        map ??= new SourceMap(JSON.parse(readFileSync(MAP_FILE, 'utf8')));
        const origin = map.findOrigin(Number(line), Number(column));
        return 'fileName' in origin
            ? `${origin.fileName.replace('../../', '')}:${origin.lineNumber}:${origin.columnNumber}`
            : position;
    });
}
