import type {Claim, ClaimAction} from '@dailymenu/core/api/moderation';
import {claimPath, menuPath} from '@dailymenu/core/links';
import {addDays} from '@dailymenu/core/parisTime';
import type {ParseKeys} from 'i18next';
import {Users} from '../accounts/tables';
import type {Writer} from '../database/access';
import {recordDecision} from '../moderation/claims';
import {notify} from '../notifications/outbox';
import {Restaurants} from '../restaurants/tables';
import {transferRestaurant} from './transferRestaurant';

/** A device that is away for longer does not hear of the decision. */
const TOLD_FOR_DAYS = 14;

export async function decideClaim(db: Writer, id: string, action: ClaimAction): Promise<Claim> {
    const claim = await recordDecision(db, id, action === 'approve' ? 'approved' : 'declined');
    const {claimantId, restaurantId} = claim;
    const restaurant = await db.findOneByOrFail(Restaurants, {id: restaurantId});
    const tell = (userId: string, text: ParseKeys, link: string): Promise<void> =>
        notify(db, [userId], {kind: 'claim', restaurant, text, link, date: addDays(db.today, TOLD_FOR_DAYS)});

    if (action === 'decline') {
        await tell(claimantId, 'moderationMessages.claimDeclined', claimPath(restaurantId));
        return claim;
    }
    await tell(claimantId, 'moderationMessages.claimApproved', claimPath(restaurantId));
    if (restaurant.ownerId && restaurant.ownerId !== claimantId) {
        await tell(restaurant.ownerId, 'moderationMessages.restaurantGivenAway', menuPath(restaurantId));
    }
    await transferRestaurant(db, restaurantId, (await db.findOneByOrFail(Users, {id: claimantId})).email);
    return claim;
}
