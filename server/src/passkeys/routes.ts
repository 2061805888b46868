import type {FastifyInstance, FastifyRequest} from 'fastify';
import {startSession} from '../accounts/sessions';
import {userOf} from '../accounts/users';
import {HOUR_MS, MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {languageOf, publicUrlFor} from '../http/request';
import {route} from '../http/route';
import {pruneChallenges} from './challenges';
import {
    beginAdding,
    beginSignIn,
    finishAdding,
    finishSignIn,
    listPasskeys,
    relyingParty,
    removePasskey,
    type RelyingParty,
} from './passkeys';

const LIMITED = {config: {rateLimit: {max: 120, timeWindow: MINUTE_MS}}};

export function passkeyRoutes(app: FastifyInstance, {database, settings}: Context): void {
    const partyFor = (request: FastifyRequest): RelyingParty =>
        relyingParty(publicUrlFor(request, settings), settings.ANDROID_CERT_SHA256);

    route(
        app,
        'POST /auth/passkey/options',
        request => request.write(db => beginSignIn(db, partyFor(request))),
        LIMITED,
    );
    route(
        app,
        'POST /auth/passkey/verify',
        request =>
            request.write(async db =>
                startSession(db, await finishSignIn(db, partyFor(request), request.body), languageOf(request)),
            ),
        LIMITED,
    );

    route(app, 'POST /me/passkeys/options', request =>
        request.write(async db => beginAdding(db, partyFor(request), await userOf(db, request.caller))),
    );
    route(app, 'POST /me/passkeys', request =>
        request.write(db => finishAdding(db, partyFor(request), request.caller.userId, request.body)),
    );
    route(app, 'GET /me/passkeys', async ({caller}) => ({
        items: await database.read(db => listPasskeys(db, caller.userId)),
    }));
    route(app, 'DELETE /me/passkeys/:id', ({caller, params, write}) =>
        write(db => removePasskey(db, caller.userId, params.id)),
    );

    repeat(app, 'prune passkey challenges', HOUR_MS, () => database.write(pruneChallenges));
}
