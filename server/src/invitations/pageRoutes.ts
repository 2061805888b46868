import {dateField, idField} from '@dailymenu/core/api/fields';
import {calendarPath, LINK_PREFIXES, linkPath} from '@dailymenu/core/links';
import {LANGUAGES} from '@dailymenu/core/vocabulary';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type {FastifyError, FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import type {Reader} from '../database/access';
import {publicUrlFor} from '../http/request';
import {Refusal} from '../refusal';
import type {Day} from '../searchIndex/day';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {textsIn} from '../texts';
import {newToken} from '../tokens';
import {associationRoutes} from './association';
import {calendarFile} from './calendar';
import {forgetVisitor, guestKeyOf, memberKeyOf, rememberGuest} from './cookies';
import {asLunch, isActive, type Lunch} from './lunch';
import {invitationPage, lunchPreviewOf} from './pages/invitationPage';
import {failurePage, noticePage} from './pages/noticePage';
import type {Attempt} from './pages/replyForm';
import {replyFormSchema, typedFormSchema} from './pages/replyFormFields';
import {respondentOf} from './pages/respondent';
import {restaurantPage} from './pages/restaurantPage';
import {CONTENT_SECURITY_POLICY, LOGO, type Page} from './pages/templates';
import {explain, keyInPath, visitOf} from './pages/visits';
import {previewOf} from './previews/content';
import {previewPainter} from './previews/picture';
import {addReplies, readLunch, readStoredLunch} from './reading';
import {replyAsGuest, replyAsMember} from './replying';
import {placesOf, venuesOn, type Venue} from './venue';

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
const restaurantQuery = z.object({date: dateField.optional().catch(undefined)});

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

    async function lunchIn(db: Reader, days: Day[], token: string, request?: FastifyRequest): Promise<Lunch> {
        const stored = await readStoredLunch(db, token);
        const guestKey = request && guestKeyOf(request);
        // A stranger is shown counts, and no name.
        if (request && (guestKey || memberKeyOf(request) || !stored.restaurantId)) {
            await addReplies(db, [stored], guestKey);
        }
        return asLunch(stored, await venuesOn(db, days, placesOf(stored), stored.date), db.now);
    }

    function daysOfLunch(token: string): Promise<Day[]> {
        return searchIndex.days({
            restaurantIds: async () => placesOf(await database.read(db => readStoredLunch(db, token))),
        });
    }

    async function lunchAt(token: string): Promise<Lunch> {
        const days = await daysOfLunch(token);
        return database.read(db => lunchIn(db, days, token));
    }

    async function invitationFor(request: FastifyRequest, attempt?: Attempt): Promise<Page> {
        const days = await daysOfLunch(keyInPath(request));
        const {lunch, respondent} = await database.read(async db => {
            const lunch = await lunchIn(db, days, keyInPath(request), request);
            return {lunch, respondent: await respondentOf(db, lunch, request)};
        });
        return invitationPage(lunch, respondent, visitOf(request, context, lunch.language), attempt);
    }

    /** A refused reply comes back in its form, with what was typed. */
    async function showRefusedReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const fault = explain(error, visitOf(request, context).language);
        if (!fault) {
            throw error;
        }
        const attempt = {
            ...typedFormSchema.parse(request.body),
            [fault.isAboutName ? 'nameError' : 'error']: fault.message,
        };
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
        const visit = visitOf(request, context);
        const fault = explain(error, visit.language);
        if (!fault) {
            request.log.error({err: error, route: request.routeOptions.url}, 'request failed');
            return send(reply, failurePage(500, textsIn[visit.language]('refusals.internal'), visit));
        }
        const isUnknown = fault.status === 404 || error instanceof z.ZodError;
        return send(reply, isUnknown ? noticePage('unknown', visit) : failurePage(fault.status, fault.message, visit));
    });

    /** Today's, unless the address names a later date. Most visits are for today, which takes no query. */
    async function restaurantFor(
        request: FastifyRequest,
        id: string,
    ): Promise<{venue?: Venue; date: string; days: Day[]}> {
        const days = await searchIndex.days({restaurantIds: () => [id]});
        const [today, {date = ''}] = [days[0] as Day, restaurantQuery.parse(request.query)];
        return date > today.date
            ? {venue: (await database.read(db => venuesOn(db, days, [id], date)))[0], date, days}
            : {venue: today.card(id), date: today.date, days};
    }

    app.get(restaurantRoute, open(), async (request, reply) => {
        const id = keyInPath(request);
        const {venue, date, days} = await restaurantFor(request, id);
        const coming = days.slice(1).flatMap(day => (day.date !== date && day.menu(id)) || []);
        return send(reply, restaurantPage(venue, date, coming, visitOf(request, context)));
    });

    // A link that lost its key, and the slash with it.
    for (const prefix of Object.values(LINK_PREFIXES)) {
        app.get(prefix.slice(0, -1), open(), (request, reply) =>
            send(reply, noticePage('unknown', visitOf(request, context))),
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
            forgetVisitor(reply);
            return reply.redirect(page, 303);
        }
        const {key, ...answered} = replyFormSchema.parse(request.body);
        const guestKey = guestKeyOf(request) ?? key ?? newToken();
        const {namesake, guestName} = await request.write(async db => {
            const lunch = await readLunch(db, token, guestKey);
            const {userId, name} = await respondentOf(db, lunch, request);
            if (userId) {
                await replyAsMember(db, lunch, userId, answered);
                return {namesake: null, guestName: null};
            }
            const namesake = await replyAsGuest(db, lunch, guestKey, answered);
            return {namesake, guestName: (!namesake && answered.name) || name};
        });
        if (guestName !== null) {
            rememberGuest(reply, guestKey, guestName, publicUrlFor(request, settings));
        }
        return namesake
            ? send(
                  reply,
                  await invitationFor(request, {...typedFormSchema.parse(request.body), name: answered.name, namesake}),
              )
            : reply.redirect(page, 303);
    });

    app.get(calendarPath(':token'), open(), async (request, reply) => {
        const lunch = await lunchAt(z.object({token: idField}).parse(request.params).token);
        const {type, text} = calendarFile(lunch, visitOf(request, context, lunch.language), clock());
        return reply.type(type).send(text);
    });

    app.get('/previews/:language/:kind/:key.png', open(PICTURE_LIMIT), async (request, reply) => {
        const {language, kind, key} = pictureParams.parse(request.params);
        const visit = {...visitOf(request, context), language};
        const lunch = kind === 'i' && (await lunchAt(key));
        const shown = !lunch && (await restaurantFor(request, key));
        const preview = lunch
            ? isActive(lunch) && lunchPreviewOf(lunch, visit)
            : shown && shown.venue && previewOf(shown.venue, shown, visit);
        if (!preview) {
            throw new Refusal(404, 'refusals.notFound');
        }
        return reply.type('image/png').send(await paint(preview));
    });

    app.get(LOGO.path, open(), (_request, reply) =>
        reply.type('image/svg+xml').header('cache-control', 'public, max-age=604800').send(LOGO.svg),
    );

    associationRoutes(app, settings);
}
