import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import type {Suggestion} from '../../queries/discovery';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {DismissButton} from './DismissButton';
import {ReasonLine} from './ReasonLine';
import {useSuggestionTexts} from './useSuggestionTexts';

export const SuggestionRow = memo(function SuggestionRow({suggestion}: {suggestion: Suggestion}): ReactNode {
    const styles = useStyles();
    const {push} = useNavigation();
    const {restaurant, reason} = suggestion;
    const {dish, price, place} = useSuggestionTexts(suggestion);
    return (
        <View testID="suggestion" style={styles.row}>
            <Touchable style={styles.body} onPress={() => push('Restaurant/Detail', {id: restaurant.id})}>
                <View style={styles.reason}>
                    <ReasonLine reason={reason} />
                </View>
                <View style={styles.place}>
                    <RestaurantLine restaurant={restaurant} size={48} detail={place} detailVariant="caption" />
                </View>
                <View style={styles.bill}>
                    <Text variant={price ? 'dish' : 'subtitle'} color={price ? 'text' : 'muted'} style={styles.dish}>
                        {dish}
                    </Text>
                    {price && <Text variant="dish">{price}</Text>}
                </View>
            </Touchable>
            <DismissButton restaurant={restaurant} />
        </View>
    );
});

const useStyles = makeStyles(({colors}) => ({
    row: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    body: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 13},
    reason: {marginRight: TARGET - GUTTER},
    place: {flexDirection: 'row', alignItems: 'center', gap: 12},
    dish: {flex: 1},
    bill: {flexDirection: 'row', gap: 12},
}));
