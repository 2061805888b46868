import type {Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {DishTagIcons} from '../../components/menus/DishTagIcons';
import {Highlighted} from '../../components/menus/Highlighted';
import {restaurantTags} from '../../components/menus/restaurantTags';
import {useMenuPrices} from '../../components/menus/useMenuPrices';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../components/useFormat';
import {useLargeText} from '../../components/useLargeText';
import type {FoundRestaurant} from '../../queries/restaurantSearch';
import {GUTTER, makeStyles} from '../../styles/theme';
import {useWhyNoMenu} from '../Restaurant/useWhyNoMenu';

/** The dish that answers the wish, or else the first main course, and the price. */
function MenuLine({menu, filters}: {menu: Menu; filters: Filters}): ReactNode {
    const styles = useStyles();
    const largeText = useLargeText();
    const [price] = useMenuPrices(menu, filters);
    const wish = readWish(filters.text ?? '');
    const mains = menu.courses.filter(({type}) => type === 'main');
    const dish = [...mains, ...menu.courses].find(course => courseAnswersWish(course, wish)) ?? mains[0];
    return (
        <View style={!largeText && styles.line}>
            <Text variant="subtitle" style={!largeText && styles.grow}>
                <Highlighted text={dish?.name ?? ''} wish={filters.text} />
                <DishTagIcons tags={dish?.dishTags ?? []} size={12} />
            </Text>
            <Text variant="title">{price?.amount}</Text>
        </View>
    );
}

interface Props {
    item: Omit<FoundRestaurant, 'postsRegularly'> & Partial<FoundRestaurant>;
    /** The searched day, unless it is today. */
    date: string | undefined;
    filters: Filters;
    onOpen: (restaurantId: string) => void;
}

/** A restaurant in brief, with one dish of its menu or the reason why it has none. */
export const FoundRow = memo(function FoundRow({item, date, filters, onOpen}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const whyNoMenu = useWhyNoMenu();
    const {restaurant, menu, distanceM, postsRegularly} = item;
    return (
        <Touchable testID="found-row" onPress={() => onOpen(restaurant.id)} style={styles.row}>
            <CuisineArtwork restaurant={restaurant} size={40} />
            <View style={styles.grow}>
                <Text variant="title">
                    <Highlighted text={restaurant.name} wish={filters.text} />
                </Text>
                {menu ? (
                    <MenuLine menu={menu} filters={filters} />
                ) : (
                    <Text variant="subtitle" color="muted">
                        {whyNoMenu(restaurant, true, date)}
                    </Text>
                )}
                <Text variant="caption" color="muted">
                    <Highlighted
                        text={[format.distance(distanceM), ...restaurantTags(restaurant, t)].join(' · ')}
                        wish={filters.text}
                    />
                </Text>
                {!menu && postsRegularly && (
                    <Text variant="caption" color="info">
                        {t('nearby.others.regular')}
                    </Text>
                )}
            </View>
        </Touchable>
    );
});

const useStyles = makeStyles(({colors}) => ({
    row: {
        flexDirection: 'row',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    line: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
    grow: {flex: 1},
}));
