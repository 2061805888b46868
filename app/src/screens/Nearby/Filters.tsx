import type {Filters as FilterValues} from '@dailymenu/core/api/nearby';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {BUDGET_CHOICES_EUROS, RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {ATMOSPHERES, CUISINES, DISH_TAGS, READY_WITHIN_CHOICES} from '@dailymenu/core/vocabulary';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Input} from '../../components/forms/Input';
import {DISH_TAG_ICONS} from '../../components/menus/DishTagIcons';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {DEFAULT_CRITERIA, setCriteria, useCriteria, useSearch} from '../../queries/search';
import {useSearchCounts} from '../../queries/searchCounts';
import {GUTTER} from '../../styles/theme';
import {BudgetField} from './BudgetField';
import {FilterGroup, type Option} from './FilterGroup';
import {useCriteriaLabels} from './useCriteriaLabels';

const TYPING_PAUSE_MS = 250;

export default function Filters({focus}: {focus?: 'wish'}): ReactNode {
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
    const [text] = useDebounce(filters.text, TYPING_PAUSE_MS);
    const search = around && {...around, radiusKm, filters: {...filters, text}};
    const {counts, current} = useSearchCounts(search);
    const counting = !current || text !== filters.text;
    const inMains = useSearchCounts(
        search && filters.dishTags?.length ? {...search, filters: {...search.filters, mainOnly: true}} : null,
    );

    function reset(): void {
        setTypedBudget(undefined);
        setDraft(DEFAULT_CRITERIA);
        setCriteria(DEFAULT_CRITERIA);
    }
    useTopBar({buttons: [{label: t('filters.reset'), onPress: reset}]});

    function apply(): void {
        setCriteria(draft);
        back();
    }

    function oneOfMany(group: 'dishTags' | 'atmospheres' | 'cuisines', value: string, label: string): Option {
        const chosen: string[] = filters[group] ?? [];
        const selected = chosen.includes(value);
        return {
            label,
            selected,
            count: counts && (counts[group][value] ?? 0),
            onPress: () => change({[group]: selected ? chosen.filter(other => other !== value) : [...chosen, value]}),
        };
    }

    function limits(
        group: 'maxPrice' | 'readyWithin',
        choices: readonly number[],
        labelOf: (choice: number) => string,
    ): Option[] {
        const chosen = filters[group] ?? null;
        return [null, ...choices].map(choice => ({
            label: choice === null ? t('filters.noLimit') : labelOf(choice),
            selected: choice === chosen,
            count: counts && (choice === null ? (counts.without[group] ?? counts.total) : (counts[group][choice] ?? 0)),
            onPress: () => change({[group]: choice}),
        }));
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
            <SectionHeader title={t('filters.wish')} />
            <View style={styles.wish}>
                <Input
                    label={t('filters.wish')}
                    placeholder={t('filters.wishExamples')}
                    autoFocus={focus === 'wish'}
                    autoCorrect={false}
                    autoCapitalize="none"
                    clearButtonMode="while-editing"
                    enterKeyHint="search"
                    maxLength={MAX_LENGTH.wish}
                    value={filters.text ?? ''}
                    onChangeText={typed => change({text: typed})}
                    onSubmitEditing={apply}
                />
            </View>
            <FilterGroup
                counting={counting}
                title={t('filters.dishTags')}
                options={DISH_TAGS.map(tag => ({
                    ...oneOfMany('dishTags', tag, t(`vocabulary.dishTag.${tag}`)),
                    icon: DISH_TAG_ICONS[tag],
                }))}
            />
            <SwitchRow
                title={t('filters.mainOnly')}
                subtitle={
                    inMains.current && inMains.counts && !counting
                        ? t('filters.menus', {count: inMains.counts.total})
                        : t('filters.mainOnlyHint')
                }
                value={filters.mainOnly ?? false}
                onChange={mainOnly => change({mainOnly})}
            />
            <FilterGroup
                counting={counting}
                title={t('filters.cuisines')}
                options={CUISINES.map(value => oneOfMany('cuisines', value, t(`vocabulary.cuisine.${value}`)))}
            />
            <FilterGroup
                counting={counting}
                title={t('filters.atmospheres')}
                options={ATMOSPHERES.map(value => oneOfMany('atmospheres', value, t(`vocabulary.atmosphere.${value}`)))}
            />
            <FilterGroup
                counting={counting}
                single
                title={t('filters.maxPrice')}
                options={limits('maxPrice', BUDGET_CHOICES_EUROS, labels.euros)}>
                <BudgetField
                    text={typedBudget ?? String(filters.maxPrice ?? '')}
                    onChange={(typed, maxPrice) => {
                        change({maxPrice});
                        setTypedBudget(typed);
                    }}
                />
            </FilterGroup>
            <FilterGroup
                counting={counting}
                single
                title={t('filters.readyWithin')}
                options={limits('readyWithin', READY_WITHIN_CHOICES, minutes => t('filters.minutes', {minutes}))}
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

const styles = StyleSheet.create({wish: {paddingHorizontal: GUTTER, paddingVertical: 12}});
