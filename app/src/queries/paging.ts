/** Spread into `useInfiniteQuery` for a list of `{items, nextCursor}` pages; `pageParam` is then the cursor. */
export const PAGED = {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: {nextCursor?: string}): string | undefined => page.nextCursor,
};
