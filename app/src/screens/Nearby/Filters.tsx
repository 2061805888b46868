import type {Filters as FilterValues} from '@dailymenu/core/api/nearby';
import {RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DISH_TAG_ICONS} from '../../components/menus/DishTagIcons';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {DEFAULT_CRITERIA, onlyDiets, setCriteria, useCriteria, useSearch} from '../../queries/search';
import {BudgetField} from './BudgetField';
import {FilterGroup} from './FilterGroup';
import {FilterSwitch} from './FilterSwitch';
import {useCriteriaLabels} from './useCriteriaLabels';
import {useFilterOptions} from './useFilterOptions';

export default function Filters(): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const labels = useCriteriaLabels();
    const [draft, setDraft] = useState(useCriteria());
    const {radiusKm, filters} = draft;
    const [typedBudget, setTypedBudget] = useState<string>();

    function change(changes: FilterValues): void {
        setDraft({radiusKm, filters: {...filters, ...changes}});
        if ('maxPrice' in changes) {
            setTypedBudget(undefined);
        }
    }

    const around = useSearch();
    const search = around && {...around, ...draft};
    const {counts, counting, several, limits} = useFilterOptions(search, filters, change);
    const switchProps = {filters, search, onChange: change};

    function reset(): void {
        const cleared = {...DEFAULT_CRITERIA, filters: onlyDiets(filters)};
        setTypedBudget(undefined);
        setDraft(cleared);
        setCriteria(cleared);
    }
    useTopBar({buttons: [{label: t('filters.reset'), onPress: reset}]});

    function apply(): void {
        setCriteria(draft);
        back();
    }

    return (
        <Screen
            notice={counts?.partial && <Banner tone="warning" message={t('filters.partial')} />}
            footer={
                <Button
                    label={counts && !counting ? t('filters.show', {count: counts.total}) : t('filters.apply')}
                    onPress={apply}
                />
            }>
            {filters.text ? (
                <Banner
                    tone="info"
                    icon="magnifying-glass"
                    message={t('filters.wishSet', {text: filters.text})}
                    action={{label: t('nearby.search.clear'), onPress: () => change({text: undefined})}}
                />
            ) : null}
            <FilterGroup
                counting={counting}
                title={t('filters.dishTags')}
                options={several('dishTags', tag => ({
                    label: t(`vocabulary.dishTag.${tag}`),
                    icon: DISH_TAG_ICONS[tag],
                    rare: false,
                }))}
            />
            {Boolean(filters.dishTags?.length) && <FilterSwitch name="mainOnly" {...switchProps} />}
            <FilterGroup
                counting={counting}
                title={t('filters.diets')}
                options={several('diets', diet => ({label: labels.diet(diet)}))}>
                {Boolean(filters.diets?.length) && (
                    <Text variant="caption" color="muted">
                        {t('filters.dietsHint')}
                    </Text>
                )}
            </FilterGroup>
            {(filters.diets ?? []).length > 1 && <FilterSwitch name="dietsApart" {...switchProps} />}
            <FilterGroup
                counting={counting}
                single
                title={t('filters.maxPrice')}
                options={limits('maxPrice', labels.euros)}>
                <BudgetField
                    text={typedBudget ?? String(filters.maxPrice ?? '')}
                    onChange={(typed, maxPrice) => {
                        change({maxPrice});
                        setTypedBudget(typed);
                    }}
                />
            </FilterGroup>
            {typeof filters.maxPrice === 'number' && <FilterSwitch name="anyPrice" {...switchProps} />}
            <FilterGroup
                counting={counting}
                single
                title={t('filters.readyWithin')}
                options={limits('readyWithin', minutes => t('filters.minutes', {minutes}))}
            />
            <FilterGroup
                counting={counting}
                title={t('filters.cuisines')}
                options={several('cuisines', value => ({label: t(`vocabulary.cuisine.${value}`)}))}
            />
            <FilterGroup
                counting={counting}
                title={t('filters.atmospheres')}
                options={several('atmospheres', value => ({label: t(`vocabulary.atmosphere.${value}`)}))}
            />
            <FilterGroup
                counting={counting}
                title={t('filters.services')}
                options={several('services', value => ({label: t(`vocabulary.service.${value}`)}))}
            />
            <FilterGroup
                counting={counting}
                single
                title={t('filters.radius')}
                options={RADIUS_CHOICES_KM.map(choice => ({
                    label: labels.radius(choice),
                    selected: choice === radiusKm,
                    count: counts && (counts.radiusKm[choice] ?? 0),
                    onPress: () => setDraft({radiusKm: choice, filters}),
                }))}
            />
        </Screen>
    );
}
