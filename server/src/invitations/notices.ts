import {linkPath} from '@dailymenu/core/links';
import type {Writer} from '../database/access';
import {readById} from '../database/byId';
import {expireWith, notify, type Message} from '../notifications/outbox';
import {Restaurants} from '../restaurants/tables';
import type {Reply, StoredLunch} from './lunch';
import {hasVotedElsewhere} from './voting';

type Wording = Pick<Message, 'text' | 'values' | 'personId' | 'replyId'>;

async function messageAbout(
    db: Writer,
    {restaurantId, date, time, token}: StoredLunch,
    wording: Wording,
): Promise<Message> {
    const restaurant = restaurantId ? ((await readById(db, Restaurants, restaurantId)) ?? null) : null;
    const link = linkPath({kind: 'invitation', token});
    return {kind: 'invitation', restaurant, date, time, link, ...wording};
}

export async function tellHostOfReply(
    db: Writer,
    lunch: StoredLunch,
    reply: Pick<Reply, 'id' | 'answer' | 'userId' | 'guestName'>,
): Promise<void> {
    if (lunch.hostId) {
        const message = await messageAbout(db, lunch, {
            text: reply.answer === 'in' ? 'invitationMessages.replyIn' : 'invitationMessages.replyOut',
            ...(reply.userId ? {personId: reply.userId} : {replyId: reply.id}),
            values: {headcount: lunch.headcount, ...(reply.guestName && {name: reply.guestName})},
        });
        await notify(db, [lunch.hostId], message);
    }
}

async function tell(db: Writer, lunch: StoredLunch, replies: Reply[], text: Wording['text']): Promise<void> {
    const userIds = replies.flatMap(({userId}) => userId ?? []);
    await notify(db, userIds, await messageAbout(db, lunch, {text}));
}

/** A new time or a new link matters to someone who could not make it too; other news, only to those who are in. */
export async function tellGuests(
    db: Writer,
    lunch: StoredLunch,
    news: 'moved' | 'newLink' | 'cancelled' | 'placeUnavailable' | 'placeAvailable',
): Promise<void> {
    const text = `invitationMessages.${news}` as const;
    if (news === 'moved') {
        await expireWith(db, await messageAbout(db, lunch, {text}));
    }
    const concerned = lunch.replies.filter(({answer}) => answer === 'in' || news === 'moved' || news === 'newLink');
    await tell(db, lunch, concerned, text);
}

export async function tellGuestsOfPlace(db: Writer, lunch: StoredLunch): Promise<void> {
    const outvoted = lunch.replies.filter(reply => hasVotedElsewhere(lunch, reply));
    const others = lunch.replies.filter(reply => reply.answer === 'in' && !outvoted.includes(reply));
    await tell(db, lunch, outvoted, 'invitationMessages.placeNotYours');
    await tell(db, lunch, others, 'invitationMessages.placeChosen');
}

export async function tellHost(
    db: Writer,
    lunch: StoredLunch,
    news: 'voteStillOpen' | 'optionUnavailable' | 'placeUnavailable' | 'placeAvailable',
): Promise<void> {
    const message = await messageAbout(db, lunch, {text: `invitationMessages.${news}`});
    await notify(db, lunch.hostId ? [lunch.hostId] : [], message);
}

/** About the lunch's restaurant or, during its vote, about one of its options. */
export async function tellOfAvailability(
    db: Writer,
    lunch: StoredLunch,
    now: 'available' | 'unavailable',
): Promise<void> {
    if (lunch.restaurantId) {
        const news = now === 'available' ? 'placeAvailable' : 'placeUnavailable';
        await tellHost(db, lunch, news);
        await tellGuests(db, lunch, news);
    } else if (now === 'unavailable') {
        await tellHost(db, lunch, 'optionUnavailable');
    }
}
