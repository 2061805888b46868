import {bookingDates} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {addToShortlist, useShortlist} from '../../../components/sharing/shortlist';
import {useNow, useToday} from '../../../services/clock';
import {PlacePicker} from '../PlacePicker';

export default function AddToShortlist({date: wanted}: {date?: string}): ReactNode {
    const today = useToday();
    const date = bookingDates(useNow()).find(day => day === wanted) ?? today;
    return (
        <PlacePicker
            date={date}
            taken={useShortlist().places.map(({id}) => id)}
            onPick={restaurant => addToShortlist(restaurant, date)}
        />
    );
}
