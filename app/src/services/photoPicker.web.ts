import type {PickedPhoto} from './photoPicker';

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
            resolve([...(input.files ?? [])].map(file => ({uri: URL.createObjectURL(file), bytes: file.size, file})));
        };
        input.click();
    });
}
