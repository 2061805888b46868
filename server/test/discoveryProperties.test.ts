import {distanceM} from '@dailymenu/core/distance';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {saveMenu} from '../src/menus/publishing';
import {Menus} from '../src/menus/tables';
import {newRestaurant} from '../src/restaurants/editing';
import {Restaurants} from '../src/restaurants/tables';
import {Favourites} from '../src/saved/tables';
import {menuInput, newDiner, newManager, northOf, restaurantInput, searching, TODAY} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();

const mostly = (usual, ...others) =>
    fc.oneof({weight: 6, arbitrary: fc.constant(usual)}, ...others.map(other => fc.constant(other)));
const cuisines = fc.subarray(['french', 'japanese', 'thai', 'pizza', 'greek'], {maxLength: 2});
const atmospheres = fc.subarray(['terrace', 'cosy', 'quiet'], {maxLength: 2});
const dishTag = fc.constantFrom('meat', 'fish', 'vegetarian');

/** Each name with the dish that it is. */
const DISHES = {
    'Couscous royal': 'couscous',
    'Le couscous du chef': 'couscous',
    'Dos de cabillaud': 'cod',
    'Cabillaud rôti': 'cod',
    'Dos de saumon': 'salmon',
    'Plat du jour': undefined,
};

const anyPlace = fc.record({
    metres: fc.integer({min: 0, max: 2400}),
    cuisines: fc.oneof({weight: 8, arbitrary: cuisines}, fc.constant(['korean'])),
    atmospheres,
    dish: fc.constantFrom(...Object.keys(DISHES)),
    closedToday: mostly(false, true),
    pastMenus: fc.constantFrom(0, 2, 3, 3),
    fans: mostly(0, 4, 5),
    shownYesterday: fc.boolean(),
    avgLunchMinutes: fc.integer({min: 10, max: 40}),
    daysOld: fc.integer({min: 0, max: 30}),
    state: mostly('active', 'hidden', 'closed', 'imported', 'own'),
    menu: mostly('published', 'none', 'none', 'draft', 'hidden'),
    dishTag,
    price: fc.integer({min: 8, max: 20}),
    likes: fc.nat(9),
    interaction: mostly('none', 'opened', 'openedYesterday', 'dismissed', 'favourite', 'liked'),
});

const anyFilters = fc.oneof(
    fc.constant({}),
    fc.record(
        {
            cuisines,
            atmospheres,
            dishTags: fc.array(dishTag, {maxLength: 2}),
            maxPrice: fc.integer({min: 12, max: 20}),
            readyWithin: fc.constantFrom(30, 45),
        },
        {requiredKeys: []},
    ),
);

const isVisible = place => !['hidden', 'closed'].includes(place.state);
const hasMenu = place => place.menu === 'published';
const isDiscovered = place => ['opened', 'openedYesterday', 'favourite'].includes(place.interaction);

/** The rules, read again without the product's code. */
function passes(place, {cuisines = [], atmospheres = [], dishTags = [], maxPrice, readyWithin = Infinity}) {
    const anyOf = (wanted, offered) => wanted.length === 0 || wanted.some(value => offered.includes(value));
    return (
        anyOf(cuisines, place.cuisines) &&
        anyOf(atmospheres, place.atmospheres) &&
        anyOf(dishTags, hasMenu(place) ? [place.dishTag] : []) &&
        (maxPrice === undefined || (hasMenu(place) && place.price <= maxPrice)) &&
        place.avgLunchMinutes + Math.ceil(place.metres / 80) <= readyWithin
    );
}

