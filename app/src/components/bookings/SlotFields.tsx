import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {bookingDates, bookingSlots} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../services/clock';
import {Chip} from '../Chip';
import {ChoiceField} from '../forms/ChoiceField';
import {DayLine} from '../forms/DayLine';
import {FieldFrame} from '../forms/FieldFrame';
import {useFormField} from '../forms/useFormField';
import {sharedHours} from './sharedHours';
import {useLunchDates} from './useLunchDates';
import {useSlotLabels} from './useSlotLabels';

/** The `date` of the form around it, on one line that scrolls. */
function DayField({dates, onChange}: {dates: string[]; onChange?: (date: string) => void}): ReactNode {
    const {t} = useTranslation();
    const labels = useSlotLabels();
    const {value, setValue, error} = useFormField<string>('date');
    return (
        <FieldFrame label={t('bookings.request.day')} error={error}>
            <DayLine label={t('bookings.request.day')} dates={dates} selected={value}>
                {(date, onLayout) => (
                    <Chip
                        key={date}
                        role="radio"
                        label={labels.day(date)}
                        selected={date === value}
                        onLayout={onLayout}
                        onPress={() => {
                            setValue(date);
                            onChange?.(date);
                        }}
                    />
                )}
            </DayLine>
        </FieldFrame>
    );
}

/** The `date` and `time` of the form around it, among the restaurants' lunch times that are still to come. */
export function SlotFields({restaurants}: {restaurants: Restaurant[]}): ReactNode {
    const {t} = useTranslation();
    const now = useNow();
    const date = useFormField<string>('date').value;
    const time = useFormField<string>('time');
    const dates = useLunchDates(restaurants);
    const hours = sharedHours(restaurants);
    const timesOn = (day: string): string[] => (dates.includes(day) ? bookingSlots(hours, day, now) : []);
    const times = timesOn(date);
    const whyNoTime =
        dates.length === 0
            ? 'noDay'
            : bookingDates(now).includes(date) && !dates.includes(date)
              ? 'closedThatDay'
              : 'noSlot';

    function keepTimeOnOffer(day: string): void {
        const offered = timesOn(day);
        if (offered[0] && !offered.includes(time.value)) {
            time.setValue(offered[0]);
        }
    }

    return (
        <>
            <DayField dates={dates.filter(day => timesOn(day).length > 0)} onChange={keepTimeOnOffer} />
            <ChoiceField
                name="time"
                label={t('bookings.request.time')}
                hint={times.length === 0 ? t(`bookings.request.${whyNoTime}`) : undefined}
                choices={times.map(value => ({value, label: value}))}
            />
        </>
    );
}
