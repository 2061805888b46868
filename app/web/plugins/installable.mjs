import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';

const read = path => readFileSync(new URL(path, import.meta.url));

/** Adds the manifest's icons, and the service worker with the list of this build's files. */
export function installable() {
    return {
        name: 'installable',
        enforce: 'post',
        generateBundle(_options, bundle) {
            const files = Object.keys(bundle).filter(name => name.startsWith('assets/') && !name.endsWith('.map'));
            const version = hash('sha256', files.join() + bundle['index.html'].source).slice(0, 12);
            const constants = `const VERSION = '${version}';\nconst FILES = ${JSON.stringify(files)};\n`;
            this.emitFile({
                type: 'asset',
                fileName: 'serviceWorker.js',
                source: constants + read('../serviceWorker.js'),
            });
            for (const fileName of ['icon-192.png', 'icon-512.png']) {
                this.emitFile({type: 'asset', fileName, source: read(`../../assets/web/${fileName}`)});
            }
        },
    };
}
