import {execFileSync} from 'node:child_process';
import {test as base} from '.';
import {newStorage} from '../../server/test/support/storage';

/** The server's database is one that the operator's commands can open too. */
export const test = base.extend<{storage: Awaited<ReturnType<typeof newStorage>>}>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async storage({}, use) {
        const storage = await newStorage();
        await use(storage);
        await storage.remove();
    },
    serverOptions: ({storage: {env}}, use) => use({storage: {env}}),
});

export const dailymenu = ({env}, ...args: string[]) =>
    execFileSync('dist/server/dailymenu.js', args, {env: {...env, PATH: process.env.PATH}});
