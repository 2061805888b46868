import {fileURLToPath} from 'node:url';

/** A file shipped with the package. This module lies two folders below the root, as source and once bundled. */
export function packageFile(pathFromRoot: string): string {
    return fileURLToPath(new URL(`../../${pathFromRoot}`, import.meta.url));
}
