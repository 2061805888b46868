import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {isPublic} from '@dailymenu/core/visibility';
import type {Reader} from '../database/access';
import {menuOn} from '../menus/lookUp';
import {Refusal} from '../refusal';
import type {RestaurantRow} from '../restaurants/tables';

/** Whether diners can see the restaurant, and have lunch there that day. */
export async function isAvailableOn(db: Reader, restaurant: RestaurantRow, date: string): Promise<boolean> {
    if (servesLunchOn(restaurant, date, false)) {
        return isPublic(restaurant);
    }
    const menu = await menuOn(db, restaurant.id, date);
    return menu !== null && isPublic(restaurant, menu);
}

export async function assertServesLunch(db: Reader, restaurant: RestaurantRow, date: string): Promise<void> {
    if (!(await isAvailableOn(db, restaurant, date))) {
        throw new Refusal(422, 'bookingMessages.closedThatDay', {field: 'date', values: {name: restaurant.name}});
    }
}
