import type {FastifyInstance} from 'fastify';
import {changeUser, presentCaller, userOf} from '../accounts/users';
import {endManagedBookings} from '../bookings/changing';
import {requestBooking} from '../bookings/requesting';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {endingSignIn} from '../http/idempotency';
import {route} from '../http/route';
import {takeOverBookings} from '../invitations/booking';
import {presentMenu} from '../menus/present';
import type {Geocoder} from '../places/geocoder';
import {editRestaurant} from '../restaurants/editing';
import {presentRestaurant} from '../restaurants/present';
import {assertNoTwin} from '../restaurants/twins';
import {changeAvailability} from './changeAvailability';
import {decideClaim} from './decideClaim';
import {deleteAccount} from './deleteAccount';
import {postMenu} from './postMenu';
import {settleReport} from './settleReport';

export function workflowRoutes(
    app: FastifyInstance,
    {database, geocoder, settings}: Context & {geocoder: Geocoder},
): void {
    route(app, 'PATCH /me', ({caller, body, write}) =>
        write(async db => {
            const {id, roles} = await userOf(db, caller);
            await changeUser(db, caller, body);
            if (roles.includes('manager') && body.roles && !body.roles.includes('manager')) {
                await endManagedBookings(db, id);
            }
            return presentCaller(db, caller);
        }),
    );
    route(app, 'PATCH /restaurants/:id', ({caller, params, body, write}) =>
        write(async db => {
            const {closed, lunchDays, closedUntil, ...changes} = body;
            const edited = await editRestaurant(db, geocoder, caller, params.id, changes);
            if (edited.closed && closed === false) {
                await assertNoTwin(db, edited);
            }
            const availability = {
                closed: closed ?? edited.closed,
                lunchDays: lunchDays === undefined ? edited.lunchDays : lunchDays,
                closedUntil: closedUntil === undefined ? edited.closedUntil : closedUntil,
            };
            await changeAvailability(db, [edited.id], availability);
            return presentRestaurant({...edited, ...availability});
        }),
    );
    route(
        app,
        'POST /bookings',
        ({caller, body, write}) =>
            write(async db => {
                const booking = await requestBooking(db, caller, body, settings);
                await takeOverBookings(db, caller.userId);
                return booking;
            }),
        // Each request notifies the manager.
        {config: {rateLimit: {max: 30, timeWindow: MINUTE_MS}}},
    );
    route(app, 'PUT /menus/:date', async ({caller, params, body, write}) =>
        presentMenu(await write(db => postMenu(db, caller, params.date, body))),
    );
    route(
        app,
        'DELETE /me',
        ({caller, write}) => write(async db => deleteAccount(db, await userOf(db, caller))),
        endingSignIn(database),
    );
    route(app, 'PATCH /reports/:id', ({caller, params, body, write}) =>
        write(async db => {
            await userOf(db, caller, 'moderator');
            return settleReport(db, params.id, body.action);
        }),
    );
    route(app, 'PATCH /claims/:id', ({caller, params, body, write}) =>
        write(async db => {
            await userOf(db, caller, 'moderator');
            return decideClaim(db, params.id, body.action);
        }),
    );
}
