import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {bookingDates} from '@dailymenu/core/bookings';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {useRestaurant} from '../../queries/restaurant';
import {useNow} from '../../services/clock';

/** The days that can be booked or planned for, less the restaurant's closed ones. */
export function useLunchDates(restaurant: Restaurant): string[] {
    const {menu, upcomingMenus = []} = useRestaurant(restaurant.id).data ?? {};
    const hasMenuOn = (date: string): boolean =>
        [menu, ...upcomingMenus].some(each => each?.date === date && each.status === 'published');
    return bookingDates(useNow()).filter(date => servesLunchOn(restaurant, date, hasMenuOn(date)));
}
