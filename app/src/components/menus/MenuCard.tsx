import type {Filters, NearbyItem} from '@dailymenu/core/api/nearby';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {InviteButton, ShareButton} from '../sharing/ShareButtons';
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
    /** It has just joined the list. */
    isNew?: boolean;
    onOpen: (restaurantId: string) => void;
}

function joined(phrases: (string | false)[], sign: string): string {
    return phrases.flatMap(phrase => (phrase ? unbroken(phrase) : [])).join(`\u00a0${sign} `);
}

/** A menu in a list. Keep its props the same from one render to the next, and it renders once. */
export const MenuCard = memo(function MenuCard({item, filters, isNew, onOpen}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const largeText = useLargeText();
    const {restaurant, menu, distanceM, walkMinutes} = item;
    const tags = [distanceM !== undefined && format.distance(distanceM), ...restaurantTags(restaurant, t)];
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
                <BillOfFare menu={menu} filters={filters} />
                <View style={styles.place}>
                    <CuisineArtwork restaurant={restaurant} size={40} />
                    <View style={styles.names}>
                        <Text variant="title">
                            <Highlighted text={restaurant.name} wish={filters?.text} />
                        </Text>
                        <Text variant="caption" color="muted">
                            {joined(tags, '·')}
                        </Text>
                        <ServiceNotice restaurant={restaurant} date={menu.date} walkMinutes={walkMinutes} />
                    </View>
                </View>
                <View style={[styles.times, largeText ? styles.aboveActions : styles.besideActions]}>
                    <Text variant="caption" color="muted">
                        {joined(times, '+')}
                    </Text>
                </View>
            </Touchable>
            {/* Over the body, not in it: a button inside a button is out of a screen reader's reach. */}
            <View style={styles.actions}>
                <LikeButton menu={menu} restaurant={restaurant} />
                <FavouriteButton restaurant={restaurant} />
                <InviteButton restaurant={restaurant} />
                <ShareButton restaurant={restaurant} menu={menu} />
            </View>
        </View>
    );
});

const ACTIONS_WIDTH = 4 * TARGET + 4;

const useStyles = makeStyles(({colors}) => ({
    card: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    body: {paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4},
    place: {flexDirection: 'row', gap: 12, marginTop: 12},
    names: {flex: 1},
    times: {justifyContent: 'center', minHeight: TARGET, paddingVertical: 4},
    besideActions: {marginRight: ACTIONS_WIDTH},
    aboveActions: {marginBottom: TARGET},
    label: {marginBottom: 4},
    actions: {position: 'absolute', right: 4, bottom: 4, flexDirection: 'row'},
}));
