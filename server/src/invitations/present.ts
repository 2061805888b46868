import type {Invitation, ReplyDetails} from '@dailymenu/core/api/invitations';
import {webLink} from '@dailymenu/core/links';
import {guestNamesakesOf, type Lunch, type Reply} from './lunch';
import {compareWithLunch} from './lunchTable';
import {distinctNames} from './names';
import {countVotes, hasVotedElsewhere} from './voting';

/** What someone is to a lunch. */
export interface Participant {
    isHost: boolean;
    reply: Reply | undefined;
}

export function asMember(lunch: Lunch, userId: string): Participant {
    const isHost = lunch.hostId === userId;
    return {isHost, reply: isHost ? lunch.hostReply : lunch.replies.find(reply => reply.userId === userId)};
}

function detailsOf({options, optionIds}: Lunch, {plus, votes, note}: Reply): ReplyDetails {
    const onOffer = votes.filter(id => options.some(({restaurant}) => restaurant.id === id));
    return {plus, votes: onOffer, anyWillDo: optionIds.length > 0 && votes.length === 0, note};
}

/** The one place that decides who sees which names, votes and notes, for the API and the page alike. */
export function presentInvitation(lunch: Lunch, {isHost, reply: own}: Participant, publicUrl: string): Invitation {
    const {id, token, status, venue, date, time, revision, hostName, table} = lunch;
    const replies = lunch.replies.filter(({answer}) => isHost || (own && answer === 'in'));
    const names = isHost ? distinctNames(replies) : replies.map(({name}) => name);
    const namesakes = guestNamesakesOf(lunch, isHost ? undefined : own).map(({id, name}) => ({id, name}));
    return {
        id,
        token,
        url: webLink(publicUrl, {kind: 'invitation', token}),
        status,
        restaurant: venue?.restaurant ?? null,
        menu: venue?.menu ?? null,
        ...countVotes(lunch),
        date,
        time,
        // A note often names the restaurant.
        note: venue || status === 'voting' ? lunch.note : '',
        revision,
        untold: isHost ? lunch.untold : [],
        hostName,
        isHost,
        answer: isHost ? 'in' : (own?.answer ?? null),
        own: own ? detailsOf(lunch, own) : null,
        votedElsewhere: !isHost && own !== undefined && hasVotedElsewhere(lunch, own),
        headcount: lunch.headcount,
        replies: replies.map((reply, index) => ({
            id: reply.id,
            name: names[index] as string,
            answer: reply.answer,
            isYou: reply === own,
            ...(isHost || reply === own
                ? detailsOf(lunch, reply)
                : {plus: reply.plus, votes: [], anyWillDo: false, note: ''}),
        })),
        namesakes,
        namesake: namesakes.length === 1 ? (namesakes[0]?.name ?? null) : null,
        booking: table.booking && compareWithLunch(table.booking, lunch),
        bookingChange: table.change && compareWithLunch(table.change, lunch),
        bookingDeclined: table.latest === 'declined',
        bookingNotConfirmed: table.latest === 'notConfirmed',
    };
}
