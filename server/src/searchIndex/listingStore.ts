import type {Menu} from '@dailymenu/core/api/menus';
import {columnValues} from '@dailymenu/core/filters';
import type {RestaurantKey} from './band';
import {CardStore} from './cardStore';
import {Day} from './day';
import {factsOf} from './facts';
import {Layer} from './layer';
import type {Listing} from './listing';

/** Every visible restaurant, with its menus of some dates. It knows of no database and no clock. */
export class ListingStore {
    private readonly cards = new CardStore();
    private readonly restaurantsById = new Map<string, RestaurantKey>();
    private readonly restaurants = new Layer(this.cards);
    private readonly menusByDate = new Map<string, Layer>();
    private heldDates: string[] = [];

    get keys(): Iterable<RestaurantKey> {
        return this.restaurantsById.values();
    }

    get dates(): string[] {
        return this.heldDates;
    }

    /** Of a date that is held. */
    day(date: string): Day {
        return new Day(date, this.menusByDate.get(date) as Layer, this.restaurants, this.restaurantsById);
    }

    /** Lets the other dates go. A new date has no menu until its restaurants are set again. */
    holdDates(dates: string[]): void {
        this.heldDates = dates;
        for (const [date, menus] of this.menusByDate) {
            if (!dates.includes(date)) {
                menus.clear();
                this.menusByDate.delete(date);
            }
        }
        dates.forEach(date => this.menusByDate.set(date, this.menusByDate.get(date) ?? new Layer(this.cards)));
    }

    /** Adds, replaces or, with no listing, removes a restaurant and its menus. */
    set(id: string, listing: Listing | undefined): void {
        const previous = this.restaurantsById.get(id);
        if (previous) {
            this.restaurantsById.delete(id);
            this.restaurants.remove(previous);
            this.menusByDate.forEach(menus => menus.remove(previous));
        }
        if (listing) {
            this.add(listing);
        }
    }

    private add(listing: Listing): void {
        const {id, lat, lon, createdAt} = listing.restaurant;
        const restaurant = {id, lat, lon};
        const restaurantCard = this.cards.addRestaurant(listing.restaurant);
        const addRow = (layer: Layer | undefined, menu: Menu | null): void =>
            layer?.add({
                restaurant,
                restaurantCard,
                menuCard: menu && this.cards.addMenu(menu),
                createdAtMs: Date.parse(createdAt),
                publishedAtMs: menu?.publishedAt ? Date.parse(menu.publishedAt) : 0,
                columns: columnValues(listing.restaurant, menu),
                facts: factsOf(listing, menu, this.heldDates),
            });
        this.restaurantsById.set(id, restaurant);
        addRow(this.restaurants, null);
        listing.menus.forEach(menu => addRow(this.menusByDate.get(menu.date), menu));
    }
}
