import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerConfig} from '../queries/serverConfig';
import {Banner} from './Banner';

/** Shown when the server's restaurants are invented. */
export function SampleBanner(): ReactNode {
    const {t} = useTranslation();
    const mode = useServerConfig()?.mode ?? 'live';
    return mode === 'live' ? null : <Banner tone="info" icon="flask" message={t('common.sample')} />;
}
