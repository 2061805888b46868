import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {controls, provide} from './device';

/** The paths of the files that the user picks; with none, they cancel. */
export const imagePicker = controls(() => ({files: [] as string[]}));

async function pick() {
    const assets = imagePicker.files.map(path => ({
        uri: pathToFileURL(path).href,
        fileName: basename(path),
        fileSize: readFileSync(path).length,
        type: 'image/jpeg',
    }));
    return assets.length > 0 ? {assets} : {didCancel: true};
}

provide('react-native-image-picker', {launchImageLibrary: pick, launchCamera: pick});

// React Native's FormData takes a file as `{uri, name, type}`.
globalThis.FormData = class extends FormData {
    override append(name: string, value: any, ...rest: any[]) {
        const file = value?.uri && new File([readFileSync(fileURLToPath(value.uri))], value.name, {type: value.type});
        super.append(name, file || value, ...rest);
    }
};
