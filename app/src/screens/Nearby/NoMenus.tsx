import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {setWishes} from '../../queries/search';
import {useServerConfig} from '../../queries/serverConfig';
import {setCentre} from '../../services/centre';
import {useWaysOut} from './useWaysOut';

interface Props {
    search: Search;
    /** Only the saved menus were searched, so there may be some that match. */
    savedOnly: boolean;
}

/** An empty list, and the ways out of it. */
export function NoMenus({search, savedOnly}: Props): ReactNode {
    const {t} = useTranslation();
    const ways = useWaysOut(search);
    const sampleCities = useServerConfig()?.sampleCities ?? [];
    const cities = ways?.length === 0 && !savedOnly ? sampleCities : [];
    const filtered = Object.keys(search.filters).length > 0;
    const hint = cities.length > 0 ? 'sample' : filtered && ways?.length ? 'filtered' : 'later';

    return (
        <EmptyState
            icon="utensils"
            title={t(savedOnly ? 'nearby.empty.noneSaved' : 'nearby.empty.title')}
            message={ways && t(savedOnly ? 'common.loadsOnceOnline' : `nearby.empty.${hint}`)}>
            {!ways && <Skeleton rows={1} />}
            {ways?.map(({label, count, wishes}) => (
                <Button
                    key={label}
                    variant="secondary"
                    label={t('filters.gives', {label, count})}
                    onPress={() => setWishes(wishes)}
                />
            ))}
            {cities.map(city => (
                <Button
                    key={city.name}
                    variant="secondary"
                    icon="location-dot"
                    label={t('nearby.waysOut.city', {name: city.name})}
                    onPress={() => setCentre({...city, source: 'manual'})}
                />
            ))}
        </EmptyState>
    );
}
