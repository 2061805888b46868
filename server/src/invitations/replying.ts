import type {ReplyInput} from '@dailymenu/core/api/invitations';
import {randomUUID} from 'node:crypto';
import type {Writer} from '../database/access';
import {insertOrUpdate} from '../database/bulkInsert';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {assertActive, replyOfBrowser, type ActiveLunch, type Lunch, type Reply} from './lunch';
import {goesBy, isSameName} from './names';
import {tellHostOfReply} from './notices';
import {asMember} from './present';
import {readStoredLunch} from './reading';
import {Replies, ReplyBrowsers, type ReplyRow} from './tables';

const MAX_REPLIES = 100;

/** A vote that comes after the end changes no result. */
function votesToStore(lunch: ActiveLunch, votes: string[] | undefined): string[] | undefined {
    if (lunch.status !== 'voting') {
        return undefined;
    }
    // Dropped in silence, the one place that suited would read as "any will do".
    if (votes?.some(id => !lunch.optionIds.includes(id))) {
        throw new Refusal(422, 'invitationMessages.optionsChanged', {field: 'votes'});
    }
    return votes;
}

/** Gives the reply's id. The host hears of it only when the answer or the headcount is new. */
async function record(
    db: Writer,
    lunch: ActiveLunch,
    earlier: Reply | undefined,
    author: Pick<ReplyRow, 'userId' | 'guestName'>,
    {answer, votes, plus, note}: ReplyInput,
): Promise<string> {
    const id = earlier?.id ?? randomUUID();
    const now = db.now.toISOString();
    const given = {
        ...author,
        answer,
        votes: votesToStore(lunch, votes) ?? earlier?.votes ?? [],
        plus: plus ?? earlier?.plus ?? 0,
        note: note === undefined ? (earlier?.note ?? '') : (note ?? ''),
        answeredAt: now,
    };
    if (!earlier && lunch.replies.length >= MAX_REPLIES && author.userId !== lunch.hostId) {
        throw new Refusal(409, 'invitationMessages.invitationFull', {values: {max: MAX_REPLIES}});
    }
    const columns = Object.keys(given) as (keyof typeof given)[];
    await insertOrUpdate(db, Replies, {...given, id, invitationId: lunch.id, createdAt: now}, columns);
    if (earlier?.answer !== answer || (answer === 'in' && earlier.plus !== given.plus)) {
        await tellHostOfReply(db, await readStoredLunch(db, lunch.token), {...given, id});
    }
    return id;
}

export async function replyAsMember(db: Writer, lunch: Lunch, userId: string, input: ReplyInput): Promise<void> {
    assertActive(lunch);
    const {isHost, reply} = asMember(lunch, userId);
    if (isHost && input.answer === 'out') {
        throw new Refusal(409, 'invitationMessages.hostIsIn');
    }
    await record(db, lunch, reply, {userId, guestName: null}, input);
}

interface GuestReply extends ReplyInput {
    /** May be empty from a browser that has replied already. */
    name: string;
    /** The guest has said that the reply already under this name is theirs. */
    isSamePerson: boolean;
}

/** Who already goes by a guest's name. Only another guest's reply can be taken over: an account needs its sign-in. */
export type Namesake = 'guest' | 'member';

/** Records a guest's reply, unless it first has to be asked about a namesake. The lunch was read with their key. */
export async function replyAsGuest(
    db: Writer,
    lunch: Lunch,
    guestKey: string,
    {name: typed, isSamePerson, ...input}: GuestReply,
): Promise<Namesake | null> {
    assertActive(lunch);
    const own = replyOfBrowser(lunch);
    const name = typed || own?.name;
    if (!name) {
        throw new Refusal(422, 'invitationMessages.firstNameNeeded', {field: 'name'});
    }
    const isNewName = !own || !isSameName(own.name, name);
    const namesakes = isNewName ? lunch.replies.filter(reply => isSameName(reply.name, name)) : [];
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
    // The form of a new browser is blank, which takes back nothing of the reply that it takes over.
    const given = guest ? {...input, plus: input.plus || undefined, note: input.note || undefined} : input;
    const replyId = await record(db, lunch, guest ?? own, {userId: null, guestName: guest?.name ?? name}, given);
    if (replyId !== own?.id) {
        await db.insert(ReplyBrowsers, {browser: digest(guestKey), replyId});
    }
    return null;
}
