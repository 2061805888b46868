import type {Filters} from '@dailymenu/core/filters';
import {RANK_BY} from '@dailymenu/core/listOrder';
import type {ListOrder} from '@dailymenu/core/searchChoices';
import type {Database} from '../database/database';
import {favouriteIds} from '../saved/favourites';
import {FACT} from '../searchIndex/facts';
import {amongIds, comparedPriceCents} from '../searchIndex/row';
import type {RankOf} from './pagePicker';

/** Favourites first is the one order that needs the database. */
export async function rankingFor(
    database: Database,
    userId: string,
    {sort, filters}: {sort: ListOrder; filters: Filters},
): Promise<RankOf> {
    if (sort === 'distance') {
        return undefined;
    }
    const isFavourite = amongIds(sort === 'favourites' ? await database.read(db => favouriteIds(db, userId)) : []);
    const rankBy = RANK_BY[sort];
    return row =>
        rankBy({
            priceCents: comparedPriceCents(row, filters),
            likeCount: row.get(FACT.likeCount),
            isFavourite: isFavourite(row),
        });
}
