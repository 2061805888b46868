import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';

/** How many diners have opened a restaurant. */
export interface OpeningCount {
    total: number;
    /** The day of the latest opening. */
    lastDate: string;
    /** The total when that day began. */
    beforeLastDate: number;
}

/** What the subjects tell the index of a restaurant that anyone may see. */
export interface Listing {
    restaurant: Restaurant;
    /** Those that anyone may see, of the dates that the index asked for. */
    menus: Menu[];
    /** On how many of the days that tell a regular poster it had a menu. */
    recentMenus: number;
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    /** Absent until somebody opens it. */
    openings?: OpeningCount;
}
