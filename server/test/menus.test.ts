import {beforeAll, describe, expect, test} from 'vitest';
import {Menus} from '../src/menus/tables';
import {menuInput, newDiner, newManager, TODAY, TOMORROW} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();
let manager, diner;

beforeAll(async () => {
    [manager, diner] = [await newManager(server), await newDiner(server)];
});

const detail = (viewer, restaurant) => viewer.ok('GET', `/restaurants/${restaurant.id}`);
const daysOf = menus => menus.map(menu => Number(menu.date.slice(-2)));

describe('publishing', () => {
    test('publishing again is an edit that keeps the id, the likes and the time', async () => {
        const {restaurant, menu} = await manager.openWithMenu();
        await diner.ok('PUT', `/menus/${menu.id}/like`);
        await server.setTime(`${TODAY}T10:30:00Z`);

        const edited = await manager.publish(restaurant, {price: '15€90', formulaPrice: '12,50 €'});

        expect(edited).toEqual({...menu, price: 15.9, formulaPrice: 12.5, likeCount: 1});
        expect((await detail(diner, restaurant)).menu).toEqual(edited);
    });

    test('marks, supplements and the smaller prices come back as given, until an edit leaves them out', async () => {
        const courses = [
            {type: 'main', name: 'Dahl', dishTags: [], diets: ['vegan', 'noGluten']},
            {type: 'main', name: 'Entrecôte', dishTags: ['meat'], supplement: 4.35},
        ];
        const prices = {formulaPrice: 12.5, formulaKind: 'mainDessert', mainPrice: 9.9};
        const {restaurant, menu} = await manager.openWithMenu({}, {courses, ...prices});

        expect(menu).toMatchObject(prices);
        expect(menu.courses).toEqual(courses);
        expect((await detail(diner, restaurant)).menu).toEqual(menu);
        expect((await diner.nearby({limit: 100})).items.map(item => item.menu)).toContainEqual(menu);
        await manager.publish(restaurant);
        expect((await detail(diner, restaurant)).menu).toMatchObject({formulaKind: null, mainPrice: null});
    });

    test('Detail has the menus of the next 14 days, soonest first, and the drafts for their owner alone', async () => {
        const {restaurant} = await manager.openWithMenu();
        for (const day of [24, 23, 12, 11, 10]) {
            await manager.publish(restaurant, {date: `2027-03-${day}`, status: day === 11 ? 'draft' : 'published'});
        }

        expect(daysOf((await detail(diner, restaurant)).upcomingMenus)).toEqual([10, 12, 23]);
        expect(daysOf((await detail(manager, restaurant)).upcomingMenus)).toEqual([10, 11, 12, 23]);
    });

    test('a draft may be incomplete, reaches its owner alone, and is replaced by publishing', async () => {
        const restaurant = await manager.createRestaurant();
        const draft = await manager.publish(restaurant, {status: 'draft', courses: [], price: null});

        expect((await detail(manager, restaurant)).menu).toMatchObject({
            status: 'draft',
            price: null,
            publishedAt: null,
        });
        expect((await detail(diner, restaurant)).menu).toBeNull();
        expect((await diner.put(`/menus/${draft.id}/like`)).status).toBe(404);
        expect(await manager.publish(restaurant)).toMatchObject({id: draft.id, status: 'published'});
    });

    test('a draft never replaces a published menu, but a withdrawal makes it one', async () => {
        const {restaurant, menu} = await manager.openWithMenu();

        expect((await manager.put(`/menus/${TODAY}`, menuInput(restaurant, {status: 'draft'}))).status).toBe(409);
        expect(await manager.ok('POST', `/menus/${menu.id}/withdraw`)).toMatchObject({status: 'draft'});
        expect((await detail(diner, restaurant)).menu).toBeNull();
    });

    test.each([
        ['courses', {courses: [{type: 'dessert', name: 'Flan', dishTags: []}]}],
        ['courses.0.dishTags', {courses: [{type: 'main', name: 'Quiche', dishTags: ['meat', 'vegetarian']}]}],
        ['courses.0.name', {courses: [{type: 'main', name: 'x'.repeat(121), dishTags: []}]}],
        ['courses.0.name', {courses: [{type: 'main', name: 'a\0b', dishTags: []}]}],
        ['courses.0.diets', {courses: [{type: 'main', name: 'Thon', dishTags: ['fish'], diets: ['vegan']}]}],
        ['courses.0.diets.0', {courses: [{type: 'main', name: 'Dahl', diets: ['vegetarian']}]}],
        ['courses.0.supplement', {courses: [{type: 'dessert', name: 'Baba', supplement: -2}]}],
        [
            'courses',
            {
                courses: [
                    {type: 'main', name: 'Entrecôte', supplement: 4},
                    {type: 'dessert', name: 'Flan'},
                ],
            },
        ],
        ['mainPrice', {mainPrice: 501}],
        ['formulaKind', {formulaKind: 'dessertAlone'}],
        ['price', {price: null}],
        ['price', {price: 500.01}],
        ['price', {price: 12.345}],
        ['formulaPrice', {formulaPrice: -1}],
    ])('a bad %s is named, and nothing is stored', async (field, overrides) => {
        const restaurant = await manager.createRestaurant();

        const {status, body} = await manager.put(`/menus/${TODAY}`, menuInput(restaurant, overrides));

        expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
        expect(body.message).toContain(field);
        expect((await detail(manager, restaurant)).menu).toBeNull();
    });

    test('the past begins at midnight in Paris', async () => {
        const restaurant = await manager.createRestaurant();
        await server.setTime('2027-07-01T22:30:00Z');

        expect((await manager.put('/menus/2027-07-01', menuInput(restaurant))).body.fields).toHaveProperty('date');
        await manager.publish(restaurant, {date: '2027-07-02'});
        expect(await detail(manager, restaurant)).toMatchObject({date: '2027-07-02', menu: {date: '2027-07-02'}});
    });

    test('twenty publishes at once make one menu', async () => {
        const restaurant = await manager.createRestaurant();

        const menus = await Promise.all(
            Array.from({length: 20}, (_, index) => manager.publish(restaurant, {price: index})),
        );

        expect(new Set(menus.map(menu => menu.id + menu.publishedAt)).size).toBe(1);
    });
});

