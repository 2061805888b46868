import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {publicUrlFor} from '../http/request';
import {route} from '../http/route';
import {SAMPLE_CITIES} from '../workflows/sample/cities';

/** What an app learns of this server before anybody signs in. */
export function configRoutes(app: FastifyInstance, {settings}: Context): void {
    route(app, 'GET /auth/config', request => ({
        mode: settings.mode,
        codesInTerminal: !settings.SMTP_URL,
        publicUrl: publicUrlFor(request, settings),
        operatorContact: settings.OPERATOR_CONTACT ?? null,
        tileUrl: settings.TILE_URL ?? null,
        tileAttribution: settings.TILE_ATTRIBUTION,
        sampleCities: settings.mode === 'live' ? [] : SAMPLE_CITIES,
    }));
}
