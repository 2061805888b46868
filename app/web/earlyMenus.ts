// What the page shows until React has loaded: the day's first menus, as plain text that cannot be tapped.
import type {Filters, NearbyItem} from '@dailymenu/core/api/nearby';
import {formatDistance, formatPrice} from '@dailymenu/core/format';
import {parisTime} from '@dailymenu/core/parisTime';
import {priceThatFits} from '@dailymenu/core/prices';
import {saveListing, searchSaved} from '../src/queries/savedMenus';
import {currentListSearch, type ListSearch} from '../src/queries/search';
import {api} from '../src/services/api';
import {serverNow, useClock} from '../src/services/clock';
import {currentLanguage} from '../src/services/language';
import {startServices} from '../src/services/startServices';

const MENUS_SHOWN = 6;

/** An answer is saved, so that the app's first render has it too. */
async function readMenus(search: ListSearch, signal: AbortSignal): Promise<NearbyItem[]> {
    const saved = searchSaved(search);
    if (saved.items.length > 0 && saved.date === (search.date ?? useClock.getState().today)) {
        return saved.items;
    }
    const page = await api('GET /restaurants/nearby', {query: search, signal});
    saveListing(search, {...page, time: parisTime(serverNow())});
    return page.items;
}

function element(tag: 'ul' | 'li' | 'p' | 'span', ...children: (Node | string)[]): HTMLElement {
    const made = document.createElement(tag);
    made.append(...children);
    return made;
}

function rowOf({restaurant, menu, distanceM}: NearbyItem, filters: Filters): HTMLElement {
    const language = currentLanguage();
    const price = priceThatFits(menu, filters);
    const mains = menu.courses.filter(({type}) => type === 'main').map(({name}) => name);
    const line = (...texts: string[]): HTMLElement => element('p', ...texts.map(text => element('span', text)));
    return element(
        'li',
        line(restaurant.name, formatDistance(distanceM, language)),
        line(mains.join('\n'), price ? formatPrice(price.euros, language) : ''),
    );
}

/** Resolves once they are painted. The app's first render replaces them. */
export async function showEarlyMenus(appStarted: AbortSignal): Promise<void> {
    await startServices();
    const search = location.pathname === '/app/' && currentListSearch();
    if (!search) {
        return;
    }
    const items = await readMenus(search, appStarted);
    if (items.length > 0 && !appStarted.aborted) {
        const list = element('ul', ...items.slice(0, MENUS_SHOWN).map(item => rowOf(item, search.filters)));
        document.getElementById('app')?.append(Object.assign(list, {className: 'early-menus', inert: true}));
        await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    }
}
