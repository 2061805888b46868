import type {Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {mealBoughtBy, pricesOnOffer, priceThatFits} from '@dailymenu/core/prices';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat';

interface NamedPrice {
    amount: string;
    /** What it buys. */
    meal: string;
}

/** A menu's prices, led by the one that fits the budget or else by the whole menu's. */
export function useMenuPrices(menu: Menu, filters: Filters): NamedPrice[] {
    const {t} = useTranslation();
    const format = useFormat();
    const leading = priceThatFits(menu, filters)?.field;
    return pricesOnOffer(menu, {anyPrice: true})
        .sort((one, other) => Number(other.field === leading) - Number(one.field === leading))
        .map(({field, euros}) => ({
            amount: format.price(euros),
            meal: t(`nearby.card.meal.${mealBoughtBy(menu, field)}`),
        }));
}
