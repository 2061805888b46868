import type {MenuInput} from '@dailymenu/core/api/menus';
import {MAX_MENU_DAYS_AHEAD} from '@dailymenu/core/limits';
import {toCents} from '@dailymenu/core/money';
import {addDays} from '@dailymenu/core/parisTime';
import {randomUUID} from 'node:crypto';
import {userOf} from '../accounts/users';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {ownedRestaurant} from '../restaurants/lookUp';
import type {RestaurantRow} from '../restaurants/tables';
import {updateRestaurant} from '../restaurants/writing';
import {menuOn, visibleMenu} from './lookUp';
import type {MenuRow, StoredCourse} from './tables';
import {putMenu, updateMenu} from './writing';

function assertPostable(db: Reader, date: string): void {
    if (date < db.today) {
        throw new Refusal(422, 'refusals.menuInPast', {field: 'date'});
    }
    if (date > addDays(db.today, MAX_MENU_DAYS_AHEAD)) {
        throw new Refusal(422, 'refusals.menuTooFarAhead', {field: 'date'});
    }
}

const centsOrNull = (euros: number | null): number | null => (euros === null ? null : toCents(euros));

function storedCourse({diets, supplement, ...course}: MenuInput['courses'][number]): StoredCourse {
    return {
        ...course,
        ...(diets?.length ? {diets} : {}),
        ...(supplement ? {supplementCents: toCents(supplement)} : {}),
    };
}

/** Creates or replaces the restaurant's one menu for that date. An edit keeps the id, the likes and any Hide. */
export async function saveMenu(
    db: Writer,
    restaurant: RestaurantRow,
    date: string,
    input: MenuInput,
): Promise<{menu: MenuRow; isFirstPublication: boolean}> {
    assertPostable(db, date);
    const published = input.status === 'published';
    const before = await menuOn(db, restaurant.id, date);
    if (before?.published && !published) {
        throw new Refusal(409, 'refusals.draftOverPublished');
    }
    const edit = {
        courses: input.courses.map(storedCourse),
        priceCents: centsOrNull(input.price),
        formulaPriceCents: centsOrNull(input.formulaPrice),
        formulaKind: input.formulaKind,
        mainPriceCents: centsOrNull(input.mainPrice),
        published,
        publishedAt: before?.publishedAt ?? (published ? db.now.toISOString() : null),
    };
    const menu: MenuRow = {
        ...(before ?? {id: randomUUID(), restaurantId: restaurant.id, date, hidden: false, likeCount: 0}),
        ...edit,
    };
    await putMenu(db, menu, Object.keys(edit) as (keyof MenuRow)[]);
    if (published && !restaurant.claimed) {
        await updateRestaurant(db, restaurant, {claimed: true});
    }
    return {menu, isFirstPublication: published && !before?.publishedAt};
}

export async function withdrawMenu(db: Writer, caller: Caller, id: string): Promise<MenuRow> {
    const {menu} = await visibleMenu(db, await userOf(db, caller), id);
    await ownedRestaurant(db, caller, menu.restaurantId);
    return updateMenu(db, menu, {published: false});
}
