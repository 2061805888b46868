import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {directionsUrl} from '@dailymenu/core/directions';
import {formatDate} from '@dailymenu/core/format';
import {priceBandSigns} from '@dailymenu/core/money';
import {formatPhone} from '@dailymenu/core/phone';
import {formatAddress} from '@dailymenu/core/texts/address';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import * as vocabulary from '@dailymenu/core/texts/vocabulary';
import {type Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../../texts';
import {isServing} from '../lunch';
import {memoised} from '../memoised';
import type {Venue} from '../venue';
import {describeDay} from '../wording';
import {briefMenu, fullMenu} from './menuView';
import {render, type Visit} from './templates';

export interface VenueView {
    name: string;
    photoUrl: string | undefined;
    traits: string;
    /** The menu and how to get there. */
    html: string;
}

const menuTitle = memoised((date: string, language: Language) =>
    textsIn[language]('linkPages.menuOf', {day: formatDate(date, language)}),
);
const describeHours = memoised((open: string, close: string, language: Language) =>
    textsIn[language]('linkPages.lunchHours', {open, close}),
);

export function traitsOf({cuisines, atmospheres, priceBand, defaulted}: Restaurant, {language}: Visit): string {
    const labels = vocabulary[language];
    return [
        ...cuisines.map(cuisine => labels.cuisine[cuisine]),
        ...atmospheres.map(atmosphere => labels.atmosphere[atmosphere]),
        ...(defaulted.includes('priceBand') ? [] : [priceBandSigns(priceBand)]),
    ].join(' · ');
}

function whyNoMenu(venue: Venue, date: string, {language, today}: Visit): string {
    const {claimed, closedUntil} = venue.restaurant;
    const words = linkPages[language];
    if (isServing(venue, date)) {
        return claimed ? words.notPosted : words.noMenuHere;
    }
    const closed = date === today ? words.closedToday : words.closedThatDay;
    return closedUntil && closedUntil > date
        ? `${closed} ${textsIn[language]('linkPages.closedUntil', {day: formatDate(closedUntil, language)})}`
        : closed;
}

export function venueView(venue: Venue, date: string, visit: Visit, comingMenus: Menu[] = []): VenueView {
    const {restaurant, menu} = venue;
    const {language, mapsApp} = visit;
    const {name, photoUrls, phone, lat, lon, lunchOpen, lunchClose} = restaurant;
    const html = render('venue', visit, {
        menuTitle: menuTitle(date, language),
        menuHtml: menu && fullMenu(menu, visit),
        noMenu: !menu && whyNoMenu(venue, date, visit),
        coming: comingMenus.map(each => ({day: describeDay(each.date, language), html: briefMenu(each, visit)})),
        address: formatAddress(restaurant.address, language),
        hours: !restaurant.defaulted.includes('lunchHours') && describeHours(lunchOpen, lunchClose, language),
        phone: phone && {e164: phone, shown: formatPhone(phone)},
        directions: directionsUrl({lat, lon}, mapsApp),
    });
    return {name, photoUrl: photoUrls[0], traits: traitsOf(restaurant, visit), html};
}
