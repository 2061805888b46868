import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import sharp from 'sharp';
import {describe, expect, onTestFinished, test} from 'vitest';
import {Visitor} from './support/cast';
import {dailymenu} from './support/commands';
import {contentsOf, NOT_BACKED_UP, rowCountsOf} from './support/contents';
import {hostsView, SCENE_SETTINGS} from './support/scene';
import {newStorage, onPostgres} from './support/storage';
import {startTestServer} from './support/testServer';

const RELEASES = join(import.meta.dirname, 'releases');

describe.each(readdirSync(RELEASES).filter(name => /^\d/.test(name)))('what release %s wrote', version => {
    const kept = name => join(RELEASES, version, name);
    const {time, headers, scene, rowCounts, answers} = JSON.parse(readFileSync(kept('expected.json'), 'utf8'));

    async function expectWhole(storage, counts) {
        expect(rowCountsOf(await contentsOf(storage.env))).toMatchObject(counts);
        const server = await startTestServer({storage, time, env: SCENE_SETTINGS});
        onTestFinished(server.stop);
        const view = await hostsView(Object.assign(new Visitor(server), {headers}), scene);
        expect(view).toMatchObject(answers);
        expect(view[`/restaurants/${scene.restaurant.id}`]).toMatchObject({
            restaurant: {lunchDays: null, closedUntil: null, services: []},
            menu: {formulaKind: null, mainPrice: null},
        });
        const photo = await fetch(server.url + view[`/restaurants/${scene.restaurant.id}`].restaurant.photoUrls[0]);
        expect(await sharp(await photo.arrayBuffer()).metadata()).toMatchObject({width: 8, height: 6});
    }

    test.skipIf(onPostgres)('its database opens whole', async () => {
        const storage = await newStorage();
        onTestFinished(storage.remove);
        mkdirSync(storage.env.DATA_DIR);
        const database = gunzipSync(readFileSync(kept('database.sqlite.gz')));
        writeFileSync(join(storage.env.DATA_DIR, 'dailymenu.sqlite'), database);

        await expectWhole(storage, rowCounts);
    });

    test('its backup restores whole', async () => {
        const storage = await newStorage();
        onTestFinished(storage.remove);

        expect(await dailymenu(['restore', kept('backup.gz')], storage.env)).toMatchObject({code: 0});

        await expectWhole(storage, {...rowCounts, ...rowCountsOf(NOT_BACKED_UP)});
    });
});
