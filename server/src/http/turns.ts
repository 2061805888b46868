import pLimit, {type LimitFunction} from 'p-limit';

type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs so many of each account's tasks at once. The others wait, and hold up no other account's. */
export function limitEachAccount(concurrency: number): InTurn {
    const accounts = new Map<string, {limit: LimitFunction; tasks: number}>();
    return async (userId, work) => {
        const account = accounts.get(userId) ?? {limit: pLimit(concurrency), tasks: 0};
        accounts.set(userId, account);
        account.tasks += 1;
        try {
            return await account.limit(work);
        } finally {
            account.tasks -= 1;
            if (account.tasks === 0) {
                accounts.delete(userId);
            }
        }
    };
}

/** Runs one task at a time. Accounts take turns, so a task waits for one of each other account at most. */
export function takeTurns(): InTurn {
    const [oneOfEachAccount, oneAtATime] = [limitEachAccount(1), pLimit(1)];
    return (userId, work) => oneOfEachAccount(userId, () => oneAtATime(work));
}
