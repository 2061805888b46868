import type {Menu} from '@dailymenu/core/api/menus';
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
