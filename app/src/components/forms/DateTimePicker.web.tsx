import type {ChangeEvent, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../services/clock';
import {RADIUS, useColors} from '../../styles/theme';
import type {DateTimePickerProps} from './DateTimePicker';

const QUARTER_HOURS = Array.from({length: 24}, (_, hour) => String(hour).padStart(2, '0')).flatMap(hour =>
    ['00', '15', '30', '45'].map(minutes => `${hour}:${minutes}`),
);

export function DateTimePicker({mode, label, value, onChange, invalid}: DateTimePickerProps): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    const today = useToday();
    const control = {
        className: 'picker',
        'aria-label': label,
        'aria-invalid': invalid,
        value,
        onChange: (event: ChangeEvent<{value: string}>) => onChange(event.target.value),
        style: {
            borderRadius: RADIUS,
            borderColor: invalid ? colors.error : colors.divider,
            background: colors.fill,
            color: colors.text,
        },
    };
    if (mode === 'date') {
        return <input type="date" min={today} {...control} />;
    }
    // A list, because `<input type="time">` shows AM and PM on some devices, whatever the page's language.
    return (
        <select {...control}>
            {[...new Set([value, ...QUARTER_HOURS])].sort().map(time => (
                <option key={time} value={time}>
                    {time || t('common.choose')}
                </option>
            ))}
        </select>
    );
}
