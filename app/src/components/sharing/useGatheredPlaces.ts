import {useTranslation} from 'react-i18next';
import {useRestaurants} from '../../queries/lunchPlaces';
import type {KnownRestaurant} from '../../queries/restaurant';
import {useShortlist, type Place} from './shortlist';

export interface GatheredPlace extends Place {
    /** Null once it is hidden or closed; undefined until the server has said. */
    known: KnownRestaurant | null | undefined;
}

/** The shortlist as the server has it now, and the first query that has yet to answer. */
export function useGatheredPlaces(): {places: GatheredPlace[]; awaited?: ReturnType<typeof useRestaurants>[number]} {
    const {t} = useTranslation();
    const {places} = useShortlist();
    const details = useRestaurants(places.map(({id}) => id));
    return {
        places: places.map((place, index) => {
            const known = details[index]?.data;
            const name = known === null ? t('detail.unavailable.title') : (known?.restaurant.name ?? place.name);
            return {...place, name, known};
        }),
        awaited: details.find(({data}) => data === undefined),
    };
}
