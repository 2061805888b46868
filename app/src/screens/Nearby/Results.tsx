import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {FlashListRef} from '@shopify/flash-list';
import {hashKey} from '@tanstack/react-query';
import {useCallback, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MenuCard} from '../../components/menus/MenuCard';
import {PagedList} from '../../components/PagedList';
import {SampleBanner} from '../../components/SampleBanner';
import {useFormat} from '../../components/useFormat';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNearbyList} from '../../queries/nearby';
import type {Listing} from '../../queries/savedMenus';
import {useCentre} from '../../services/centre';
import {useToday} from '../../services/clock';
import {FilterBar} from './FilterBar';
import {Header} from './Header';
import {NewMenusPill} from './NewMenusPill';
import {NoMenus} from './NoMenus';
import {TroubleBanner} from './TroubleBanner';
import {useNewMenus} from './useNewMenus';
import {useWishLabels} from './useWishLabels';

const keyOf = (item: NearbyItem): string => item.restaurant.id;

function useSummary(radiusKm: number, listing: Listing | undefined): string {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    const radius = useWishLabels().radius(radiusKm);
    if (listing && listing.date !== today) {
        return t('nearby.summary.otherDay', {date: format.date(listing.date)});
    }
    return listing?.total === undefined
        ? t('nearby.summary.uncounted', {radius})
        : t('nearby.summary.counted', {count: listing.total, radius, time: listing.time});
}

/** Nearby, once there is a centre. */
export function Results({search}: {search: Search}): ReactNode {
    const list = useNearbyList(search, useScreenVisible());
    const {listing} = list;
    const {items, waiting, showAll} = useNewMenus(hashKey([search, listing?.date]), listing);
    const summary = useSummary(search.radiusKm, listing);
    const scroller = useRef<FlashListRef<NearbyItem>>(null);
    // Another search starts from the top. A diner who has only walked on keeps their place.
    const scrollKey = hashKey([useCentre()?.name, search.radiusKm, search.filters, useToday()]);

    const open = useCallback((id: string) => void id, []);
    const renderCard = useCallback(
        ({item}: {item: NearbyItem}) => <MenuCard item={item} filters={search.filters} onOpen={open} />,
        [search.filters, open],
    );

    function showNewMenus(): void {
        showAll();
        scroller.current?.scrollToOffset({offset: 0});
    }

    return (
        <>
            <Header summary={summary} />
            <FilterBar />
            <TroubleBanner list={list} />
            <View style={styles.body}>
                <PagedList
                    key={scrollKey}
                    ref={scroller}
                    testID="nearby-list"
                    query={list.query}
                    items={items}
                    keyExtractor={keyOf}
                    renderItem={renderCard}
                    onRefreshed={showAll}
                    ListHeaderComponent={<SampleBanner />}
                    empty={<NoMenus search={search} savedOnly={listing?.total === undefined} />}
                />
                <NewMenusPill count={waiting} onPress={showNewMenus} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({body: {flex: 1}});
