import type {User, UserChanges} from '@dailymenu/core/api/accounts';
import {ROLES, type Role} from '@dailymenu/core/vocabulary';
import {randomUUID} from 'node:crypto';
import type {Reader, Writer} from '../database/access';
import {readById} from '../database/byId';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {Sessions, SignInCodes, Users, type UserRow} from './tables';

export function findUser(db: Reader, email: string): Promise<UserRow | null> {
    return db.findOneBy(Users, {email});
}

export async function findOrCreateUser(db: Writer, email: string): Promise<UserRow> {
    const known = await findUser(db, email);
    if (known) {
        return known;
    }
    const user: UserRow = {
        id: randomUUID(),
        email,
        displayName: '',
        roles: ['diner'],
        notifyEnabled: true,
        quietStart: null,
        quietEnd: null,
        suspendedAt: null,
        createdAt: db.now.toISOString(),
    };
    await db.insert(Users, user);
    return user;
}

/** The caller's account as it stands in the database, and no less than `role` if one is named. */
export async function userOf(db: Reader, caller: Caller, role?: Exclude<Role, 'diner'>): Promise<UserRow> {
    const user = await readById(db, Users, caller.userId);
    if (!user || user.suspendedAt) {
        throw new Refusal(401, 'refusals.signInNeeded');
    }
    if (role && !user.roles.includes(role)) {
        throw new Refusal(403, `refusals.${role}Only`);
    }
    return user;
}

export async function grantRole(db: Writer, user: UserRow, granted: Role): Promise<void> {
    await db.update(Users, {id: user.id}, {roles: ROLES.filter(role => role === granted || user.roles.includes(role))});
}

export async function revokeRole(db: Writer, user: UserRow, revoked: Role): Promise<void> {
    await db.update(Users, {id: user.id}, {roles: user.roles.filter(role => role !== revoked)});
}

export function listModerators(db: Reader): Promise<UserRow[]> {
    return db.rows(`SELECT * FROM users WHERE roles LIKE '%"moderator"%' ORDER BY email`, {}, Users);
}

export async function changeUser(db: Writer, caller: Caller, {roles: chosen, ...changes}: UserChanges): Promise<void> {
    const user = await userOf(db, caller);
    if (chosen?.includes('moderator') && !user.roles.includes('moderator')) {
        throw new Refusal(422, 'refusals.moderatorByOperator', {field: 'roles'});
    }
    // The first sign-in's question cannot take away the role that an import or a transfer gave beforehand.
    const wanted = user.displayName === '' ? [...user.roles, ...(chosen ?? [])] : (chosen ?? user.roles);
    // Everyone is a diner, and a moderator stays one.
    const holds: Record<Role, boolean> = {
        diner: true,
        manager: wanted.includes('manager'),
        moderator: user.roles.includes('moderator'),
    };
    await db.update(Users, {id: user.id}, {...changes, roles: ROLES.filter(role => holds[role])});
}

export async function setSuspended(db: Writer, id: string, isSuspended: boolean): Promise<void> {
    await db.update(Users, {id}, {suspendedAt: isSuspended ? db.now.toISOString() : null});
}

/** The database's cascades take all that is theirs with the row. */
export async function deleteUser(db: Writer, {id, email}: UserRow): Promise<void> {
    await db.delete(SignInCodes, {email});
    await db.delete(Users, {id});
    db.changed('sign-ins', id);
    db.changed('history', id);
}

export async function presentCaller(db: Reader, caller: Caller): Promise<User> {
    const {id, email, displayName, roles, notifyEnabled, quietStart, quietEnd, createdAt} = await userOf(db, caller);
    const session = await readById(db, Sessions, caller.sessionId);
    const pushEndpoint = session?.pushEndpoint ?? null;
    return {id, authSubject: email, displayName, roles, pushEndpoint, notifyEnabled, quietStart, quietEnd, createdAt};
}
