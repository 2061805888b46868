import type {Filters} from '@dailymenu/core/api/nearby';
import type {FilterName} from '@dailymenu/core/filters';
import type {Diet} from '@dailymenu/core/vocabulary';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';

export type Group = FilterName;

/** One value that is set, and the filters that remain without it. */
interface SetFilter {
    id: string;
    group: Group;
    label: string;
    without: Filters;
}

interface CriteriaLabels {
    euros(amount: number): string;
    radius(km: number): string;
    diet(diet: Diet): string;
    setIn(filters: Filters): SetFilter[];
}

/** Names the criteria alike on chips, in Filters and on the wider searches that an empty list offers. */
export function useCriteriaLabels(): CriteriaLabels {
    const {t} = useTranslation();
    const format = useFormat();
    const euros = (amount: number): string =>
        Number.isInteger(amount) ? t('filters.euros', {amount}) : format.price(amount);
    // "Vegetarian" alone is the dish type.
    const diet = (value: Diet): string =>
        t(value === 'vegetarian' ? 'filters.vegetarianDiet' : `vocabulary.diet.${value}`);

    function setIn(filters: Filters): SetFilter[] {
        const {text, diets, dishTags, maxPrice, readyWithin, services, atmospheres, cuisines, mainOnly} = filters;
        const single = (group: Group, label: string): SetFilter[] => [
            {id: group, group, label, without: {...filters, [group]: undefined}},
        ];
        const each = <Value>(group: Group, values: Value[] = [], labelOf: (value: Value) => string): SetFilter[] =>
            values.map(value => ({
                id: `${group} ${value}`,
                group,
                label: labelOf(value),
                without: {...filters, [group]: values.filter(other => other !== value)},
            }));
        return [
            ...(text ? single('text', t('filters.quoted', {text})) : []),
            ...each('diets', diets, diet),
            ...each('dishTags', dishTags, tag =>
                mainOnly ? t(`nearby.card.wanted.${tag}.main`) : t(`vocabulary.dishTag.${tag}`),
            ),
            ...(typeof maxPrice === 'number' ? single('maxPrice', t('filters.upTo', {price: euros(maxPrice)})) : []),
            ...(readyWithin ? single('readyWithin', t('filters.within', {minutes: readyWithin})) : []),
            ...each('services', services, service => t(`vocabulary.service.${service}`)),
            ...each('atmospheres', atmospheres, atmosphere => t(`vocabulary.atmosphere.${atmosphere}`)),
            ...each('cuisines', cuisines, cuisine => t(`vocabulary.cuisine.${cuisine}`)),
        ];
    }

    return {euros, radius: km => format.distance(km * 1000), diet, setIn};
}
