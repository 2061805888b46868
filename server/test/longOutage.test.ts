import {expect, onTestFinished, test} from 'vitest';
import {indexSource} from '../src/assembly/serverContext';
import {allTables} from '../src/assembly/tables';
import {DAY_MS} from '../src/clock';
import {pruneChanges} from '../src/database/changeFeed';
import {Database} from '../src/database/database';
import {packageFile} from '../src/packageFile';
import {Geocoder} from '../src/places/geocoder';
import {SearchIndex} from '../src/searchIndex/searchIndex';
import {readSettings} from '../src/settings';
import {newManager} from './support/cast';
import {dailymenu} from './support/commands';
import {useServer} from './support/useServer';

const server = useServer();

test('a server that was cut off for days learns of the changes that were pruned meanwhile', async () => {
    const manager = await newManager(server);
    const {id} = await manager.createRestaurant({name: 'Avant'});
    let now = new Date();
    // It follows changes only when the test says so.
    const cutOff = await Database.open(readSettings(server.env, {}).database, allTables, () => now);
    onTestFinished(() => cutOff.close());
    const [searchIndex, geocoder] = [new SearchIndex(cutOff, () => now, indexSource), await Geocoder.open(cutOff)];
    await searchIndex.load();
    const known = async () => [
        (await searchIndex.dayOn(undefined, {})).card(id)?.restaurant.name,
        (await geocoder.suggest('12 avenue foch nancy')).some(({kind}) => kind === 'address'),
    ];
    await cutOff.changes.catchUp();
    expect(await known()).toEqual(['Avant', false]);

    await manager.ok('PATCH', `/restaurants/${id}`, {name: 'Après'});
    await dailymenu(['import', 'addresses', packageFile('server/test/fixtures/addresses-ban.csv')], server.env);
    now = new Date(Math.max(Date.now(), server.context.clock().getTime()) + 3 * DAY_MS);
    await server.database.write(async db => db.changed('history', 'someone'));
    await cutOff.write(pruneChanges);
    expect(await cutOff.read(db => db.rows('SELECT kind FROM changes'))).toEqual([{kind: 'history'}]);
    await cutOff.changes.catchUp();

    expect(await known()).toEqual(['Après', true]);
});
