import type {Cuisine} from '@dailymenu/core/vocabulary';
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
const OpeningCounts = table<OpeningCount & {restaurantId: string}>('view_tallies', {
    restaurantId: column.key,
    total: column.integer,
    lastDate: column.text,
    beforeLastDate: column.integer,
});

export interface NamedTastes {
    /** None if the diner skipped the question. */
    cuisines: Cuisine[];
    answeredAt: string;
}

export const Tastes = table<NamedTastes & {userId: string}>('tastes', {
    userId: column.key,
    cuisines: column.json,
    answeredAt: column.text,
});

/** One row for a diner's whole day, so that a batch is one small write. */
export const ShownCards = table<{userId: string; date: string; restaurantIds: string[]}>('shown_cards', {
    userId: column.key,
    date: column.key,
    restaurantIds: column.json,
});

export const discoveryTables = [Views, Dismissals, OpeningCounts, Tastes, ShownCards];
