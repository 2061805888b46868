import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNearbyList} from '../../queries/nearby';
import {LocationBanner} from '../Location/LocationBanner';
import {FilterBar} from './FilterBar';
import {Header} from './Header';
import {MenuList} from './MenuList';
import {TroubleBanner} from './TroubleBanner';
import {useSummary} from './useSummary';

/** Nearby, once there is a centre. */
export function Results({search}: {search: Search}): ReactNode {
    const list = useNearbyList(search, useScreenVisible());
    const summary = useSummary(search.radiusKm, list.listing);
    return (
        <>
            <Header summary={summary} />
            <FilterBar />
            <LocationBanner />
            <TroubleBanner list={list} />
            <MenuList search={search} list={list} />
        </>
    );
}
