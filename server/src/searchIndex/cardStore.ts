import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {TextStore} from './textStore';

/** The address of a restaurant's or a menu's JSON. */
export type StoredCard = number;

/**
 * Keeps cards as ready JSON, in two pieces: the fields that differ from card to card, and the others, such as hours and
 * statuses, of which there is one copy for all the cards that agree on them. A new field is taken for one of the
 * others, which can cost memory but never a wrong answer.
 */
export class CardStore {
    /** The note on a card's own fields is the address of the others. */
    private readonly texts = new TextStore();
    private readonly shared = new Map<string, {address: number; cards: number}>();

    addRestaurant(restaurant: Restaurant): StoredCard {
        const {id, ownerId, name, address, lat, lon, phone, cuisines, atmospheres, photoUrls, createdAt, ...others} =
            restaurant;
        return this.add(
            {id, ownerId, name, address, lat, lon, phone, cuisines, atmospheres, photoUrls, createdAt},
            others,
        );
    }

    addMenu({id, restaurantId, courses, publishedAt, likeCount, ...others}: Menu): StoredCard {
        return this.add({id, restaurantId, courses, publishedAt, likeCount}, others);
    }

    delete(card: StoredCard): void {
        const end = Buffer.from(this.texts.bytesAt(this.texts.noteAt(card))).toString();
        const shared = this.shared.get(end);
        if (shared && --shared.cards === 0) {
            this.shared.delete(end);
            this.texts.delete(shared.address);
        }
        this.texts.delete(card);
    }

    json(card: StoredCard): Uint8Array[] {
        return [this.texts.bytesAt(card), this.texts.bytesAt(this.texts.noteAt(card))];
    }

    private add(own: object, others: object): StoredCard {
        const end = JSON.stringify(others).replace('{', ',');
        const shared = this.shared.get(end) ?? {address: this.texts.add(end), cards: 0};
        if (shared.cards++ === 0) {
            this.shared.set(end, shared);
        }
        return this.texts.add(JSON.stringify(own).slice(0, -1), shared.address);
    }
}
