import {DAILY_QUOTAS} from '@dailymenu/core/limits';
import {LessThan} from 'typeorm';
import type {Reader, Writer} from '../database/access';
import {Refusal} from '../refusal';
import type {Settings} from '../settings';
import {digest} from '../tokens';
import {mailboxOf} from './mailbox';
import {QuotaUses, type UserRow} from './tables';

type Quota = keyof typeof DAILY_QUOTAS;

const REFUSALS = {
    restaurants: 'refusals.tooManyRestaurants',
    photos: 'refusals.tooManyPhotosToday',
    claims: 'refusals.tooManyClaims',
} as const;

function keyOf(db: Reader, {email}: UserRow, quota: Quota): {date: string; holder: string; quota: Quota} {
    return {date: db.today, holder: digest(db.today + mailboxOf(email)), quota};
}

/** Refuses once the day's quota is used up, and otherwise gives how much of it is. */
export async function assertQuotaLeft(db: Reader, settings: Settings, user: UserRow, quota: Quota): Promise<number> {
    const used = (await db.findOneBy(QuotaUses, keyOf(db, user, quota)))?.used ?? 0;
    if (settings.RATE_LIMITS === 'on' && used >= DAILY_QUOTAS[quota]) {
        throw new Refusal(429, REFUSALS[quota], {values: {limit: DAILY_QUOTAS[quota]}});
    }
    return used;
}

/** Counted in the transaction that it pays for: across servers, and not at all if that is refused. */
export async function spendQuota(db: Writer, settings: Settings, user: UserRow, quota: Quota): Promise<void> {
    const used = (await assertQuotaLeft(db, settings, user, quota)) + 1;
    await db.upsert(QuotaUses, {...keyOf(db, user, quota), used}, ['date', 'holder', 'quota']);
}

export async function pruneQuotas(db: Writer): Promise<void> {
    await db.delete(QuotaUses, {date: LessThan(db.today)});
}
