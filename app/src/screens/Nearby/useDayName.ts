import {capitalised} from '@dailymenu/core/format';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';

/** "Today", "Tomorrow" or "Thu 11 Mar", to start a label. */
export function useDayName(): (date: string) => string {
    const {day} = useSlotLabels();
    return date => capitalised(day(date));
}
