import type {Place} from '@dailymenu/core/api/places';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {TextField} from '../../../components/forms/TextField';
import {useFormField} from '../../../components/forms/useFormField';
import {Row} from '../../../components/Row';
import {usePlaceSearch} from '../../../queries/places';
import {GUTTER} from '../../../styles/theme';
import type {Placement} from './values';

const SUGGESTIONS = 4;
/** Shorter than this, an address is still being typed. */
const FULL_ADDRESS_LENGTH = 10;
const HOUSE_NUMBER = /^\d{1,4}(?: ?(?:bis|ter))?(?=[ ,])/i;

/** The form's `address`, with suggestions until it has a `position`. A town or a station is never one. */
export function AddressField(): ReactNode {
    const {t} = useTranslation();
    const address = useFormField<string>('address');
    const position = useFormField<Placement | null>('position');
    const typed = position.value ? '' : address.value.trim();
    const {places, settled, query} = usePlaceSearch(typed);
    const suggestions = places.filter(({kind}) => kind === 'street' || kind === 'address').slice(0, SUGGESTIONS);
    const failed = query.isError || query.isPaused;

    // A street that lacks the typed number in the data keeps it in the address.
    const labelOf = ({kind, label}: Place): string =>
        [kind === 'street' && HOUSE_NUMBER.exec(typed)?.[0], label].filter(Boolean).join(' ');

    function pick(place: Place): void {
        address.setValue(labelOf(place));
        position.setValue({lat: place.lat, lon: place.lon, from: place.kind === 'street' ? 'street' : 'address'});
    }

    return (
        <View style={styles.field}>
            <TextField
                name="address"
                label={t('manager.place.address')}
                placeholder={t('manager.place.addressHint')}
                autoCorrect={false}
                onChangeText={() => position.value?.from === 'manager' || position.setValue(null)}
            />
            <View role="group" aria-label={t('manager.place.suggestions')} style={styles.results}>
                {suggestions.map(place => (
                    <Row
                        key={place.label}
                        icon={place.kind === 'street' ? 'road' : 'location-dot'}
                        title={labelOf(place)}
                        chevron={false}
                        onPress={() => pick(place)}
                    />
                ))}
                {suggestions.length === 0 && typed.length >= FULL_ADDRESS_LENGTH && (settled || failed) && (
                    <Banner tone="info" message={t(failed ? 'manager.place.searchFailed' : 'manager.place.unknown')} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({field: {gap: 6}, results: {marginHorizontal: -GUTTER}});
