import {launchImageLibrary} from 'react-native-image-picker';

export interface PickedPhoto {
    /** For a preview. It does not outlive the app. */
    uri: string;
    bytes: number;
    /** What FormData takes. */
    file: Blob;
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
    return assets.map(({uri = '', fileSize = 0, fileName: name = 'photo', type = 'image/jpeg'}) => ({
        uri,
        bytes: fileSize,
        // React Native's FormData reads the file from its URI.
        file: {uri, name, type} as unknown as Blob,
    }));
}
