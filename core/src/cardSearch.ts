// The server's matching, order and counts, on cards that a device holds.
import type {Alternatives, Counts, NearbyItem, Search} from './api/nearby';
import type {RestaurantWithMenu} from './api/restaurants';
import {AlternativesCounter, ListCounter} from './counting';
import {distanceM, radiusInMetres, walkMinutes} from './distance';
import {columnValues} from './filters';
import {RADIUS_KM} from './limits';
import {byListPosition, RANK_BY, type ListPosition} from './listOrder';
import {Matcher, withCorrectedWish} from './matching';
import {toCents} from './money';
import {comparedPrice} from './prices';
import type {Records} from './records';
import type {ListOrder} from './searchChoices';
import {searchableTextOf} from './wishes/searchableText';

type Place = Omit<Search, 'filters'>;

/** With no date in the search, the cards are taken to be of the right day. */
function cardsWithin<Card extends RestaurantWithMenu>(cards: Card[], place: Place): Card[] {
    return cards.filter(
        ({restaurant, menu}) =>
            (!place.date || !menu || menu.date === place.date) &&
            distanceM(place, restaurant) <= radiusInMetres(place.radiusKm),
    );
}

/** Of the cards that are of that day and within the radius. */
export function toRecords(cards: RestaurantWithMenu[], place: Place): Records {
    const within = cardsWithin(cards, place);
    const values = within.map(({restaurant, menu}) => columnValues(restaurant, menu));
    return {
        length: within.length,
        radiusM: radiusInMetres(place.radiusKm),
        distancesM: within.map(({restaurant}) => distanceM(place, restaurant)),
        column: position => new Int32Array(values.map(row => row[position] as number)),
        searchableTextAt: index => searchableTextOf(within[index] as RestaurantWithMenu),
    };
}

/** Tells which cards a search finds. It corrects no wish: give it an answer's `correctedText`, if there was one. */
export function matchesSearch(search: Search): (card: RestaurantWithMenu) => boolean {
    const matcher = new Matcher(search.filters);
    return card => matcher.matches(toRecords([card], search)).length > 0;
}

function corrected(cards: RestaurantWithMenu[], search: Search): {search: Search; correctedText?: string} {
    return withCorrectedWish(search, search.filters.text ? cardsWithin(cards, search).map(searchableTextOf) : []);
}

/** Compares two items as the server's list does. */
export function inListOrder(
    {sort = 'distance', filters}: Pick<Search, 'filters'> & {sort?: ListOrder},
    favouriteIds: ReadonlySet<string> = new Set(),
): (one: NearbyItem, other: NearbyItem) => number {
    const positionOf = (item: NearbyItem): ListPosition => ({
        ...item,
        rank: RANK_BY[sort]({
            priceCents: toCents(comparedPrice(item.menu, filters) ?? 0),
            likeCount: item.menu.likeCount,
            isFavourite: favouriteIds.has(item.restaurant.id),
        }),
    });
    return (one, other) => byListPosition(positionOf(one), positionOf(other));
}

/** The list that a server would give if these were all its menus. */
export function listCards<Item extends NearbyItem>(
    cards: Item[],
    typed: Search & {sort?: ListOrder},
    favouriteIds?: ReadonlySet<string>,
): {items: Item[]; correctedText?: string} {
    const {search, correctedText} = corrected(cards, typed);
    const items = cards.filter(matchesSearch(search)).map(card => {
        const metres = distanceM(search, card.restaurant);
        return {...card, distanceM: metres, walkMinutes: walkMinutes(metres)};
    });
    return {items: items.sort(inListOrder(typed, favouriteIds)), correctedText};
}

/** The total, the counts and the alternatives that it would give. `days` has the dates of these cards alone. */
export function countCards(cards: NearbyItem[], typed: Search): Counts & Omit<Alternatives, 'date'> & {total: number} {
    const {search, correctedText} = corrected(cards, typed);
    const list = new ListCounter(search.filters);
    const alternatives = new AlternativesCounter(search.filters);
    const records = toRecords(cards, search);
    list.add(records);
    alternatives.addWithinRadius(records);
    alternatives.addWithinWidestRadius(toRecords(cards, {...search, radiusKm: RADIUS_KM.max}));
    const dates = [...new Set(cards.map(({menu}) => menu.date))];
    const days = Object.fromEntries(dates.map(date => [date, listCards(cards, {...typed, date}).items.length]));
    return {...list.counts(), ...alternatives.alternatives(), total: list.total, days, correctedText};
}
