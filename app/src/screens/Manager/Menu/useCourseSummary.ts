import {parseEuros} from '@dailymenu/core/money';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../components/useFormat';
import type {TypedCourse} from './values';

/** "Meat · No pork · +€3.00": empty for a course that has only its name. */
export function useCourseSummary(): (course: TypedCourse) => string {
    const {t} = useTranslation();
    const format = useFormat();
    return ({dishTags, diets = [], supplement = ''}) => {
        const euros = parseEuros(supplement);
        return [
            ...dishTags.map(tag => t(`vocabulary.dishTag.${tag}`)),
            ...diets.map(mark => t(`vocabulary.diet.${mark}`)),
            ...(euros ? [`+${format.price(euros)}`] : []),
        ].join(' · ');
    };
}
