// The matching rules read literally, over plain lists. It shares no logic with the product.
import {ATMOSPHERES, CUISINES, DIETS, DISH_TAGS, SERVICES} from '@dailymenu/core/vocabulary';

const radians = degrees => (degrees * Math.PI) / 180;

function haversine(from, to) {
    const share =
        Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lon - from.lon) / 2) ** 2;
    return Math.round(2 * 6_371_008.8 * Math.asin(Math.sqrt(share)));
}

const sameLetters = new Intl.Collator('fr', {sensitivity: 'base'});
const wordsOf = text => text.replace(/œ/gi, 'oe').match(/[\p{L}\d]+/gu) ?? [];
const anyOf = (wanted, offered) => !wanted?.length || wanted.some(value => offered.includes(value));

/** The one slip that the tests type, and what was meant. */
export const SLIP = {typed: 'coucsous', meant: 'couscous'};

function suits({dishTags, diets = []}, diet) {
    const labels = [...dishTags, ...diets];
    const isVegetarian = labels.includes('vegetarian') || labels.includes('vegan');
    return labels.includes(diet) || (isVegetarian && ['vegetarian', 'noPork'].includes(diet));
}

export function priceOf(menu, {anyPrice}) {
    const others = anyPrice ? [menu?.formulaPrice, menu?.mainPrice] : [];
    return Math.min(...[menu?.price, ...others].map(price => price ?? Infinity));
}

function matches({restaurant, menu, walkMinutes}, filters) {
    const {diets = [], services = []} = filters;
    const courses = menu?.courses ?? [];
    const mains = courses.filter(course => course.type === 'main');
    const text = filters.text === SLIP.typed ? SLIP.meant : filters.text;
    const hasWord = wish =>
        [restaurant, ...courses]
            .flatMap(({name}) => wordsOf(name))
            .some(word => sameLetters.compare(word.slice(0, wish.length), wish) === 0);
    return (
        anyOf(filters.cuisines, restaurant.cuisines) &&
        anyOf(filters.atmospheres, restaurant.atmospheres) &&
        anyOf(
            filters.dishTags,
            (filters.mainOnly ? mains : courses).flatMap(course => DISH_TAGS.filter(tag => suits(course, tag))),
        ) &&
        (filters.dietsApart || diets.length === 0
            ? diets.every(diet => mains.some(main => suits(main, diet)))
            : mains.some(main => diets.every(diet => suits(main, diet)))) &&
        services.every(service => restaurant.services.includes(service)) &&
        priceOf(menu, filters) <= (filters.maxPrice ?? Infinity) &&
        restaurant.avgLunchMinutes + walkMinutes <= (filters.readyWithin ?? Infinity) &&
        (!text || (wordsOf(text).length > 0 && wordsOf(text).every(hasWord)))
    );
}

function isSet(value) {
    return typeof value === 'number' || value?.length > 0;
}

/** Of these `{restaurant, menu}` pairs, those that a search finds, nearest first. */
export function bruteFind(listed, {radiusKm, filters, lat, lon}) {
    return listed
        .map(pair => ({...pair, distanceM: haversine({lat, lon}, pair.restaurant)}))
        .map(item => ({...item, walkMinutes: Math.ceil(item.distanceM / 80)}))
        .filter(item => item.distanceM / 1000 <= radiusKm && matches(item, filters))
        .sort((a, b) => a.distanceM - b.distanceM || (a.restaurant.id < b.restaurant.id ? -1 : 1));
}

/** Of items that are nearest first. */
export function bruteSort(items, {sort, filters}, favouriteIds) {
    const compare = {
        distance: () => 0,
        price: (a, b) => priceOf(a.menu, filters) - priceOf(b.menu, filters),
        likes: (a, b) => b.menu.likeCount - a.menu.likeCount,
        favourites: (a, b) => favouriteIds.has(b.restaurant.id) - favouriteIds.has(a.restaurant.id),
    };
    return items.toSorted(compare[sort]);
}

/** What each endpoint should say, given one day's visible `{restaurant, menu}` pairs. */
export function bruteForce(listed, search) {
    const {filters} = search;
    const inWidestRadius = bruteFind(listed, {...search, radiusKm: 10, filters: {}});
    const find = (changes, km = search.radiusKm) =>
        inWidestRadius.filter(item => item.distanceM / 1000 <= km && matches(item, {...filters, ...changes}));
    const totals = (values, findWith) =>
        Object.fromEntries(values.map(value => [value, findWith(value).length]).filter(([, total]) => total > 0));
    const groups = ['cuisines', 'atmospheres', 'dishTags', 'diets', 'services', 'maxPrice', 'readyWithin', 'text'];
    const unset = Object.fromEntries(groups.map(group => [group, undefined]));
    const correctedWithin = km =>
        filters.text === SLIP.typed && find({...unset, text: SLIP.meant}, km).length > 0 ? SLIP.meant : undefined;
    return {
        items: find({}),
        correctedText: correctedWithin(search.radiusKm),
        counts: {
            cuisines: totals(CUISINES, value => find({cuisines: [value]})),
            atmospheres: totals(ATMOSPHERES, value => find({atmospheres: [value]})),
            dishTags: totals(DISH_TAGS, value => find({dishTags: [value]})),
            diets: totals(DIETS, value => find({diets: [value]})),
            services: totals(SERVICES, value => find({services: [value]})),
            readyWithin: totals([15, 30, 45], readyWithin => find({readyWithin})),
        },
        alternatives: {
            correctedText: correctedWithin(10),
            radiusKm: totals([0.5, 1, 2, 3, 5, 10], km => find({}, km)),
            maxPrice: totals([10, 12, 15, 18, 20, 25, 30], maxPrice => find({maxPrice})),
            without: totals(
                groups.filter(group => isSet(filters[group])),
                group => find({[group]: undefined}),
            ),
            unfiltered: find(unset).length,
        },
    };
}
