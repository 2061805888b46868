import type {Clock} from './clock';
import type {Database} from './database/database';
import type {Settings} from './settings';
import type {Peers} from './workers/peers';

/** What tests and workers replace. */
export interface Surroundings {
    clock: Clock;
    /** Writes a line for the operator. */
    print: (line: string) => void;
    peers: Peers;
}

/** What every subject is given. One that needs more names it beside this, and the assembly provides it. */
export interface Context extends Surroundings {
    settings: Settings;
    database: Database;
}
