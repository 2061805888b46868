import type {Menu} from '@dailymenu/core/api/menus';
import {capitalised, formatDate, formatPrice} from '@dailymenu/core/format';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../texts';
import {memoised} from './memoised';
import type {Venue} from './venue';

/** To start a line. */
export const describeDay = memoised((date: string, language: Language) => capitalised(formatDate(date, language)));

const describeSlot = memoised((date: string, time: string, language: Language) =>
    textsIn[language]('invitationMessages.when', {day: formatDate(date, language), time}),
);

/** Chats and notification trays keep a text for days, so it names the date and never says "today". */
export function describeWhen({date, time}: {date: string; time: string}, language: Language): string {
    return describeSlot(date, time, language);
}

function mainCourses(menu: Menu): string {
    return menu.courses
        .filter(({type}) => type === 'main')
        .map(({name}) => name)
        .join(' · ');
}

/** What a preview says under the restaurant's name: the dish and its price, or else where it is. */
export function summaryOf({restaurant, menu}: Venue, language: Language): {line: string; price: string} {
    return !menu || menu.price === null
        ? {line: formatAddress(restaurant.address, language), price: ''}
        : {line: mainCourses(menu), price: formatPrice(menu.price, language)};
}
