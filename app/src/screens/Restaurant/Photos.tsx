import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {SERVER_URL} from '../../services/serverUrl';
import {COLUMN_WIDTH} from '../../styles/theme';

const GAP = 2;
/** The edge of the next photo shows that there are more. */
const SHARE_OF_WIDTH = 0.86;

export function Photos({restaurant}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const window = useWindowDimensions();
    const {photoUrls} = restaurant;
    if (photoUrls.length === 0) {
        return null;
    }
    const width = Math.min(window.width, COLUMN_WIDTH) * SHARE_OF_WIDTH;
    // On a small phone the menu must still start on the first screen.
    const height = Math.min(window.height / 4, 240);
    const photos = photoUrls.map((url, index) => (
        <Touchable
            key={url}
            feedback="dim"
            aria-label={t('detail.openPhoto', {number: index + 1, total: photoUrls.length})}
            onPress={() => push('Restaurant/Photo', {id: restaurant.id, number: String(index + 1)})}
            style={photoUrls.length > 1 && {width}}>
            <CuisineArtwork restaurant={{...restaurant, photoUrls: [url]}} size={height} style={styles.artwork} />
            <Image source={{uri: SERVER_URL + url}} style={StyleSheet.absoluteFill} />
        </Touchable>
    ));
    return photos.length === 1 ? (
        photos
    ) : (
        <ScrollView
            horizontal
            snapToInterval={width + GAP}
            decelerationRate="fast"
            style={styles.scroller}
            contentContainerStyle={styles.strip}>
            {photos}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    artwork: {width: '100%', borderRadius: 0},
    scroller: {flexGrow: 0},
    strip: {gap: GAP},
});
