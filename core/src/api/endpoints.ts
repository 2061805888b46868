import type {z} from 'zod';
import {accountEndpoints} from './accounts';
import {bookingEndpoints} from './bookings';
import {discoveryEndpoints} from './discovery';
import {invitationEndpoints} from './invitations';
import {menuEndpoints} from './menus';
import {moderationEndpoints} from './moderation';
import {nearbyEndpoints} from './nearby';
import {notificationEndpoints} from './notifications';
import {passkeyEndpoints} from './passkeys';
import {photoEndpoints} from './photos';
import {placeEndpoints} from './places';
import {restaurantEndpoints} from './restaurants';
import {savedEndpoints} from './saved';

export const endpoints = {
    ...accountEndpoints,
    ...bookingEndpoints,
    ...discoveryEndpoints,
    ...invitationEndpoints,
    ...menuEndpoints,
    ...moderationEndpoints,
    ...nearbyEndpoints,
    ...notificationEndpoints,
    ...passkeyEndpoints,
    ...photoEndpoints,
    ...placeEndpoints,
    ...restaurantEndpoints,
    ...savedEndpoints,
};

type Endpoints = typeof endpoints;
type Part = 'params' | 'query' | 'body';
type PartsOf<Name extends EndpointName> = Extract<keyof Endpoints[Name], Part>;

/** A query's values are sent as they will be read (numbers, objects); those with a default stay optional. */
type QueryToSend<Schema> = {[Key in keyof z.input<Schema>]: z.output<Schema>[Key & keyof z.output<Schema>]};

export type EndpointName = keyof Endpoints;

/** What a client sends to an endpoint. */
export type RequestTo<Name extends EndpointName> = {
    [P in PartsOf<Name>]: P extends 'query' ? QueryToSend<Endpoints[Name][P]> : z.input<Endpoints[Name][P]>;
};

/** What the server has once it has validated that. */
export type InputOf<Name extends EndpointName> = {[P in PartsOf<Name>]: z.output<Endpoints[Name][P]>};

export type AnswerOf<Name extends EndpointName> = Endpoints[Name] extends {response: infer Schema}
    ? z.output<Schema>
    : undefined;

export type IsPublic<Name extends EndpointName> = Endpoints[Name] extends {public: true} ? true : false;
