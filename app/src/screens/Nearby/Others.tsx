import type {Search} from '@dailymenu/core/api/nearby';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {SectionHeader} from '../../components/SectionHeader';
import {useNavigation} from '../../navigation/useNavigation';
import {distinctItems, idOf} from '../../queries/answers';
import {useOtherRestaurants} from '../../queries/restaurantSearch';
import {useCorrectedFilters, useSearch} from '../../queries/search';
import {LocationPrompt} from '../Location/LocationPrompt';
import {CorrectionBanner} from './CorrectionBanner';
import {FoundRow} from './FoundRow';
import {useDayName} from './useDayName';
import {useOpenRestaurant} from './useOpenRestaurant';

function Restaurants({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const nameOf = useDayName();
    const open = useOpenRestaurant(search.date);
    const query = useOtherRestaurants(search);
    const items = useMemo(() => query.data && distinctItems(query.data.pages), [query.data]);
    const first = query.data?.pages[0];
    const filters = useCorrectedFilters(search.filters, first?.correctedText);
    return (
        <PagedList
            query={query}
            items={items}
            keyExtractor={idOf}
            renderItem={({item}) => <FoundRow item={item} date={search.date} filters={filters} onOpen={open} />}
            ListHeaderComponent={
                first?.total ? (
                    <>
                        <CorrectionBanner typed={search.filters.text} corrected={first.correctedText} />
                        <SectionHeader
                            title={`${nameOf(first.date)} · ${t('nearby.others.count', {count: first.total})}`}
                        />
                    </>
                ) : null
            }
            empty={
                <EmptyState icon="store" title={t('nearby.others.none')}>
                    <Button variant="secondary" label={t('filters.title')} onPress={() => push('Nearby/Filters')} />
                </EmptyState>
            }
        />
    );
}

/** The restaurants of the search that have no menu that day. */
export default function Others(): ReactNode {
    const search = useSearch();
    return search ? <Restaurants search={search} /> : <LocationPrompt />;
}
