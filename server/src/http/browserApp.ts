import {parseLink} from '@dailymenu/core/links';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {extname} from 'node:path';
import type {Context} from '../context';
import {packageFile} from '../packageFile';

const OPEN = {config: {public: true, rateLimit: false}, schema: {hide: true}} as const;

/** The tile server as a content security policy names it. */
function tileSources(tileUrl: string | undefined): string[] {
    return tileUrl ? [tileUrl.replace('{s}', '*').split('/', 3).join('/')] : [];
}

export async function browserAppRoutes(app: FastifyInstance, {settings}: Context): Promise<void> {
    await app.register(helmet, {
        // Tile servers tell their users apart by origin; paths, which can hold an invitation, stay here.
        referrerPolicy: {policy: 'strict-origin'},
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                // react-native-web writes its styles at run time.
                styleSrc: ["'self'", "'unsafe-inline'"],
                imgSrc: ["'self'", 'data:', 'blob:', ...tileSources(settings.TILE_URL)],
                baseUri: ["'none'"],
                objectSrc: ["'none'"],
                formAction: ["'self'"],
                frameAncestors: ["'none'"],
            },
        },
    });
    await app.register(fastifyStatic, {
        root: packageFile('dist/app'),
        serve: false,
        preCompressed: true,
    });

    app.get('/', OPEN, (_request, reply) => reply.redirect('/app/'));
    app.get('/app', OPEN, (_request, reply) => reply.redirect('/app/'));
    app.get<{Params: {'*': string}}>('/app/*', OPEN, ({params: {'*': path}}, reply) => {
        if (path.startsWith('assets/')) {
            return reply.sendFile(path, {immutable: true, maxAge: '1y'});
        }
        // A link may end with the full stop of its sentence.
        return reply.sendFile(extname(path) && !parseLink(`/${path}`) ? path : 'index.html');
    });
}
