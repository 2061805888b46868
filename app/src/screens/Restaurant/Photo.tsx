import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {useTopBar} from '../../navigation/screenContext';
import {useRestaurant} from '../../queries/restaurant';
import {SERVER_URL} from '../../services/serverUrl';
import {RestaurantState} from './RestaurantState';

function Viewer({urls, first}: {urls: string[]; first: number}): ReactNode {
    const {t} = useTranslation();
    const [chosen, setChosen] = useState(first);
    const total = urls.length;
    // The owner may have removed some since.
    const index = urls[chosen] ? chosen : 0;
    const title = t('detail.photo', {number: index + 1, total});
    useTopBar({title: total > 0 ? title : undefined});
    if (total === 0) {
        return <EmptyState icon="image" title={t('detail.noPhoto')} />;
    }
    const buttons = total > 1 && (
        <View style={styles.buttons}>
            <Button
                variant="secondary"
                icon="arrow-left"
                label={t('detail.previousPhoto')}
                onPress={() => setChosen((index + total - 1) % total)}
                style={styles.fill}
            />
            <Button
                variant="secondary"
                icon="arrow-right"
                label={t('detail.nextPhoto')}
                onPress={() => setChosen((index + 1) % total)}
                style={styles.fill}
            />
        </View>
    );
    return (
        <Screen notice={<OfflineBanner />} footer={buttons}>
            <Image
                accessible
                aria-label={title}
                source={{uri: SERVER_URL + urls[index]}}
                resizeMode="contain"
                style={styles.fill}
            />
        </Screen>
    );
}

/** One of a restaurant's photos, whole. `number` counts from 1. */
export default function Photo({id, number}: {id: string; number: string}): ReactNode {
    return (
        <RestaurantState query={useRestaurant(id)}>
            {({restaurant}) => <Viewer urls={restaurant.photoUrls} first={Number(number) - 1} />}
        </RestaurantState>
    );
}

const styles = StyleSheet.create({fill: {flex: 1}, buttons: {flexDirection: 'row', gap: 12}});
