import type {Restaurant} from '@dailymenu/core/api/restaurants';

export type LunchHours = Pick<Restaurant, 'lunchOpen' | 'lunchClose'>;

const USUAL: LunchHours = {lunchOpen: '12:00', lunchClose: '14:00'};

/** When all these restaurants serve lunch or, if they never do together, when any of them does. */
export function sharedHours(restaurants: LunchHours[]): LunchHours {
    const [opens, closes] = [restaurants.map(each => each.lunchOpen), restaurants.map(each => each.lunchClose)];
    const [firstOpen = USUAL.lunchOpen, lastOpen = firstOpen] = [opens.sort()[0], opens.at(-1)];
    const [firstClose = USUAL.lunchClose, lastClose = firstClose] = [closes.sort()[0], closes.at(-1)];
    return lastOpen < firstClose
        ? {lunchOpen: lastOpen, lunchClose: firstClose}
        : {lunchOpen: firstOpen, lunchClose: lastClose};
}
