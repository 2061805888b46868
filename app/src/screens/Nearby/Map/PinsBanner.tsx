import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {Pins} from '../../../queries/pins';

/** Says why pins may be missing. */
export function PinsBanner({pins: {staleBecause, retry}}: {pins: Pins}): ReactNode {
    const {t} = useTranslation();
    return staleBecause === 'failed' ? (
        <Banner tone="warning" message={t('map.failed')} action={{label: t('common.retry'), onPress: retry}} />
    ) : (
        <OfflineBanner message={t('map.offline')} />
    );
}
