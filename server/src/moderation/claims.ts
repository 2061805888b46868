import type {InputOf} from '@dailymenu/core/api/endpoints';
import type {Page} from '@dailymenu/core/api/fields';
import type {Claim, QueuedClaim} from '@dailymenu/core/api/moderation';
import {randomUUID} from 'node:crypto';
import {spendQuota} from '../accounts/quotas';
import {Users, type UserRow} from '../accounts/tables';
import type {Reader, Writer} from '../database/access';
import {readByIds} from '../database/byId';
import {readPage} from '../database/paging';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants} from '../restaurants/tables';
import type {Settings} from '../settings';
import {Claims} from './tables';

export function latestClaim(db: Reader, claimantId: string, restaurantId: string): Promise<Claim | null> {
    return db.findOne(Claims, {where: {claimantId, restaurantId}, order: {createdAt: 'DESC'}});
}

/** A claim that is still waiting takes the new message, and keeps its place in the queue. */
export async function fileClaim(
    db: Writer,
    settings: Settings,
    claimant: UserRow,
    {restaurantId, message}: Pick<Claim, 'restaurantId' | 'message'>,
): Promise<Claim> {
    if ((await visibleRestaurant(db, claimant, restaurantId)).ownerId === claimant.id) {
        throw new Refusal(409, 'moderationMessages.alreadyYours');
    }
    const pending = {restaurantId, claimantId: claimant.id, status: 'pending'} as const;
    const waiting = await db.findOneBy(Claims, pending);
    if (!waiting) {
        await spendQuota(db, settings, claimant, 'claims');
    }
    const claim: Claim = {...(waiting ?? {...pending, id: randomUUID(), createdAt: db.now.toISOString()}), message};
    await db.upsert(Claims, claim, ['id']);
    return claim;
}

export async function listClaims(
    db: Reader,
    {status, ...page}: InputOf<'GET /claims'>['query'],
): Promise<Page<QueuedClaim>> {
    const {items: claims, nextCursor} = await readPage(
        db,
        {table: Claims, where: 'status = :status', parameters: {status}},
        {by: ['createdAt', 'id'], direction: status === 'pending' ? 'ASC' : 'DESC'},
        page,
    );
    const restaurants = await readByIds(
        db,
        Restaurants,
        claims.map(claim => claim.restaurantId),
    );
    const claimants = await readByIds(
        db,
        Users,
        claims.map(claim => claim.claimantId),
    );
    const items = claims.flatMap(claim => {
        const [restaurant, claimant] = [restaurants.get(claim.restaurantId), claimants.get(claim.claimantId)];
        return restaurant && claimant
            ? [{...claim, claimantName: claimant.displayName, restaurant: presentRestaurant(restaurant)}]
            : [];
    });
    return {items, nextCursor};
}

/** A claim is decided once: of two moderators, the second is told so. */
export async function recordDecision(db: Writer, id: string, status: 'approved' | 'declined'): Promise<Claim> {
    const claim = await db.findOneBy(Claims, {id});
    if (!claim) {
        throw new Refusal(404, 'moderationMessages.claimNotFound');
    }
    if (claim.status !== 'pending') {
        throw new Refusal(409, 'moderationMessages.claimDecided');
    }
    await db.update(Claims, {id}, {status});
    return {...claim, status};
}

export async function declineClaimsOf(db: Writer, claimantId: string): Promise<void> {
    await db.update(Claims, {claimantId, status: 'pending'}, {status: 'declined'});
}
