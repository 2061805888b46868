import type {Search} from '@dailymenu/core/api/nearby';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {STRIP_LENGTH, useSuggestions} from '../../queries/discovery';
import {GUTTER, makeStyles, TARGET} from '../../styles/theme';
import {StripCard} from './StripCard';
import {StripNotice} from './StripNotice';
import {CARD_GAP, useStripSize} from './stripSize';
import {useArrows} from './useArrows';

/** One height in every state, so that it never moves the list below it. */
export const NewForYouStrip = memo(function NewForYouStrip({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const {width, height} = useStripSize();
    const suggestions = useSuggestions(search);
    const cards = suggestions.cards?.slice(0, STRIP_LENGTH) ?? [];
    const {arrows, scrolling} = useArrows(width + CARD_GAP, cards.length);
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
            <View style={{height}}>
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
                        {cards.map(suggestion => (
                            <StripCard key={suggestion.restaurant.id} suggestion={suggestion} />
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
