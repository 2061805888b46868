import {linkPath} from '@dailymenu/core/links';
import type {Writer} from '../database/access';
import {expireWith, notify, type Message} from '../notifications/outbox';
import {Restaurants} from '../restaurants/tables';
import type {Gathering, Lunch} from './lunch';

type News = 'moved' | 'cancelled' | 'newLink' | 'placeUnavailable' | 'placeAvailable';

async function messageAbout(
    db: Writer,
    {restaurantId, date, time, token}: Gathering,
    wording: Pick<Message, 'text' | 'values' | 'personId' | 'replyId'>,
): Promise<Message> {
    const restaurant = await db.findOneByOrFail(Restaurants, {id: restaurantId});
    const link = linkPath({kind: 'invitation', token});
    return {kind: 'invitation', restaurant, date, time, link, ...wording};
}

export async function tellHostOfReply(db: Writer, lunch: Lunch, replyId: string): Promise<void> {
    const reply = lunch.replies.find(({id}) => id === replyId);
    if (reply && lunch.hostId) {
        const message = await messageAbout(db, lunch, {
            text: reply.answer === 'in' ? 'invitationMessages.replyIn' : 'invitationMessages.replyOut',
            ...(reply.userId ? {personId: reply.userId} : {replyId}),
            values: {headcount: lunch.headcount, ...(!reply.userId && {name: reply.name})},
        });
        await notify(db, [lunch.hostId], message);
    }
}

/** A new time may suit someone who could not make it; other news concerns only those who were in. */
export async function tellGuests(db: Writer, lunch: Gathering, news: News): Promise<void> {
    const concerned = lunch.replies.filter(({answer}) => news === 'moved' || answer === 'in');
    const userIds = concerned.flatMap(({userId}) => userId ?? []);
    const message = await messageAbout(db, lunch, {text: `invitationMessages.${news}`});
    if (news === 'moved') {
        await expireWith(db, message);
    }
    await notify(db, userIds, message);
}

export async function tellHost(db: Writer, lunch: Gathering, news: News): Promise<void> {
    const message = await messageAbout(db, lunch, {text: `invitationMessages.${news}`});
    await notify(db, lunch.hostId ? [lunch.hostId] : [], message);
}
