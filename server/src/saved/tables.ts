import {column, table} from '../database/table';

export const Favourites = table<{userId: string; restaurantId: string; createdAt: string}>('favourites', {
    userId: column.key,
    restaurantId: column.key,
    createdAt: column.text,
});

export const Likes = table<{userId: string; menuId: string; createdAt: string}>('likes', {
    userId: column.key,
    menuId: column.key,
    createdAt: column.text,
});

export const savedTables = [Favourites, Likes];
