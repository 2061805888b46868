import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {route} from '../http/route';
import {changeBooking} from './changing';
import {listBookings, listRequests} from './listing';
import {requestBooking} from './requesting';

export function bookingRoutes(app: FastifyInstance, {database, settings}: Context): void {
    route(
        app,
        'POST /bookings',
        ({caller, body}) => database.write(db => requestBooking(db, caller, body, settings.mode)),
        // Each request notifies the manager.
        {config: {rateLimit: {max: 30, timeWindow: MINUTE_MS}}},
    );
    route(app, 'PATCH /bookings/:id', ({caller, params, body}) =>
        database.write(db => changeBooking(db, caller, params.id, body.status)),
    );
    route(app, 'GET /me/bookings', ({caller, query}) => database.read(db => listBookings(db, caller.userId, query)));
    route(app, 'GET /me/booking-requests', ({caller, query}) =>
        database.read(async db => listRequests(db, (await userOf(db, caller, 'manager')).id, query)),
    );
}
