// The matching rules read literally, over plain lists. It shares no logic with the product.
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';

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

function matches({restaurant, menu, walkMinutes}, filters) {
    const courses = menu.courses.filter(course => !filters.mainOnly || course.type === 'main');
    const hasWord = wish =>
        [restaurant, ...menu.courses]
            .flatMap(({name}) => wordsOf(name))
            .some(word => sameLetters.compare(word.slice(0, wish.length), wish) === 0);
    return (
        anyOf(filters.cuisines, restaurant.cuisines) &&
        anyOf(filters.atmospheres, restaurant.atmospheres) &&
        anyOf(
            filters.dishTags,
            courses.flatMap(course => course.dishTags),
        ) &&
        menu.price <= (filters.maxPrice ?? Infinity) &&
        restaurant.avgLunchMinutes + walkMinutes <= (filters.readyWithin ?? Infinity) &&
        (!filters.text || (wordsOf(filters.text).length > 0 && wordsOf(filters.text).every(hasWord)))
    );
}

function isSet(value) {
    return typeof value === 'number' || value?.length > 0;
}

/** What each endpoint should say, given one day's visible `{restaurant, menu}` pairs. */
export function bruteForce(listed, {radiusKm, filters, ...centre}) {
    const all = listed
        .map(pair => ({...pair, distanceM: haversine(centre, pair.restaurant)}))
        .map(item => ({...item, walkMinutes: Math.ceil(item.distanceM / 80)}))
        .sort((a, b) => a.distanceM - b.distanceM || (a.restaurant.id < b.restaurant.id ? -1 : 1));
    const find = (changes, km = radiusKm) =>
        all.filter(item => item.distanceM / 1000 <= km && matches(item, {...filters, ...changes}));
    const totals = (values, search) =>
        Object.fromEntries(values.map(value => [value, search(value).length]).filter(([, total]) => total > 0));
    const groups = ['cuisines', 'atmospheres', 'dishTags', 'maxPrice', 'readyWithin', 'text'];
    return {
        items: find({}),
        counts: {
            cuisines: totals(CUISINES, value => find({cuisines: [value]})),
            atmospheres: totals(ATMOSPHERES, value => find({atmospheres: [value]})),
            dishTags: totals(DISH_TAGS, value => find({dishTags: [value]})),
            readyWithin: totals([15, 30, 45], readyWithin => find({readyWithin})),
        },
        alternatives: {
            radiusKm: totals([0.5, 1, 2, 3, 5, 10], km => find({}, km)),
            maxPrice: totals([10, 12, 15, 18, 20, 25, 30], maxPrice => find({maxPrice})),
            without: totals(
                groups.filter(group => isSet(filters[group])),
                group => find({[group]: undefined}),
            ),
            unfiltered: find(Object.fromEntries(groups.map(group => [group, undefined]))).length,
        },
    };
}
