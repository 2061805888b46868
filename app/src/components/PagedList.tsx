import type {Page} from '@dailymenu/core/api/fields';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {notifyManager, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../services/apiError';
import {isOnline} from '../services/online';
import {showToast} from '../services/toast';
import {Banner} from './Banner';
import {PullToRefresh} from './PullToRefresh';
import {QueryState} from './QueryState';
import {Skeleton} from './Skeleton';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
    query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
    keyExtractor: (item: Item) => string;
    empty: ReactNode;
    /** After the last item of the last page. */
    end?: ReactElement;
    /** In place of the items of the query's pages. */
    items?: Item[];
    /** After a pull to refresh has succeeded. */
    onRefreshed?: () => void;
    ref?: Ref<FlashListRef<Item>>;
}

/** An endless list over an infinite query of `{items, nextCursor}` pages, with its states and pull to refresh. */
export function PagedList<Item>({query, empty, end, items, onRefreshed, ...list}: Props<Item>): ReactNode {
    const {t} = useTranslation();
    const [refreshing, setRefreshing] = useState(false);
    const data = useMemo(() => items ?? query.data?.pages.flatMap(page => page.items), [items, query.data]);

    async function refresh(): Promise<void> {
        if (!isOnline()) {
            showToast(t('common.offline'));
            return;
        }
        setRefreshing(true);
        const {error} = await query.refetch();
        setRefreshing(false);
        if (error) {
            showToast(messageOf(error));
        } else if (onRefreshed) {
            // Behind the query's own notifications, so that it sees the new items.
            notifyManager.schedule(onRefreshed);
        }
    }

    async function loadMore(): Promise<void> {
        if (!query.hasNextPage) {
            return;
        }
        const after = await query.fetchNextPage({cancelRefetch: false});
        // That call only waited for a refresh that was under way.
        if (after.isSuccess && after.hasNextPage && after.data.pages.length === query.data?.pages.length) {
            await query.fetchNextPage({cancelRefetch: false});
        }
    }

    const retry = {label: t('common.retry'), onPress: loadMore};
    const footer = query.isFetchingNextPage ? (
        <Skeleton rows={1} />
    ) : query.isFetchNextPageError ? (
        <Banner tone="warning" message={messageOf(query.error)} action={retry} />
    ) : query.isSuccess && !query.hasNextPage && data?.length ? (
        end
    ) : null;

    return (
        <FlashList
            data={data}
            refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={data ? <>{empty}</> : <QueryState query={query}>{() => empty}</QueryState>}
            ListFooterComponent={footer}
            {...list}
        />
    );
}
