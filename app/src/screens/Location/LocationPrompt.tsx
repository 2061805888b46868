import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {useServerConfig} from '../../queries/serverConfig';
import {centreOnDevice, centreOnPlace} from '../../services/location';
import {useLocating, useProblem} from './useProblem';

function SampleCities(): ReactNode {
    const {t} = useTranslation();
    const cities = useServerConfig()?.sampleCities ?? [];
    return cities.length === 0 ? null : (
        <View style={styles.samples}>
            <Text variant="caption" color="muted" centred>
                {t('location.sampleCities')}
            </Text>
            <View style={styles.cities}>
                {cities.map(city => (
                    <Chip key={city.name} label={city.name} onPress={() => centreOnPlace(city)} />
                ))}
            </View>
        </View>
    );
}

/** Stands in for the menus while there is no centre. It says why before the system asks. */
export function LocationPrompt(): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const problem = useProblem();
    const locating = useLocating();
    const typeButton = (
        <Button
            variant={problem ? 'primary' : 'secondary'}
            icon="magnifying-glass"
            label={t('location.typePlace')}
            onPress={() => navigation.push('Location/Change')}
        />
    );
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <View aria-live="polite" style={styles.content}>
                <EmptyState
                    icon={problem ? 'location-crosshairs' : 'location-dot'}
                    title={problem?.title ?? t('location.prompt.title')}
                    message={problem?.advice ?? t('location.prompt.why')}>
                    {problem && typeButton}
                    {problem?.settings ? (
                        <Button variant="secondary" icon="gear" {...problem.settings} />
                    ) : (
                        <Button
                            variant={problem ? 'secondary' : 'primary'}
                            icon="location-arrow"
                            label={t(locating ? 'location.locating' : 'location.useMine')}
                            busy={locating}
                            onPress={() => centreOnDevice()}
                        />
                    )}
                    {!problem && typeButton}
                    <SampleCities />
                </EmptyState>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    samples: {marginTop: 12, gap: 4},
    cities: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8},
});
