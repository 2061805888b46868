import {distanceM, EARTH_RADIUS_M, RADIANS, radiusInMetres, type Circle} from '@dailymenu/core/distance';
import {bisect} from '../bisect';
import type {RestaurantKey} from './band';

/** The restaurants that a load has yet to read. */
export class UnreadRestaurants {
    private readonly byLatitude: RestaurantKey[];
    private readonly unread: Set<RestaurantKey>;

    constructor(restaurants: RestaurantKey[]) {
        this.byLatitude = restaurants.sort((a, b) => a.lat - b.lat);
        this.unread = new Set(this.byLatitude);
    }

    /** From south to north, so that the cards of one answer come to lie near one another in memory. */
    all(): RestaurantKey[] {
        return [...this.unread];
    }

    within(circle: Circle): RestaurantKey[] {
        const radiusM = radiusInMetres(circle.radiusKm);
        // Distances are rounded, so a place can lie half a metre beyond the radius.
        const degrees = (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
        const indexOf = (lat: number): number => bisect(this.byLatitude, restaurant => restaurant.lat < lat);
        return this.among(this.byLatitude.slice(indexOf(circle.lat - degrees), indexOf(circle.lat + degrees))).filter(
            restaurant => distanceM(circle, restaurant) <= radiusM,
        );
    }

    among(restaurants: RestaurantKey[]): RestaurantKey[] {
        return restaurants.filter(restaurant => this.unread.has(restaurant));
    }

    markAsRead(restaurants: RestaurantKey[]): void {
        restaurants.forEach(restaurant => this.unread.delete(restaurant));
    }
}
