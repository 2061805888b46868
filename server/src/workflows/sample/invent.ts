import type {Course} from '@dailymenu/core/api/menus';
import {EARTH_RADIUS_M, type Position} from '@dailymenu/core/distance';
import {parisInstant} from '@dailymenu/core/parisTime';
import {ATMOSPHERES, type CourseType, type Cuisine, type DishTag} from '@dailymenu/core/vocabulary';
import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../clock';
import type {MenuRow} from '../../menus/tables';
import {newRestaurant} from '../../restaurants/editing';
import type {RestaurantRow} from '../../restaurants/tables';
import type {SampleCity} from './cities';
import {Dice} from './dice';
import kitchens from './kitchens.json';

type Kitchen = (typeof kitchens)[number];

export interface SampleRestaurant {
    row: RestaurantRow & {sourceKey: string};
    kitchen: Kitchen;
    priceCents: number;
}

export const MAX_SAMPLE_LIKES = 16;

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
const CITY_RADIUS_M = 3500;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Denser towards the centre, as restaurants are. */
function scatter(dice: Dice, {lat, lon}: Position): Position {
    const degrees = (80 + CITY_RADIUS_M * dice.fraction() ** 1.2) / METRES_PER_DEGREE;
    const bearing = dice.fraction() * 2 * Math.PI;
    return {
        lat: Number((lat + degrees * Math.cos(bearing)).toFixed(6)),
        lon: Number((lon + (degrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180)).toFixed(6)),
    };
}

function inventRestaurant(city: SampleCity, number: number, now: Date): SampleRestaurant {
    const sourceKey = `sample:${city.name}:${number}`;
    const dice = new Dice(sourceKey);
    const kitchen = dice.one(KITCHENS_BY_SHARE);
    const euros = kitchen.usualPrice + dice.between(-2, 5);
    const fields = {
        name: `${dice.one(kitchen.signs)} ${dice.one(LANDMARKS)}`,
        address: `${dice.between(1, 90)} ${dice.one(['rue', 'rue', 'place', 'allée'])} ${dice.one(LANDMARKS)}, ${city.name}`,
        ...scatter(dice, city),
        phone: dice.chance(0.9) ? `${city.phonePrefix}${dice.between(1000, 9999)}` : null,
        cuisines: kitchen.cuisines as Cuisine[],
        atmospheres: dice.several(ATMOSPHERES, dice.between(1, 3)),
        priceBand: Math.min(4, Math.floor(euros / 7)),
        avgLunchMinutes: dice.one(euros < 15 ? [10, 15, 20, 25, 30] : [25, 30, 35, 45, 60]),
        lunchOpen: dice.one(['11:30', '11:45', '12:00', '12:00']),
        lunchClose: dice.one(['14:00', '14:00', '14:30', '15:00']),
    };
    const openedAt = new Date(now.getTime() - dice.between(1, 150) * DAY_MS);
    return {
        row: {...newRestaurant(fields, '', openedAt), ownerId: null, sourceKey},
        kitchen,
        priceCents: euros * 100 + dice.one([0, 50, 90]),
    };
}

export function inventRestaurants(city: SampleCity, now: Date): SampleRestaurant[] {
    const byName = new Map<string, SampleRestaurant>();
    for (let number = 1; byName.size < city.restaurants; number++) {
        const restaurant = inventRestaurant(city, number, now);
        byName.set(restaurant.row.name, restaurant);
    }
    return [...byName.values()];
}

function coursesOf(type: CourseType, namesByTag: Partial<Record<DishTag, string[]>>): Course[] {
    return Object.entries(namesByTag).flatMap(([tag, names]) =>
        names.map(name => ({type, name, dishTags: [tag as DishTag]})),
    );
}

/** Null on the days when that restaurant posts nothing. */
export function inventMenu(
    {row, kitchen, priceCents}: SampleRestaurant,
    restaurantId: string,
    date: string,
): MenuRow | null {
    const dice = new Dice(`${row.sourceKey}:${date}`);
    if (dice.chance(0.15)) {
        return null;
    }
    const courses: Course[] = [
        ...dice.several(coursesOf('starter', kitchen.starters), dice.one([0, 1, 1, 1])),
        ...dice.several(coursesOf('main', kitchen.mains), dice.one([1, 1, 2])),
        {type: 'dessert', name: dice.one(kitchen.desserts), dishTags: []},
    ];
    return {
        id: randomUUID(),
        restaurantId,
        date,
        courses,
        priceCents,
        formulaPriceCents: courses[0]?.type === 'starter' && dice.chance(0.6) ? priceCents - 300 : null,
        formulaKind: null,
        mainPriceCents: null,
        published: true,
        hidden: false,
        publishedAt: parisInstant(date, '00:00').toISOString(),
        likeCount: Math.floor(MAX_SAMPLE_LIKES * dice.fraction() ** 3),
    };
}
