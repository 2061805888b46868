import type {Filters} from '@dailymenu/core/api/nearby';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {DISH_TAG_ICONS} from '../../components/menus/DishTagIcons';
import {useNavigation} from '../../navigation/useNavigation';
import {DEFAULT_CRITERIA, setCriteria, useCriteria, type Criteria} from '../../queries/search';
import {HAS_MOUSE} from '../../services/hasMouse';
import {GUTTER, makeStyles} from '../../styles/theme';
import {useCriteriaLabels} from './useCriteriaLabels';

const COMMON_FILTERS: {icon?: IconName; add: (filters: Filters) => Filters}[] = [
    {icon: DISH_TAG_ICONS.vegetarian, add: ({dishTags = []}) => ({dishTags: [...dishTags, 'vegetarian']})},
    {add: ({maxPrice}) => ({maxPrice: maxPrice ?? 15})},
    {icon: 'clock', add: ({readyWithin}) => ({readyWithin: readyWithin ?? 45})},
    {icon: 'sun', add: ({atmospheres = []}) => ({atmospheres: [...atmospheres, 'terrace']})},
    {icon: DISH_TAG_ICONS.fish, add: ({dishTags = []}) => ({dishTags: [...dishTags, 'fish']})},
    {icon: DISH_TAG_ICONS.meat, add: ({dishTags = []}) => ({dishTags: [...dishTags, 'meat']})},
];

/** The way to Filters, the criteria that are set, each removable, and then the common ones that are not. */
export function FilterBar(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const labels = useCriteriaLabels();
    const criteria = useCriteria();
    const {radiusKm, filters} = criteria;

    const set: {label: string; next: Criteria}[] = [
        ...labels.setIn(filters).map(({label, without}) => ({label, next: {radiusKm, filters: without}})),
        ...(radiusKm === DEFAULT_CRITERIA.radiusKm
            ? []
            : [{label: labels.radius(radiusKm), next: {...DEFAULT_CRITERIA, filters}}]),
    ];
    const offered = COMMON_FILTERS.flatMap(({icon, add}) => {
        const next = {radiusKm, filters: {...filters, ...add(filters)}};
        const added = labels.setIn(next.filters).find(({label}) => !set.some(other => other.label === label));
        return added ? [{label: added.label, icon, next}] : [];
    });

    const bar = useRef<ScrollView>(null);
    useEffect(() => bar.current?.scrollTo({x: 0}), [criteria]);

    return (
        <ScrollView
            ref={bar}
            horizontal
            showsHorizontalScrollIndicator={HAS_MOUSE}
            style={styles.bar}
            contentContainerStyle={styles.chips}>
            <Chip
                icon="sliders"
                label={t('filters.title')}
                count={set.length || undefined}
                aria-label={set.length > 0 ? t('filters.titleWithCount', {count: set.length}) : undefined}
                onPress={() => push('Nearby/Filters')}
            />
            {/* One list, so that a chip keeps the focus when it goes from offered to set. */}
            {[
                ...set.map(({label, next}) => (
                    <Chip
                        key={label}
                        role="button"
                        selected
                        label={label}
                        endIcon="xmark"
                        aria-label={t('filters.remove', {label})}
                        onPress={() => setCriteria(next)}
                        style={styles.chip}
                    />
                )),
                ...offered.map(({label, icon, next}) => (
                    <Chip key={label} label={label} icon={icon} onPress={() => setCriteria(next)} style={styles.chip} />
                )),
            ]}
        </ScrollView>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    chips: {gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4},
    // A long wish in words wraps, so that its cross stays within reach.
    chip: {maxWidth: 280},
}));
