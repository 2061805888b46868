import type {Course, Menu} from '../api/menus';
import {capitalised} from '../format';
import {toCents, toEuros} from '../money';
import type {CourseType} from '../vocabulary';
import {
    alternativesIn,
    isContinuation,
    isTalk,
    mayBeDish,
    readHeading,
    readOffers,
    readPricedName,
    undecorated,
    type Offer,
    type PricedName,
} from './lines';

/** Twice the longest menu that can be published. */
export const MAX_PASTED_LENGTH = 8000;

/** Several times the longest name, so a line that is cut here is still refused as one. */
const MAX_LINE_LENGTH = 400;

/** Without a `type` where the text does not give one. */
type PastedDish = Pick<Course, 'name' | 'supplement'> & {type?: CourseType};

export interface PastedMenu {
    dishes: PastedDish[];
    prices: Partial<Pick<Menu, 'price' | 'formulaPrice' | 'formulaKind' | 'mainPrice'>>;
    /** The lines that are no dish, heading or price: a title, a greeting, a phone number. */
    leftOut: string[];
}

/** `block` counts the empty lines and the rules that stand between dishes. */
type Dish = PricedName & {type?: CourseType; block: number};

interface Reading {
    dishes: Dish[];
    offers: Offer[];
    leftOut: string[];
    /** That of the last heading. */
    type?: CourseType;
    block: number;
}

function addDishes(reading: Reading, text: string, isLastLine: boolean): void {
    const {dishes, type, block} = reading;
    for (const dish of alternativesIn(text).map(readPricedName)) {
        const above = dishes.at(-1)?.block === block ? dishes.at(-1) : undefined;
        if (above && above.type === type && isContinuation(dish.name)) {
            const name = `${above.name} ${dish.name.charAt(0).toLowerCase()}${dish.name.slice(1)}`;
            Object.assign(above, {
                name,
                price: dish.price ?? above.price,
                supplement: dish.supplement ?? above.supplement,
            });
        } else if (dish.name) {
            dishes.push({...dish, type, block});
        } else if (above && dish.supplement) {
            above.supplement = dish.supplement;
        } else if (dish.price !== undefined) {
            // A price alone is that of the dish above, unless it heads or ends a menu whose dishes have none.
            if (above && (!isLastLine || dishes.some(({price}) => price !== undefined))) {
                above.price = dish.price;
            } else {
                reading.offers.push({of: 'menu', euros: dish.price});
            }
        }
    }
}

const isKept = (offer: Offer): boolean => ['menu', 'formula', 'main'].includes(offer.of);

function readLine(reading: Reading, raw: string, later: string[]): void {
    const line = undecorated(raw);
    const offers = readOffers(line);
    const heading = readHeading(offers ? readPricedName(line).name : line);
    const isUnderItsKind = heading?.type === reading.type;
    reading.type = heading?.type ?? reading.type;
    const next = (): string | undefined => later.find(other => undecorated(other) !== '' && !isTalk(other));
    // Of the courses, only a main's price is kept: "Dessert du jour 6 €" counts as it does without one.
    if (offers?.some(isKept)) {
        reading.offers.push(...offers);
    } else if (heading) {
        const isDish = !heading.rest && mayBeDish(raw) && (isUnderItsKind || !namesDish(next()));
        addDishes(reading, isDish ? line : heading.rest, false);
    } else if (line === '' || offers) {
        reading.block++;
    } else if (isTalk(raw)) {
        reading.leftOut.push(line);
    } else {
        addDishes(reading, line, next() === undefined);
    }
}

function namesDish(raw = ''): boolean {
    const line = undecorated(raw);
    return !readOffers(line) && !readHeading(line) && readPricedName(line).name !== '';
}

/** A price that stands under what it buys, as under "Entrée + plat", joins that line. */
function linesOf(text: string): string[] {
    const lines: string[] = [];
    for (const line of text.trim().split(/\r\n|[\n\r\u2028\u2029]/)) {
        const {name, price} = readPricedName(undecorated(line.slice(0, MAX_LINE_LENGTH)));
        const above = undecorated(lines.at(-1) ?? '');
        const joins =
            !name && price !== undefined && !readOffers(above) && readOffers(`${above} ${price} €`)?.some(isKept);
        lines.push(`${joins ? lines.pop() : ''} ${line.slice(0, MAX_LINE_LENGTH)}`);
    }
    return lines;
}

function pricesOf(offers: Offer[]): PastedMenu['prices'] {
    const [menu, main] = ['menu', 'main'].map(of => offers.find(offer => offer.of === of));
    const [formula, ...others] = offers.filter(offer => offer.of === 'formula');
    const isEither = others.some(({kind, euros}) => kind !== formula?.kind && euros === formula?.euros);
    // The one price of a "formule du midi" is the menu's.
    const isOnlyPrice = formula && !formula.kind && !menu;
    return {
        ...((isOnlyPrice || menu) && {price: (menu ?? formula)?.euros}),
        ...(formula &&
            !isOnlyPrice && {formulaPrice: formula.euros, formulaKind: isEither ? 'either' : (formula.kind ?? null)}),
        ...(main && {mainPrice: main.euros}),
    };
}

/**
 * Reads a menu as it is written in a message or a post: a dish to a line, under headings where there are any. With no
 * heading, three blocks of lines are the starters, the mains and the desserts.
 */
export function readPastedMenu(text: string): PastedMenu {
    const reading: Reading = {dishes: [], offers: [], leftOut: [], block: 0};
    const lines = linesOf(text);
    lines.forEach((line, index) => readLine(reading, line, lines.slice(index + 1)));

    // What stands above the starters is the restaurant's name or its greeting.
    const opensWithStarters = reading.dishes.find(dish => dish.type)?.type === 'starter';
    const preamble = reading.dishes.filter(dish => opensWithStarters && !dish.type);
    const blocks = [...new Set(reading.dishes.map(dish => dish.block))];
    const byBlock: CourseType[] =
        blocks.length === 3 && reading.dishes.every(({type, block}) => !type || block === blocks[2])
            ? ['starter', 'main', 'dessert']
            : [];
    const dishes = reading.dishes
        .filter(dish => !preamble.includes(dish))
        .map(dish => ({...dish, type: dish.type ?? byBlock[blocks.indexOf(dish.block)]}));

    // Mains with prices of their own cost that of the cheapest, and a supplement.
    const mainPrices = dishes.flatMap(({type, price}) => (type === 'main' && price !== undefined ? price : []));
    const cheapest = Math.min(...mainPrices);
    const above = (price = cheapest): number | undefined => toEuros(toCents(price) - toCents(cheapest)) || undefined;
    return {
        dishes: dishes.map(({type, name, price, supplement}) => ({
            type,
            name: capitalised(name),
            supplement: supplement ?? (type === 'main' ? above(price) : undefined),
        })),
        prices: pricesOf([...reading.offers, ...mainPrices.map((): Offer => ({of: 'main', euros: cheapest}))]),
        leftOut: [...preamble.map(dish => dish.name), ...reading.leftOut],
    };
}
