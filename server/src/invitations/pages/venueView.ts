import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {directionsUrl} from '@dailymenu/core/directions';
import {formatDate, formatPrice} from '@dailymenu/core/format';
import {priceBandSigns} from '@dailymenu/core/money';
import {formatPhone} from '@dailymenu/core/phone';
import {formatAddress} from '@dailymenu/core/texts/address';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import * as vocabulary from '@dailymenu/core/texts/vocabulary';
import {COURSE_TYPES, type Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../../texts';
import {remembered} from '../remembered';
import type {Venue} from '../venue';
import {render, type Visit} from './templates';

export interface VenueView {
    name: string;
    photoUrl: string | undefined;
    traits: string;
    /** The menu and how to get there. */
    html: string;
}

const menuTitle = remembered((date: string, language: Language) =>
    textsIn[language]('linkPages.menuOf', {day: formatDate(date, language)}),
);
const describeHours = remembered((open: string, close: string, language: Language) =>
    textsIn[language]('linkPages.lunchHours', {open, close}),
);

function traitsOf({cuisines, atmospheres, priceBand, defaulted}: Restaurant, {language}: Visit): string {
    const labels = vocabulary[language];
    return [
        ...cuisines.map(cuisine => labels.cuisine[cuisine]),
        ...atmospheres.map(atmosphere => labels.atmosphere[atmosphere]),
        ...(defaulted.includes('priceBand') ? [] : [priceBandSigns(priceBand)]),
    ].join(' · ');
}

export function venueView({restaurant, menu}: Venue, date: string, visit: Visit): VenueView {
    const {language, mapsApp} = visit;
    // Fixed texts are read directly: a translator's look-up would be most of the page's time.
    const [words, labels] = [linkPages[language], vocabulary[language]];
    const {name, photoUrls, phone, lat, lon, lunchOpen, lunchClose} = restaurant;
    const courses = (menu?.courses ?? []).toSorted(
        (a, b) => COURSE_TYPES.indexOf(a.type) - COURSE_TYPES.indexOf(b.type),
    );
    const prices = [
        {label: words.formulaPrice, euros: menu?.formulaPrice ?? null},
        {label: words.menuPrice, euros: menu?.price ?? null},
    ];
    const html = render('venue', visit, {
        menuTitle: menuTitle(date, language),
        courses: courses.map(({type, name, dishTags}) => ({
            type,
            name,
            label: labels.course[type],
            tags: dishTags.map(key => ({key, label: labels.dishTag[key]})),
        })),
        prices: prices
            .filter(({euros}) => euros !== null)
            .map(({label, euros}) => ({label, amount: formatPrice(Number(euros), language)})),
        noMenu: restaurant.claimed ? words.notPosted : words.noMenuHere,
        address: formatAddress(restaurant.address, language),
        hours: !restaurant.defaulted.includes('lunchHours') && describeHours(lunchOpen, lunchClose, language),
        phone: phone && {e164: phone, shown: formatPhone(phone)},
        directions: directionsUrl({lat, lon}, mapsApp),
    });
    return {name, photoUrl: photoUrls[0], traits: traitsOf(restaurant, visit), html};
}
