import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {photoUrlsOf} from './photoNames';
import type {RestaurantRow} from './tables';

export function presentRestaurant(row: RestaurantRow): Restaurant {
    return {
        id: row.id,
        ownerId: row.ownerId,
        name: row.name,
        address: row.address,
        lat: row.lat,
        lon: row.lon,
        phone: row.phone,
        cuisines: row.cuisines,
        atmospheres: row.atmospheres,
        priceBand: row.priceBand,
        avgLunchMinutes: row.avgLunchMinutes,
        lunchOpen: row.lunchOpen,
        lunchClose: row.lunchClose,
        lunchDays: row.lunchDays,
        closedUntil: row.closedUntil,
        services: row.services,
        photoUrls: photoUrlsOf(row),
        status: row.hidden ? 'hidden' : 'active',
        closed: row.closed,
        claimed: row.claimed,
        defaulted: row.defaulted,
        createdAt: row.createdAt,
    };
}
