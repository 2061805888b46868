import {countInMemory, type CountCalls} from './rateCounts';

/** What each worker does for the others. */
export interface Services {
    catchUp(): Promise<void>;
    readMetrics(): Promise<object[]>;
}

/** The other processes of this server, as one of them sees them. */
export interface Peers {
    /** From 1, and passed on to a replacement. Undefined in a server of one process. */
    workerNumber?: number;
    countCalls: CountCalls;
    /** Once this resolves, no other worker answers a write before this one has applied it. */
    join(services: Services): Promise<void>;
    /** Resolves when the others have applied all that is committed. */
    catchUpOthers(): Promise<unknown>;
    readOthersMetrics(): Promise<object[][]>;
}

export function noPeers(): Peers {
    return {
        countCalls: countInMemory(),
        join: async () => undefined,
        catchUpOthers: async () => undefined,
        readOthersMetrics: async () => [],
    };
}
