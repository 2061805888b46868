import type {Invitation} from '@dailymenu/core/api/invitations';
import {calendarPath, linkPath} from '@dailymenu/core/links';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import type {Language} from '@dailymenu/core/vocabulary';
import {textsIn} from '../../texts';
import {isActive, isServing, type ActiveLunch, type Lunch} from '../lunch';
import {memoised} from '../memoised';
import {presentInvitation} from '../present';
import {previewOf, votePreviewOf, type Preview} from '../previews/content';
import {describeDay, describeWhen} from '../wording';
import {noticePage} from './noticePage';
import {replyForm, type Attempt} from './replyForm';
import type {Respondent} from './respondent';
import {sharedHead} from './restaurantPage';
import {inLayout, render, type Page, type Visit} from './templates';
import {venueView} from './venueView';

const describeHeadcount = memoised((count: number, language: Language) =>
    textsIn[language]('linkPages.headcount', {count}),
);

function bookingView(seen: Invitation, language: Language): {text: string; tone: string} | null {
    const t = textsIn[language];
    const {booking, bookingChange, bookingDeclined, bookingNotConfirmed} = seen;
    if (!booking) {
        const outcome = bookingDeclined ? 'declined' : bookingNotConfirmed && 'notConfirmed';
        return outcome ? {text: t(`linkPages.${outcome}`), tone: 'warning'} : null;
    }
    const caveats = bookingChange
        ? [t('linkPages.changePending', {partySize: bookingChange.partySize, time: bookingChange.time})]
        : [
              ...(booking.timeDiffers ? [t('linkPages.timeDiffers', {when: describeWhen(booking, language)})] : []),
              ...(booking.sizeDiffers ? [t('linkPages.sizeDiffers')] : []),
          ];
    return {
        text: [`${t(`linkPages.${booking.status}`, {partySize: booking.partySize})}.`, ...caveats].join(' '),
        tone: caveats.length > 0 ? 'warning' : booking.status === 'accepted' ? 'success' : 'muted',
    };
}

function peopleOf({answer, hostName, replies}: Invitation, language: Language): (string | null)[] {
    const guests = replies
        .filter(reply => reply.answer === 'in')
        .map(
            ({name, plus, isYou}) => `${name}${isYou ? ` (${linkPages[language].you})` : ''}${plus ? ` +${plus}` : ''}`,
        );
    return answer ? [hostName, ...guests] : [];
}

export function lunchPreviewOf(lunch: ActiveLunch, visit: Pick<Visit, 'language' | 'isSample'>): Preview {
    return lunch.venue ? previewOf(lunch.venue, lunch, visit) : votePreviewOf(lunch, visit);
}

export function invitationPage(lunch: Lunch, respondent: Respondent, visit: Visit, attempt?: Attempt): Page {
    if (!isActive(lunch)) {
        return noticePage(lunch.status, visit, lunch);
    }
    const {language, publicUrl} = visit;
    const t = textsIn[language];
    const seen = presentInvitation(lunch, respondent, publicUrl);
    const {token, date, time, venue} = lunch;
    const link = {kind: 'invitation', token} as const;
    const preview = lunchPreviewOf(lunch, visit);
    const head = sharedHead(link, preview, visit);
    const invites = t('linkPages.invites', {host: seen.hostName ?? ''});
    const day = describeDay(date, language);
    const body = render('invitation', visit, {
        preview,
        venue: venue && venueView(venue, date, visit),
        isClosed: venue && !isServing(venue, date),
        voteResult: venue && lunch.optionIds.length > 0 && t('linkPages.voteResult', {restaurant: preview.name}),
        invites,
        day,
        time,
        dateBadge: {weekday: day.slice(0, 3), day: Number(date.slice(-2))},
        note: seen.note,
        headcount: describeHeadcount(seen.headcount, language),
        anyVotes: seen.anyVotes > 0 && t('linkPages.anyVotes', {count: seen.anyVotes}),
        people: peopleOf(seen, language),
        booking: bookingView(seen, language),
        formHtml: replyForm(seen, respondent, visit, attempt),
        reloadPath: linkPath(link),
        calendar: {
            path: calendarPath(token),
            label: linkPages[language][seen.revision > 0 && seen.answer ? 'updateCalendar' : 'addToCalendar'],
        },
    });
    const title = `${invites} · ${head.title}`;
    return {status: 200, html: inLayout(visit, {...head, title}, body, venue ? 'place' : 'vote')};
}
