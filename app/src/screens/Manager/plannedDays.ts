import type {Menu} from '@dailymenu/core/api/menus';
import {servesLunchOn, type LunchCalendar} from '@dailymenu/core/lunchDays';
import type {PlannedMenus} from '../../queries/manager';

/** Null when the day has none, and undefined when that is not known. */
export function menuOn(planned: PlannedMenus | undefined, date: string): Menu | null | undefined {
    return planned?.menus.find(menu => menu.date === date) ?? (planned && date <= planned.until ? null : undefined);
}

/** The one that "Copy yesterday" takes. */
export function latestPublishedBefore(planned: PlannedMenus | undefined, date: string): Menu | undefined {
    return planned?.menus
        .filter(menu => menu.status === 'published' && menu.date < date)
        .sort((one, other) => one.date.localeCompare(other.date))
        .at(-1);
}

/** Undefined for an open day with no menu. */
export function dayState(
    restaurant: LunchCalendar,
    date: string,
    menu: Menu | null | undefined,
): Menu['status'] | 'closed' | undefined {
    return menu?.status ?? (servesLunchOn(restaurant, date, false) ? undefined : 'closed');
}

/** Whether lunch is served that day, and its menu is known not to be out. */
export function awaitsMenu(restaurant: LunchCalendar, date: string, menu: Menu | null | undefined): boolean {
    return (menu === null || menu?.status === 'draft') && servesLunchOn(restaurant, date, false);
}
