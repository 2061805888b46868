import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../services/apiError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface Props<Data> {
    query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {data: Data | undefined; refetch: () => unknown};
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** A query's answer, even an old one; until there is one, a skeleton, or what went wrong with a retry. */
export function QueryState<Data>({query, skeleton = <Skeleton />, children}: Props<Data>): ReactNode {
    const {t} = useTranslation();
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.fetchStatus === 'paused') {
        return <EmptyState icon="plane" title={t('common.offline')} message={t('common.loadsOnceOnline')} />;
    }
    if (query.error && query.fetchStatus === 'idle') {
        return (
            <EmptyState icon="triangle-exclamation" title={t('common.loadFailed')} message={messageOf(query.error)}>
                <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
            </EmptyState>
        );
    }
    return skeleton;
}
