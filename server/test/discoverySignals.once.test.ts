import {expect, test} from 'vitest';
import {toHistory} from '../src/discovery/history';
import {suggest} from '../src/discovery/suggest';
import {toListing} from '../src/nearby/reading';
import {newRestaurant} from '../src/restaurants/editing';
import {dishKindHash} from '../src/searchIndex/facts';
import {ListingStore} from '../src/searchIndex/listingStore';
import {CENTRE, northOf, restaurantInput, START, TODAY} from './support/cast';

const YESTERDAY = '2027-03-08';
const FISH = 0b010;

function dayOf(places: Record<string, any>) {
    const store = new ListingStore();
    store.holdDates([TODAY]);
    for (const [
        id,
        {metres = 1000, openings = 20, likeCount = 0, dish = 'meat', main = 'Plat', priceCents = 1400, ...fields},
    ] of Object.entries(places)) {
        const input = restaurantInput(northOf(CENTRE, metres));
        const row = {...newRestaurant(input, 'owner', new Date(0)), id, ...fields};
        const courses = [{type: 'main', name: main, dishTags: [dish]}];
        const menu: any = {
            date: TODAY,
            courses,
            priceCents,
            formulaPriceCents: null,
            publishedAt: START,
            likeCount,
        };
        const count = {total: openings, lastDate: YESTERDAY, beforeLastDate: 0};
        store.set(id, {...toListing(row, [menu]), openings: count});
    }
    return store.day(TODAY);
}

/** The strips of 400 diners who all did the same. */
function strips(places, interactions: any[] = [], more = {}) {
    const day = dayOf(places);
    const history = toHistory({rulingOut: interactions, teachingTaste: interactions, ...more}, TODAY);
    const search = {...CENTRE, radiusKm: 2, filters: {}};
    return Array.from({length: 400}, (_, diner) =>
        suggest(day, {history, search, userId: `diner ${diner}`}, {limit: 10}).cards.map(card => card.restaurant.id),
    );
}

/** How often `special` comes before a place that differs in nothing else. `known` is out of range. */
function lead(special, interaction?, known = special, more = {}) {
    const interactions = interaction ? [{restaurantId: 'known', dishTags: 0, ...interaction}] : [];
    const all = strips({special, plain: {}, known: {...known, metres: 9000}}, interactions, more);
    return all.filter(([first]) => first === 'special').length / all.length;
}

const favourite = {kind: 'favourite', atMs: 1};
const thai = {cuisines: ['thai']};

test.each([
    ['a liked cuisine', thai, favourite],
    ['a liked atmosphere', {atmospheres: ['terrace']}, favourite],
    ['a liked price band', {priceBand: 1}, favourite],
    ['a liked kind of dish', {dish: 'fish'}, {kind: 'like', atMs: 1, dishTags: FISH}],
    ['a liked dish', {main: 'Couscous royal'}, {kind: 'like', atMs: 1, dishes: [{kindHash: dishKindHash('Couscous')}]}],
    ['a lower price', {priceCents: 900}, undefined],
    ['a cuisine opened yesterday', thai, {kind: 'opening', date: YESTERDAY}],
    ['a shorter walk', {metres: 200}, undefined],
    ["today's likes", {likeCount: 3}, undefined],
    ['a recent arrival', {createdAt: START}, undefined],
    ['being little seen', {openings: 0}, undefined],
])('%s brings a place forward', (_signal, special, interaction) => {
    expect(lead(special, interaction)).toBeGreaterThan(lead({}) + 0.08);
});

test('a place that peers like comes forward, and one ignored last week falls back', () => {
    const shown = [{date: '2027-03-01', restaurantIds: ['special']}];
    expect(lead({}, undefined, {}, {likedByPeers: ['special']})).toBeGreaterThan(0.7);
    expect(lead({}, undefined, {}, {shown})).toBeLessThan(0.3);
});

test('a cuisine dismissed yesterday falls back', () => {
    expect(lead(thai, {kind: 'dismissal', date: YESTERDAY})).toBeLessThan(0.2);
});

test("a guessed price band and today's openings teach nothing", () => {
    expect(lead({priceBand: 1}, favourite, {priceBand: 1, defaulted: ['priceBand']})).toBe(lead({}));
    expect(lead(thai, {kind: 'opening', date: TODAY})).toBe(lead({}));
});

test('a devotee of one cuisine still gets others in three cards out of ten, and a newcomer at least five cuisines', () => {
    const cuisines = ['thai', 'thai', 'thai', 'french', 'pizza', 'greek', 'indian', 'korean', 'burger'];
    const ids = Array.from({length: 180}, (_, index) => `${cuisines[index % cuisines.length]} ${index}`);
    const cuisineOf = id => id.split(' ')[0];
    const places = Object.fromEntries(ids.map(id => [id, {cuisines: [cuisineOf(id)]}]));
    const devotion = ids.slice(0, 3).map(restaurantId => ({...favourite, restaurantId, dishTags: 0}));

    const thaiCards = strips(places, devotion).map(strip => strip.filter(id => cuisineOf(id) === 'thai').length);
    const variety = strips(places).map(strip => new Set(strip.map(cuisineOf)).size);

    expect(Math.min(...thaiCards)).toBeGreaterThanOrEqual(4);
    expect(Math.max(...thaiCards)).toBeLessThanOrEqual(7);
    expect(Math.min(...variety)).toBeGreaterThanOrEqual(5);
});

test('among very many menus the nearest come first, and paging still gives each once', () => {
    const day = dayOf(
        Object.fromEntries(Array.from({length: 900}, (_, step) => [`place ${step}`, {metres: 2 * step}])),
    );
    const history = toHistory({rulingOut: [], teachingTaste: []}, TODAY);
    const request = {history, search: {...CENTRE, radiusKm: 2, filters: {}}, userId: 'diner'};
    const distances: number[] = [];
    let start;
    do {
        const {cards, next} = suggest(day, request, {limit: 70, start});
        distances.push(...cards.map(card => card.distanceM));
        start = next;
    } while (start);

    expect([distances.length, new Set(distances).size]).toEqual([900, 900]);
    expect(Math.max(...distances.slice(0, 600))).toBeLessThanOrEqual(1200);
});
