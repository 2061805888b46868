import {launchImageLibrary} from 'react-native-image-picker';

/** Plain data, so that a draft can keep it. The device may drop the file behind it between two starts. */
export interface PickedPhoto {
    uri: string;
    bytes: number;
    name: string;
    type: string;
}

const LONGEST_SIDE = 2048;

/** The photos that the user picks: none if they cancel. Rejects if the library cannot be opened. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
    const {assets = [], errorCode} = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: limit,
        maxWidth: LONGEST_SIDE,
        maxHeight: LONGEST_SIDE,
        // The server reads no HEIC. Below a quality of 1, both platforms re-encode it as JPEG.
        quality: 0.9,
        assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
        throw new Error(errorCode);
    }
    return assets.map(({uri = '', fileSize: bytes = 0, fileName: name = 'photo', type = 'image/jpeg'}) => ({
        uri,
        bytes,
        name,
        type,
    }));
}

/** Undefined if it is known to be lost. A phone tells only by failing to show it. */
export const previewOf = async ({uri}: PickedPhoto): Promise<string | undefined> => uri;

// On a phone, the picker's copies are in the app's cache folder, which the system looks after.
export async function keepPhotos(_now: PickedPhoto[], _before: PickedPhoto[]): Promise<void> {}
export async function wipePhotos(): Promise<void> {}

/** What FormData takes. React Native's reads the file from its URI. */
export async function fileOf({uri, name, type}: PickedPhoto): Promise<Blob> {
    return {uri, name, type} as unknown as Blob;
}
