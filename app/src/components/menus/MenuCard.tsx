import type {Filters, NearbyItem} from '@dailymenu/core/api/nearby';
import {comparedPrice} from '@dailymenu/core/prices';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {InviteButton, ShareButton} from '../sharing/ShareButtons';
import {ShortlistButton} from '../sharing/ShortlistButton';
import {StatusLabel} from '../StatusLabel';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useFormat} from '../useFormat';
import {useLargeText} from '../useLargeText';
import {BillOfFare} from './BillOfFare';
import {CuisineArtwork} from './CuisineArtwork';
import {Highlighted} from './Highlighted';
import {restaurantTags} from './restaurantTags';
import {FavouriteButton, LikeButton} from './SaveButtons';
import {ServiceNotice} from './ServiceNotice';
import {unbroken} from './unbroken';

interface Props {
    /** A list without a centre leaves the distance out. */
    item: Pick<NearbyItem, 'restaurant' | 'menu'> & Partial<NearbyItem>;
    /** The card marks what these asked for. */
    filters?: Filters;
    /** Leads with the price that a pin or the order by price goes by, rather than the fullest meal in the budget. */
    lowestPriceFirst?: boolean;
    /** It has just joined the list. */
    isNew?: boolean;
    onOpen: (restaurantId: string) => void;
}

/** Beyond this, cuisines give way to atmospheres: the picture tells the first. */
const TAGS_ON_A_LINE = 3;

function joined(phrases: (string | false)[], sign: string): string {
    return phrases.flatMap(phrase => (phrase ? unbroken(phrase) : [])).join(`\u00a0${sign} `);
}

/** A menu in a list. Keep its props the same from one render to the next, and it renders once. */
export const MenuCard = memo(function MenuCard({
    item,
    filters = {},
    lowestPriceFirst,
    isNew,
    onOpen,
}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const largeText = useLargeText();
    const {restaurant, menu, distanceM, walkMinutes} = item;
    const cuisines = restaurant.cuisines.slice(0, Math.max(0, TAGS_ON_A_LINE - restaurant.atmospheres.length));
    const distance = distanceM !== undefined && format.distance(distanceM);
    const tags = [largeText && distance, ...restaurantTags({...restaurant, cuisines}, t)];
    const times = [
        walkMinutes !== undefined && t('nearby.card.walk', {minutes: walkMinutes}),
        !restaurant.defaulted.includes('avgLunchMinutes') &&
            t('nearby.card.lunch', {minutes: restaurant.avgLunchMinutes}),
    ];

    return (
        <View testID="menu-card" style={styles.card}>
            <Touchable onPress={() => onOpen(restaurant.id)} style={styles.body}>
                {isNew && (
                    <View style={styles.label}>
                        <StatusLabel tone="info" label={t('nearby.card.justPosted')} />
                    </View>
                )}
                <View style={styles.place}>
                    <CuisineArtwork restaurant={restaurant} size={32} style={styles.artwork} />
                    <Text variant="title" color="primary" style={styles.name}>
                        <Highlighted text={restaurant.name} wish={filters.text} />
                    </Text>
                    {distance && !largeText && (
                        <Text variant="caption" color="muted">
                            {distance}
                        </Text>
                    )}
                </View>
                <BillOfFare
                    menu={menu}
                    filters={lowestPriceFirst ? {...filters, maxPrice: comparedPrice(menu, filters)} : filters}
                />
                <ServiceNotice restaurant={restaurant} date={menu.date} walkMinutes={walkMinutes} />
                <View style={[styles.foot, largeText ? styles.aboveActions : styles.besideActions]}>
                    {tags.some(Boolean) && (
                        <Text variant="caption" color="muted">
                            <Highlighted text={joined(tags, '·')} wish={filters.text} />
                        </Text>
                    )}
                    <Text variant="caption" color="muted">
                        {joined(times, '+')}
                    </Text>
                </View>
            </Touchable>
            {/* Over the body, not in it: a button inside a button is out of a screen reader's reach. */}
            <View style={styles.corner}>
                <ShortlistButton restaurant={restaurant} date={menu.date} />
            </View>
            <View style={styles.actions}>
                <LikeButton menu={menu} restaurant={restaurant} />
                <FavouriteButton restaurant={restaurant} />
                <InviteButton restaurant={restaurant} date={menu.date} />
                <ShareButton restaurant={restaurant} menu={menu} />
            </View>
        </View>
    );
});

const ACTIONS_WIDTH = 4 * TARGET;

const useStyles = makeStyles(({colors}) => ({
    card: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    body: {paddingHorizontal: GUTTER, paddingTop: 10},
    place: {flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4, marginRight: TARGET - 12},
    artwork: {width: 24, height: 24, borderRadius: 6},
    name: {flex: 1},
    foot: {justifyContent: 'center', minHeight: TARGET, paddingTop: 2, paddingBottom: 6},
    besideActions: {marginRight: ACTIONS_WIDTH},
    aboveActions: {marginBottom: TARGET},
    label: {marginBottom: 4},
    corner: {position: 'absolute', top: 0, right: 4},
    actions: {position: 'absolute', right: 4, bottom: 0, flexDirection: 'row'},
}));
