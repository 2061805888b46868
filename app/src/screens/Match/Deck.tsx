import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryState} from '../../components/QueryState';
import {SampleBanner} from '../../components/SampleBanner';
import {Screen} from '../../components/Screen';
import {useDraw} from '../../queries/match';
import {useSearch} from '../../queries/search';
import {ifOnline} from '../../services/ifOnline';
import {LocationBanner} from '../Location/LocationBanner';
import {LocationPrompt} from '../Location/LocationPrompt';
import {FilterBar} from '../Nearby/FilterBar';
import {NoMenus} from '../Nearby/NoMenus';
import {Cards} from './Cards';

function Draw({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const draw = useDraw(search);
    return (
        <QueryState query={draw}>
            {({id, items, total}) =>
                items.length === 0 ? (
                    <Screen>
                        <NoMenus search={search} title={t('match.empty')} />
                    </Screen>
                ) : (
                    <Cards
                        key={id}
                        items={items}
                        total={total}
                        filters={search.filters}
                        shuffle={{busy: draw.shuffling, onPress: ifOnline(draw.shuffle)}}
                    />
                )
            }
        </QueryState>
    );
}

export default function Deck(): ReactNode {
    const search = useSearch();
    return search ? (
        <>
            <FilterBar />
            <SampleBanner />
            <LocationBanner />
            <OfflineBanner />
            <Draw search={search} />
        </>
    ) : (
        <LocationPrompt />
    );
}
