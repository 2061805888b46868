import type {DishTag} from './vocabulary';

const CLASHES: DishTag[][] = [
    ['vegetarian', 'meat'],
    ['vegetarian', 'fish'],
];

/** Whether one course cannot be both. */
export function clash(one: DishTag, other: DishTag): boolean {
    return one !== other && CLASHES.some(pair => pair.includes(one) && pair.includes(other));
}

export function anyClash(some: DishTag[], others: DishTag[]): boolean {
    return some.some(one => others.some(other => clash(one, other)));
}
