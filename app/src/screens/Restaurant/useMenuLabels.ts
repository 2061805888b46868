import type {Course, Menu} from '@dailymenu/core/api/menus';
import {pricesOnOffer} from '@dailymenu/core/prices';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';

interface MenuLabels {
    /** Its diet marks, then its supplement. */
    notesOn(course: Course): string[];
    /** The prices that it has, each with what it buys. */
    pricesOf(menu: Menu): {field: keyof Menu; name: string; price: string}[];
}

export function useMenuLabels(): MenuLabels {
    const {t} = useTranslation();
    const format = useFormat();
    return {
        notesOn: ({diets = [], supplement}) => [
            ...diets.map(diet => t(`vocabulary.diet.${diet}`)),
            ...(supplement ? [t('detail.supplement', {price: format.price(supplement)})] : []),
        ],
        pricesOf: menu =>
            pricesOnOffer(menu, {anyPrice: true}).map(({field, euros}) => {
                const kind = field === 'formulaPrice' && menu.formulaKind;
                const name = kind ? t(`vocabulary.formulaKind.${kind}`) : t(`detail.${field}`);
                return {field, name, price: format.price(euros)};
            }),
    };
}
