import {formatAddress} from '@dailymenu/core/texts/address';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../components/useFormat';
import type {Suggestion} from '../../queries/discovery';
import {useSavedMenus} from '../../queries/savedMenus';
import {useToday} from '../../services/clock';
import {useLanguage} from '../../services/language';

interface Facts {
    /** Without a menu, what stands in for it. */
    dish: string;
    price: string | undefined;
    /** "4 min walk · Japanese" */
    place: string;
}

/** What a suggestion says, in the strip and in the full list alike. */
export function useFacts({restaurant, menu: suggested, walkMinutes}: Suggestion): Facts {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const today = useToday();
    // The list is renewed and suggestions are not, so it may know of a menu posted since.
    const listed = useSavedMenus(({items}) =>
        items.find(item => item.restaurant.id === restaurant.id && item.menu.date === today),
    );
    const menu = suggested ?? listed?.menu;
    const noMenu = restaurant.claimed ? t('detail.notPosted') : formatAddress(restaurant.address, language);
    const cuisines = restaurant.cuisines.map(cuisine => t(`vocabulary.cuisine.${cuisine}`));
    return {
        dish: menu?.courses.find(course => course.type === 'main')?.name ?? noMenu,
        price: typeof menu?.price === 'number' ? format.price(menu.price) : undefined,
        place: [t('nearby.card.walk', {minutes: walkMinutes}), ...cuisines].join(' · '),
    };
}