function isTrue(reason, place, places, named) {
    const liked = places
        .filter(other => ['favourite', 'liked'].includes(other.interaction) && other.state !== 'own')
        .flatMap(other => other.cuisines)
        .concat(named);
    const rivals = places.filter(
        other => other !== place && isVisible(other) && other.metres <= 2000 && hasMenu(other),
    );
    const likedAt = places.find(({id}) => id === reason.likedAt?.id);
    const dearerPercent = (100 * rivals.filter(other => other.price > place.price).length) / rivals.length;
    // The fans of a place are always the first so many of the same people.
    const peers = Math.max(0, ...places.filter(other => other.interaction === 'favourite').map(other => other.fans));
    return {
        dish:
            hasMenu(place) &&
            likedAt !== place &&
            likedAt?.interaction === 'liked' &&
            reason.dish === place.dish &&
            reason.likedDish === likedAt.dish &&
            DISHES[place.dish] !== undefined &&
            DISHES[place.dish] === DISHES[likedAt.dish],
        onlyCuisine:
            hasMenu(place) &&
            rivals.length >= 4 &&
            place.cuisines.includes(reason.cuisine) &&
            !rivals.some(other => other.cuisines.includes(reason.cuisine)),
        goodValue:
            hasMenu(place) &&
            rivals.length >= 4 &&
            dearerPercent >= 75 &&
            reason.cheaperThanPercent === Math.floor(dearerPercent),
        sharedFavourites: Math.min(peers, place.fans) >= 5 && Object.keys(reason).length === 1,
        postsRegularly: !hasMenu(place) && place.pastMenus >= 3,
        cuisine: place.cuisines.includes(reason.cuisine) && liked.includes(reason.cuisine),
        new: place.daysOld < 7 && place.state !== 'imported',
        mostLiked: hasMenu(place) && place.likes > 0 && rivals.every(other => other.likes < place.likes),
        different: liked.length > 0 && place.cuisines.length > 0 && !place.cuisines.some(one => liked.includes(one)),
        closeBy: place.metres <= 400,
        unopened: !isDiscovered(place),
    }[reason.kind];
}

async function store(db, place, centre, ownerId, fans) {
    const {cuisines, atmospheres, avgLunchMinutes, state} = place;
    const fields = restaurantInput({...northOf(centre, place.metres), cuisines, atmospheres, avgLunchMinutes});
    const row = {
        ...newRestaurant(fields, ownerId, new Date(db.now - place.daysOld * 86_400_000)),
        closedUntil: place.closedToday ? TODAY : null,
        hidden: state === 'hidden',
        closed: state === 'closed',
        sourceKey: state === 'imported' ? crypto.randomUUID() : null,
    };
    await db.insert(Restaurants, row);
    db.changed('restaurant', row.id);
    for (const {user} of fans.slice(0, place.fans)) {
        await db.insert(Favourites, {userId: user.id, restaurantId: row.id, createdAt: row.createdAt});
    }
    const courses = [{type: 'main', name: place.dish, dishTags: [place.dishTag]}];
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03'].slice(0, place.pastMenus)) {
        const past = {id: crypto.randomUUID(), restaurantId: row.id, date, courses, priceCents: 1400, likeCount: 0};
        await db.insert(Menus, {...past, published: true, hidden: false, publishedAt: date});
    }
    const status = place.menu === 'draft' ? 'draft' : 'published';
    const menu =
        place.menu !== 'none' &&
        (
            await saveMenu(
                db,
                row,
                TODAY,
                menuInput(row, {
                    courses,
                    price: place.price,
                    formulaPrice: null,
                    formulaKind: null,
                    mainPrice: null,
                    status,
                }),
            )
        ).menu;
    if (menu) {
        await db.update(Menus, {id: menu.id}, {hidden: place.menu === 'hidden', likeCount: place.likes});
    }
    const canAct = isVisible(place) && (place.interaction !== 'liked' || (hasMenu(place) && state !== 'own'));
    return {...place, id: row.id, menuId: menu && menu.id, interaction: canAct ? place.interaction : 'none'};
}

async function perform(diner, place) {
    if (place.interaction.startsWith('opened')) {
        await diner.ok('POST', '/views', {restaurantId: place.id});
    } else if (place.interaction === 'liked') {
        place.likes = (await diner.ok('PUT', `/menus/${place.menuId}/like`)).likeCount;
    } else if (place.interaction !== 'none') {
        await diner.ok('PUT', `/${place.interaction === 'favourite' ? 'favourites' : 'dismissals'}/${place.id}`);
    }
}

