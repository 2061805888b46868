import type {Search} from '@dailymenu/core/api/nearby';
import {memo, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Covered} from '../../components/Covered';
import {IconButton} from '../../components/IconButton';
import {canShowMap} from '../../components/maps/canShowMap';
import {QueryState} from '../../components/QueryState';
import {SampleBanner} from '../../components/SampleBanner';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {loadScreen} from '../../navigation/loadScreen';
import type {ScreenName} from '../../navigation/screens';
import {useNearbyList} from '../../queries/nearby';
import {useListSearch} from '../../queries/search';
import {useToday} from '../../services/clock';
import {LocationBanner} from '../Location/LocationBanner';
import {PostMenuRow} from '../Manager/PostMenuRow';
import {CorrectionBanner} from './CorrectionBanner';
import {DayBar} from './DayBar';
import {FilterBar} from './FilterBar';
import {Header} from './Header';
import {LunchOverBanner} from './LunchOverBanner';
import {useNearbyMap} from './Map/useNearbyMap';
import {MenuList} from './MenuList';
import {OrderChip} from './OrderChip';
import {TroubleBanner} from './TroubleBanner';
import {useDayBar} from './useDayBar';
import {useSummary} from './useSummary';

/** Fetched once the list is on screen, so that the browser can open them offline. */
const NEXT_SCREENS: ScreenName[] = ['Nearby/Filters', 'Nearby/Wish', 'Restaurant/Detail', 'Location/Change'];
const SETTLING_MS = 1000;
/** Made once, so that a page of menus that arrives during a scroll does not draw them again. */
const CHIPS = (
    <FilterBar>
        <OrderChip />
    </FilterBar>
);

/** Nearby, once there is a centre. */
export const Results = memo(function Results({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const [onMap, setOnMap] = useState(false);
    const list = useNearbyList(useListSearch(search));
    const today = useToday();
    const listingOfTheDay = list.listing?.date === (search.date ?? today) ? list.listing : undefined;
    const days = useDayBar();
    const summary = useSummary(search, list.listing);
    const [settled] = useDebounce(list.query.isFetched, SETTLING_MS);
    const map = useNearbyMap(onMap || (settled && canShowMap()));
    useEffect(() => {
        if (settled) {
            void Promise.allSettled(NEXT_SCREENS.map(loadScreen));
        }
    }, [settled]);

    return (
        <>
            <Header summary={summary}>
                <IconButton
                    icon={days.isShown ? 'calendar-xmark' : 'calendar-days'}
                    label={t(days.isShown ? 'nearby.days.hide' : 'nearby.days.show')}
                    onPress={days.toggle}
                />
                {canShowMap() && (
                    <IconButton
                        icon={onMap ? 'list' : 'map'}
                        label={t(onMap ? 'nearby.showList' : 'nearby.showMap')}
                        onPress={() => setOnMap(!onMap)}
                    />
                )}
            </Header>
            <PostMenuRow />
            {days.isShown && <DayBar search={search} />}
            {CHIPS}
            <LocationBanner />
            <CorrectionBanner typed={search.filters.text} corrected={list.listing?.correctedText} />
            <LunchOverBanner search={search} items={listingOfTheDay?.items} />
            {onMap && <SampleBanner />}
            <View style={styles.body}>
                {onMap && (
                    <QueryState query={map}>
                        {NearbyMap => <NearbyMap search={search} listing={listingOfTheDay} />}
                    </QueryState>
                )}
                {/* Under the map the list keeps its layout, and so its place. */}
                <Covered when={onMap}>
                    <MenuList search={search} list={list} />
                </Covered>
            </View>
            {!onMap && <TroubleBanner list={list} />}
            <ShortlistBar />
        </>
    );
});

const styles = StyleSheet.create({body: {flex: 1}});
