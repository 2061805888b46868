import {EARTH_RADIUS_M, type Position} from '@dailymenu/core/distance';
import {addDays, parisDate} from '@dailymenu/core/parisTime';
import {ATMOSPHERES, SERVICES, WEEKDAYS, type Cuisine, type Service, type Weekday} from '@dailymenu/core/vocabulary';
import {DAY_MS} from '../../clock';
import {newRestaurant} from '../../restaurants/editing';
import type {RestaurantRow} from '../../restaurants/tables';
import type {SampleCity} from './cities';
import kitchens from './kitchens.json';
import {SeededRandom} from './seededRandom';

type Kitchen = (typeof kitchens)[number];

export interface SampleRestaurant {
    row: RestaurantRow & {sourceKey: string};
    kitchen: Kitchen;
    priceCents: number;
    /** How many days ahead it posts its menus. Null for one that posts none. */
    daysAhead: number | null;
    marksDiets: boolean;
}

const KITCHENS_BY_SHARE = kitchens.flatMap(kitchen => Array<Kitchen>(kitchen.share).fill(kitchen));
const LANDMARKS = [
    'du Marché',
    'des Halles',
    'du Canal',
    'de la Fontaine',
    'des Tilleuls',
    'du Passage',
    'des Arts',
    'du Théâtre',
    'des Remparts',
    'du Faubourg',
    'de l’Horloge',
    'des Tanneurs',
    'du Square',
    'des Quais',
    'de la Halle aux Grains',
    'des Lilas',
    'du Vieux Pont',
    'des Écoles',
    'de la Poste',
    'du Moulin',
    'des Carmes',
    'de l’Arsenal',
    'des Platanes',
    'du Beffroi',
    'des Imprimeurs',
    'de la Verrerie',
    'du Cloître',
    'des Glycines',
];
const LUNCH_WEEKS: Weekday[][] = [
    [1, 2, 3, 4, 5],
    [1, 2, 3, 4, 5, 6],
    [2, 3, 4, 5, 6],
    [2, 3, 4, 5, 6, 7],
    [...WEEKDAYS],
    [...WEEKDAYS],
    [...WEEKDAYS],
];
const SERVICE_SHARES: Record<Service, number> = {mealVouchers: 0.75, takeaway: 0.45, wheelchair: 0.4};
/** For five that post menus, a city has one more that does not. */
const SILENT_SHARE = 0.2;
const CITY_RADIUS_M = 3500;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Denser towards the centre, as restaurants are. */
function scatter(random: SeededRandom, {lat, lon}: Position): Position {
    const degrees = (80 + CITY_RADIUS_M * random.fraction() ** 1.2) / METRES_PER_DEGREE;
    const bearing = random.fraction() * 2 * Math.PI;
    return {
        lat: Number((lat + degrees * Math.cos(bearing)).toFixed(6)),
        lon: Number((lon + (degrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180)).toFixed(6)),
    };
}

function inventRestaurant(city: SampleCity, number: number, now: Date, posts: boolean): SampleRestaurant {
    const sourceKey = `sample:${city.name}:${number}`;
    const random = new SeededRandom(sourceKey);
    const kitchen = random.one(KITCHENS_BY_SHARE);
    const euros = kitchen.usualPrice + random.between(-2, 5);
    const fields = {
        name: `${random.one(kitchen.signs)} ${random.one(LANDMARKS)}`,
        address: `${random.between(1, 90)} ${random.one(['rue', 'rue', 'place', 'allée'])} ${random.one(LANDMARKS)}, ${city.name}`,
        ...scatter(random, city),
        phone: random.chance(0.9) ? `${city.phonePrefix}${random.between(1000, 9999)}` : null,
        cuisines: kitchen.cuisines as Cuisine[],
        atmospheres: random.several(ATMOSPHERES, random.between(1, 3)),
        priceBand: Math.min(4, Math.floor(euros / 7)),
        avgLunchMinutes: random.one(euros < 15 ? [10, 15, 20, 25, 30] : [25, 30, 35, 45, 60]),
        lunchOpen: random.one(['11:30', '11:45', '12:00', '12:00']),
        lunchClose: random.one(['14:00', '14:00', '14:30', '15:00']),
    };
    const openedAt = new Date(now.getTime() - random.between(1, 150) * DAY_MS);
    const priceCents = euros * 100 + random.one([0, 50, 90]);
    const details = {
        services: SERVICES.filter(service => random.chance(SERVICE_SHARES[service])),
        lunchDays: random.one(LUNCH_WEEKS),
        closedUntil: random.chance(0.03) ? addDays(parisDate(now), random.between(2, 10)) : null,
    };
    return {
        row: {...newRestaurant(fields, '', openedAt), ...details, ownerId: null, sourceKey},
        kitchen,
        priceCents,
        daysAhead: posts ? random.one([0, 1, 1, 1, 4, 7, 7]) : null,
        marksDiets: random.chance(0.7),
    };
}

export function inventRestaurants(city: SampleCity, now: Date): SampleRestaurant[] {
    const byName = new Map<string, SampleRestaurant>();
    for (let number = 1; byName.size < city.restaurants * (1 + SILENT_SHARE); number++) {
        const restaurant = inventRestaurant(city, number, now, byName.size < city.restaurants);
        if (byName.size < city.restaurants || !byName.has(restaurant.row.name)) {
            byName.set(restaurant.row.name, restaurant);
        }
    }
    return [...byName.values()];
}
