import type {Search} from '@dailymenu/core/api/nearby';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Covered} from '../../components/Covered';
import {IconButton} from '../../components/IconButton';
import {canShowMap} from '../../components/maps/canShowMap';
import {SampleBanner} from '../../components/SampleBanner';
import {loadScreen} from '../../navigation/loadScreen';
import type {ScreenName} from '../../navigation/screens';
import {useNearbyList} from '../../queries/nearby';
import {LocationBanner} from '../Location/LocationBanner';
import {PostMenuRow} from '../Manager/PostMenuRow';
import {FilterBar} from './FilterBar';
import {Header} from './Header';
import {NearbyMap} from './Map/NearbyMap';
import {MenuList} from './MenuList';
import {TroubleBanner} from './TroubleBanner';
import {useSummary} from './useSummary';

/** Fetched once the list is on screen, so that the browser can open them offline. */
const NEXT_SCREENS: ScreenName[] = ['Nearby/Filters', 'Restaurant/Detail', 'Location/Change'];
const SETTLING_MS = 1000;

/** Nearby, once there is a centre. */
export function Results({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const [onMap, setOnMap] = useState(false);
    const list = useNearbyList(search);
    const summary = useSummary(search.radiusKm, list.listing);
    const [settled] = useDebounce(list.query.isFetched, SETTLING_MS);
    useEffect(() => {
        if (settled) {
            void Promise.allSettled(NEXT_SCREENS.map(loadScreen));
        }
    }, [settled]);

    return (
        <>
            <Header summary={summary}>
                {canShowMap() && (
                    <IconButton
                        icon={onMap ? 'list' : 'map'}
                        label={t(onMap ? 'nearby.showList' : 'nearby.showMap')}
                        onPress={() => setOnMap(!onMap)}
                    />
                )}
            </Header>
            <PostMenuRow />
            <FilterBar />
            <LocationBanner />
            {onMap && <SampleBanner />}
            <View style={styles.body}>
                {onMap && <NearbyMap search={search} listing={list.listing} />}
                {/* Under the map the list keeps its layout, and so its place. */}
                <Covered when={onMap}>
                    <MenuList search={search} list={list} />
                </Covered>
            </View>
            {!onMap && <TroubleBanner list={list} />}
        </>
    );
}

const styles = StyleSheet.create({body: {flex: 1}});
