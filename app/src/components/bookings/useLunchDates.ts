import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {bookingDates} from '@dailymenu/core/bookings';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import {publishedMenuOn, useRestaurants} from '../../queries/lunchPlaces';
import {useNow} from '../../services/clock';

/** The days that can be booked or planned for: those on which the one restaurant is open, or enough for a vote. */
export function useLunchDates(restaurants: Restaurant[]): string[] {
    const details = useRestaurants(restaurants.map(({id}) => id));
    const openOn = (date: string): Restaurant[] =>
        restaurants.filter((restaurant, index) => {
            const detail = details[index]?.data;
            return servesLunchOn(restaurant, date, Boolean(detail && publishedMenuOn(detail, date)));
        });
    const needed = Math.min(restaurants.length, VOTE_OPTIONS.min);
    return bookingDates(useNow()).filter(date => openOn(date).length >= needed);
}
