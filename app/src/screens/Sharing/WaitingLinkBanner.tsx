import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useWaitingLink} from '../../services/links';

/** At sign-in, says that the link which was tapped is not lost. */
export function WaitingLinkBanner(): ReactNode {
    const {t} = useTranslation();
    const kind = useWaitingLink();
    return kind && <Banner tone="info" icon="envelope-open-text" message={t(`sharing.waiting.${kind}`)} />;
}
