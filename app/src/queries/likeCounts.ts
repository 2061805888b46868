// A menu's likes are kept apart from its card: a tap changes them while answers are under way.
import type {Menu} from '@dailymenu/core/api/menus';
import * as v from 'valibot';
import {accountStore} from '../services/stores';
import {nextSequence, objectsWith, watchAnswers} from './answers';

const MENUS_KEPT = 500;
const EVERY_QUERY: string[] = [];

const useLatest = accountStore('likeCounts', v.object({counts: v.record(v.string(), v.number())}), {counts: {}});

/** When each menu's like was last answered: Infinity while it is under way. */
const toggledAt = new Map<string, number>();

function note(heard: [menuId: string, count: number][]): void {
    const ids = new Set(heard.map(([id]) => id));
    const others = Object.entries(useLatest.getState().counts).filter(([id]) => !ids.has(id));
    useLatest.setState({counts: Object.fromEntries([...others, ...heard].slice(-MENUS_KEPT))});
}

watchAnswers([EVERY_QUERY], ({pages, askedAt}) => {
    // An answer that crossed a like may or may not include it.
    const menus = objectsWith<Menu>('likeCount', pages).filter(menu => (toggledAt.get(menu.id) ?? 0) < askedAt);
    if (menus.length > 0) {
        note(menus.map(menu => [menu.id, menu.likeCount]));
    }
});

/** Notes the count that answers a like, ahead of any other answer that is under way. */
export async function followLike(menuId: string, request: Promise<{likeCount: number}>): Promise<void> {
    toggledAt.set(menuId, Infinity);
    const {likeCount} = await request.finally(() => toggledAt.set(menuId, nextSequence()));
    note([[menuId, likeCount]]);
}

export function useLikeCount(menu: Pick<Menu, 'id' | 'likeCount'>): number {
    return useLatest(({counts}) => counts[menu.id]) ?? menu.likeCount;
}
