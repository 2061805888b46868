import {webLink} from '@dailymenu/core/links';
import {parisInstant} from '@dailymenu/core/parisTime';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {Language} from '@dailymenu/core/vocabulary';
import ical, {ICalCalendarMethod, ICalEventStatus} from 'ical-generator';
import {HOUR_MS} from '../clock';
import {Refusal} from '../refusal';
import {textsIn} from '../texts';
import type {Lunch} from './lunch';

const APP_NAME = 'Daily Menu';

/**
 * A published event, as RFC 5546 has it: an update or a cancellation bears the same UID and organizer as the first
 * copy, and a higher SEQUENCE. The organizer is the server, since a host's address is nobody else's business.
 */
export function calendarFile(
    lunch: Lunch,
    {language, publicUrl}: {language: Language; publicUrl: string},
    now: Date,
): {type: string; text: string} {
    const {status, venue} = lunch;
    if (status === 'hidden' || status === 'expired') {
        throw new Refusal(404, 'invitationMessages.invitationNotFound');
    }
    const t = textsIn[language];
    const restaurant = venue?.restaurant;
    const url = webLink(publicUrl, {kind: 'invitation', token: lunch.token});
    const start = parisInstant(lunch.date, lunch.time);
    const method = status === 'cancelled' ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH;
    const planned = restaurant ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE;
    const calendar = ical({prodId: {company: APP_NAME, product: APP_NAME, language}, method});
    calendar.createEvent({
        id: lunch.id,
        sequence: lunch.revision,
        stamp: now,
        organizer: {name: APP_NAME, email: `noreply@${new URL(publicUrl).hostname}`},
        start,
        end: new Date(start.getTime() + HOUR_MS),
        status: status === 'cancelled' ? ICalEventStatus.CANCELLED : planned,
        summary: restaurant ? t('linkPages.lunchAt', {restaurant: restaurant.name}) : t('linkPages.lunch'),
        location: restaurant && `${restaurant.name}, ${formatAddress(restaurant.address, language)}`,
        description: restaurant ? `${lunch.note}\n\n${url}`.trim() : url,
        url,
    });
    // RFC 5545 ends every line with CRLF, and the library leaves it off the last.
    return {type: `text/calendar; charset=utf-8; method=${method}`, text: `${calendar.toString()}\r\n`};
}
