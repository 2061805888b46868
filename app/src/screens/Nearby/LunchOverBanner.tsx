import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import {parisTime} from '@dailymenu/core/parisTime';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useSearchCounts} from '../../queries/searchCounts';
import {useNow} from '../../services/clock';
import {useOtherDay} from './useOtherDay';

function NextDay({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const nextDay = useOtherDay(search, useSearchCounts(search).counts?.days);
    return nextDay && <Banner tone="warning" icon="clock" message={t('nearby.days.over')} action={nextDay} />;
}

/** Offers the next day that has menus, once most of today's are no longer served. */
export function LunchOverBanner({search, items = []}: {search: Search; items?: NearbyItem[]}): ReactNode {
    const time = parisTime(useNow());
    const ended = items.filter(({restaurant}) => restaurant.lunchClose <= time);
    return !search.date && ended.length > items.length / 2 && <NextDay search={search} />;
}
