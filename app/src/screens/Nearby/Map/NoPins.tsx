import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {setCriteria} from '../../../queries/search';
import {useWiderSearches} from '../useWiderSearches';

/** The list's empty state, small enough to leave the map free for a search elsewhere. */
export function NoPins({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const [wider] = useWiderSearches(search) ?? [];
    const action = wider && {
        label: t('filters.gives', {label: wider.label, count: wider.count}),
        onPress: () => setCriteria(wider.criteria),
    };
    return <Banner tone="info" icon="utensils" message={t('nearby.empty.title')} action={action} />;
}
