import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';

/** Says that the results are for another text than the one that was typed. */
export function CorrectionBanner({typed, corrected}: {typed?: string; corrected?: string}): ReactNode {
    const {t} = useTranslation();
    return corrected ? (
        <Banner tone="info" icon="spell-check" message={t('nearby.search.corrected', {typed, corrected})} />
    ) : null;
}
