import type {Writer} from './access';
import {recordChanges, type Change} from './changeFeed';
import {faultCode} from './faults';
import type {Write} from './writeQueue';

interface Transaction {
    /** An access of its own for each write, with the time at which that began. */
    open(): Omit<Writer, 'changed'>;
    run(...statements: string[]): Promise<unknown>;
}

/**
 * Runs writes one after the other in a transaction that has begun, and records their changes. One that throws is undone
 * alone. If it is the first, or if the database is at fault, this throws, and the caller rolls everything back.
 */
export async function runGroup(
    writes: AsyncIterable<Write>,
    transaction: Transaction,
): Promise<{outcomes: PromiseSettledResult<unknown>[]; hasChanges: boolean}> {
    const outcomes: PromiseSettledResult<unknown>[] = [];
    const kept: Change[][] = [];
    for await (const write of writes) {
        const isFirst = outcomes.length === 0;
        if (outcomes.length === 1) {
            await transaction.run('SAVEPOINT so_far');
        }
        const changes: Change[] = [];
        const changed: Writer['changed'] = (kind, key) => void changes.push({kind, key});
        try {
            const value = await write(Object.assign(transaction.open(), {changed}));
            if (!isFirst) {
                await transaction.run('RELEASE so_far', 'SAVEPOINT so_far');
            }
            outcomes.push({status: 'fulfilled', value});
            kept.push(changes);
        } catch (reason) {
            if (isFirst || faultCode(reason)) {
                throw reason;
            }
            await transaction.run('ROLLBACK TO so_far');
            outcomes.push({status: 'rejected', reason});
        }
    }
    const changes = kept.flat();
    await recordChanges(transaction.open(), changes);
    return {outcomes, hasChanges: changes.length > 0};
}
