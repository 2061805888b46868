import type {Place} from '@dailymenu/core/api/places';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {QueryState} from '../../components/QueryState';
import {Row} from '../../components/Row';
import {Skeleton} from '../../components/Skeleton';
import type {PlaceSearch} from '../../queries/places';

const ICONS: Record<Place['kind'], IconName> = {town: 'city', street: 'road', address: 'location-dot'};

export function PlaceResults({search, onPick}: {search: PlaceSearch; onPick: (place: Place) => void}): ReactNode {
    const {t} = useTranslation();
    const skeleton = <Skeleton rows={2} />;
    const subtitleOf = ({kind, postcode, locatedThrough: town}: Place): string =>
        [kind === 'town' && postcode, town && t('location.change.locatedThrough', {town})].filter(Boolean).join(' · ');
    const nothing = (
        <EmptyState icon="magnifying-glass" title={t('location.change.none')} message={t('location.change.noneHint')} />
    );
    return (
        <QueryState query={search.query} skeleton={skeleton}>
            {places =>
                places.length === 0
                    ? (search.settled && nothing) || skeleton
                    : places.map((place, index) => (
                          <Row
                              key={`${index} ${place.label}`}
                              icon={ICONS[place.kind]}
                              title={place.label}
                              subtitle={subtitleOf(place)}
                              chevron={false}
                              onPress={() => onPick(place)}
                          />
                      ))
            }
        </QueryState>
    );
}
