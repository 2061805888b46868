import type {EntityManager, EntitySchema} from 'typeorm';

type Reads = 'find' | 'findBy' | 'findOne' | 'findOneBy' | 'findOneByOrFail' | 'count' | 'countBy' | 'existsBy';
type Writes = 'insert' | 'upsert' | 'update' | 'increment' | 'delete';

/**
 * What other parts of this process, and other processes, may hold in memory:
 * - `restaurant`: a restaurant, its menus or their likes, by the restaurant's id;
 * - `sign-ins`: the sign-ins of a user, some of which have ended or lost a token;
 * - `history`: what a user has opened, dismissed, favourited, liked or booked;
 * - `notifications`: what waits to be delivered;
 * - `addresses`: the imported streets of a town;
 * - `everything`: the database was created, migrated or restored;
 * - `nothing`: a trial of whether writes work.
 */
export type ChangeKind =
    'restaurant' | 'sign-ins' | 'history' | 'notifications' | 'addresses' | 'everything' | 'nothing';

/** There are two ways to ask: TypeORM's finders, and `rows` for what they cannot say. */
export interface Reader extends Pick<EntityManager, Reads> {
    readonly now: Date;
    /** The date in Paris. */
    readonly today: string;
    /**
     * Runs SQL that both databases understand, with `:name` and `:...list` parameters. Given the table whose rows it
     * selects, it reads them as a finder would, in a fraction of the time.
     */
    rows<Row>(sql: string, parameters?: Record<string, unknown>, table?: EntitySchema<Row>): Promise<Row[]>;
}

export interface Writer extends Reader, Pick<EntityManager, Writes> {
    /** Records a change in this transaction, for the `ChangeFeed` of every server. */
    changed(kind: ChangeKind, key: string): void;
}
