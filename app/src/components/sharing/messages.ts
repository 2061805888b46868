import type {Invitation} from '@dailymenu/core/api/invitations';
import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatDate, formatPrice} from '@dailymenu/core/format';
import {webLink} from '@dailymenu/core/links';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {Language} from '@dailymenu/core/vocabulary';
import {create} from 'zustand';
import {publicUrl} from '../../queries/serverConfig';
import {translator} from '../../services/language';
import {share} from '../../services/share';

// A message stays in a chat for days, so it names the date and never says "today".

/** By token, the lunches that the host has moved and not shared since: guests without the app don't know yet. */
export const useUntoldMoves = create<Record<string, boolean>>(() => ({}));

const language = (): Language => translator.language as Language;

/** An owner also sees their drafts and hidden menus, which are not for their friends. */
export function dishAndPrice(menu: Menu | null): string | undefined {
    if (menu?.status !== 'published' || menu.price === null) {
        return undefined;
    }
    const mains = menu.courses.filter(({type}) => type === 'main').map(({name}) => name);
    return `${mains.join(' / ')} · ${formatPrice(menu.price, language())}`;
}

function send(title: string, lines: (string | undefined)[]): Promise<void> {
    return share(title, lines.filter(Boolean).join('\n'));
}

/** Needs no connection. */
export function shareRestaurant({id, name, address}: Restaurant, menu: Menu | null): Promise<void> {
    const dish = dishAndPrice(menu);
    const lines =
        menu && dish
            ? [translator.t('sharing.message.menu', {name, day: formatDate(menu.date, language())}), dish]
            : [name, formatAddress(address, language())];
    return send(name, [...lines, webLink(publicUrl(), {kind: 'restaurant', id})]);
}

/** Announces the lunch or, if that is the news, its new time or its cancellation. */
export function shareInvitation({token, status, restaurant, menu, date, time, note, url}: Invitation): Promise<void> {
    const news = status === 'cancelled' ? status : useUntoldMoves.getState()[token] ? 'moved' : 'invitation';
    useUntoldMoves.setState({[token]: false});
    const when = {day: formatDate(date, language()), time};
    const title = restaurant
        ? translator.t(`sharing.message.${news}`, {...when, name: restaurant.name})
        : translator.t('sharing.message.cancelledAnywhere', when);
    const details = news === 'cancelled' ? [] : [note, dishAndPrice(menu), translator.t('sharing.message.answerHere')];
    return send(title, [title, ...details, url]);
}
