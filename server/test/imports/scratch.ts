import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll} from 'vitest';

/** Gives a function that writes a file and returns its path. The files go when the suite ends. */
export function useScratchFiles() {
    const folder = mkdtempSync(join(tmpdir(), 'dailymenu-files-'));
    afterAll(() => rmSync(folder, {recursive: true}));
    let count = 0;
    return (content: string | Uint8Array, extension = 'csv') => {
        const path = join(folder, `${++count}.${extension}`);
        writeFileSync(path, content);
        return path;
    };
}

export const point = (lon, lat) => ({type: 'Point', coordinates: [lon, lat]});

export const collection = (...features) =>
    JSON.stringify({type: 'FeatureCollection', features: features.map(each => ({type: 'Feature', ...each}))});
