import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {OfflineBanner} from '../../../components/OfflineBanner';

/** Says why pins may be missing. */
export function PinsBanner({pins}: {pins: UseQueryResult}): ReactNode {
    const {t} = useTranslation();
    const retry = {label: t('common.retry'), onPress: () => void pins.refetch()};
    return pins.isError && pins.fetchStatus === 'idle' ? (
        <Banner tone="warning" message={t('map.failed')} action={retry} />
    ) : (
        <OfflineBanner message={t('map.offline')} />
    );
}
