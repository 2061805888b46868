import {idField} from '@dailymenu/core/api/fields';
import {calendarPath, LINK_PREFIXES, linkPath} from '@dailymenu/core/links';
import {LANGUAGES} from '@dailymenu/core/vocabulary';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type {FastifyError, FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {publicUrlFor} from '../http/request';
import {Refusal} from '../refusal';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {textsIn} from '../texts';
import {newToken} from '../tokens';
import {associationRoutes} from './association';
import {calendarFile} from './calendar';
import {forgetGuest, guestKeyOf, rememberGuest} from './guestCookie';
import {addReplies, asLunch, readGathering, type Lunch} from './lunch';
import {invitationPage} from './pages/invitationPage';
import {failurePage, noticePage} from './pages/noticePage';
import {replyFormSchema, type Attempt} from './pages/replyForm';
import {restaurantPage} from './pages/restaurantPage';
import {CONTENT_SECURITY_POLICY, type Page} from './pages/templates';
import {explain, keyInPath, visitOf} from './pages/visits';
import {previewOf} from './previews/content';
import {previewPainter} from './previews/picture';
import {replyAsGuest} from './replying';
import {venueOfLunch, venueOn} from './venue';

const HEADERS = {
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
};

/** Per network address: room for an office of forty, each of whom answers several times. */
const REPLY_LIMIT = {max: 200, timeWindow: 5 * MINUTE_MS, hook: 'preHandler'} as const;
const PICTURE_LIMIT = {max: 120, timeWindow: MINUTE_MS};

const pictureParams = z.object({language: z.enum(LANGUAGES), kind: z.enum(['r', 'i']), key: idField});
const anotherGuest = z.object({forget: z.literal('yes')});
const typedName = z.object({name: z.string().overwrite(name => name.slice(0, 200))}).catch({name: ''});

function open(rateLimit?: typeof PICTURE_LIMIT): RouteShorthandOptions {
    return {config: {public: true, rateLimit}, schema: {hide: true}};
}

function send(reply: FastifyReply, {status, html}: Page): FastifyReply {
    return reply.code(status).type('text/html; charset=utf-8').send(html);
}

/** All that a shared link gives without signing in. */
export async function linkPageRoutes(
    app: FastifyInstance,
    context: Context & {searchIndex: SearchIndex},
): Promise<void> {
    const {database, searchIndex, settings, clock} = context;
    await app.register(cookie);
    await app.register(formbody);
    const paint = previewPainter();
    const restaurantRoute = `${LINK_PREFIXES.restaurant}*`;
    const invitationRoute = `${LINK_PREFIXES.invitation}*`;

    async function lunchAt(token: string, guestKey?: string): Promise<Lunch> {
        const day = await searchIndex.today();
        return database.read(async db => {
            const gathering = await readGathering(db, token);
            // A browser that has never replied is shown a count, and no name.
            if (guestKey) {
                await addReplies(db, [gathering], guestKey);
            }
            const venue = await venueOfLunch(db, day, gathering);
            return asLunch(gathering, venue, db.now);
        });
    }

    async function invitationFor(request: FastifyRequest, attempt?: Attempt): Promise<Page> {
        const lunch = await lunchAt(keyInPath(request), guestKeyOf(request));
        return invitationPage(lunch, visitOf(request, settings, lunch.language), attempt);
    }

    /** A refused reply comes back in its form, with what was typed. */
    async function showRefusedReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const fault = explain(error, visitOf(request, settings).language);
        if (!fault) {
            throw error;
        }
        const attempt = {...typedName.parse(request.body), [fault.isAboutName ? 'nameError' : 'error']: fault.message};
        await send(reply, {...(await invitationFor(request, attempt)), status: fault.status});
    }

    app.addHook('onRequest', (request, reply, done) => {
        reply.headers(HEADERS);
        if (request.routeOptions.url !== restaurantRoute) {
            reply.header('x-robots-tag', 'noindex');
        }
        done();
    });

    app.setErrorHandler((error: FastifyError, request, reply) => {
        const visit = visitOf(request, settings);
        const fault = explain(error, visit.language);
        if (!fault) {
            request.log.error({err: error, route: request.routeOptions.url}, 'request failed');
            return send(reply, failurePage(500, textsIn[visit.language]('refusals.internal'), visit));
        }
        const isUnknown = fault.status === 404 || error instanceof z.ZodError;
        return send(reply, isUnknown ? noticePage('unknown', visit) : failurePage(fault.status, fault.message, visit));
    });

    app.get(restaurantRoute, open(), async (request, reply) => {
        const day = await searchIndex.today();
        return send(reply, restaurantPage(venueOn(day, keyInPath(request)), day.date, visitOf(request, settings)));
    });

    // A link that lost its key, and the slash with it.
    for (const prefix of Object.values(LINK_PREFIXES)) {
        app.get(prefix.slice(0, -1), open(), (request, reply) =>
            send(reply, noticePage('unknown', visitOf(request, settings))),
        );
    }

    app.get(invitationRoute, open(), async (request, reply) => send(reply, await invitationFor(request)));

    app.post(invitationRoute, {...open(REPLY_LIMIT), errorHandler: showRefusedReply}, async (request, reply) => {
        // `Origin` is no use here: a page without a referrer posts it as "null".
        if (request.headers['sec-fetch-site'] === 'cross-site') {
            throw new Refusal(403, 'linkPages.formUnreadable');
        }
        const token = keyInPath(request);
        const page = linkPath({kind: 'invitation', token});
        if (anotherGuest.safeParse(request.body).success) {
            forgetGuest(reply);
            return reply.redirect(page, 303);
        }
        const {name, answer, same, key} = replyFormSchema.parse(request.body);
        const guestKey = guestKeyOf(request) ?? key ?? newToken();
        const namesake = await request.write(db =>
            replyAsGuest(db, token, guestKey, {name, answer, isSamePerson: Boolean(same)}),
        );
        rememberGuest(reply, guestKey, publicUrlFor(request, settings));
        return namesake
            ? send(reply, await invitationFor(request, {name, question: {namesake, answer}}))
            : reply.redirect(page, 303);
    });

    app.get(calendarPath(':token'), open(), async (request, reply) => {
        const lunch = await lunchAt(z.object({token: idField}).parse(request.params).token);
        const {language, publicUrl} = visitOf(request, settings, lunch.language);
        const file = calendarFile(lunch, language, publicUrl, clock());
        return reply.type('text/calendar; charset=utf-8').send(file);
    });

    app.get('/previews/:language/:kind/:key.png', open(PICTURE_LIMIT), async (request, reply) => {
        const {language, kind, key} = pictureParams.parse(request.params);
        const lunch = kind === 'i' ? await lunchAt(key) : undefined;
        const day = await searchIndex.today();
        const venue = lunch ? lunch.status === 'open' && lunch.venue : venueOn(day, key);
        if (!venue) {
            throw new Refusal(404, 'refusals.notFound');
        }
        const picture = await paint(previewOf(venue, lunch ?? day, {...visitOf(request, settings), language}));
        return reply.type('image/png').send(picture);
    });

    associationRoutes(app, settings);
}
