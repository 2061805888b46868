import {column, table} from '../database/table';
import type {OpeningCount} from '../searchIndex/listing';

/** What a user did to a restaurant, and on which day in Paris. */
interface Dated {
    userId: string;
    restaurantId: string;
    date: string;
}

const datedColumns = {userId: column.key, restaurantId: column.key, date: column.text};

export const Views = table<Dated & {firstViewedAt: string}>('views', {...datedColumns, firstViewedAt: column.text});

export const Dismissals = table<Dated>('dismissals', datedColumns);

/** It names nobody, so clearing a history leaves it alone. */
export const OpeningCounts = table<OpeningCount & {restaurantId: string}>('view_tallies', {
    restaurantId: column.key,
    total: column.integer,
    lastDate: column.text,
    beforeLastDate: column.integer,
});

export const discoveryTables = [Views, Dismissals, OpeningCounts];
