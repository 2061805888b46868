// Installs the package as a stranger would, from `npm pack`'s file and from a git URL, and runs the main job.
// Then does so again on the newest LTS of Node, which micromamba takes from conda-forge.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';
import {lastCodeIn, newDiner, newManager} from '../server/test/support/cast';

const NEWEST_LTS = 26;

const scratch = mkdtempSync(join(tmpdir(), 'dailymenu-install-'));
const npm = (cwd: string, ...args: string[]): unknown => execFileSync('npm', args, {cwd, stdio: 'inherit'});

async function runMainJob(url: string, printed: string[]): Promise<void> {
    const backend = {url, codeFor: (email: string) => sleep(500).then(() => String(lastCodeIn(printed, email)))};
    const [manager, diner] = [await newManager(backend), await newDiner(backend)];
    const {restaurant} = await manager.openWithMenu({}, {date: (await diner.nearby()).date});
    assert.equal((await diner.nearby()).items[0].restaurant.id, restaurant.id);
    assert.equal((await diner.ok('GET', '/geocode?q=nantes')).items[0].city, 'Nantes');

    const script = /src="([^"]+\.js)"/.exec(await diner.ok('GET', '/app/'))?.[1];
    const preview = /"og:image" content="([^"]+)"/.exec(await diner.ok('GET', `/r/${restaurant.id}`))?.[1];
    for (const address of [script, preview]) {
        assert.equal((await fetch(new URL(String(address), url))).status, 200, address);
    }
}

async function check(name: string, source: string): Promise<void> {
    const folder = join(scratch, name);
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--engine-strict', source);
    assert.deepEqual(
        readdirSync(join(folder, 'node_modules')).filter(entry => /^@?react/.test(entry)),
        [],
    );

    // A group of its own, so that the signal reaches the server and not only npx.
    const server = spawn('npx', ['--no', 'dailymenu', 'serve', '--port', '0'], {
        cwd: folder,
        detached: true,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const printed: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
        server.on('close', () => reject(new Error('The server did not start')));
        createInterface({input: server.stdout}).on('line', line => {
            printed.push(line);
            const address = /open (http\S+)\/app\//.exec(line)?.[1];
            return address && resolve(address);
        });
    });
    try {
        await runMainJob(url, printed);
        assert.equal(statSync(join(folder, 'dailymenu-data')).mode & 0o077, 0, 'The data folder is not private');
    } finally {
        process.kill(-Number(server.pid));
        await once(server, 'close');
    }
    console.log(`${name}, Node ${String(execFileSync('node', ['-v'])).trim()}: the main job runs.`);
}

function switchToNode(major: number): void {
    const prefix = join(scratch, 'node');
    execFileSync('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', `nodejs=${major}`], {
        stdio: 'inherit',
    });
    process.env.PATH = `${join(prefix, 'bin')}${delimiter}${process.env.PATH}`;
    // Where SQLite's binding has to be compiled, it needs this Node's headers.
    process.env.npm_config_nodedir = prefix;
}

try {
    npm('.', 'pack', '--pack-destination', scratch);
    const tarball = join(scratch, String(readdirSync(scratch)[0]));
    await check('from-tarball', tarball);
    await check('from-git', `git+${pathToFileURL('.').href}`);
    switchToNode(NEWEST_LTS);
    await check('from-tarball-on-lts', tarball);
} finally {
    rmSync(scratch, {recursive: true});
}
