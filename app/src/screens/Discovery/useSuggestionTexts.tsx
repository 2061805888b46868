import type {Course, Menu} from '@dailymenu/core/api/menus';
import type {Filters, Search} from '@dailymenu/core/api/nearby';
import {dietsOf, tagsOf} from '@dailymenu/core/courses';
import {priceBandSigns} from '@dailymenu/core/money';
import {priceThatFits} from '@dailymenu/core/prices';
import {formatAddress} from '@dailymenu/core/texts/address';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DishTagIcons} from '../../components/menus/DishTagIcons';
import {Highlighted} from '../../components/menus/Highlighted';
import {useFormat} from '../../components/useFormat';
import type {Place} from '../../queries/discovery';
import {useLanguage} from '../../services/language';

interface SuggestionTexts {
    /** Goes inside a Text. Without a menu, what is known of the place. */
    dish: ReactNode;
    price: string | undefined;
    walk: string;
    /** "4 min walk · Japanese" */
    place: string;
}

/** There is room for one course: the one that the filters asked for, and a main course where there is a choice. */
function headlineOf({courses}: Menu, {dishTags = [], diets = [], text}: Filters): Course | undefined {
    const wish = text ? readWish(text) : [];
    const merit = (course: Course): number =>
        8 * Number(course.type === 'main') * dietsOf(course).filter(diet => diets.includes(diet)).length +
        4 * Number(tagsOf(course).some(tag => dishTags.includes(tag))) +
        2 * Number(courseAnswersWish(course, wish)) +
        Number(course.type === 'main');
    return [...courses].sort((one, other) => merit(other) - merit(one))[0];
}

/** What a suggestion says, in the strip and in the full list alike. */
export function useSuggestionTexts({restaurant, menu, walkMinutes, reason}: Place, {filters}: Search): SuggestionTexts {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const liked = reason?.kind === 'dish' && menu?.courses.find(({name}) => name === reason.dish);
    const course = liked || (menu && headlineOf(menu, filters));
    const {claimed, address, defaulted, priceBand, lunchOpen: open, lunchClose: close, services} = restaurant;
    const known = (): (string | false)[] => [
        claimed ? t('detail.notPosted') : formatAddress(address, language),
        !defaulted.includes('priceBand') && priceBandSigns(priceBand),
        !defaulted.includes('lunchHours') && t('detail.lunchHours', {open, close}),
        ...services.map(service => t(`vocabulary.service.${service}`)),
    ];
    // A budget that only a formula or a main meets shows that price.
    const euros = menu && (priceThatFits(menu, filters)?.euros ?? menu.price);
    const price = typeof euros === 'number' ? format.price(euros) : undefined;
    const walk = t('nearby.card.walk', {minutes: walkMinutes});
    const cuisines = restaurant.cuisines.map(cuisine => t(`vocabulary.cuisine.${cuisine}`));
    return {
        dish: course ? (
            <>
                {course.type !== 'main' && `${t(`vocabulary.course.${course.type}`)} · `}
                <Highlighted text={course.name} wish={filters.text} />
                <DishTagIcons tags={tagsOf(course)} />
            </>
        ) : (
            known().filter(Boolean).join(' · ')
        ),
        price: price && euros !== menu?.price ? t('discovery.from', {price}) : price,
        walk,
        place: [walk, ...cuisines].join(' · '),
    };
}
