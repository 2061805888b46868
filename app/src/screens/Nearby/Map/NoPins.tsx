import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {setWishes} from '../../../queries/search';
import {useWaysOut} from '../useWaysOut';

/** The list's empty state, small enough to leave the map free for a search elsewhere. */
export function NoPins({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const [way] = useWaysOut(search) ?? [];
    const action = way && {
        label: t('filters.gives', {label: way.label, count: way.count}),
        onPress: () => setWishes(way.wishes),
    };
    return <Banner tone="info" icon="utensils" message={t('nearby.empty.title')} action={action} />;
}
