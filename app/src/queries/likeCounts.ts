// Each screen has its own copy of a menu, fetched at its own time. They all show the latest count that any has heard.
import type {Menu} from '@dailymenu/core/api/menus';
import type {InfiniteData} from '@tanstack/react-query';
import * as v from 'valibot';
import {queryClient} from '../services/queryClient';
import {accountStore} from '../services/stores';
import {holding} from './answers';

const MENUS_KEPT = 500;

const useLatest = accountStore('likeCounts', v.object({counts: v.record(v.string(), v.number())}), {counts: {}});

/** When each query last set out, and when each menu's like was last answered: Infinity while it is under way. */
const askedAt = new WeakMap<object, number>();
const toggledAt = new Map<string, number>();
let moment = 0;

function note(heard: [menuId: string, count: number][]): void {
    const ids = new Set(heard.map(([id]) => id));
    const others = Object.entries(useLatest.getState().counts).filter(([id]) => !ids.has(id));
    useLatest.setState({counts: Object.fromEntries([...others, ...heard].slice(-MENUS_KEPT))});
}

queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
        return;
    }
    const {query, action} = event;
    if (action.type === 'fetch') {
        askedAt.set(query, ++moment);
    } else if (action.type === 'success' && !action.manual) {
        const answer = query.state.fetchMeta?.fetchMore
            ? (action.data as InfiniteData<unknown>).pages.at(-1)
            : action.data;
        // An answer that crossed a like may or may not include it.
        const menus = holding<Menu>('likeCount', answer).filter(
            menu => (toggledAt.get(menu.id) ?? 0) < (askedAt.get(query) ?? 0),
        );
        if (menus.length > 0) {
            note(menus.map(menu => [menu.id, menu.likeCount]));
        }
    }
});

/** Notes the count that answers a like, ahead of any other answer that is under way. */
export async function followLike(menuId: string, request: Promise<{likeCount: number}>): Promise<void> {
    toggledAt.set(menuId, Infinity);
    const {likeCount} = await request.finally(() => toggledAt.set(menuId, ++moment));
    note([[menuId, likeCount]]);
}

export function useLikeCount(menu: Pick<Menu, 'id' | 'likeCount'>): number {
    return useLatest(({counts}) => counts[menu.id]) ?? menu.likeCount;
}
