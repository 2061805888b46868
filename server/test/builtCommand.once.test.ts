import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {expect, onTestFinished, test, vi} from 'vitest';
import {packageFile} from '../src/packageFile';
import {Visitor} from './support/cast';
import {inDatabase} from './support/contents';
import {newStorage} from './support/storage';

test('the built file runs as a command, and its logged stacks name source lines', async () => {
    const {env, remove} = await newStorage(false);
    onTestFinished(remove);
    await inDatabase(env, database => database.write(db => db.rows('DROP TABLE passkey_challenges')));
    const child = spawn(packageFile('dist/server/dailymenu.js'), ['serve', '--port', '0'], {
        env: {...env, PATH: process.env.PATH},
    });
    onTestFinished(async () => void (child.kill() && (await once(child, 'exit'))));
    const printed: string[] = [];
    createInterface({input: child.stdout}).on('line', line => printed.push(line));
    const printedMatch = pattern => vi.waitUntil(() => pattern.exec(printed.join('\n')), {timeout: 60_000});
    const [, url] = await printedMatch(/open (http\S+)\/app\//);

    expect((await new Visitor({url, codeFor: async () => ''}).post('/auth/passkey/options')).status).toBe(500);

    const [, file, line] = await printedMatch(/keepChallenge \((server\/src\/\S+\.ts):(\d+):/);
    expect(readFileSync(packageFile(file), 'utf8').split('\n')[line - 1]).toContain('db.insert(Challenges');
});
