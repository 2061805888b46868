import type {Invitation} from '@dailymenu/core/api/invitations';
import {formatDate} from '@dailymenu/core/format';
import {dishAndPrice, sendMessage} from '../../components/sharing/messages';
import {markShared} from '../../queries/invitations';
import {messageOf} from '../../services/apiError';
import {confirm} from '../../services/dialog';
import {currentLanguage, translator} from '../../services/language';
import {showToast} from '../../services/toast';

type News = Invitation['untold'][number] | 'placeAndTime';

/** The weightiest of what guests without the app have not been told. */
export function untoldNews({untold}: Invitation): News | undefined {
    return untold.includes('place') && untold.includes('time')
        ? 'placeAndTime'
        : (['place', 'time', 'link', 'note'] as const).find(kind => untold.includes(kind));
}

function titleOf(lunch: Invitation): string {
    const {status, restaurant, date, time} = lunch;
    const when = {day: formatDate(date, currentLanguage()), time};
    const news = untoldNews(lunch);
    if (restaurant) {
        const kind = status === 'cancelled' ? status : (news ?? 'invitation');
        return translator.t(`sharing.message.${kind}`, {...when, name: restaurant.name});
    }
    const aboutVote = news === 'time' ? 'voteMoved' : 'vote';
    return translator.t(`sharing.message.${status === 'cancelled' ? 'cancelledAnywhere' : aboutVote}`, when);
}

function detailsOf({status, note, menu, options}: Invitation): (string | undefined)[] {
    if (status === 'voting') {
        const places = options.map(each => [`• ${each.restaurant.name}`, dishAndPrice(each.menu)]);
        const lines = places.map(parts => parts.filter(Boolean).join(' – '));
        return [note, ...lines, translator.t('sharing.message.voteHere')];
    }
    return status === 'cancelled' ? [] : [note, dishAndPrice(menu), translator.t('sharing.message.answerHere')];
}

function askWhetherSent(): Promise<boolean> {
    return confirm({
        title: translator.t('sharing.tell.sentQuestion'),
        label: translator.t('sharing.tell.sent'),
        cancelLabel: translator.t('sharing.tell.notYet'),
    });
}

/** Announces the lunch, or what is new about it. That stays news until a message has really gone. */
export async function shareInvitation(lunch: Invitation): Promise<void> {
    const title = titleOf(lunch);
    const outcome = await sendMessage(title, [title, ...detailsOf(lunch), lunch.url]);
    if (lunch.untold.length === 0 || lunch.status === 'cancelled') {
        return;
    }
    if (outcome === 'sent' || (outcome === 'unknown' && (await askWhetherSent()))) {
        await markShared(lunch).catch(error => showToast(messageOf(error)));
    }
}
