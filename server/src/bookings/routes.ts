import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {blockDiner, listBlockedDiners, unblockDiner} from './blocking';
import {changeBooking} from './changing';
import {listBookings, listRequests} from './listing';

export function bookingRoutes(app: FastifyInstance, {database}: Context): void {
    route(app, 'PATCH /bookings/:id', ({caller, params, body, write}) =>
        write(db => changeBooking(db, caller, params.id, body.status)),
    );
    route(app, 'GET /me/bookings', ({caller, query}) => database.read(db => listBookings(db, caller.userId, query)));
    route(app, 'GET /me/booking-requests', ({caller, query}) =>
        database.read(async db => listRequests(db, (await userOf(db, caller, 'manager')).id, query)),
    );
    route(app, 'GET /me/blocked-diners', ({caller}) => database.read(db => listBlockedDiners(db, caller)));
    route(app, 'PUT /me/blocked-diners/:id', ({caller, params, write}) =>
        write(db => blockDiner(db, caller, params.id)),
    );
    route(app, 'DELETE /me/blocked-diners/:id', ({caller, params, write}) =>
        write(db => unblockDiner(db, caller, params.id)),
    );
}
