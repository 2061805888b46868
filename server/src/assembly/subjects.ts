import type {FastifyInstance} from 'fastify';
import {accountRoutes} from '../accounts/routes';
import {bookingRoutes} from '../bookings/routes';
import {discoveryRoutes} from '../discovery/routes';
import {browserAppRoutes} from '../http/browserApp';
import {operationRoutes} from '../http/operations';
import {linkPageRoutes} from '../invitations/pageRoutes';
import {invitationRoutes} from '../invitations/routes';
import {menuRoutes} from '../menus/routes';
import {moderationRoutes} from '../moderation/routes';
import {nearbyRoutes} from '../nearby/routes';
import {notificationRoutes} from '../notifications/routes';
import {passkeyRoutes} from '../passkeys/routes';
import {photoRoutes} from '../photos/routes';
import {placeRoutes} from '../places/routes';
import {restaurantRoutes} from '../restaurants/routes';
import {savedRoutes} from '../saved/routes';
import {workflowRoutes} from '../workflows/routes';
import {keepSampleAlive} from '../workflows/sample/keepAlive';
import {configRoutes} from './configRoutes';
import type {ServerContext} from './serverContext';

type Subject = (app: FastifyInstance, context: ServerContext) => void | Promise<void>;

/** Each gets a Fastify scope of its own, for its routes and its background work. */
export const subjects: Subject[] = [
    accountRoutes,
    restaurantRoutes,
    menuRoutes,
    savedRoutes,
    placeRoutes,
    notificationRoutes,
    bookingRoutes,
    invitationRoutes,
    discoveryRoutes,
    moderationRoutes,
    photoRoutes,
    passkeyRoutes,
    nearbyRoutes,
    linkPageRoutes,
    workflowRoutes,
    configRoutes,
    browserAppRoutes,
    operationRoutes,
    keepSampleAlive,
];
