import type {FastifyRequest} from 'fastify';
import type {Reader} from '../../database/access';
import {guestNameOf, memberKeyOf} from '../cookies';
import {replyOfBrowser, type Lunch} from '../lunch';
import {firstName} from '../names';
import {asMember, type Participant} from '../present';
import {userOfBrowser} from '../signedInBrowsers';

/** Who is answering in a browser, as far as its cookies tell. */
export interface Respondent extends Participant {
    /** Empty for a stranger. */
    name: string;
    /** Set if they answer as the account that is signed in there. */
    userId?: string;
}

export async function respondentOf(db: Reader, lunch: Lunch, request: FastifyRequest): Promise<Respondent> {
    const reply = replyOfBrowser(lunch);
    const user = await userOfBrowser(db, memberKeyOf(request));
    const member = user?.displayName && {
        ...asMember(lunch, user.id),
        name: firstName(user.displayName),
        userId: user.id,
    };
    // Next to a guest's reply from this browser, the account's would count somebody twice.
    return member && (member.isHost || member.reply || !reply)
        ? member
        : {isHost: false, reply, name: reply?.name ?? guestNameOf(request)};
}
