import type {PickedPhoto} from './photoPicker';

/** By their object URLs, which also end with the page. */
const files = new Map<string, File>();

function hold(file: File): PickedPhoto {
    const uri = URL.createObjectURL(file);
    files.set(uri, file);
    return {uri, bytes: file.size, name: file.name, type: file.type};
}

/** Failing to show it would not tell: after a reload, the browser may still have the picture in its cache. */
export const isKnownLost = ({uri}: PickedPhoto): boolean => !files.has(uri);

export function fileOf({uri}: PickedPhoto): Blob {
    return files.get(uri) as File;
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
