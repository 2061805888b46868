import type {NearbyPage, Search} from '@dailymenu/core/api/nearby';
import {ListCounter} from '@dailymenu/core/counting';
import type {PageRequest} from '../database/paging';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {PagePicker, type RankOf} from './pagePicker';

export function listNearby(day: Day, query: Search & PageRequest, rankOf: RankOf): Buffer {
    const {date} = day;
    const picker = new PagePicker(date, query, rankOf);
    const {search, correctedText} = day.correct(query);
    const counter = new ListCounter(search.filters);
    for (const records of day.menus.around(search)) {
        picker.addRecords(records, counter.add(records));
    }
    const {rows, nextCursor} = picker.page();
    return listAnswer<Omit<NearbyPage, 'items'>>(
        {date, correctedText, total: counter.total, nextCursor, counts: counter.counts()},
        rows,
    );
}
