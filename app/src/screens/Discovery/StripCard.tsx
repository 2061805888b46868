import type {Search} from '@dailymenu/core/api/nearby';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import type {Suggestion} from '../../queries/discovery';
import {makeStyles, RADIUS, TARGET} from '../../styles/theme';
import {DismissButton} from './DismissButton';
import {ReasonLine} from './ReasonLine';
import {CARD_PADDING, useStripSize} from './stripSize';
import {useSuggestionTexts} from './useSuggestionTexts';

/** The texts are served first, and the picture takes what is left. */
const TEXTS_WIDTH = 226;
const ARTWORK_WIDTH = {min: 52, max: 88};

export const StripCard = memo(function StripCard({
    suggestion,
    search,
}: {
    suggestion: Suggestion;
    search: Search;
}): ReactNode {
    const styles = useStyles();
    const {push} = useNavigation();
    const {width, height, largeText, lines} = useStripSize();
    const {restaurant, reason} = suggestion;
    const {dish, price, walk, place} = useSuggestionTexts(suggestion, search);
    const artworkWidth = Math.min(Math.max(ARTWORK_WIDTH.min, width - TEXTS_WIDTH), ARTWORK_WIDTH.max);
    return (
        <View testID="suggestion" style={{width, height}}>
            <Touchable
                feedback="dim"
                style={styles.card}
                onPress={() => push('Restaurant/Detail', {id: restaurant.id, date: search.date})}>
                <View style={styles.top}>
                    {!largeText && (
                        <CuisineArtwork restaurant={restaurant} size={artworkWidth} style={styles.artwork} />
                    )}
                    <View style={styles.texts}>
                        <Text variant="title" numberOfLines={lines.name} style={styles.clear}>
                            {restaurant.name}
                        </Text>
                        <Text variant="caption" color="muted" numberOfLines={lines.place} style={styles.clear}>
                            {largeText ? walk : place}
                        </Text>
                        <View style={styles.bill}>
                            <Text
                                variant="caption"
                                color={price ? 'text' : 'muted'}
                                numberOfLines={lines.dish}
                                style={[styles.dish, price !== undefined && styles.strong]}>
                                {dish}
                            </Text>
                            {price && (
                                <Text variant={largeText ? 'caption' : 'title'} style={styles.strong}>
                                    {price}
                                </Text>
                            )}
                        </View>
                    </View>
                </View>
                <View style={styles.reason}>
                    <ReasonLine reason={reason} date={search.date} lines={lines.reason} />
                </View>
            </Touchable>
            <DismissButton restaurant={restaurant} />
        </View>
    );
});

const useStyles = makeStyles(({colors}) => ({
    card: {flex: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.background},
    top: {flex: 1, flexDirection: 'row'},
    artwork: {height: 'auto', marginBottom: 1, borderRadius: 0},
    texts: {flex: 1, paddingHorizontal: 10, paddingVertical: CARD_PADDING},
    clear: {marginRight: TARGET / 2},
    bill: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
    dish: {flex: 1},
    strong: {fontWeight: '600'},
    reason: {paddingHorizontal: 10, paddingVertical: CARD_PADDING, backgroundColor: colors.infoTint},
}));
