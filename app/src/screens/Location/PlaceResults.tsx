import type {Place} from '@dailymenu/core/api/places';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {QueryState} from '../../components/QueryState';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {useRestaurantLandmarks, type PlaceSearch} from '../../queries/places';
import type {NamedPlace} from '../../services/centre';

const ICONS: Record<Place['kind'], IconName> = {
    town: 'city',
    district: 'map',
    station: 'train-subway',
    street: 'road',
    address: 'location-dot',
};

/** Distances start from the position that is really used, so a village that borrows one bears that town's name. */
export const asCentre = ({lat, lon, label, locatedThrough}: Place): NamedPlace => ({
    lat,
    lon,
    name: locatedThrough ?? label,
});

export function PlaceResults({search, onPick}: {search: PlaceSearch; onPick: (place: NamedPlace) => void}): ReactNode {
    const {t} = useTranslation();
    const restaurants = useRestaurantLandmarks(search.text);
    const skeleton = <Skeleton rows={2} />;
    const subtitleOf = ({kind, city, postcode, locatedThrough: town}: Place): string =>
        [
            kind === 'town' && postcode,
            (kind === 'station' || kind === 'district') && t(`location.change.${kind}`, {city}),
            town && t('location.change.locatedThrough', {town}),
        ]
            .filter(Boolean)
            .join(' · ');
    const nothing = (
        <EmptyState icon="magnifying-glass" title={t('location.change.none')} message={t('location.change.noneHint')} />
    );
    return (
        <>
            <QueryState query={search.query} skeleton={skeleton}>
                {places =>
                    places.length + restaurants.length === 0
                        ? (search.settled && nothing) || skeleton
                        : places.map((place, index) => (
                              <Row
                                  key={`${index} ${place.label}`}
                                  icon={ICONS[place.kind]}
                                  title={place.label}
                                  subtitle={subtitleOf(place)}
                                  chevron={false}
                                  onPress={() => onPick(asCentre(place))}
                              />
                          ))
                }
            </QueryState>
            {restaurants.length > 0 && <SectionHeader title={t('location.change.restaurants')} />}
            {restaurants.map(({name, address, lat, lon}) => (
                <Row
                    key={`${name} ${lat} ${lon}`}
                    icon="utensils"
                    title={name}
                    subtitle={address}
                    chevron={false}
                    onPress={() => onPick({name, lat, lon})}
                />
            ))}
        </>
    );
}
