import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {TFunction} from 'i18next';

/** Its cuisines, then its atmospheres, in words. */
export function restaurantTags({cuisines, atmospheres}: Restaurant, t: TFunction): string[] {
    return [
        ...cuisines.map(cuisine => t(`vocabulary.cuisine.${cuisine}`)),
        ...atmospheres.map(atmosphere => t(`vocabulary.atmosphere.${atmosphere}`)),
    ];
}
