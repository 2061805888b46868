import type {NearbyItem} from '@dailymenu/core/api/nearby';
import {hashKey} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {reachedBy, type Listing} from '../../queries/savedMenus';
import type {ListSearch} from '../../queries/search';

type Ids = ReadonlySet<string>;

interface Seen {
    listId: string;
    listing: Listing | undefined;
    answeredAtMs: number;
    waiting: Ids;
    revealed: Ids;
}

interface NewMenus extends Pick<Seen, 'waiting' | 'revealed'> {
    /** The listing, less the menus that are waiting. */
    items: NearbyItem[] | undefined;
    reveal: () => void;
}

const NONE: Ids = new Set();
/** A list that is being read is renewed every minute, so one this old was not. */
const UNREAD_AFTER_MS = 5 * 60_000;

/** The menus that would push others down, and those that were waiting already. */
function waitingIn(search: ListSearch, listing: Listing | undefined, {listing: before, waiting}: Seen): Ids {
    const items = listing?.items ?? [];
    const known = new Set(before?.items.map(item => item.menu.id));
    const wasReached = before && reachedBy(before, search);
    const held = items.filter(item => waiting.has(item.menu.id) || (!known.has(item.menu.id) && wasReached?.(item)));
    // With nothing else to show, there is nothing to push.
    return held.length < items.length ? new Set(held.map(item => item.menu.id)) : NONE;
}

/**
 * Holds back the menus that join a list while it is being read. Those that leave it go at once.
 * `answeredAtMs` is when the server last gave the listing: 0 for one that the device had saved.
 */
export function useNewMenus(search: ListSearch, listing: Listing | undefined, answeredAtMs: number): NewMenus {
    const listId = hashKey([search, listing?.date]);
    const afresh: Seen = {listId, listing, answeredAtMs, waiting: NONE, revealed: NONE};
    const [seen, setSeen] = useState(afresh);
    const [revealing, setRevealing] = useState(false);
    if (seen.listId !== listId || answeredAtMs - seen.answeredAtMs >= UNREAD_AFTER_MS) {
        setSeen(afresh);
    } else if (seen.listing !== listing || seen.answeredAtMs !== answeredAtMs) {
        setSeen({...seen, listing, answeredAtMs, waiting: waitingIn(search, listing, seen)});
    } else if (revealing) {
        // Last, so that a pull to refresh also reveals what it has just brought.
        setSeen({...seen, waiting: NONE, revealed: seen.waiting});
        setRevealing(false);
    }
    const {waiting, revealed} = seen;
    const items = useMemo(() => listing?.items.filter(item => !waiting.has(item.menu.id)), [listing, waiting]);
    return {items, waiting, revealed, reveal: () => setRevealing(true)};
}
