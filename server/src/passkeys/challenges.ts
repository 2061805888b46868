import {LessThanOrEqual, MoreThan} from 'typeorm';
import {MINUTE_MS, timestampBefore} from '../clock';
import type {Writer} from '../database/access';
import {digest} from '../tokens';
import {Challenges, type Purpose} from './tables';

const LIFE_MS = 5 * MINUTE_MS;

export async function keepChallenge(db: Writer, challenge: string, purpose: Purpose): Promise<void> {
    await db.insert(Challenges, {challenge: digest(challenge), purpose, createdAt: db.now.toISOString()});
}

/** True once for a live challenge of that purpose. */
export async function spendChallenge(db: Writer, challenge: string, purpose: Purpose): Promise<boolean> {
    const createdAt = MoreThan(timestampBefore(db.now, LIFE_MS));
    return (await db.delete(Challenges, {challenge: digest(challenge), purpose, createdAt})).affected === 1;
}

export async function pruneChallenges(db: Writer): Promise<void> {
    await db.delete(Challenges, {createdAt: LessThanOrEqual(timestampBefore(db.now, LIFE_MS))});
}
