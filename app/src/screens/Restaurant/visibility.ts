import type {Restaurant} from '@dailymenu/core/api/restaurants';

/** False for what the server shows to the owner and to moderators alone. */
export function isPublic({status, closed}: Restaurant): boolean {
    return status === 'active' && !closed;
}
