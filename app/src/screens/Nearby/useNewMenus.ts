import type {NearbyItem} from '@dailymenu/core/api/nearby';
import {useMemo, useState} from 'react';
import {reaches, type Listing} from '../../queries/savedMenus';

interface Seen {
    listId: string;
    listing: Listing | undefined;
    heldIds: Set<string>;
}

/** The menus that would push others down, and those that were waiting already. */
function arrivals({listing: before, heldIds}: Seen, listing: Listing): Set<string> {
    const known = new Set(before?.items.map(item => item.menu.id));
    const held = listing.items.filter(
        item => heldIds.has(item.menu.id) || (before && !known.has(item.menu.id) && reaches(before, item)),
    );
    // With nothing else to show, there is nothing to push.
    return new Set(held.length < listing.items.length ? held.map(item => item.menu.id) : []);
}

/** Holds back the menus that join a list while it is on screen. Those that leave it go at once. */
export function useNewMenus(
    listId: string,
    listing: Listing | undefined,
): {items: NearbyItem[] | undefined; waiting: number; showAll: () => void} {
    const [seen, setSeen] = useState<Seen>();
    if (seen?.listId !== listId || seen.listing !== listing) {
        setSeen({listId, listing, heldIds: seen?.listId === listId && listing ? arrivals(seen, listing) : new Set()});
    }
    const heldIds = seen?.heldIds;
    return {
        items: useMemo(() => listing?.items.filter(item => !heldIds?.has(item.menu.id)), [listing, heldIds]),
        waiting: heldIds?.size ?? 0,
        showAll: () => setSeen(undefined),
    };
}
