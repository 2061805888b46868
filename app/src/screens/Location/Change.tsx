import {MAX_LENGTH} from '@dailymenu/core/limits';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Input} from '../../components/forms/Input';
import type {IconName} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useNavigation} from '../../navigation/useNavigation';
import {usePlaceSearch} from '../../queries/places';
import {useServerConfig} from '../../queries/serverConfig';
import {forgetPlaces, useCentre, useRecentPlaces, type NamedPlace} from '../../services/centre';
import {centreOnDevice, centreOnPlace, useLocationAttempt} from '../../services/location';
import {GUTTER, useColors} from '../../styles/theme';
import {asCentre, PlaceResults} from './PlaceResults';
import {useLocating, useProblem} from './useProblem';

function MyPosition({onFound}: {onFound: () => void}): ReactNode {
    const {t} = useTranslation();
    const {primary} = useColors();
    const problem = useProblem();
    const locating = useLocating();
    // The fix can also come by itself, on the way back from the settings.
    const [wanted, setWanted] = useState(false);
    const found = useLocationAttempt(attempt => !attempt.pending && attempt.accuracyM !== undefined);
    useEffect(() => {
        if (found && wanted) {
            onFound();
        }
    }, [found, wanted, onFound]);
    const want = (action: () => unknown) => () => {
        action();
        setWanted(true);
    };
    return (
        <>
            <Row
                icon="location-arrow"
                title={t(locating ? 'location.locating' : 'location.useMine')}
                end={locating && <ActivityIndicator aria-hidden color={primary} />}
                chevron={false}
                onPress={want(() => centreOnDevice())}
            />
            {problem && !locating && (
                <Banner
                    tone="warning"
                    message={`${problem.title}. ${problem.advice}`}
                    action={problem.settings && {...problem.settings, onPress: want(problem.settings.onPress)}}
                />
            )}
        </>
    );
}

interface PlaceSectionProps {
    title: string;
    icon: IconName;
    places: NamedPlace[];
    onPick: (place: NamedPlace) => void;
}

function PlaceSection({title, icon, places, onPick}: PlaceSectionProps): ReactNode {
    return places.length === 0 ? null : (
        <>
            <SectionHeader title={title} />
            {places.map(place => (
                <Row key={place.name} icon={icon} title={place.name} chevron={false} onPress={() => onPick(place)} />
            ))}
        </>
    );
}

export default function Change(): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const [text, setText] = useState('');
    const search = usePlaceSearch(text);
    const recent = useRecentPlaces();
    const cities = useServerConfig()?.sampleCities ?? [];
    const hasCentre = useCentre() !== null;

    const pick = useCallback(
        (place: NamedPlace) => {
            centreOnPlace(place);
            back();
        },
        [back],
    );

    // Return takes the first result, but only once that answers the text as typed.
    const [submitted, setSubmitted] = useState<string>();
    const first = submitted === text && search.settled ? search.places[0] : undefined;
    useEffect(() => {
        if (first) {
            setSubmitted(undefined);
            pick(asCentre(first));
        }
    }, [first, pick]);

    return (
        <Screen>
            <View style={styles.field}>
                <Input
                    label={t('location.change.field')}
                    placeholder={t('location.change.field')}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={() => setSubmitted(text)}
                    autoFocus={!hasCentre}
                    autoCorrect={false}
                    enterKeyHint="search"
                    clearButtonMode="while-editing"
                    maxLength={MAX_LENGTH.address}
                />
            </View>
            {text.trim() ? (
                <PlaceResults search={search} onPick={pick} />
            ) : (
                <>
                    <MyPosition onFound={back} />
                    <PlaceSection
                        title={t('location.change.recent')}
                        icon="clock-rotate-left"
                        places={recent}
                        onPick={pick}
                    />
                    {recent.length > 0 && (
                        <Button variant="plain" label={t('location.change.forget')} onPress={forgetPlaces} />
                    )}
                    <PlaceSection title={t('location.sampleCities')} icon="city" places={cities} onPick={pick} />
                </>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({field: {paddingHorizontal: GUTTER, paddingVertical: 12}});
