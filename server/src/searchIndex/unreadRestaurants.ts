import {distanceM, radiusInMetres, type Circle} from '@dailymenu/core/distance';
import {bisect} from '../bisect';
import type {RestaurantKey} from './band';
import {reachInDegrees} from './layer';

const STRIPS_A_DEGREE = 20;

const stripOf = (lat: number): number => Math.floor(lat * STRIPS_A_DEGREE);

/** The restaurants that a load has yet to read. */
export class UnreadRestaurants {
    /** In strips of latitude, each from west to east: the cards of one answer then lie near one another in memory. */
    private readonly sorted: RestaurantKey[];
    private readonly unread: Set<RestaurantKey>;

    constructor(restaurants: RestaurantKey[]) {
        this.sorted = restaurants.sort((a, b) => stripOf(a.lat) - stripOf(b.lat) || a.lon - b.lon);
        this.unread = new Set(this.sorted);
    }

    all(): RestaurantKey[] {
        return [...this.unread];
    }

    within(circle: Circle): RestaurantKey[] {
        const radiusM = radiusInMetres(circle.radiusKm);
        const degrees = reachInDegrees(radiusM);
        const [south, north] = [stripOf(circle.lat - degrees), stripOf(circle.lat + degrees)];
        const strips = this.sorted.slice(
            bisect(this.sorted, ({lat}) => stripOf(lat) < south),
            bisect(this.sorted, ({lat}) => stripOf(lat) <= north),
        );
        return this.among(strips).filter(restaurant => distanceM(circle, restaurant) <= radiusM);
    }

    among(restaurants: RestaurantKey[]): RestaurantKey[] {
        return restaurants.filter(restaurant => this.unread.has(restaurant));
    }

    markAsRead(restaurants: RestaurantKey[]): void {
        restaurants.forEach(restaurant => this.unread.delete(restaurant));
    }
}
