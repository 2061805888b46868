import {useTranslation} from 'react-i18next';
import {useCentre} from '../../services/centre';

/** "Near you", "Lyon 2e", or what stands for a point picked on the map. */
export function useCentreName(): string {
    const {t} = useTranslation();
    const centre = useCentre();
    return centre?.name ?? t(centre?.source === 'manual' ? 'location.mapArea' : 'location.nearYou');
}
