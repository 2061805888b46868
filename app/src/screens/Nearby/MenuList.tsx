import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {FlashListRef} from '@shopify/flash-list';
import {hashKey} from '@tanstack/react-query';
import {useCallback, useMemo, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MenuCard} from '../../components/menus/MenuCard';
import {PagedList} from '../../components/PagedList';
import {SampleBanner} from '../../components/SampleBanner';
import {SuggestVoteRow} from '../../components/sharing/SuggestVoteRow';
import {idOf} from '../../queries/answers';
import {reorderSuggestions} from '../../queries/discovery';
import type {NearbyList} from '../../queries/nearby';
import {useCorrectedFilters, useListSearch} from '../../queries/search';
import {useCentre} from '../../services/centre';
import {useToday} from '../../services/clock';
import {NewForYouStrip} from '../Discovery/NewForYouStrip';
import {TodaysLunch} from '../Sharing/TodaysLunch';
import {NewMenusPill, PILL_ROOM} from './NewMenusPill';
import {NoMenus} from './NoMenus';
import {OthersRow} from './OthersRow';
import {useNewMenus} from './useNewMenus';
import {useOpenRestaurant} from './useOpenRestaurant';
import {useStayAtTop} from './useStayAtTop';

const SUGGESTED_VOTE_PLACES = 3;

export function MenuList({search, list: {query, listing}}: {search: Search; list: NearbyList}): ReactNode {
    const ordered = useListSearch(search);
    const {items, waiting, revealed, reveal} = useNewMenus(ordered, listing, query.dataUpdatedAt);
    const scroller = useRef<FlashListRef<NearbyItem>>(null);
    const scrollOnceShown = useRef<number>(undefined);
    const centre = useCentre();
    const today = useToday();
    const date = search.date ?? today;
    // Another search starts from the top. A diner who has only walked on keeps their place.
    const scrollKey = hashKey([
        centre?.source === 'manual' && centre,
        search.radiusKm,
        search.filters,
        ordered.sort,
        date,
    ]);
    const {key, onScroll} = useStayAtTop(scrollKey, items?.map(idOf) ?? []);

    const open = useOpenRestaurant(search.date);
    const filters = useCorrectedFilters(search.filters, listing?.correctedText);
    const renderCard = useCallback(
        ({item}: {item: NearbyItem}) => (
            <MenuCard
                item={item}
                filters={filters}
                lowestPriceFirst={ordered.sort === 'price'}
                isNew={revealed.has(item.menu.id)}
                onOpen={open}
            />
        ),
        [filters, ordered.sort, revealed, open],
    );

    function renewAll(): void {
        reveal();
        reorderSuggestions();
    }

    function showNewMenus(): void {
        scrollOnceShown.current = listing?.items.findIndex(item => waiting.has(item.menu.id));
        reveal();
    }

    function scrollToNewMenus(): void {
        const index = scrollOnceShown.current;
        if (index !== undefined && waiting.size === 0) {
            scrollOnceShown.current = undefined;
            void scroller.current?.scrollToIndex({index});
        }
    }

    // In an empty list, the wider searches come first.
    const strip = useMemo(() => <NewForYouStrip search={search} />, [search]);
    return (
        <View style={styles.list}>
            <PagedList
                key={key}
                ref={scroller}
                testID="nearby-list"
                query={query}
                items={items}
                keyExtractor={idOf}
                renderItem={renderCard}
                onScroll={onScroll}
                contentContainerStyle={waiting.size > 0 && styles.abovePill}
                onRefreshed={renewAll}
                onCommitLayoutEffect={scrollToNewMenus}
                ListHeaderComponent={
                    <>
                        <TodaysLunch />
                        <SampleBanner />
                        {items?.length !== 0 && strip}
                        {items && items.length >= SUGGESTED_VOTE_PLACES && <SuggestVoteRow />}
                    </>
                }
                end={<OthersRow search={search} />}
                empty={
                    <>
                        <NoMenus search={search} savedOnly={listing?.total === undefined || listing.date !== date} />
                        {strip}
                    </>
                }
            />
            <NewMenusPill count={waiting.size} onPress={showNewMenus} />
        </View>
    );
}

const styles = StyleSheet.create({list: {flex: 1}, abovePill: {paddingBottom: PILL_ROOM}});
