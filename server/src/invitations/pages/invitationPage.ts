import {calendarPath} from '@dailymenu/core/links';
import type {Invitation} from '@dailymenu/core/api/invitations';
import type {Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../../texts';
import {replyOfBrowser, type Lunch} from '../lunch';
import {presentInvitation} from '../present';
import {remembered} from '../remembered';
import {describeDay, describeWhen} from '../wording';
import {noticePage} from './noticePage';
import {replyForm, type Attempt} from './replyForm';
import {sharedParts} from './restaurantPage';
import {inLayout, render, type Page, type Visit} from './templates';

const describeHeadcount = remembered((count: number, language: Language) =>
    textsIn[language]('linkPages.headcount', {count}),
);

function bookingView(booking: NonNullable<Invitation['booking']>, language: Language): {text: string; tone: string} {
    const t = textsIn[language];
    const mismatches = [
        ...(booking.timeDiffers ? [t('linkPages.timeDiffers', {when: describeWhen(booking, language)})] : []),
        ...(booking.sizeDiffers ? [t('linkPages.sizeDiffers')] : []),
    ];
    return {
        text: [`${t(`linkPages.${booking.status}`, {partySize: booking.partySize})}.`, ...mismatches].join(' '),
        tone: mismatches.length > 0 ? 'warning' : booking.status === 'accepted' ? 'success' : 'muted',
    };
}

export function invitationPage(lunch: Lunch, visit: Visit, attempt?: Attempt): Page {
    if (lunch.status !== 'open') {
        return noticePage(lunch.status, visit, lunch);
    }
    const {language, publicUrl} = visit;
    const t = textsIn[language];
    const own = replyOfBrowser(lunch);
    const seen = presentInvitation(lunch, {isHost: false, reply: own}, publicUrl);
    const {token, date, time, hostName, replies} = seen;
    const {title, description, preview, venue, shared} = sharedParts(
        {kind: 'invitation', token},
        lunch.venue,
        {date, time},
        visit,
    );
    const invites = t('linkPages.invites', {host: hostName ?? ''});
    const day = describeDay(date, language);
    const guests = replies.map(({name, isYou}) => (isYou ? `${name} (${t('linkPages.you')})` : name));
    const body = render('invitation', visit, {
        preview,
        venue,
        invites,
        day,
        time,
        leaf: {weekday: day.slice(0, 3), day: Number(date.slice(-2))},
        note: seen.note,
        headcount: describeHeadcount(seen.headcount, language),
        people: own ? [hostName, ...guests] : [],
        booking: seen.booking && bookingView(seen.booking, language),
        formHtml: replyForm(token, own, visit, attempt),
        calendarPath: calendarPath(token),
    });
    return {status: 200, html: inLayout(visit, {title: `${invites} · ${title}`, description, shared}, body)};
}
