import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {useEmptyTitle} from '../useEmptyTitle';
import {useWiderSearches} from '../useWiderSearches';

/** The list's empty state, small enough to leave the map free for a search elsewhere. */
export function NoPins({search}: {search: Search}): ReactNode {
    const [wider] = useWiderSearches(search) ?? [];
    return <Banner tone="info" icon="utensils" message={useEmptyTitle(search)} action={wider} />;
}
