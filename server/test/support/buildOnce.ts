import {execSync} from 'node:child_process';

/** Tests of commands run the built file, so it must not be stale. */
export default function setup() {
    execSync('npm run build -w server', {stdio: ['ignore', 'ignore', 'inherit']});
}
