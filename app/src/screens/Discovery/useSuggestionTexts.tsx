import type {Course, Menu} from '@dailymenu/core/api/menus';
import type {Filters} from '@dailymenu/core/api/nearby';
import {formatAddress} from '@dailymenu/core/texts/address';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DishTagIcons} from '../../components/menus/DishTagIcons';
import {Highlighted} from '../../components/menus/Highlighted';
import {useFormat} from '../../components/useFormat';
import type {Suggestion} from '../../queries/discovery';
import {useCriteria} from '../../queries/search';
import {useLanguage} from '../../services/language';

interface SuggestionTexts {
    /** Goes inside a Text. Without a menu, what stands in for it. */
    dish: ReactNode;
    price: string | undefined;
    walk: string;
    /** "4 min walk · Japanese" */
    place: string;
}

/** There is room for one course: the one that the filters asked for, and a main course where there is a choice. */
function headlineOf({courses}: Menu, {dishTags = [], text}: Filters): Course | undefined {
    const wish = text ? readWish(text) : [];
    const merit = (course: Course): number =>
        4 * Number(course.dishTags.some(tag => dishTags.includes(tag))) +
        2 * Number(courseAnswersWish(course, wish)) +
        Number(course.type === 'main');
    return [...courses].sort((one, other) => merit(other) - merit(one))[0];
}

/** What a suggestion says, in the strip and in the full list alike. */
export function useSuggestionTexts({restaurant, menu, walkMinutes}: Suggestion): SuggestionTexts {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const {filters} = useCriteria();
    const course = menu && headlineOf(menu, filters);
    const noMenu = restaurant.claimed ? t('detail.notPosted') : formatAddress(restaurant.address, language);
    const walk = t('nearby.card.walk', {minutes: walkMinutes});
    const cuisines = restaurant.cuisines.map(cuisine => t(`vocabulary.cuisine.${cuisine}`));
    return {
        dish: course ? (
            <>
                {course.type !== 'main' && `${t(`vocabulary.course.${course.type}`)} · `}
                <Highlighted text={course.name} wish={filters.text} />
                <DishTagIcons tags={course.dishTags} />
            </>
        ) : (
            noMenu
        ),
        price: typeof menu?.price === 'number' ? format.price(menu.price) : undefined,
        walk,
        place: [walk, ...cuisines].join(' · '),
    };
}
