import type {Invitation} from '@dailymenu/core/api/invitations';
import {webLink} from '@dailymenu/core/links';
import {guestNamesakeOf, type Lunch, type Reply} from './lunch';
import {compareWithLunch} from './lunchTable';

interface Onlooker {
    isHost: boolean;
    reply: Reply | undefined;
}

export function asMember(lunch: Lunch, userId: string): Onlooker {
    return {isHost: lunch.hostId === userId, reply: lunch.replies.find(reply => reply.userId === userId)};
}

/** The one place that decides who sees which names, for the API and the page alike. */
export function presentInvitation(lunch: Lunch, {isHost, reply: own}: Onlooker, publicUrl: string): Invitation {
    const {id, token, status, venue, date, time, hostName, table} = lunch;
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
        booking: table.booking && compareWithLunch(table.booking, lunch),
        bookingChange: table.change && compareWithLunch(table.change, lunch),
        bookingDeclined: table.latest === 'declined',
        bookingNotConfirmed: table.latest === 'notConfirmed',
    };
}
