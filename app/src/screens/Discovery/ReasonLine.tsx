import type {Reason} from '@dailymenu/core/api/discovery';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';

const REASON_ICONS: Record<Reason['kind'], IconName> = {
    cuisine: 'thumbs-up',
    dish: 'utensils',
    onlyCuisine: 'gem',
    goodValue: 'tag',
    sharedFavourites: 'user-group',
    postsRegularly: 'calendar-check',
    new: 'certificate',
    mostLiked: 'heart',
    different: 'shuffle',
    closeBy: 'person-walking',
    unopened: 'compass',
};

interface Props {
    reason: Reason;
    /** The day that is searched, unless it is today. */
    date: string | undefined;
    /** Where room is short. A dish is then named by the line above. */
    lines?: number;
}

export function ReasonLine({reason, date, lines}: Props): ReactNode {
    const {t} = useTranslation();

    function words(): string {
        switch (reason.kind) {
            case 'cuisine':
                return t('discovery.reason.cuisine', {liking: t(`discovery.liking.${reason.cuisine}`)});
            case 'dish':
                return t(`discovery.reason.${lines ? 'dishAbove' : 'dish'}`, {
                    dish: reason.dish,
                    name: reason.likedAt.name,
                });
            case 'onlyCuisine':
                return t(`discovery.reason.${date ? 'onlyCuisineThatDay' : 'onlyCuisine'}`, {
                    cuisine: t(`vocabulary.cuisine.${reason.cuisine}`),
                });
            case 'goodValue':
                return t(`discovery.reason.${reason.cheaperThanPercent === 100 ? 'cheapest' : 'goodValue'}`, {
                    percent: reason.cheaperThanPercent,
                });
            case 'mostLiked':
                return t(`discovery.reason.${date ? 'mostLikedThatDay' : 'mostLiked'}`);
            default:
                return t(`discovery.reason.${reason.kind}`);
        }
    }

    return (
        <View style={styles.reason}>
            <Icon name={REASON_ICONS[reason.kind]} size={12} color="info" />
            <Text variant="caption" color="info" numberOfLines={lines} style={styles.words}>
                {words()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    reason: {flexDirection: 'row', alignItems: 'center', gap: 6},
    words: {flex: 1, fontWeight: '600'},
});
