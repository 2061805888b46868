import {findOrCreateUser, grantRole} from '../../src/accounts/users';
import {startServer} from '../../src/server';
import {readSettings} from '../../src/settings';
import type {Peers} from '../../src/workers/peers';
import {lastCodeIn, START} from './cast';
import {newStorage, onPostgres} from './storage';

export interface TestServerOptions {
    /** Settings. Rate limits are off unless they say `RATE_LIMITS: 'on'`. */
    env?: Record<string, string>;
    /** A database to share with another server or a command; otherwise a new one, removed at `stop`. */
    storage?: {env: Record<string, string>};
    time?: string;
    sample?: boolean;
    standIn?: boolean;
    peers?: Peers;
}

/** The real server in this process, with a clock that runs on from wherever a test sets it. */
export async function startTestServer({env, storage, time = START, peers, ...mode}: TestServerOptions = {}) {
    const own = storage ? undefined : await newStorage(onPostgres && !mode.sample);
    const databaseEnv = (storage ?? own)!.env;
    const printed: string[] = [];
    let offset = Date.parse(time) - Date.now();
    const server = await startServer(
        readSettings({RATE_LIMITS: 'off', MAX_WAITING_WRITES: '100000', ...databaseEnv, ...env}, mode),
        {host: '127.0.0.1', port: 0},
        {clock: () => new Date(Date.now() + offset), print: line => printed.push(line), peers},
    );
    const {database} = server.context;
    return {
        ...server,
        database,
        /** The settings that name its database. */
        env: databaseEnv,
        printed,
        codeFor: async (email: string) => lastCodeIn(printed, email)!,
        setTime: async (instant: string) => void (offset = Date.parse(instant) - Date.now()),
        makeModerator: (email: string) =>
            database.write(async db => grantRole(db, await findOrCreateUser(db, email), 'moderator')),
        async stop() {
            await server.stop();
            await own?.remove();
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
