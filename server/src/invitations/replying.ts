import type {Answer} from '@dailymenu/core/api/invitations';
import {fold} from '@dailymenu/core/folding';
import {randomUUID} from 'node:crypto';
import {Users} from '../accounts/tables';
import type {Writer} from '../database/access';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {assertOpen, firstName, guestNamesakeOf, readLunch, replyOfBrowser, type OpenLunch, type Reply} from './lunch';
import {tellHostOfReply} from './notices';
import {asMember} from './present';
import {Replies, ReplyBrowsers, type ReplyRow} from './tables';

const MAX_REPLIES = 100;

type Author = Pick<ReplyRow, 'userId' | 'guestName'>;

/** Gives the reply's id. The host hears of it only when the answer is new. */
async function record(
    db: Writer,
    lunch: OpenLunch,
    earlier: Reply | undefined,
    given: Author & {answer: Answer},
): Promise<string> {
    const id = earlier?.id ?? randomUUID();
    const now = db.now.toISOString();
    if (earlier) {
        await db.update(Replies, {id}, {...given, answeredAt: now});
    } else if (lunch.replies.length < MAX_REPLIES) {
        await db.insert(Replies, {...given, id, invitationId: lunch.id, createdAt: now, answeredAt: now});
    } else {
        throw new Refusal(409, 'invitationMessages.invitationFull', {values: {max: MAX_REPLIES}});
    }
    if (earlier?.answer !== given.answer) {
        await tellHostOfReply(db, await readLunch(db, lunch.token), id);
    }
    return id;
}

export async function replyAsMember(db: Writer, token: string, userId: string, answer: Answer): Promise<void> {
    const lunch = await readLunch(db, token);
    assertOpen(lunch);
    const {isHost, reply} = asMember(lunch, userId);
    if (!isHost) {
        await record(db, lunch, reply, {userId, guestName: null, answer});
    } else if (answer === 'out') {
        throw new Refusal(409, 'invitationMessages.hostIsIn');
    }
}

/** The user vouches that a guest's reply is theirs, as a guest may on the page. */
export async function absorbNamesake(db: Writer, token: string, userId: string, guestKey?: string): Promise<void> {
    const lunch = await readLunch(db, token, guestKey);
    assertOpen(lunch);
    const namesake = guestNamesakeOf(lunch, asMember(lunch, userId).reply);
    if (namesake) {
        await db.delete(Replies, {id: namesake.id});
    }
}

function goesBy(displayName: string, guestName: string): boolean {
    return [displayName, firstName(displayName)].some(name => fold(name) === fold(guestName));
}

interface GuestReply {
    /** May be empty from a browser that has replied already. */
    name: string;
    answer: Answer;
    /** The guest has said that the reply already under this name is theirs. */
    isSamePerson: boolean;
}

/** Who already goes by a guest's name. Only another guest's reply can be taken over: an account needs its sign-in. */
export type Namesake = 'guest' | 'member';

/** Records a guest's reply, unless it first has to be asked about a namesake. */
export async function replyAsGuest(
    db: Writer,
    token: string,
    guestKey: string,
    {name: typed, answer, isSamePerson}: GuestReply,
): Promise<Namesake | null> {
    const lunch = await readLunch(db, token, guestKey);
    assertOpen(lunch);
    const own = replyOfBrowser(lunch);
    const name = typed || own?.name;
    if (!name) {
        throw new Refusal(422, 'invitationMessages.firstNameNeeded', {field: 'name'});
    }
    const isSameName = (other: string): boolean => fold(other) === fold(name);
    const isNewName = !own || !isSameName(own.name);
    const namesakes = isNewName ? lunch.replies.filter(reply => isSameName(reply.name)) : [];
    const guest = namesakes.find(({userId}) => !userId);
    const isHostsName = isNewName && lunch.hostName && goesBy(lunch.hostName, name);
    if (guest && !isSamePerson) {
        return 'guest';
    }
    if (!guest && (namesakes.length > 0 || isHostsName)) {
        return 'member';
    }
    if (guest && own) {
        await db.delete(Replies, {id: own.id});
    }
    const replyId = await record(db, lunch, guest ?? own, {userId: null, guestName: guest?.name ?? name, answer});
    if (replyId !== own?.id) {
        await db.insert(ReplyBrowsers, {browser: digest(guestKey), replyId});
    }
    return null;
}

/**
 * Makes the replies that a browser gave under the user's name theirs. Another name may be somebody who borrowed the
 * device. Where they had answered both ways, the later answer stands.
 */
export async function adoptReplies(db: Writer, userId: string, guestKey: string | undefined): Promise<number> {
    if (!guestKey) {
        return 0;
    }
    const {displayName = ''} = (await db.findOneBy(Users, {id: userId})) ?? {};
    const ofBrowser = await db.rows<ReplyRow & {guestName: string; hostId: string | null}>(
        `SELECT r.*, i."hostId" FROM reply_browsers b
         JOIN replies r ON r.id = b."replyId" JOIN invitations i ON i.id = r."invitationId"
         WHERE b.browser = :browser AND r."userId" IS NULL`,
        {browser: digest(guestKey)},
    );
    const guestReplies = ofBrowser.filter(({guestName}) => goesBy(displayName, guestName));
    for (const guest of guestReplies) {
        if (guest.hostId === userId) {
            await db.delete(Replies, {id: guest.id});
            continue;
        }
        const own = await db.findOneBy(Replies, {invitationId: guest.invitationId, userId});
        if (own) {
            await db.delete(Replies, {id: own.id});
        }
        const {answer, answeredAt} = own && own.answeredAt > guest.answeredAt ? own : guest;
        await db.update(Replies, {id: guest.id}, {userId, guestName: null, answer, answeredAt});
    }
    return guestReplies.length;
}
