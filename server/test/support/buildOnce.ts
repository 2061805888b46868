import {execSync} from 'node:child_process';

/** Tests of commands run the built file, so it must not be stale. Under `npm test`, other runners are reading it. */
export default function setup() {
    if (!process.env.ALREADY_BUILT) {
        execSync('npm run build -w server', {stdio: ['ignore', 'ignore', 'inherit']});
    }
}
