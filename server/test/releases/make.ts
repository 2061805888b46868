// Keeps a database and a backup as this release writes them. Run it once for each release that adds a migration:
//     npm run build -w server && npx tsx server/test/releases/make.ts
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {version} from '../../../package.json';
import {readAddresses} from '../../src/places/addressFile';
import {importAddresses} from '../../src/places/addressImport';
import {SkippedTwins} from '../../src/restaurants/tables';
import {writeBackup} from '../../src/workflows/backup/writing';
import {TODAY} from '../support/cast';
import {contentsOf, emptyTablesOf, rowCountsOf} from '../support/contents';
import {hostsView, newPeople, SCENE_SETTINGS, useEverything} from '../support/scene';
import {newStorage} from '../support/storage';
import {startTestServer} from '../support/testServer';

const folder = join(import.meta.dirname, version);
const storage = await newStorage(false);
const server = await startTestServer({storage, env: SCENE_SETTINGS});
const people = await newPeople(server);
const {restaurant, invitation} = await useEverything(people);
const {restaurant: other} = await people.otherManager.openWithMenu(
    {name: 'Le Potager', services: ['takeaway'], lunchDays: [1, 2, 3, 4, 5], closedUntil: '2027-03-08'},
    {
        courses: [
            {type: 'main', name: 'Dal de lentilles', dishTags: ['vegetarian'], diets: ['vegan', 'noGluten']},
            {type: 'main', name: 'Sole meunière', dishTags: ['fish'], supplement: 4},
        ],
        formulaPrice: 12.5,
        formulaKind: 'either',
        mainPrice: 10,
    },
);
const vote = await people.host.ok('POST', '/invitations', {
    restaurantIds: [restaurant.id, other.id],
    date: TODAY,
    time: '13:00',
});
await people.otherManager.ok('PUT', `/invitations/${vote.token}/reply`, {
    answer: 'in',
    votes: [other.id],
    plus: 1,
    note: 'Sans gluten',
});

const addresses = join(storage.folder, 'addresses.csv');
writeFileSync(addresses, 'code_insee;nom_voie;numero;lat;lon\n69381;Rue Terme;12;45.7691;4.8312\n');
await importAddresses(
    server.database,
    readAddresses(addresses, () => undefined),
);

await server.database.write(db => db.insert(SkippedTwins, {sourceKey: 'osm:n1'}));
mkdirSync(folder);
await writeBackup(server.database, join(folder, 'backup.gz'), new AbortController().signal);
const answers = await hostsView(people.host, {restaurant, invitation});
const time = server.context.clock().toISOString();
await server.stop();

const contents = await contentsOf(storage.env);
if (emptyTablesOf(contents).length > 0) {
    throw new Error(`Make useEverything fill ${emptyTablesOf(contents)}`);
}
const scene = {restaurant: {id: restaurant.id}, invitation: {token: invitation.token}};
const expected = {time, headers: people.host.headers, scene, rowCounts: rowCountsOf(contents), answers};
writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected));
writeFileSync(
    join(folder, 'database.sqlite.gz'),
    gzipSync(readFileSync(join(storage.env.DATA_DIR, 'dailymenu.sqlite'))),
);
await storage.remove();
