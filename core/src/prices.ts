import type {Menu} from './api/menus';
import type {CourseType, FormulaKind} from './vocabulary';

/** From the fullest meal to the smallest. */
const PRICE_FIELDS = ['price', 'formulaPrice', 'mainPrice'] as const;
type PriceField = (typeof PRICE_FIELDS)[number];
type Prices = Pick<Menu, PriceField>;

interface Budget {
    maxPrice?: number | null;
    anyPrice?: boolean;
}

export function pricesOnOffer(menu: Prices, {anyPrice}: Budget): {field: PriceField; euros: number}[] {
    const fields = anyPrice ? PRICE_FIELDS : (['price'] as const);
    return fields
        .map(field => ({field, euros: menu[field]}))
        .filter((price): price is {field: PriceField; euros: number} => price.euros !== null);
}

/** What a budget, the order by price and a map's pin go by: `price`, or with `anyPrice` the lowest of the three. */
export function comparedPrice(menu: Prices, budget: Budget): number | null {
    const prices = pricesOnOffer(menu, budget).map(({euros}) => euros);
    return prices.length === 0 ? null : Math.min(...prices);
}

/** What one of a menu's prices buys. `formula` is one whose owner has not said. */
export function mealBoughtBy(menu: Menu, field: PriceField): FormulaKind | 'full' | 'formula' | 'main' {
    if (field !== 'price') {
        return field === 'mainPrice' ? 'main' : (menu.formulaKind ?? 'formula');
    }
    const lists = (type: CourseType): boolean => menu.courses.some(course => course.type === type);
    // Beside a smaller meal's price, this one buys more, even if the other courses are not listed.
    if (menu.formulaPrice !== null || (lists('starter') && lists('dessert'))) {
        return 'full';
    }
    if (lists('starter') || lists('dessert')) {
        return lists('starter') ? 'starterMain' : 'mainDessert';
    }
    return menu.mainPrice === null && !lists('drink') ? 'main' : 'full';
}

/** The fullest meal within the budget, for a card to name. */
export function priceThatFits(menu: Prices, budget: Budget): {field: PriceField; euros: number} | undefined {
    return pricesOnOffer(menu, budget).find(({euros}) => euros <= (budget.maxPrice ?? Infinity));
}
