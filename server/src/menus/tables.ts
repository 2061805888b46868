import type {Course, Menu} from '@dailymenu/core/api/menus';
import {MENU_ON_SHOW} from '@dailymenu/core/visibility';
import {column, table} from '../database/table';

export type StoredCourse = Omit<Course, 'supplement'> & {supplementCents?: number};

export interface MenuRow {
    id: string;
    restaurantId: string;
    date: string;
    courses: StoredCourse[];
    priceCents: number | null;
    formulaPriceCents: number | null;
    formulaKind: Menu['formulaKind'];
    mainPriceCents: number | null;
    published: boolean;
    /** By a moderator. Apart from `published`, so that nothing the owner does undoes it. */
    hidden: boolean;
    /** Of the first publication; a withdrawal keeps it. */
    publishedAt: string | null;
    likeCount: number;
}

export const Menus = table<MenuRow>('menus', {
    id: column.key,
    restaurantId: column.text,
    date: column.text,
    courses: column.json,
    priceCents: column.integer,
    formulaPriceCents: column.integer,
    formulaKind: column.text,
    mainPriceCents: column.integer,
    published: column.boolean,
    hidden: column.boolean,
    publishedAt: column.text,
    likeCount: column.integer,
});

/** `MENU_ON_SHOW` as an SQL condition on `menus`. */
export const MENU_IS_ON_SHOW = Object.entries(MENU_ON_SHOW)
    .map(([flag, value]) => `menus.${flag} = ${value}`)
    .join(' AND ');

export const menuTables = [Menus];
