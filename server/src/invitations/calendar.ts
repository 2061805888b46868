import {webLink} from '@dailymenu/core/links';
import {parisInstant} from '@dailymenu/core/parisTime';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {Language} from '@dailymenu/core/vocabulary';
import ical, {ICalEventStatus} from 'ical-generator';
import {HOUR_MS} from '../clock';
import {Refusal} from '../refusal';
import {textsIn} from '../texts';
import type {Lunch} from './lunch';

export function calendarFile(lunch: Lunch, language: Language, publicUrl: string, now: Date): string {
    if (!lunch.venue) {
        throw new Refusal(404, 'invitationMessages.invitationNotFound');
    }
    const {name, address} = lunch.venue.restaurant;
    const url = webLink(publicUrl, {kind: 'invitation', token: lunch.token});
    const start = parisInstant(lunch.date, lunch.time);
    const calendar = ical({prodId: {company: 'Daily Menu', product: 'Daily Menu', language}});
    calendar.createEvent({
        id: lunch.id,
        sequence: lunch.revision,
        stamp: now,
        start,
        end: new Date(start.getTime() + HOUR_MS),
        status: lunch.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        summary: textsIn[language]('linkPages.lunchAt', {restaurant: name}),
        location: `${name}, ${formatAddress(address, language)}`,
        description: `${lunch.note}\n\n${url}`.trim(),
        url,
    });
    return calendar.toString();
}
