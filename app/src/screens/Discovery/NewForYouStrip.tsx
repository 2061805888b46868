import type {Search} from '@dailymenu/core/api/nearby';
import {memo, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {STRIP_LENGTH, useSuggestions} from '../../queries/discovery';
import {TASTE_QUESTION, useIsQuestionOpen} from '../../queries/discoveryShown';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {StripCard} from './StripCard';
import {StripNotice} from './StripNotice';
import {CARD_GAP, useStripSize} from './stripSize';
import {TasteCard} from './TasteCard';
import {useRecordShown} from './useRecordShown';
import {useStripScroll} from './useStripScroll';

/** One height in every state, so that it never moves the list below it. */
export const NewForYouStrip = memo(function NewForYouStrip({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const {width, height} = useStripSize();
    const suggestions = useSuggestions(search);
    const cards = suggestions.cards?.[0]?.menu ? suggestions.cards.slice(0, STRIP_LENGTH) : [];
    const asks = useIsQuestionOpen() && suggestions.totals?.askTastes && cards.length > 0;
    const slots = [...(asks ? [TASTE_QUESTION] : []), ...cards.map(({menu}) => menu?.restaurantId)];
    const {arrows, scrolling, index} = useStripScroll(width + CARD_GAP, slots.length);
    const frame = useRef<View>(null);
    useRecordShown(search, [slots[index]], frame);
    // A new order starts from its first card.
    const order = suggestions.query.data?.pages[0]?.order[0];

    return (
        <View testID="new-for-you" role="region" aria-label={t('discovery.title')} style={styles.strip}>
            <View style={styles.heading}>
                <Text variant="title" heading={2} style={styles.title}>
                    {t('discovery.title')}
                </Text>
                {arrows}
                <Touchable feedback="dim" style={styles.seeAll} onPress={() => push('Discovery/All')}>
                    <Text variant="subtitle" color="primary" style={styles.link}>
                        {t('discovery.seeAll')}
                    </Text>
                </Touchable>
            </View>
            <View ref={frame} collapsable={false} style={{height}}>
                {cards.length === 0 ? (
                    <StripNotice search={search} suggestions={suggestions} />
                ) : (
                    <ScrollView
                        key={order}
                        {...scrolling}
                        horizontal
                        showsHorizontalScrollIndicator={false}
                        snapToInterval={width + CARD_GAP}
                        decelerationRate="fast"
                        contentContainerStyle={styles.cards}>
                        {asks && <TasteCard />}
                        {cards.map(suggestion => (
                            <StripCard
                                key={suggestion.restaurant.id}
                                suggestion={suggestion}
                                search={suggestions.answered}
                            />
                        ))}
                    </ScrollView>
                )}
            </View>
        </View>
    );
});

const useStyles = makeStyles(({colors}) => ({
    strip: {paddingBottom: 12, backgroundColor: colors.canvas},
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        minHeight: TARGET,
        paddingLeft: GUTTER,
    },
    title: {flexGrow: 1},
    seeAll: {justifyContent: 'center', paddingHorizontal: GUTTER},
    link: {fontWeight: '600'},
    cards: {gap: CARD_GAP, paddingHorizontal: GUTTER},
}));
