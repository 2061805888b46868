import {expect, onTestFinished, test} from 'vitest';
import {newPeople, SCENE_SETTINGS, useEverything} from './support/scene';
import {newStorage} from './support/storage';
import {startTestServer} from './support/testServer';

const FOR_DAYS = [
    'sign_in_codes',
    'quota_uses',
    'passkey_challenges',
    'changes',
    'notices',
    'notifications',
    'replies',
];
const FOR_A_YEAR = ['sessions', 'token_pairs'];
const FOR_GOOD = ['users', 'restaurants', 'menus', 'bookings', 'passkeys'];

async function tablesWithRows({database}, before: string) {
    const found: string[] = [];
    for (const table of [...FOR_DAYS, ...FOR_A_YEAR, ...FOR_GOOD]) {
        // The latest change always stays, and pruning may itself record one.
        const old = table === 'changes' ? 'WHERE "createdAt" < :before AND id < (SELECT max(id) FROM changes)' : '';
        if ((await database.read(db => db.rows(`SELECT 1 FROM ${table} ${old} LIMIT 1`, {before}))).length > 0) {
            found.push(table);
        }
    }
    return found;
}

test('old codes, changes, notifications, replies and sign-ins are pruned, and nothing else', async () => {
    const storage = await newStorage();
    let server = await startTestServer({storage, env: SCENE_SETTINGS});
    onTestFinished(async () => void (await server.stop(), await storage.remove()));
    await useEverything(await newPeople(server));

    for (const [time, kept] of [
        ['2027-03-09T09:01:00Z', [...FOR_DAYS, ...FOR_A_YEAR, ...FOR_GOOD]],
        ['2027-04-09T09:00:00Z', [...FOR_A_YEAR, ...FOR_GOOD]],
        ['2028-04-09T09:00:00Z', FOR_GOOD],
    ] as const) {
        await server.stop();
        server = await startTestServer({storage, time});
        await expect.poll(() => tablesWithRows(server, time), {timeout: 30_000}).toEqual(kept);
    }
});
