import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import {postsRegularly, type Row} from '../searchIndex/row';
import {PagePicker} from './pagePicker';

type Endpoint = 'GET /restaurants/search';

/** Regular posters, then those with any recent or coming menu, then the others. */
function rankByPosting(row: Row): number {
    if (postsRegularly(row)) {
        return 0;
    }
    return row.get(FACT.recentMenus) > 0 || row.get(FACT.menuDates) !== 0 ? 1 : 2;
}

export function searchRestaurants(day: Day, {q, withoutMenu, ...query}: InputOf<Endpoint>['query']): Buffer {
    const {date} = day;
    const picker = new PagePicker(date, query, rankByPosting);
    const {search, correctedText} = day.correct(q ? {...query, filters: {...query.filters, text: q}} : query);
    const found = [...(withoutMenu ? [] : day.matchingMenus(search)), ...day.matchingWithoutMenu(search)];
    found.forEach(row => picker.add(row));
    const {rows, nextCursor} = picker.page();
    return listAnswer<Omit<AnswerOf<Endpoint>, 'items'>>(
        {date, correctedText, total: found.length, nextCursor},
        rows,
        row => ({
            postsRegularly: postsRegularly(row),
        }),
    );
}
