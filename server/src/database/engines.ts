import type {Socket} from 'node:net';
import type {Client} from 'pg';
import {QueryFailedError, type QueryRunner} from 'typeorm';
import {faultCode} from './faults';

/** What the two databases do differently. A patience of 0 ms has no end. */
export interface Engine {
    /** Breaks the runner's connection if it stays silent for that long. Gives the function that stops watching. */
    watch(runner: QueryRunner, patienceMs: number): Promise<() => void>;
    /** Begins a transaction in which no other process writes. False if one is writing, and this cannot wait for it. */
    beginWrite(runner: QueryRunner, patienceMs: number): Promise<boolean>;
    /** Runs a statement, which stays prepared for the next time, and gives its rows. */
    query(runner: QueryRunner, text: string, values: unknown[]): Promise<Record<string, unknown>[]>;
    /** Runs statements that have no parameters, in as few round trips as it can. */
    runAll(runner: QueryRunner, statements: string[]): Promise<unknown>;
    /** Begins a transaction that sees one moment, and holds nobody up. */
    beginSnapshot(runner: QueryRunner): Promise<unknown>;
}

export const SQLITE_BUSY_TIMEOUT_MS = 10_000;
const POSTGRES_WRITE_LOCK = 12_001_400;

/** SQLite's own waiting blocks the thread, and with it every answer. */
async function withoutWaiting(runner: QueryRunner, statement: string): Promise<void> {
    await runner.query('PRAGMA busy_timeout = 0');
    try {
        await runner.query(statement);
    } finally {
        await runner.query(`PRAGMA busy_timeout = ${SQLITE_BUSY_TIMEOUT_MS}`);
    }
}

/** While another connection uses the log, this leaves it for the next time. */
export const emptySqliteLog = (runner: QueryRunner): Promise<void> =>
    withoutWaiting(runner, 'PRAGMA wal_checkpoint(TRUNCATE)');

export const sqlite: Engine = {
    watch: async () => () => undefined,

    async beginWrite(runner) {
        try {
            await withoutWaiting(runner, 'BEGIN IMMEDIATE');
            return true;
        } catch (error) {
            if (faultCode(error)?.startsWith('SQLITE_BUSY')) {
                return false;
            }
            throw error;
        }
    },

    query: async (runner, text, values) => (await runner.query(text, values, true)).records,

    async runAll(runner, statements) {
        for (const statement of statements) {
            await runner.query(statement);
        }
    },

    beginSnapshot: runner => runner.query('BEGIN'),
};

/** Each connection keeps what it has prepared. Long lists make many texts, which seldom come again. */
const PREPARED = {statements: 300, valuesEach: 16};
const statementNames = new Map<string, string>();

function statementName(text: string, values: unknown[]): string | undefined {
    const isWorthIt = values.length > 0 && values.length <= PREPARED.valuesEach;
    if (isWorthIt && !statementNames.has(text) && statementNames.size < PREPARED.statements) {
        statementNames.set(text, `dailymenu_${statementNames.size}`);
    }
    return statementNames.get(text);
}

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
    async beginWrite(runner, patienceMs) {
        await runner.query(
            `BEGIN ISOLATION LEVEL READ COMMITTED;
             SET LOCAL idle_in_transaction_session_timeout = ${patienceMs};
             SET LOCAL lock_timeout = ${patienceMs};
             SELECT pg_advisory_xact_lock(${POSTGRES_WRITE_LOCK})`,
        );
        return true;
    },

    // TypeORM names no statement, so PostgreSQL would plan each anew, which takes longer than running it.
    async query(runner, text, values) {
        const client: Client = await runner.connect();
        try {
            return (await client.query({name: statementName(text, values), text, values})).rows;
        } catch (error) {
            throw new QueryFailedError(text, values, error as Error);
        }
    },

    runAll: (runner, statements) => runner.query(statements.join('; ')),

    beginSnapshot: runner => runner.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'),
};