describe('earlier menus', () => {
    test('Detail has the seven latest that were published, and a hidden one for its owner alone', async () => {
        const restaurant = await manager.createRestaurant();
        for (let day = 10; day <= 21; day++) {
            await manager.publish(restaurant, {date: `2027-03-${day}`, status: day === 18 ? 'draft' : 'published'});
        }
        await server.database.write(db =>
            db.update(Menus, {restaurantId: restaurant.id, date: '2027-03-16'}, {hidden: true}),
        );
        await server.setTime('2027-03-20T10:00:00Z');

        const [seen, owned] = [await detail(diner, restaurant), await detail(manager, restaurant)];

        expect(daysOf(seen.pastMenus)).toEqual([19, 17, 15, 14, 13, 12, 11]);
        expect(daysOf(owned.pastMenus)).toEqual([19, 17, 16, 15, 14, 13, 12]);
        expect(owned.pastMenus[2].status).toBe('hidden');
    });

    test('a past dish comes once, as it was last published', async () => {
        const {restaurant} = await manager.openWithMenu();
        const again = {type: 'main', name: 'boeuf Bourguignon', dishTags: ['meat'], diets: ['noPork']};
        await manager.publish(restaurant, {date: TOMORROW, courses: [again]});
        await manager.publish(restaurant, {
            date: '2027-03-11',
            status: 'draft',
            courses: [{type: 'main', name: 'Essai'}],
        });

        const {items} = await manager.ok('GET', `/restaurants/${restaurant.id}/dishes`);

        expect(items).toMatchObject([again, {name: 'Velouté de potimarron'}, {name: 'Crème brûlée'}]);
    });

    test('the menu to copy is the latest earlier one', async () => {
        const {restaurant} = await manager.openWithMenu();
        await manager.publish(restaurant, {date: TOMORROW});

        expect(await manager.ok('GET', `/restaurants/${restaurant.id}/menus/2027-03-15`)).toMatchObject({
            menu: null,
            previous: {date: TOMORROW},
        });
        expect(daysOf((await manager.ok('GET', `/restaurants/${restaurant.id}/menus/${TODAY}`)).later)).toEqual([10]);
    });
});
