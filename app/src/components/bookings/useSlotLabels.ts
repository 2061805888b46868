import {addDays} from '@dailymenu/core/parisTime';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../services/clock';
import {useFormat} from '../useFormat';

interface SlotLabels {
    /** "Today", "Tomorrow" or "Thu 11 Mar". */
    day(date: string): string;
    /** "Tomorrow at 12:30". */
    slot(slot: {date: string; time: string}): string;
}

export function useSlotLabels(): SlotLabels {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    const named = {[today]: t('bookings.today'), [addDays(today, 1)]: t('bookings.tomorrow')};
    const day = (date: string): string => named[date] ?? format.date(date, 'short');
    return {day, slot: ({date, time}) => t('bookings.when', {day: day(date), time})};
}
