import type {Search} from '@dailymenu/core/api/nearby';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import type {SuggestionTotals} from '../../queries/discovery';
import {onlyDiets, setCriteria} from '../../queries/search';
import {useCriteriaLabels} from '../Nearby/useCriteriaLabels';

export interface Notice {
    icon: IconName;
    title: string;
    action?: {label: string; onPress: () => void};
}

/** Why there is nothing to suggest, and the way out if there is one. */
export function useEmptyNotice({radiusKm, filters}: Search, totals: SuggestionTotals | undefined): Notice {
    const {t} = useTranslation();
    const {radius} = useCriteriaLabels();
    const {places = 0, discovered = 0} = totals?.progress ?? {};
    const wider = totals?.widerRadiusKm;
    const widen = wider
        ? {
              label: t('nearby.widerSearch.widen', {radius: radius(wider)}),
              onPress: () => setCriteria({radiusKm: wider, filters}),
          }
        : undefined;

    if (Object.keys(filters).length > 0 && places - discovered > (totals?.total ?? 0)) {
        const kept = onlyDiets(filters);
        const clear =
            Object.keys(kept).length < Object.keys(filters).length
                ? {label: t('discovery.empty.clearFilters'), onPress: () => setCriteria({radiusKm, filters: kept})}
                : undefined;
        return {icon: 'sliders', title: t('discovery.empty.filtered'), action: widen ?? clear};
    }
    return places > 0
        ? {icon: 'circle-check', title: t('discovery.empty.allSeen', {radius: radius(radiusKm)}), action: widen}
        : {icon: 'compass', title: t('discovery.empty.nothing', {radius: radius(radiusKm)}), action: widen};
}
