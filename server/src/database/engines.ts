import type {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Client} from 'pg';
import type {QueryRunner} from 'typeorm';
import {faultCode} from './faults';

/** What the two databases do differently. A patience of 0 ms has no end. */
export interface Engine {
    /** Breaks the runner's connection if it stays silent for that long. Gives the function that stops watching. */
    watch(runner: QueryRunner, patienceMs: number): Promise<() => void>;
    /** Begins a transaction once no other process is writing. */
    beginWrite(runner: QueryRunner, patienceMs: number): Promise<unknown>;
    /** Begins a transaction that sees one moment, and holds nobody up. */
    beginSnapshot(runner: QueryRunner): Promise<unknown>;
}

export const SQLITE_BUSY_TIMEOUT_MS = 10_000;
const SQLITE_RETRY_MS = 2;
const POSTGRES_WRITE_LOCK = 12_001_400;

export const sqlite: Engine = {
    watch: async () => () => undefined,

    // SQLite's own waiting blocks the thread, and with it the answers that come from memory.
    async beginWrite(runner, patienceMs) {
        const deadline = performance.now() + (patienceMs || Infinity);
        await runner.query('PRAGMA busy_timeout = 0');
        try {
            for (;;) {
                try {
                    return await runner.query('BEGIN IMMEDIATE');
                } catch (error) {
                    if (!faultCode(error)?.startsWith('SQLITE_BUSY') || performance.now() > deadline) {
                        throw error;
                    }
                    await sleep(SQLITE_RETRY_MS);
                }
            }
        } finally {
            await runner.query(`PRAGMA busy_timeout = ${SQLITE_BUSY_TIMEOUT_MS}`);
        }
    },

    beginSnapshot: runner => runner.query('BEGIN'),
};

export const postgres: Engine = {
    // A cut cable sends no error, and pg's query_timeout would hand the dead connection back to the pool.
    async watch(runner, patienceMs) {
        const client: Client = await runner.connect();
        const socket = client.connection.stream as Socket;
        const giveUp = (): void => void socket.destroy(new Error('it stopped answering'));
        socket.setTimeout(patienceMs).once('timeout', giveUp);
        return () => socket.setTimeout(0).off('timeout', giveUp);
    },

    // Without the first time-out, a server cut off in mid-write would keep the lock from all the others.
    beginWrite: (runner, patienceMs) =>
        runner.query(
            `BEGIN ISOLATION LEVEL READ COMMITTED;
             SET LOCAL idle_in_transaction_session_timeout = ${patienceMs};
             SET LOCAL lock_timeout = ${patienceMs};
             SELECT pg_advisory_xact_lock(${POSTGRES_WRITE_LOCK})`,
        ),

    beginSnapshot: runner => runner.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'),
};
