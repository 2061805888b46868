import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../services/apiError';
import {useOnline} from '../services/online';
import {Banner} from './Banner';
import {OfflineBanner} from './OfflineBanner';

interface Props {
    query: {data: unknown; error: unknown; refetch: () => unknown};
}

/**
 * Says why the answer on screen could not be renewed. With no answer at all, QueryState says it.
 * It goes under the content, which it would otherwise push down from under a thumb.
 */
export function StaleBanner({query: {data, error, refetch}}: Props): ReactNode {
    const {t} = useTranslation();
    const online = useOnline();
    if (!data) {
        return null;
    }
    const retry = {label: t('common.retry'), onPress: () => refetch()};
    return online && error ? <Banner tone="warning" message={messageOf(error)} action={retry} /> : <OfflineBanner />;
}
