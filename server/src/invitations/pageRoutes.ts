import {idField} from '@dailymenu/core/api/fields';
import {LINK_PREFIXES, linkPath} from '@dailymenu/core/links';
import {parisDate} from '@dailymenu/core/parisTime';
import {LANGUAGES} from '@dailymenu/core/vocabulary';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type {FastifyError, FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {publicUrlFor} from '../http/request';
import {Refusal} from '../refusal';
import {textsIn} from '../texts';
import {newToken} from '../tokens';
import {associationRoutes} from './association';
import {CALENDAR_ROUTE, calendarFile} from './calendar';
import {guestKeyOf, rememberGuest} from './guestCookie';
import {asLunch, readGathering, type Lunch} from './lunch';
import {LinkPages} from './pages/linkPages';
import {failurePage, noticePage} from './pages/noticePage';
import {replyFormSchema, type Attempt} from './pages/replyForm';
import {CONTENT_SECURITY_POLICY, type Page} from './pages/templates';
import {VenueCache} from './pages/venueCache';
import {explain, keyInPath, visitOf} from './pages/visits';
import {previewOf} from './previews/content';
import {previewPainter} from './previews/picture';
import {replyAsGuest, replyOfBrowser} from './replying';

const HEADERS = {
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
};

/** Per network address: room for an office of forty, each of whom answers several times. */
const REPLY_LIMIT = {max: 200, timeWindow: 5 * MINUTE_MS, hook: 'preHandler'} as const;
const PICTURE_LIMIT = {max: 120, timeWindow: MINUTE_MS};

const pictureParams = z.object({language: z.enum(LANGUAGES), kind: z.enum(['r', 'i']), key: idField});
const typedName = z.object({name: z.string().overwrite(name => name.slice(0, 200))}).catch({name: ''});

function open(rateLimit?: typeof PICTURE_LIMIT): RouteShorthandOptions {
    return {config: {public: true, rateLimit}, schema: {hide: true}};
}

function send(reply: FastifyReply, {status, html}: Page): FastifyReply {
    return reply.code(status).type('text/html; charset=utf-8').send(html);
}

/** All that a shared link gives without signing in. */
export async function linkPageRoutes(app: FastifyInstance, {database, settings, clock}: Context): Promise<void> {
    await app.register(cookie);
    await app.register(formbody);
    const venues = new VenueCache(database);
    const pages = new LinkPages();
    const paint = previewPainter();
    const restaurantRoute = `${LINK_PREFIXES.restaurant}*`;
    const invitationRoute = `${LINK_PREFIXES.invitation}*`;

    async function lunchAt(token: string): Promise<Lunch> {
        const gathering = await database.read(db => readGathering(db, token));
        return asLunch(gathering, await venues.get(gathering.restaurantId, gathering.date), clock());
    }

    async function invitationPage(request: FastifyRequest, attempt?: Attempt): Promise<Page> {
        const lunch = await lunchAt(keyInPath(request));
        const guestKey = guestKeyOf(request);
        const own = guestKey ? await database.read(db => replyOfBrowser(db, lunch, guestKey)) : undefined;
        return pages.invitation(lunch, own, visitOf(request, settings, lunch.language), attempt);
    }

    /** A refused reply comes back in its form, with what was typed. */
    async function showRefusedReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const fault = explain(error, visitOf(request, settings).language);
        if (!fault) {
            throw error;
        }
        const attempt = {...typedName.parse(request.body), [fault.isAboutName ? 'nameError' : 'error']: fault.message};
        await send(reply, {...(await invitationPage(request, attempt)), status: fault.status});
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
        const today = parisDate(clock());
        const venue = await venues.get(keyInPath(request), today);
        return send(reply, pages.restaurant(venue, today, visitOf(request, settings)));
    });

    app.get(invitationRoute, open(), async (request, reply) => send(reply, await invitationPage(request)));

    app.post(invitationRoute, {...open(REPLY_LIMIT), errorHandler: showRefusedReply}, async (request, reply) => {
        // `Origin` is no use here: a page without a referrer posts it as "null".
        if (request.headers['sec-fetch-site'] === 'cross-site') {
            throw new Refusal(403, 'linkPages.formUnreadable');
        }
        const token = keyInPath(request);
        const {name, answer, same, key} = replyFormSchema.parse(request.body);
        const guestKey = guestKeyOf(request) ?? key ?? newToken();
        const namesake = await database.write(db =>
            replyAsGuest(db, token, guestKey, {name, answer, isSamePerson: Boolean(same)}),
        );
        rememberGuest(reply, guestKey, publicUrlFor(request, settings));
        return namesake
            ? send(reply, await invitationPage(request, {name, question: {namesake, answer}}))
            : reply.redirect(linkPath({kind: 'invitation', token}), 303);
    });

    app.get(CALENDAR_ROUTE, open(), async (request, reply) => {
        const lunch = await lunchAt(z.object({token: idField}).parse(request.params).token);
        const {language, publicUrl} = visitOf(request, settings, lunch.language);
        const file = calendarFile(lunch, language, publicUrl, clock());
        return reply.type('text/calendar; charset=utf-8').send(file);
    });

    app.get('/previews/:language/:kind/:key.png', open(PICTURE_LIMIT), async (request, reply) => {
        const {language, kind, key} = pictureParams.parse(request.params);
        const lunch = kind === 'i' ? await lunchAt(key) : undefined;
        const at = lunch ?? {date: parisDate(clock())};
        const venue = lunch ? lunch.status === 'open' && lunch.venue : await venues.get(key, at.date);
        if (!venue) {
            throw new Refusal(404, 'refusals.notFound');
        }
        const picture = await paint(previewOf(venue, at, {...visitOf(request, settings), language}));
        return reply.type('image/png').send(picture);
    });

    associationRoutes(app, settings);
}
