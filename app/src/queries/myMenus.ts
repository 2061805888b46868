import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {useLatestCards, type Card} from './latestCards';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

type FavouritesPage = AnswerOf<'GET /me/favourites'>;
type LikesPage = AnswerOf<'GET /me/likes'>;

interface Favourites {
    query: UseInfiniteQueryResult<InfiniteData<FavouritesPage>>;
    /** Latest first, each with today's menu. */
    open: Card[] | undefined;
    closed: FavouritesPage['closed'];
}

interface LikedMenus {
    query: UseInfiniteQueryResult<InfiniteData<LikesPage>>;
    items: LikesPage['items'] | undefined;
}

/** All of them, since any may be the one that has posted. */
export function useFavourites(): Favourites {
    const today = useToday();
    // The day is not in the key, so that the restaurants are still there offline tomorrow.
    useEffect(() => void queryClient.invalidateQueries({queryKey: KEYS.favourites}, {cancelRefetch: false}), [today]);
    const query = useInfiniteQuery({
        queryKey: KEYS.favourites,
        queryFn: ({pageParam: cursor, signal}) =>
            api('GET /me/favourites', {query: {cursor, limit: MAX_PAGE_SIZE}, signal}),
        ...PAGED,
        ...PERSISTED,
        ...useRenewal(),
    });
    const {data, hasNextPage, fetchStatus, isError, fetchNextPage} = query;
    useEffect(() => {
        if (hasNextPage && fetchStatus === 'idle' && !isError) {
            void fetchNextPage({cancelRefetch: false});
        }
    }, [data, hasNextPage, fetchStatus, isError, fetchNextPage]);

    const cards = useMemo(
        () =>
            data?.pages.flatMap<Card>(({date, items}) =>
                date === today ? items : items.map(({restaurant}) => ({restaurant})),
            ),
        [data, today],
    );
    // Pages that the device saved may lack it.
    const closed = useMemo(() => data?.pages.flatMap(page => page.closed ?? []) ?? [], [data]);
    return {query, open: useLatestCards(cards, today), closed};
}

const hasMenu = (card: Card): boolean => Boolean(card.menu);

export function useLikedMenus(): LikedMenus {
    const query = useInfiniteQuery({
        queryKey: KEYS.likes,
        queryFn: ({pageParam: cursor, signal}) => api('GET /me/likes', {query: {cursor}, signal}),
        ...PAGED,
        ...useRenewal(),
    });
    const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
    return {query, items: useLatestCards(items, useToday(), hasMenu)};
}
