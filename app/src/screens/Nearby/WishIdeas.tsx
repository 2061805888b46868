import type {Search} from '@dailymenu/core/api/nearby';
import {CUISINES} from '@dailymenu/core/vocabulary';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {Text} from '../../components/Text';
import {useSearchCounts} from '../../queries/searchCounts';
import {GUTTER} from '../../styles/theme';
import {commonest} from './commonest';

/** What can be typed, and the cuisines that have most menus around. */
export const WishIdeas = memo(function WishIdeas({
    search,
    onPick,
}: {
    search: Search;
    onPick: (text: string) => void;
}): ReactNode {
    const {t} = useTranslation();
    const counts = useSearchCounts(search).counts?.cuisines ?? {};
    const ideas = commonest(CUISINES, cuisine => counts[cuisine]).map(cuisine => t(`vocabulary.cuisine.${cuisine}`));
    return (
        <View style={styles.ideas}>
            <Text variant="subtitle" color="muted">
                {t('nearby.search.hint')}
            </Text>
            <ChipGroup label={t('filters.cuisines')}>
                {ideas.map(idea => (
                    <Chip key={idea} label={idea} onPress={() => onPick(idea)} />
                ))}
            </ChipGroup>
        </View>
    );
});

const styles = StyleSheet.create({ideas: {gap: 8, paddingHorizontal: GUTTER}});
