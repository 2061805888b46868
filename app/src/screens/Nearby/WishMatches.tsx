import type {Search} from '@dailymenu/core/api/nearby';
import {matchesSearch} from '@dailymenu/core/cardSearch';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {idOf} from '../../queries/answers';
import {useCorrectedFilters} from '../../queries/search';
import type {WishResults} from '../../queries/wishResults';
import {GUTTER, TARGET} from '../../styles/theme';
import {CorrectionBanner} from './CorrectionBanner';
import {FoundRow} from './FoundRow';
import {useOpenRestaurant} from './useOpenRestaurant';
import {useDayName} from './useDayName';
import {useCriteriaLabels} from './useCriteriaLabels';
import {useWiderSearches} from './useWiderSearches';

/** The changes that would find the wish on a menu. Their line keeps its room, so that they move nothing as they come. */
function NoMatch({search, text}: {search: Search; text?: string}): ReactNode {
    const {t} = useTranslation();
    const ways = useWiderSearches(search)?.filter(({dropsWish}) => !dropsWish);
    return (
        <>
            <Text role="status" style={styles.noMatch}>
                {Object.keys(search.filters).length > 1
                    ? t('nearby.empty.filtered')
                    : t('nearby.search.noMenu', {text})}
            </Text>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                style={styles.line}
                contentContainerStyle={styles.ways}>
                {ways?.map(({label, onPress}) => (
                    <Chip key={label} label={label} onPress={onPress} />
                ))}
            </ScrollView>
        </>
    );
}

/** The menus that answer a wish, then the other restaurants that do. */
export const WishMatches = memo(function WishMatches({results}: {results: WishResults}): ReactNode {
    const {t} = useTranslation();
    const nameOf = useDayName();
    const labels = useCriteriaLabels();
    const {search, date, menus, restaurants} = results;
    const {text, ...otherFilters} = search.filters;
    const open = useOpenRestaurant(search.date);
    const menuFilters = useCorrectedFilters(search.filters, menus.correctedText);
    const restaurantFilters = useCorrectedFilters(search.filters, restaurants?.correctedText);

    // Restaurants that answer only a guess add nothing to menus that answer what was typed.
    const isNeedlessGuess =
        menus.total > 0 && restaurants?.correctedText && restaurants.correctedText !== menus.correctedText;
    const isListed = matchesSearch({...search, filters: menuFilters});
    const others = isNeedlessGuess ? [] : (restaurants?.items.filter(item => !item.menu || !isListed(item)) ?? []);
    const scope = [nameOf(date), labels.radius(search.radiusKm), ...labels.setIn(otherFilters).map(({label}) => label)];
    return (
        <>
            {!restaurants && <Banner tone="warning" message={t('nearby.search.savedOnly')} />}
            <CorrectionBanner
                typed={text}
                corrected={menus.correctedText ?? (others.length > 0 ? restaurants?.correctedText : undefined)}
            />
            <SectionHeader title={scope.join(' · ')} />
            {menus.total === 0 && <NoMatch search={search} text={menuFilters.text} />}
            {menus.items.map(item => (
                <FoundRow key={idOf(item)} item={item} date={search.date} filters={menuFilters} onOpen={open} />
            ))}
            {others.length > 0 && (
                <SectionHeader
                    title={t(others.some(({menu}) => menu) ? 'nearby.search.beyond' : 'nearby.others.title')}
                />
            )}
            {others.map(item => (
                <FoundRow key={idOf(item)} item={item} date={search.date} filters={restaurantFilters} onOpen={open} />
            ))}
        </>
    );
});

const styles = StyleSheet.create({
    noMatch: {paddingHorizontal: GUTTER, paddingTop: 12},
    line: {flexGrow: 0, marginVertical: 4},
    ways: {gap: 8, minHeight: TARGET, paddingHorizontal: GUTTER},
});
