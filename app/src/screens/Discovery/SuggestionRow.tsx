import type {Search} from '@dailymenu/core/api/nearby';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {ShortlistButton} from '../../components/sharing/ShortlistButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import type {Place} from '../../queries/discovery';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {DismissButton} from './DismissButton';
import {ReasonLine} from './ReasonLine';
import {useSuggestionTexts} from './useSuggestionTexts';

/** A place already discovered has no reason, and cannot be dismissed. */
export const SuggestionRow = memo(function SuggestionRow({
    suggestion,
    search,
}: {
    suggestion: Place;
    search: Search;
}): ReactNode {
    const styles = useStyles();
    const {push} = useNavigation();
    const {restaurant, reason} = suggestion;
    const {dish, price, place} = useSuggestionTexts(suggestion, search);
    return (
        <View testID="suggestion" style={styles.row}>
            <Touchable
                style={styles.body}
                onPress={() => push('Restaurant/Detail', {id: restaurant.id, date: search.date})}>
                {reason && (
                    <View style={styles.clear}>
                        <ReasonLine reason={reason} date={search.date} />
                    </View>
                )}
                <View style={[styles.place, styles.clear]}>
                    <RestaurantLine restaurant={restaurant} size={48} detail={place} detailVariant="caption" />
                </View>
                <View style={[styles.bill, styles.clear]}>
                    <Text variant={price ? 'dish' : 'subtitle'} color={price ? 'text' : 'muted'} style={styles.dish}>
                        {dish}
                    </Text>
                    {price && <Text variant="dish">{price}</Text>}
                </View>
            </Touchable>
            {reason && <DismissButton restaurant={restaurant} />}
            <View style={styles.vote}>
                <ShortlistButton restaurant={restaurant} date={search.date} />
            </View>
        </View>
    );
});

const useStyles = makeStyles(({colors}) => ({
    row: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    body: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 13},
    clear: {marginRight: TARGET - GUTTER + 4},
    vote: {position: 'absolute', right: 0, bottom: 3},
    place: {flexDirection: 'row', alignItems: 'center', gap: 12},
    dish: {flex: 1},
    bill: {flexDirection: 'row', gap: 12},
}));
