import {column, table} from '../database/table';

export interface PhotoSizes {
    card: Buffer;
    full: Buffer;
}

export const Photos = table<PhotoSizes & {publicName: string; restaurantId: string}>('photos', {
    publicName: column.key,
    restaurantId: column.text,
    card: column.bytes,
    full: column.bytes,
});

export const photoTables = [Photos];
