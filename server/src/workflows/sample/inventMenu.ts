import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import {DIET_MARKS, FORMULA_KINDS, type CourseType, type DishTag} from '@dailymenu/core/vocabulary';
import {randomUUID} from 'node:crypto';
import type {MenuRow, StoredCourse} from '../../menus/tables';
import type {SampleRestaurant} from './inventRestaurants';
import mainDishes from './mainDishes.json';
import {SeededRandom} from './seededRandom';

export const MAX_SAMPLE_LIKES = 16;

function coursesOf(type: CourseType, namesByTag: Partial<Record<DishTag, string[]>>): StoredCourse[] {
    return Object.entries(namesByTag).flatMap(([tag, names]) =>
        names.map(name => ({type, name, dishTags: [tag as DishTag]})),
    );
}

function inventMains({kitchen, marksDiets}: SampleRestaurant, random: SeededRandom): StoredCourse[] {
    return random.several(coursesOf('main', kitchen.mains), random.one([1, 1, 2])).map((main, index) => {
        const diets = DIET_MARKS.filter(mark => marksDiets && mainDishes.marks[mark].includes(main.name));
        const hasSupplement = index > 0 && mainDishes.withSupplement.includes(main.name);
        return {...main, ...(diets.length > 0 && {diets}), ...(hasSupplement && {supplementCents: 300})};
    });
}

/** Null for a day on which that restaurant is closed, posts nothing, or has not posted yet. */
export function inventMenu(
    restaurant: SampleRestaurant,
    restaurantId: string,
    date: string,
    today: string,
): MenuRow | null {
    const {row, kitchen, priceCents, daysAhead} = restaurant;
    const random = new SeededRandom(`${row.sourceKey}:${date}`);
    if (
        random.chance(0.1) ||
        daysAhead === null ||
        date > addDays(today, daysAhead) ||
        !servesLunchOn(row, date, false)
    ) {
        return null;
    }
    const starters = random.several(coursesOf('starter', kitchen.starters), random.one([0, 1, 1, 1]));
    const mains = inventMains(restaurant, random);
    const hasFormula = starters.length > 0 && random.chance(0.6);
    return {
        id: randomUUID(),
        restaurantId,
        date,
        courses: [...starters, ...mains, {type: 'dessert', name: random.one(kitchen.desserts), dishTags: []}],
        priceCents,
        formulaPriceCents: hasFormula ? priceCents - (priceCents > 1500 ? 300 : 150) : null,
        formulaKind: hasFormula ? random.one(FORMULA_KINDS) : null,
        mainPriceCents: random.chance(0.6) ? Math.round((priceCents * 0.72) / 50) * 50 : null,
        published: true,
        hidden: false,
        publishedAt: parisInstant(date < today ? date : today, '00:00').toISOString(),
        likeCount: date < today ? 0 : Math.floor(MAX_SAMPLE_LIKES * random.fraction() ** 3),
    };
}
