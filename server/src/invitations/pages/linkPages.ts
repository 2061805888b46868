import type {Invitation} from '@dailymenu/core/api/invitations';
import {formatDate} from '@dailymenu/core/format';
import type {Language} from '@dailymenu/core/vocabulary';
import {LRUCache} from 'lru-cache';
import {textsIn} from '../../texts';
import {CALENDAR_ROUTE} from '../calendar';
import {type Lunch, type Reply} from '../lunch';
import {presentInvitation} from '../present';
import type {Venue} from '../venue';
import {capitalised, describeWhen} from '../wording';
import {noticePage} from './noticePage';
import {replyFormView, type Attempt} from './replyForm';
import {sharedParts, type SharedParts} from './sharedParts';
import {render, type Page, type Visit} from './templates';

const VARIANTS_KEPT = 1000;

function bookingView(booking: NonNullable<Invitation['booking']>, language: Language): {text: string; tone: string} {
    const t = textsIn[language];
    const mismatches = [
        ...(booking.timeDiffers ? [t('linkPages.timeDiffers', {when: describeWhen(booking, language)})] : []),
        ...(booking.sizeDiffers ? [t('linkPages.sizeDiffers')] : []),
    ];
    return {
        text: [`${t(`linkPages.${booking.status}`, {partySize: booking.partySize})}.`, ...mismatches].join(' '),
        tone: mismatches.length > 0 ? 'warning' : booking.status === 'accepted' ? 'success' : '',
    };
}

/** Renders the pages. What is the same for every visitor is kept for as long as its venue is the same object. */
export class LinkPages {
    private readonly kept = new LRUCache<string, {venue: Venue; parts: SharedParts}>({
        max: VARIANTS_KEPT,
    });

    restaurant(venue: Venue | null, date: string, visit: Visit): Page {
        if (!venue) {
            return noticePage('hidden', visit);
        }
        const parts = this.partsOf({kind: 'restaurant', id: venue.restaurant.id}, venue, {date}, visit);
        return {status: 200, html: render('restaurant', visit, {...parts, indexable: !visit.isSample})};
    }

    invitation(lunch: Lunch, own: Reply | undefined, visit: Visit, attempt?: Attempt): Page {
        if (lunch.status !== 'open') {
            return noticePage(lunch.status, visit, lunch);
        }
        const {language, publicUrl} = visit;
        const t = textsIn[language];
        const seen = presentInvitation(lunch, {isHost: false, reply: own}, publicUrl);
        const {token, date, time, hostName, replies} = seen;
        const parts = this.partsOf({kind: 'invitation', token}, lunch.venue, {date, time}, visit);
        const invites = t('linkPages.invites', {host: hostName});
        const day = capitalised(formatDate(date, language));
        const guests = replies.map(({name, isYou}) => (isYou ? `${name} (${t('linkPages.you')})` : name));
        const html = render('invitation', visit, {
            ...parts,
            title: `${invites} · ${parts.title}`,
            invites,
            day,
            time,
            leaf: {weekday: day.slice(0, 3), day: Number(date.slice(-2))},
            note: seen.note,
            headcount: t('linkPages.headcount', {count: seen.headcount}),
            people: own ? [hostName, ...guests] : [],
            booking: seen.booking && bookingView(seen.booking, language),
            form: replyFormView(token, own, t, attempt),
            calendarPath: CALENDAR_ROUTE.replace(':token', token),
        });
        return {status: 200, html};
    }

    private partsOf(...[link, venue, at, visit]: Parameters<typeof sharedParts>): SharedParts {
        const key = JSON.stringify([link, at, visit]);
        const known = this.kept.get(key);
        if (known?.venue === venue) {
            return known.parts;
        }
        const parts = sharedParts(link, venue, at, visit);
        this.kept.set(key, {venue, parts});
        return parts;
    }
}
