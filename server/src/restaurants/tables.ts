import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {column, table} from '../database/table';

export interface RestaurantRow extends Omit<Restaurant, 'photoUrls' | 'status'> {
    foldedName: string;
    photoIds: string[];
    /** By a moderator. */
    hidden: boolean;
    /** What an import recognises it by. */
    sourceKey: string | null;
}

export const Restaurants = table<RestaurantRow>('restaurants', {
    id: column.key,
    ownerId: column.text,
    name: column.text,
    foldedName: column.text,
    address: column.text,
    lat: column.real,
    lon: column.real,
    phone: column.text,
    cuisines: column.json,
    atmospheres: column.json,
    priceBand: column.integer,
    avgLunchMinutes: column.integer,
    lunchOpen: column.text,
    lunchClose: column.text,
    lunchDays: column.json,
    closedUntil: column.text,
    services: column.json,
    photoIds: column.json,
    hidden: column.boolean,
    closed: column.boolean,
    claimed: column.boolean,
    defaulted: column.json,
    sourceKey: column.text,
    createdAt: column.text,
});

/** Rows that an import took for a stored restaurant. They stay skipped when that one is renamed or moved. */
export const SkippedTwins = table<{sourceKey: string}>('skipped_twins', {sourceKey: column.key});

export const restaurantTables = [Restaurants, SkippedTwins];
