import {Users} from '../accounts/tables';
import type {Writer} from '../database/access';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {assertActive, guestNamesakesOf} from './lunch';
import {goesBy} from './names';
import {asMember} from './present';
import {readLunch} from './reading';
import {Replies, type ReplyRow} from './tables';

/** Leaves one reply of two by the same person. The later answer stands, and keeps what only the earlier one said. */
async function merge(db: Writer, kept: ReplyRow, dropped: ReplyRow): Promise<void> {
    const [earlier, later] = kept.answeredAt >= dropped.answeredAt ? [dropped, kept] : [kept, dropped];
    await db.delete(Replies, {id: dropped.id});
    await db.update(
        Replies,
        {id: kept.id},
        {
            answer: later.answer,
            answeredAt: later.answeredAt,
            votes: later.votes.length > 0 ? later.votes : earlier.votes,
            plus: later.plus || earlier.plus,
            note: later.note || earlier.note,
        },
    );
}

/** The user vouches that a guest's reply is theirs, as a guest may on the page. Without an id, there must be one only. */
export async function claimGuestReply(
    db: Writer,
    token: string,
    {userId, guestKey, replyId}: {userId: string; guestKey?: string; replyId?: string},
): Promise<void> {
    const lunch = await readLunch(db, token, guestKey);
    assertActive(lunch);
    const {isHost, reply: own} = asMember(lunch, userId);
    const [claimed, another] = guestNamesakesOf(lunch, own).filter(({id}) => !replyId || id === replyId);
    if (another) {
        throw new Refusal(409, 'invitationMessages.severalNamesakes');
    }
    if (own && claimed && !isHost) {
        await merge(db, own, claimed);
    }
}

/** Makes the replies that a browser gave under the user's name theirs. Another name may have borrowed the device. */
export async function adoptReplies(db: Writer, userId: string, guestKey: string | undefined): Promise<number> {
    if (!guestKey) {
        return 0;
    }
    const {displayName = ''} = (await db.findOneBy(Users, {id: userId})) ?? {};
    const ofBrowser = (await db.rows(
        `SELECT r.*, i."hostId" FROM reply_browsers b
         JOIN replies r ON r.id = b."replyId" JOIN invitations i ON i.id = r."invitationId"
         WHERE b.browser = :browser AND r."userId" IS NULL`,
        {browser: digest(guestKey)},
        Replies,
    )) as (ReplyRow & {guestName: string; hostId: string | null})[];
    const guestReplies = ofBrowser.filter(({guestName}) => goesBy(displayName, guestName));
    for (const guest of guestReplies) {
        const own = await db.findOneBy(Replies, {invitationId: guest.invitationId, userId});
        if (guest.hostId === userId) {
            await db.delete(Replies, {id: guest.id});
        } else if (own) {
            await merge(db, own, guest);
        } else {
            await db.update(Replies, {id: guest.id}, {userId, guestName: null});
        }
    }
    return guestReplies.length;
}
