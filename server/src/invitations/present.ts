import type {Invitation} from '@dailymenu/core/api/invitations';
import {webLink} from '@dailymenu/core/links';
import {guestNamesakeOf, liveBookingOf, type Lunch, type Reply} from './lunch';

interface Onlooker {
    isHost: boolean;
    reply: Reply | undefined;
}

export function asMember(lunch: Lunch, userId: string): Onlooker {
    return {isHost: lunch.hostId === userId, reply: lunch.replies.find(reply => reply.userId === userId)};
}

/** The one place that decides who sees which names, for the API and the page alike. */
export function presentInvitation(lunch: Lunch, {isHost, reply: own}: Onlooker, publicUrl: string): Invitation {
    const {id, token, status, venue, date, time, hostName} = lunch;
    const replies = lunch.replies.filter(({answer}) => isHost || (own && answer === 'in'));
    return {
        id,
        token,
        url: webLink(publicUrl, {kind: 'invitation', token}),
        status,
        restaurant: venue?.restaurant ?? null,
        menu: venue?.menu ?? null,
        date,
        time,
        // A note often names the restaurant.
        note: venue ? lunch.note : '',
        hostName,
        isHost,
        answer: isHost ? 'in' : (own?.answer ?? null),
        headcount: lunch.headcount,
        replies: replies.map(({id, name, answer}) => ({id, name, answer, isYou: id === own?.id})),
        namesake: guestNamesakeOf(lunch, own)?.name ?? null,
        booking: liveBookingOf(lunch),
        bookingDeclined: lunch.booking?.status === 'declined',
    };
}
