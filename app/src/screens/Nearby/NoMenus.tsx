import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {setCriteria} from '../../queries/search';
import {useServerConfig} from '../../queries/serverConfig';
import {centreOnPlace} from '../../services/location';
import {useWiderSearches} from './useWiderSearches';

interface Props {
    search: Search;
    /** Only the saved menus were searched, so there may be some that match. */
    savedOnly?: boolean;
    title?: string;
}

/** An empty list, and the wider searches that have menus. */
export function NoMenus({search, savedOnly, title}: Props): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const widerSearches = useWiderSearches(search);
    const sampleCities = useServerConfig()?.sampleCities ?? [];
    const cities = widerSearches?.length === 0 && !savedOnly ? sampleCities : [];
    const hint = cities.length > 0 ? 'sample' : widerSearches?.length ? 'widerSearch' : 'later';

    return (
        <EmptyState
            icon="utensils"
            title={title ?? t(savedOnly ? 'nearby.empty.noneSaved' : 'nearby.empty.title')}
            message={widerSearches && t(savedOnly ? 'common.loadsOnceOnline' : `nearby.empty.${hint}`)}>
            {!widerSearches && <Skeleton rows={1} />}
            {widerSearches?.map(({label, count, criteria}) => (
                <Button
                    key={label}
                    variant="secondary"
                    label={t('filters.gives', {label, count})}
                    onPress={() => setCriteria(criteria)}
                />
            ))}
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
