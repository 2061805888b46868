import type {Invitation} from '@dailymenu/core/api/invitations';
import cookie from '@fastify/cookie';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import type {Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {repeat} from '../http/repeat';
import {languageOf, publicUrlFor} from '../http/request';
import {route} from '../http/route';
import {adoptReplies, claimGuestReply} from './adopting';
import {bookHeadcount, takeOverBookings} from './booking';
import {changeInvitation} from './changing';
import {guestKeyOf, rememberMember} from './cookies';
import {eraseExpiredInvitations} from './expiry';
import {cancelInvitation, createInvitation, hostedLunch, markShared, removeReply, renewLink} from './hosting';
import type {Lunch} from './lunch';
import {asMember, presentInvitation} from './present';
import {readLunch, withNewReplies} from './reading';
import {remindHosts} from './reminders';
import {replyAsMember} from './replying';
import {registerBrowser} from './signedInBrowsers';
import {readComingLunches} from './upcoming';

type SignedIn = FastifyRequest & {caller: Caller};

/** For the calls that can notify someone. */
const SPARINGLY = {config: {rateLimit: {max: 30, timeWindow: MINUTE_MS}}};

const REMINDER_PAUSE_MS = 5000;

export async function invitationRoutes(app: FastifyInstance, {database, settings}: Context): Promise<void> {
    await app.register(cookie);

    const present = (request: SignedIn, lunch: Lunch): Invitation =>
        presentInvitation(lunch, asMember(lunch, request.caller.userId), publicUrlFor(request, settings));

    const writeThenPresent = (
        request: SignedIn & {params: {token: string}},
        work: (db: Writer, token: string) => Promise<void>,
    ): Promise<Invitation> =>
        request.write(async db => {
            await work(db, request.params.token);
            return present(request, await readLunch(db, request.params.token, guestKeyOf(request)));
        });

    route(
        app,
        'POST /invitations',
        request =>
            request.write(
                async db => {
                    const token = await createInvitation(db, request.caller, request.body, languageOf(request));
                    return present(request, await readLunch(db, token));
                },
                {alsoWithoutKey: true},
            ),
        SPARINGLY,
    );
    route(app, 'GET /invitations/:token', request =>
        database.read(async db => present(request, await readLunch(db, request.params.token, guestKeyOf(request)))),
    );
    route(
        app,
        'PATCH /invitations/:token',
        request =>
            writeThenPresent(request, (db, token) =>
                changeInvitation(db, request.caller, token, request.body, settings),
            ),
        SPARINGLY,
    );
    route(app, 'DELETE /invitations/:token', ({caller, params, query, write}) =>
        write(db => cancelInvitation(db, caller, params.token, query.booking)),
    );
    route(
        app,
        'PUT /invitations/:token/reply',
        request =>
            request.write(async db => {
                const [{userId}, {token}, guestKey] = [request.caller, request.params, guestKeyOf(request)];
                const {namesakeId, isNamesake, ...input} = request.body;
                await adoptReplies(db, userId, guestKey);
                const lunch = await readLunch(db, token);
                await replyAsMember(db, lunch, userId, input);
                if (namesakeId || isNamesake) {
                    await claimGuestReply(db, token, {userId, guestKey, replyId: namesakeId});
                }
                return present(request, await withNewReplies(db, lunch, guestKey));
            }),
        SPARINGLY,
    );
    route(app, 'DELETE /invitations/:token/replies/:id', request =>
        writeThenPresent(request, (db, token) => removeReply(db, request.caller, token, request.params.id)),
    );
    route(
        app,
        'PUT /invitations/:token/booking',
        request =>
            writeThenPresent(request, async (db, token) => {
                const {caller, body} = request;
                await takeOverBookings(db, caller.userId);
                await bookHeadcount(db, caller, await hostedLunch(db, caller, token), settings, body ?? {});
            }),
        SPARINGLY,
    );
    route(
        app,
        'POST /invitations/:token/link',
        request =>
            request.write(async db => {
                const lunch = await hostedLunch(db, request.caller, request.params.token);
                return present(request, await readLunch(db, await renewLink(db, lunch, request.body.replies)));
            }),
        SPARINGLY,
    );
    route(app, 'PUT /invitations/:token/shared', request =>
        writeThenPresent(request, (db, token) => markShared(db, request.caller, token, request.body.revision)),
    );
    route(app, 'GET /me/invitations', async request => {
        const lunches = await database.read(db => readComingLunches(db, request.caller.userId, request.query));
        return {items: lunches.map(lunch => present(request, lunch))};
    });
    route(app, 'POST /me/invitations/adopt', async (request, reply) => {
        const {adopted, browserKey} = await request.write(async db => ({
            adopted: await adoptReplies(db, request.caller.userId, guestKeyOf(request)),
            browserKey: await registerBrowser(db, request.caller.sessionId),
        }));
        rememberMember(reply, browserKey, publicUrlFor(request, settings));
        return {adopted};
    });

    repeat(app, 'remind hosts of open votes', REMINDER_PAUSE_MS, () => remindHosts(database));
    repeat(app, 'erase expired invitations', 10 * MINUTE_MS, () => database.write(eraseExpiredInvitations));
}
