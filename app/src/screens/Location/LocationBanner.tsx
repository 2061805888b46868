import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../components/useFormat';
import {useNavigation} from '../../navigation/useNavigation';
import {useCentre} from '../../services/centre';
import {centreOnDevice, useLocationAttempt} from '../../services/location';
import {useLocating, useProblem} from './useProblem';

/** Beyond this, the walking times on the cards can be wrong by more than five minutes. */
const APPROXIMATE_M = 400;

/** Says when the centre is an old position of the device, or a rough one. */
export function LocationBanner(): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const source = useCentre()?.source;
    const accuracyM = useLocationAttempt(attempt => attempt.accuracyM) ?? 0;
    const problem = useProblem();
    const locating = useLocating();
    const change = {label: t('location.banner.change'), onPress: () => navigation.push('Location/Change')};

    if (source === 'lastKnown') {
        const update = {label: t('location.banner.update'), onPress: () => void centreOnDevice()};
        return locating ? (
            <Banner tone="info" icon="location-arrow" message={t('location.locating')} />
        ) : (
            <Banner
                tone="warning"
                icon="location-crosshairs"
                message={t('location.banner.outdated')}
                action={!problem || problem.isPassing ? update : change}
            />
        );
    }
    if (source === 'device' && accuracyM > APPROXIMATE_M) {
        const message = t('location.banner.approximate', {
            distance: format.distance(Math.round(accuracyM / 100) * 100),
        });
        return <Banner tone="info" icon="location-crosshairs" message={message} action={change} />;
    }
    return null;
}
