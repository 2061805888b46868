import {priceBandSigns} from '@dailymenu/core/money';
import {isPublic} from '@dailymenu/core/visibility';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {restaurantTags} from '../../components/menus/restaurantTags';
import {FavouriteButton} from '../../components/menus/SaveButtons';
import {ShareButton} from '../../components/sharing/ShareButtons';
import {ShortlistButton} from '../../components/sharing/ShortlistButton';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import type {KnownRestaurant} from '../../queries/restaurant';
import {GUTTER, TARGET} from '../../styles/theme';

/** A longer name would fill a small phone's screen as a headline. */
const SHORT_NAME = 40;

/** `gathers` offers to put the restaurant to a vote. */
export function Heading({restaurant, menu, gathers}: KnownRestaurant & {gathers: boolean}): ReactNode {
    const {t} = useTranslation();
    const tags = [
        ...restaurantTags(restaurant, t),
        !restaurant.defaulted.includes('priceBand') && priceBandSigns(restaurant.priceBand),
    ];
    return (
        <View style={styles.heading}>
            <View style={styles.title}>
                {restaurant.photoUrls.length === 0 && <CuisineArtwork restaurant={restaurant} size={48} />}
                <Text
                    variant={restaurant.name.length > SHORT_NAME ? 'dish' : 'headline'}
                    heading={2}
                    style={styles.name}>
                    {restaurant.name}
                </Text>
            </View>
            <View style={styles.line}>
                <Text variant="subtitle" color="muted" style={styles.tags}>
                    {tags.filter(Boolean).join(' · ')}
                </Text>
                {isPublic(restaurant) ? (
                    <>
                        <FavouriteButton restaurant={restaurant} />
                        {gathers && <ShortlistButton restaurant={restaurant} date={menu?.date} />}
                        <ShareButton restaurant={restaurant} menu={menu?.status === 'published' ? menu : null} />
                    </>
                ) : (
                    <View style={styles.labels}>
                        {restaurant.status === 'hidden' && (
                            <StatusLabel label={t('detail.labels.hidden')} tone="error" />
                        )}
                        {restaurant.closed && <StatusLabel label={t('detail.labels.closed')} />}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {paddingLeft: GUTTER, paddingRight: 4, paddingTop: GUTTER, paddingBottom: 4},
    title: {flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: GUTTER - 4},
    name: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', minHeight: TARGET},
    tags: {flex: 1, paddingVertical: 4, marginRight: 8},
    labels: {gap: 4, marginRight: GUTTER - 4},
});
