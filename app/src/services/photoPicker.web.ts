import type {IDBPDatabase} from 'idb';
import type {PickedPhoto} from './photoPicker';

const STORE = 'files';

/** By their photos' URIs. An object URL ends with its page, so a photo that is read back gets a new preview. */
const held = new Map<string, {file: File; preview: string}>();
let database: Promise<IDBPDatabase> | undefined;

/** Photos are too large for localStorage. */
function keptFiles(): Promise<IDBPDatabase> {
    return (database ??= import('idb').then(({openDB}) =>
        openDB('pickedPhotos', 1, {upgrade: db => db.createObjectStore(STORE)}),
    ));
}

function hold(file: File): PickedPhoto {
    const uri = URL.createObjectURL(file);
    held.set(uri, {file, preview: uri});
    return {uri, bytes: file.size, name: file.name, type: file.type};
}

async function readBack(uri: string): Promise<void> {
    const file: File | undefined = held.has(uri)
        ? undefined
        : await keptFiles()
              .then(db => db.get(STORE, uri))
              .catch(() => undefined);
    if (file) {
        held.set(uri, {file, preview: URL.createObjectURL(file)});
    }
}

export async function previewOf({uri}: PickedPhoto): Promise<string | undefined> {
    await readBack(uri);
    return held.get(uri)?.preview;
}

export async function fileOf({uri}: PickedPhoto): Promise<Blob> {
    await readBack(uri);
    return held.get(uri)?.file as File;
}

/** Saves the files of the photos that drafts hold `now`, and deletes those that they no longer do. */
export async function keepPhotos(now: PickedPhoto[], before: PickedPhoto[]): Promise<void> {
    const missingFrom = (photos: PickedPhoto[]) => (photo: PickedPhoto) => !photos.some(({uri}) => uri === photo.uri);
    const added = now.filter(missingFrom(before)).filter(({uri}) => held.has(uri));
    await Promise.all([
        ...added.map(({uri}) => keptFiles().then(db => db.put(STORE, held.get(uri)?.file, uri))),
        ...before.filter(missingFrom(now)).map(({uri}) => keptFiles().then(db => db.delete(STORE, uri))),
    ]);
}

export async function wipePhotos(): Promise<void> {
    await (await keptFiles()).clear(STORE);
}

export function pickPhotos(limit: number): Promise<PickedPhoto[]> {
    // Safari turns HEIC into JPEG when it is not among the accepted types.
    const accept = 'image/jpeg,image/png,image/webp';
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple: limit > 1});
    // Safari reports no choice from an input that is outside the page.
    input.hidden = true;
    document.body.append(input);
    return new Promise(resolve => {
        input.onchange = input.oncancel = () => {
            input.remove();
            resolve([...(input.files ?? [])].map(hold));
        };
        input.click();
    });
}
