// Every check that this machine allows. `--no-skips` makes a missing Chromium or PostgreSQL a failure.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

const run = (command, stdio = 'inherit') =>
    spawnSync(command, {shell: true, stdio, env: {...process.env, NODE_ENV: undefined}}).status === 0;

const hasChromium = Boolean(process.env.CHROMIUM_PATH) || run('command -v chromium', 'ignore');
const canStartPostgres = !process.env.TEST_DATABASE_URL && run('ls /usr/lib/postgresql/*/bin/initdb', 'ignore');
const hasPostgres = Boolean(process.env.TEST_DATABASE_URL) || canStartPostgres;

const steps = {
    'lint and format': 'npm run lint',
    types: 'npm run types',
    'core and server': `${canStartPostgres ? 'scripts/with-postgres.sh ' : ''}npx vitest run`,
    'phone flows': 'npm test -w app',
    'phone build checks': 'node app/scripts/check-phone.js',
    ...(hasChromium && {'browser journeys': 'npx playwright test -c e2e'}),
};
const missingTools = [
    !hasChromium && 'the browser journeys: no chromium on PATH, and no CHROMIUM_PATH',
    !hasPostgres && "the server's tests on PostgreSQL: it is not installed, and there is no TEST_DATABASE_URL",
].filter(Boolean);
const missingData = existsSync('../shared/data') ? [] : ['the tests on real data: there is no ../shared/data'];

const outcomes = Object.entries(steps).map(([name, command]) => {
    console.log(`\n=== ${name}: ${command}`);
    const start = performance.now();
    const passed = run(command);
    return {
        passed,
        line: `${passed ? 'passed' : 'FAILED'}   ${name} (${Math.round((performance.now() - start) / 1000)} s)`,
    };
});

console.log(`\n${outcomes.map(outcome => outcome.line).join('\n')}`);
for (const reason of [...missingTools, ...missingData]) {
    console.log(`skipped  ${reason}`);
}
const skipsFail = process.argv.includes('--no-skips') && missingTools.length > 0;
process.exitCode = skipsFail || outcomes.some(outcome => !outcome.passed) ? 1 : 0;