test('any neighbourhood: the right places, once each, with true reasons, in an order that holds still', async () => {
    const [manager, stranger] = [await newManager(server), await newDiner(server)];
    const fans = await Promise.all([1, 2, 3, 4, 5].map(() => newDiner(server)));
    const reasonsSeen = new Set();
    let towns = 0;

    async function check(drawn, filters, limit, named) {
        const centre = {lat: 45, lon: ++towns / 10};
        const diner = await newManager(server);
        const places = await server.database.write(async db => {
            const stored: any[] = [];
            for (const place of drawn) {
                stored.push(await store(db, place, centre, (place.state === 'own' ? diner : manager).user.id, fans));
            }
            return stored;
        });
        await server.setTime('2027-03-08T09:00:00Z');
        await Promise.all(
            places.filter(({interaction}) => interaction === 'openedYesterday').map(place => perform(diner, place)),
        );
        const restaurantIds = places.filter(place => place.shownYesterday).map(place => place.id);
        await diner.ok('POST', '/discover/shown', {restaurantIds});
        await server.setTime('2027-03-09T11:00:00Z');
        await diner.ok('PUT', '/me/tastes', {cuisines: named});
        for (const place of places.filter(({interaction}) => interaction !== 'openedYesterday')) {
            await perform(diner, place);
        }
        const discover = query => diner.ok('GET', `/discover?${searching({...centre, filters, ...query})}`);

        const whole = await discover({limit: 100});
        const counted = places.filter(
            place =>
                isVisible(place) && place.metres <= 2000 && place.state !== 'own' && place.interaction !== 'dismissed',
        );
        const expected = counted.filter(
            place => !isDiscovered(place) && (hasMenu(place) || !place.closedToday) && passes(place, filters),
        );
        expect(whole.items.map(item => item.restaurant.id).sort()).toEqual(expected.map(place => place.id).sort());
        expect(whole.total).toBe(expected.length);
        expect(whole.progress).toEqual({places: counted.length, discovered: counted.filter(isDiscovered).length});
        whole.items.forEach(({restaurant, menu, reason, ...item}, position) => {
            const place = places.find(({id}) => id === restaurant.id);
            expect(menu !== null).toBe(hasMenu(place));
            expect(menu !== null).toBe(position < expected.filter(hasMenu).length);
            expect(item.distanceM).toBe(distanceM(centre, restaurant));
            expect(isTrue(reason, place, places, named), reason.kind).toBe(true);
            reasonsSeen.add(reason.kind);
        });
        const groups = whole.items.map(({restaurant}) => {
            const place = places.find(({id}) => id === restaurant.id);
            return 2 * (hasMenu(place) ? 0 : place.pastMenus >= 3 ? 1 : 2) + Number(place.shownYesterday);
        });
        expect(groups).toEqual(groups.toSorted());
        const discovered = await diner.ok('GET', `/discovered?${searching({...centre, limit: 100})}`);
        expect(discovered.items.map(item => item.restaurant.id).sort()).toEqual(
            counted
                .filter(isDiscovered)
                .map(place => place.id)
                .sort(),
        );

        let remaining = whole.items;
        const paged: any[] = [];
        let cursor;
        do {
            const page = await discover({limit, ...(cursor && {cursor})});
            paged.push(...page.items);
            cursor = page.nextCursor;
            for (const {restaurant} of page.items.slice(0, 1)) {
                await (paged.length % 2
                    ? diner.ok('POST', '/views', {restaurantId: restaurant.id})
                    : diner.ok('PUT', `/dismissals/${restaurant.id}`));
                await stranger.ok('POST', '/views', {restaurantId: remaining.at(-1).restaurant.id});
                remaining = remaining.filter(item => item.restaurant.id !== restaurant.id);
                expect((await discover({limit: 100})).items).toEqual(remaining);
            }
        } while (cursor);
        expect(paged).toEqual(whole.items);
    }

    const neighbourhood = fc.array(anyPlace, {maxLength: 35, size: 'max'});
    await fc.assert(
        fc.asyncProperty(
            neighbourhood,
            anyFilters,
            fc.integer({min: 2, max: 7}),
            fc.oneof(fc.constant([]), cuisines),
            check,
        ),
        {
            seed: 5,
            numRuns: 30,
            endOnFailure: true,
        },
    );
    expect([...reasonsSeen].sort()).toEqual([
        'closeBy',
        'cuisine',
        'different',
        'dish',
        'goodValue',
        'mostLiked',
        'new',
        'onlyCuisine',
        'postsRegularly',
        'sharedFavourites',
        'unopened',
    ]);
}, 180_000);
