import {column, table} from '../database/table';

/** What a user did to a restaurant, and on which day in Paris. */
interface Mark {
    userId: string;
    restaurantId: string;
    date: string;
}

const markColumns = {userId: column.key, restaurantId: column.key, date: column.text};

export const Views = table<Mark & {firstViewedAt: string}>('views', {...markColumns, firstViewedAt: column.text});

export const Dismissals = table<Mark>('dismissals', markColumns);

/** How many diners have opened a restaurant. It names nobody, so clearing a history leaves it alone. */
export interface ViewTally {
    restaurantId: string;
    total: number;
    /** The day of the latest opening. */
    lastDate: string;
    /** The total when that day began. */
    beforeLastDate: number;
}

export const ViewTallies = table<ViewTally>('view_tallies', {
    restaurantId: column.key,
    total: column.integer,
    lastDate: column.text,
    beforeLastDate: column.integer,
});

export const discoveryTables = [Views, Dismissals, ViewTallies];
