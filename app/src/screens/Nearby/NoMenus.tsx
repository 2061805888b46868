import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {useOtherRestaurantCount} from '../../queries/restaurantSearch';
import {useServerConfig} from '../../queries/serverConfig';
import {centreOnPlace} from '../../services/location';
import {useEmptyTitle} from './useEmptyTitle';
import {useWiderSearches} from './useWiderSearches';

interface Props {
    search: Search;
    /** Only the saved menus were searched, so there may be some that match. */
    savedOnly?: boolean;
    /** The title for a day on which nothing is posted yet. */
    noneToday?: string;
}

/** An empty list, and the wider searches that have menus. */
export function NoMenus({search, savedOnly, noneToday}: Props): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const title = useEmptyTitle(search, noneToday);
    const otherCount = useOtherRestaurantCount(search);
    const widerSearches = useWiderSearches(search);
    const sampleCities = useServerConfig()?.sampleCities ?? [];
    const cities = widerSearches?.length === 0 && !savedOnly ? sampleCities : [];
    const hint = cities.length > 0 ? 'sample' : widerSearches?.length ? 'widerSearch' : 'later';

    return (
        <EmptyState
            icon="utensils"
            title={savedOnly ? t('nearby.empty.noneSaved') : title}
            message={widerSearches && t(savedOnly ? 'common.loadsOnceOnline' : `nearby.empty.${hint}`)}>
            {!widerSearches && <Skeleton rows={1} />}
            {widerSearches?.map(({label, onPress}) => (
                <Button key={label} variant="secondary" label={label} onPress={onPress} />
            ))}
            {otherCount > 0 && (
                <Button
                    variant="secondary"
                    label={t('nearby.others.count', {count: otherCount})}
                    onPress={() => push('Nearby/Others')}
                />
            )}
            {cities.map(city => (
                <Button
                    key={city.name}
                    variant="secondary"
                    icon="location-dot"
                    label={t('nearby.widerSearch.city', {name: city.name})}
                    onPress={() => centreOnPlace(city)}
                />
            ))}
            <Button variant="plain" label={t('nearby.changePlace')} onPress={() => push('Location/Change')} />
        </EmptyState>
    );
}
