import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {LRUCache} from 'lru-cache';
import {TextStore} from './textStore';

/** Where the JSON of a restaurant or a menu is kept. */
export interface StoredCard {
    /** The address of the fields that differ from card to card. */
    readonly ownFields: number;
    /** The others, such as hours and statuses: one copy for all the cards that agree on them. */
    readonly commonFields: Uint8Array;
}

/** Keeps cards as ready JSON. A new field is taken for a common one, which can cost memory but never a wrong answer. */
export class CardStore {
    private readonly texts = new TextStore();
    private readonly common = new LRUCache<string, Uint8Array>({
        max: 50_000,
        memoMethod: json => new TextEncoder().encode(`,${json.slice(1)}`),
    });

    addRestaurant(restaurant: Restaurant): StoredCard {
        const {id, ownerId, name, address, lat, lon, phone, cuisines, atmospheres, photoUrls, createdAt, ...common} =
            restaurant;
        return this.add(
            {id, ownerId, name, address, lat, lon, phone, cuisines, atmospheres, photoUrls, createdAt},
            common,
        );
    }

    addMenu({id, restaurantId, courses, publishedAt, likeCount, ...common}: Menu): StoredCard {
        return this.add({id, restaurantId, courses, publishedAt, likeCount}, common);
    }

    delete({ownFields}: StoredCard): void {
        this.texts.delete(ownFields);
    }

    /** In two pieces, to be joined at once. */
    json({ownFields, commonFields}: StoredCard): Uint8Array[] {
        return [this.texts.bytesAt(ownFields), commonFields];
    }

    parse<Card extends Restaurant | Menu>(card: StoredCard): Card {
        return JSON.parse(Buffer.concat(this.json(card)).toString());
    }

    private add(own: object, common: object): StoredCard {
        return {
            ownFields: this.texts.add(JSON.stringify(own).slice(0, -1)),
            commonFields: this.common.memo(JSON.stringify(common)),
        };
    }
}
