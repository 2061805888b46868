import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {presentMenu} from '../menus/present';
import {deleteAccount} from './deleteAccount';
import {postMenu} from './postMenu';

export function workflowRoutes(app: FastifyInstance, {database}: Context): void {
    route(app, 'PUT /menus/:date', async ({caller, params, body}) =>
        presentMenu(await database.write(db => postMenu(db, caller, params.date, body))),
    );
    route(app, 'DELETE /me', ({caller}) => database.write(async db => deleteAccount(db, await userOf(db, caller))));
}
