import {columnValues} from '@dailymenu/core/matching';
import {Day} from './day';
import {IndexedMenu, IndexedRestaurant, type Listing} from './entries';
import {Layer} from './layer';

/** Every visible restaurant, with its menus of some dates. It knows of no database and no clock. */
export class ListingStore {
    private readonly restaurantsById = new Map<string, IndexedRestaurant>();
    private readonly restaurants = new Layer();
    private held = new Map<string, {day: Day; menus: Layer}>();

    get dates(): string[] {
        return [...this.held.keys()];
    }

    day(date: string): Day | undefined {
        return this.held.get(date)?.day;
    }

    /** Lets the other dates go. A new date has no menu until its restaurants are set again. */
    holdDates(dates: string[]): void {
        const newDay = (date: string, menus = new Layer()): {day: Day; menus: Layer} => ({
            day: new Day(date, menus, this.restaurants, this.restaurantsById),
            menus,
        });
        this.held = new Map(dates.map(date => [date, this.held.get(date) ?? newDay(date)]));
    }

    /** Adds, replaces or, with no listing, removes a restaurant and its menus. */
    set(id: string, listing: Listing | undefined): void {
        const previous = this.restaurantsById.get(id);
        if (previous) {
            this.restaurantsById.delete(id);
            this.restaurants.remove(previous);
            previous.menus.forEach(({date}) => this.held.get(date)?.menus.remove(previous));
        }
        if (listing) {
            this.add(listing);
        }
    }

    private add(listing: Listing): void {
        const menus = listing.menus.flatMap(menu => {
            const held = this.held.get(menu.date);
            return held
                ? [{menu, layer: held.menus, indexed: new IndexedMenu(listing.restaurant, menu, held.day.date)}]
                : [];
        });
        const restaurant = new IndexedRestaurant(
            listing,
            menus.map(({indexed}) => indexed),
        );
        this.restaurantsById.set(restaurant.id, restaurant);
        this.restaurants.add(restaurant, null, columnValues(listing.restaurant, null));
        for (const {menu, layer, indexed} of menus) {
            layer.add(restaurant, indexed, columnValues(listing.restaurant, menu));
        }
    }
}
