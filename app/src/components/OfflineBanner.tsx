import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../services/online';
import {Banner} from './Banner';

/** Shown while offline. `message` can say more, such as when the list dates from. */
export function OfflineBanner({message}: {message?: string}): ReactNode {
    const {t} = useTranslation();
    return useOnline() ? null : <Banner tone="warning" icon="plane" message={message ?? t('common.offlineBanner')} />;
}
