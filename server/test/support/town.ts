import {Restaurants} from '../../src/restaurants/tables';
import {updateRestaurant} from '../../src/restaurants/writing';
import {CENTRE, newDiner, newManager, northOf, searching} from './cast';

const LAST_MONTH = '2027-02-01T09:00:00Z';
const SIX_CUISINES = ['french', 'italian', 'japanese', 'indian', 'thai', 'greek'];

export const idsOf = page => page.items.map(item => item.restaurant.id);
export const cuisinesOf = page => page.items.map(item => item.restaurant.cuisines[0]);
export const open = (diner, {id}) => diner.ok('POST', '/views', {restaurantId: id});

let towns = 0;

/** A place of its own for one test, whose restaurants are a month old unless said otherwise. */
export async function newTown(server) {
    const centre = {lat: CENTRE.lat, lon: CENTRE.lon + ++towns / 2};
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const rewrite = ({id}, changes) =>
        server.database.write(async db => updateRestaurant(db, await db.findOneByOrFail(Restaurants, {id}), changes));
    async function add({metres = 500, menu = {} as any, row = {}, ...fields} = {}) {
        const restaurant = await manager.createRestaurant({...northOf(centre, metres), ...fields});
        const published = menu && (await manager.publish(restaurant, menu));
        await rewrite(restaurant, {createdAt: LAST_MONTH, ...row});
        return {...restaurant, menu: published};
    }
    const addMany = (count, cuisines = SIX_CUISINES) =>
        Promise.all(Array.from({length: count}, (_, index) => add({cuisines: [cuisines[index % cuisines.length]]})));
    const discover = (search = {}, who = diner) => who.ok('GET', `/discover?${searching({...centre, ...search})}`);
    return {centre, manager, diner, add, addMany, discover};
}
