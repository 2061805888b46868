import {PHOTO_LIMITS} from '@dailymenu/core/limits';
import {Refusal} from '../refusal';
import type {PhotoSizes} from './tables';

const LONGEST_SIDE = {card: 480, full: 1600};
/** Few photographs reach it. Noise would take four times as much, and hold the server up while it is written. */
const FULL_BYTES = 500_000;
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];

function unreadable(): never {
    throw new Refusal(422, 'photoMessages.photoUnreadable', {field: 'photo'});
}

/** Both sizes as upright JPEG. sharp keeps no metadata, so the place where a photo was taken stays behind. */
export async function encodePhoto(upload: Buffer): Promise<PhotoSizes> {
    // On first use: its native library weighs on start-up and on memory.
    const {default: sharp} = await import('sharp');
    const {format, width, height} = await sharp(upload, {limitInputPixels: false}).metadata().catch(unreadable);
    if (!FORMATS.includes(format)) {
        unreadable();
    }
    if (width * height > PHOTO_LIMITS.pixels) {
        throw new Refusal(413, 'photoMessages.photoTooLarge');
    }
    const shrink = (picture: Buffer, side: number): Promise<Buffer> =>
        sharp(picture, {autoOrient: true, failOn: 'error'})
            .resize(side, side, {fit: 'inside', withoutEnlargement: true})
            .flatten({background: 'white'})
            .jpeg({quality: 80, progressive: true})
            .toBuffer()
            .catch(unreadable);
    const largest = await shrink(upload, LONGEST_SIDE.full);
    const side = Math.min(LONGEST_SIDE.full, Math.max(width, height)) * Math.sqrt(FULL_BYTES / largest.length);
    const full = largest.length > FULL_BYTES ? await shrink(largest, Math.floor(side)) : largest;
    return {full, card: await shrink(full, LONGEST_SIDE.card)};
}
