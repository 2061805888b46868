import type {Filters} from '@dailymenu/core/api/nearby';
import type {DishTag} from '@dailymenu/core/vocabulary';
import {Fragment, useEffect, useRef, type ReactNode} from 'react';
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

interface CommonFilter {
    icon?: IconName;
    add: (filters: Filters) => Filters;
    /** What a diner means by it: a main course of that type, or any meal for that sum. */
    switches?: Filters;
}

const mainCourse = (tag: DishTag): CommonFilter => ({
    icon: DISH_TAG_ICONS[tag],
    add: ({dishTags = []}) => ({dishTags: [...dishTags, tag]}),
    switches: {mainOnly: true},
});

/** Beside a diet it is one too, so that the same main course suits both. */
const VEGETARIAN: CommonFilter = {
    ...mainCourse('vegetarian'),
    add: filters => (filters.diets ? {diets: [...filters.diets, 'vegetarian']} : mainCourse('vegetarian').add(filters)),
};

const COMMON_FILTERS: CommonFilter[] = [
    VEGETARIAN,
    {add: () => ({maxPrice: 15}), switches: {anyPrice: true}},
    {icon: 'clock', add: () => ({readyWithin: 45})},
    {icon: 'sun', add: ({atmospheres = []}) => ({atmospheres: [...atmospheres, 'terrace']})},
    mainCourse('fish'),
    mainCourse('meat'),
];

/** The way to Filters, the criteria that are set, each removable, any other chip, then the common criteria. */
export function FilterBar({children}: {children?: ReactNode}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const labels = useCriteriaLabels();
    const criteria = useCriteria();
    const {radiusKm, filters} = criteria;

    const set: {id: string; label: string; next: Criteria}[] = [
        ...labels.setIn(filters).map(({id, label, without}) => ({id, label, next: {radiusKm, filters: without}})),
        ...(radiusKm === DEFAULT_CRITERIA.radiusKm
            ? []
            : [{id: 'radius', label: labels.radius(radiusKm), next: {...DEFAULT_CRITERIA, filters}}]),
    ];
    const offered = COMMON_FILTERS.flatMap(({icon, add, switches}) => {
        const next = {radiusKm, filters: {...filters, ...add(filters), ...switches}};
        const added = labels.setIn(add(filters)).find(({id}) => !set.some(other => other.id === id));
        return added ? [{...added, icon, next}] : [];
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
                ...set.map(({id, label, next}) => (
                    <Chip
                        key={id}
                        role="button"
                        selected
                        label={label}
                        endIcon="xmark"
                        aria-label={t('filters.remove', {label})}
                        onPress={() => setCriteria(next)}
                        style={styles.chip}
                    />
                )),
                <Fragment key="other">{children}</Fragment>,
                ...offered.map(({id, label, icon, next}) => (
                    <Chip key={id} label={label} icon={icon} onPress={() => setCriteria(next)} style={styles.chip} />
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
