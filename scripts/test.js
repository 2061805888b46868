// Every check that this machine allows, after a build. `--no-skips` makes a missing program a failure.
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {text} from 'node:stream/consumers';
import pLimit from 'p-limit';

// Tests spend much of their time waiting, so it takes three steps to keep two cores busy.
const STEPS_AT_ONCE = 3;

const succeeds = command => spawnSync(command, {shell: true}).status === 0;

const hasChromium = Boolean(process.env.CHROMIUM_PATH) || succeeds('command -v chromium');
const canStartPostgres = !process.env.TEST_DATABASE_URL && succeeds('ls /usr/lib/postgresql/*/bin/initdb');
const hasPostgres = Boolean(process.env.TEST_DATABASE_URL) || canStartPostgres;

// These two runners have many processes. At an equal priority, Jest's single one would end last, beside an idle core.
const vitest = 'nice -n 3 npx vitest run --reporter=dot --no-color';
const playwright = 'nice -n 3 npx playwright test -c e2e --reporter=dot';

const testRunners = {
    'core and server': canStartPostgres ? `scripts/with-postgres.sh ${vitest}` : vitest,
    'phone flows': 'npm test -w app',
    ...(hasChromium && {'browser journeys': playwright}),
};
const otherChecks = {
    'phone build checks': 'node app/scripts/check-phone.js',
    'lint and format': 'npm run lint',
    types: 'npm run types',
};
const missingTools = [
    !hasChromium && 'the browser journeys: no chromium on PATH, and no CHROMIUM_PATH',
    !hasPostgres && "the server's tests on PostgreSQL: it is not installed, and there is no TEST_DATABASE_URL",
    !succeeds('command -v ntfy') && 'the push to a real ntfy server: no ntfy on PATH',
].filter(Boolean);
const missingData = existsSync('../shared/data') ? [] : ['the tests on real data: there is no ../shared/data'];

if (process.argv.includes('--no-skips') && missingTools.length > 0) {
    console.error(missingTools.map(reason => `FAILED   ${reason}`).join('\n'));
    process.exit(1);
}

const env = {
    ...process.env,
    NODE_ENV: undefined,
    // With Node's usual 16 MB, compilers and renderers spend much of their time collecting garbage.
    NODE_OPTIONS: '--max-semi-space-size=64',
    ALREADY_BUILT: 'yes',
    npm_config_loglevel: 'silent',
};

async function run([name, command]) {
    console.log(`started  ${name}`);
    const start = performance.now();
    const child = spawn(`(${command}) 2>&1`, {shell: true, stdio: ['ignore', 'pipe', 'inherit'], env});
    const [output, [status]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
    const passed = status === 0;
    console.log(`${passed ? 'passed' : 'FAILED'}   ${name} (${Math.round((performance.now() - start) / 1000)} s)`);
    return {name, passed, report: `\n=== ${name}: ${command}\n${output.trim()}`};
}

// The long steps start first, and report last.
const outcomes = await pLimit(STEPS_AT_ONCE).map(Object.entries({...testRunners, ...otherChecks}), run);
const failed = outcomes.filter(outcome => !outcome.passed).map(outcome => outcome.name);

outcomes.toReversed().forEach(outcome => console.log(outcome.report));
console.log();
[...missingTools, ...missingData].forEach(reason => console.log(`skipped  ${reason}`));
console.log(failed.length > 0 ? `FAILED   ${failed.join(', ')}` : `passed   all ${outcomes.length} steps`);
process.exitCode = failed.length > 0 ? 1 : 0;
