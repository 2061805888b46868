import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryState} from '../../components/QueryState';
import {SampleBanner} from '../../components/SampleBanner';
import {Screen} from '../../components/Screen';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {useTopBar} from '../../navigation/screenContext';
import {useDraw} from '../../queries/match';
import {useCorrectedFilters, useSearch} from '../../queries/search';
import {ifOnline} from '../../services/ifOnline';
import {LocationBanner} from '../Location/LocationBanner';
import {LocationPrompt} from '../Location/LocationPrompt';
import {CorrectionBanner} from '../Nearby/CorrectionBanner';
import {DayBar} from '../Nearby/DayBar';
import {FilterBar} from '../Nearby/FilterBar';
import {LunchOverBanner} from '../Nearby/LunchOverBanner';
import {NoMenus} from '../Nearby/NoMenus';
import {useDayBar} from '../Nearby/useDayBar';
import {useOpenRestaurant} from '../Nearby/useOpenRestaurant';
import {Cards} from './Cards';

function Draw({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const draw = useDraw(search);
    const filters = useCorrectedFilters(search.filters, draw.data?.correctedText);
    const open = useOpenRestaurant(search.date);
    return (
        <>
            <CorrectionBanner typed={search.filters.text} corrected={draw.data?.correctedText} />
            <LunchOverBanner search={search} items={draw.data?.items} />
            <QueryState query={draw}>
                {({id, items, total}) =>
                    items.length === 0 ? (
                        <Screen>
                            <NoMenus search={search} noneToday={t('match.empty')} />
                        </Screen>
                    ) : (
                        <Cards
                            key={id}
                            items={items}
                            total={total}
                            filters={filters}
                            onOpen={open}
                            shuffle={{busy: draw.shuffling, onPress: ifOnline(draw.shuffle)}}
                        />
                    )
                }
            </QueryState>
        </>
    );
}

export default function Deck(): ReactNode {
    const {t} = useTranslation();
    const search = useSearch();
    const days = useDayBar();
    useTopBar({
        buttons: search
            ? [{label: t(days.isShown ? 'nearby.days.hide' : 'nearby.days.show'), onPress: days.toggle}]
            : [],
    });
    return search ? (
        <>
            {days.isShown && <DayBar search={search} />}
            <FilterBar />
            <SampleBanner />
            <LocationBanner />
            <OfflineBanner />
            <Draw search={search} />
            <ShortlistBar />
        </>
    ) : (
        <LocationPrompt />
    );
}
