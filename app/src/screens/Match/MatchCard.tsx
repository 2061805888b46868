import type {Filters, NearbyItem} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {BillOfFare} from '../../components/menus/BillOfFare';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {restaurantTags} from '../../components/menus/restaurantTags';
import {ServiceNotice} from '../../components/menus/ServiceNotice';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {GUTTER, makeStyles} from '../../styles/theme';

const ROOMY_HEIGHT = 720;

interface Props {
    item: NearbyItem;
    filters: Filters;
    /** The keyboard reaches the top card only. */
    active: boolean;
}

/** The picture takes the room that the menu leaves. A long menu scrolls. */
export function MatchCard({item, filters, active}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const {height, fontScale} = useWindowDimensions();
    const roomy = height / fontScale >= ROOMY_HEIGHT;
    const {restaurant, menu, distanceM, walkMinutes} = item;
    const facts = [
        format.distance(distanceM),
        t('nearby.card.walk', {minutes: walkMinutes}),
        ...restaurantTags(restaurant, t),
    ];
    return (
        <View testID="match-card" style={styles.card}>
            <ScrollView tabIndex={active ? 0 : -1} bounces={false} contentContainerStyle={styles.content}>
                <CuisineArtwork restaurant={restaurant} size={roomy ? 208 : 112} style={styles.artwork} />
                <View style={styles.place}>
                    <Text variant={roomy ? 'headline' : 'title'} heading={2}>
                        {restaurant.name}
                    </Text>
                    <Text variant="caption" color="muted">
                        {facts.join(' · ')}
                    </Text>
                    <ServiceNotice restaurant={restaurant} date={menu.date} walkMinutes={walkMinutes} />
                </View>
                <View style={styles.menu}>
                    <BillOfFare menu={menu} filters={filters} />
                </View>
            </ScrollView>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        flex: 1,
        overflow: 'hidden',
        borderRadius: 16,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.background,
    },
    content: {flexGrow: 1},
    artwork: {flexGrow: 1, width: '100%', height: 72, borderRadius: 0, pointerEvents: 'none'},
    place: {marginHorizontal: GUTTER, gap: 2, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.divider},
    menu: {padding: GUTTER, paddingTop: 12},
}));
