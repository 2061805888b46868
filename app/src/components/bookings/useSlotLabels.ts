import type {Booking} from '@dailymenu/core/api/bookings';
import {addDays} from '@dailymenu/core/parisTime';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../services/clock';
import {useFormat} from '../useFormat';

type Table = Pick<Booking, 'date' | 'time' | 'partySize'>;

interface SlotLabels {
    /** "Today", "Tomorrow" or "Thu 11 Mar". */
    day(date: string): string;
    /** "Tomorrow at 12:30". */
    slot(slot: {date: string; time: string}): string;
    /** "Tomorrow at 12:30 · 2 people". */
    table(table: Table): string;
    /** "Change: 3 → 4 people, 12:30 → 13:00". */
    change(from: Table, to: Table): string;
}

export function useSlotLabels(): SlotLabels {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    const named = {[today]: t('bookings.today'), [addDays(today, 1)]: t('bookings.tomorrow')};
    const day = (date: string): string => named[date] ?? format.date(date, 'short');
    const slot: SlotLabels['slot'] = ({date, time}) => t('bookings.when', {day: day(date), time});
    return {
        day,
        slot,
        table: table => `${slot(table)} · ${t('bookings.people', {count: table.partySize})}`,
        change(from, to) {
            const changes = [
                from.partySize !== to.partySize &&
                    t('bookings.change.size', {former: from.partySize, count: to.partySize}),
                from.date !== to.date && `${day(from.date)} → ${day(to.date)}`,
                from.time !== to.time && `${from.time} → ${to.time}`,
            ].flatMap(change => (change ? [change.replaceAll(' → ', '\u00a0→\u00a0')] : []));
            return t('bookings.change.summary', {changes: changes.join(', ') || t('bookings.change.note')});
        },
    };
}
