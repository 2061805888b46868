import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatDate, formatPrice} from '@dailymenu/core/format';
import {webLink} from '@dailymenu/core/links';
import {formatAddress} from '@dailymenu/core/texts/address';
import {publicUrl} from '../../queries/serverConfig';
import {currentLanguage, translator} from '../../services/language';
import {share} from '../../services/share';
import type {ShareOutcome} from '../../services/shareOutcome';

// A message stays in a chat for days, so it names the date and never says "today".

/** An owner also sees their drafts and hidden menus, which are not for their friends. */
export function dishAndPrice(menu: Menu | null): string | undefined {
    if (menu?.status !== 'published' || menu.price === null) {
        return undefined;
    }
    const mains = menu.courses.filter(({type}) => type === 'main').map(({name}) => name);
    return `${mains.join(' / ')} · ${formatPrice(menu.price, currentLanguage())}`;
}

export function sendMessage(title: string, lines: (string | undefined)[]): Promise<ShareOutcome> {
    return share(title, lines.filter(Boolean).join('\n'));
}

/** Needs no connection. */
export function shareRestaurant({id, name, address}: Restaurant, menu: Menu | null): Promise<ShareOutcome> {
    const dish = dishAndPrice(menu);
    const lines =
        menu && dish
            ? [translator.t('sharing.message.menu', {name, day: formatDate(menu.date, currentLanguage())}), dish]
            : [name, formatAddress(address, currentLanguage())];
    return sendMessage(name, [...lines, webLink(publicUrl(), {kind: 'restaurant', id})]);
}
