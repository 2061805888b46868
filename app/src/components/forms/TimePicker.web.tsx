import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RADIUS, useColors} from '../../styles/theme';
import type {TimePickerProps} from './TimePicker';

const QUARTER_HOURS = Array.from({length: 24}, (_, hour) => String(hour).padStart(2, '0')).flatMap(hour =>
    ['00', '15', '30', '45'].map(minutes => `${hour}:${minutes}`),
);

/** A list, because `<input type="time">` shows AM and PM on some devices, whatever the page's language. */
export function TimePicker({label, value, onChange, invalid}: TimePickerProps): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    return (
        <select
            className="picker"
            aria-label={label}
            aria-invalid={invalid}
            value={value}
            onChange={event => onChange(event.target.value)}
            style={{
                borderRadius: RADIUS,
                borderColor: invalid ? colors.error : colors.divider,
                background: colors.fill,
                color: colors.text,
            }}>
            {[...new Set([value, ...QUARTER_HOURS])].sort().map(time => (
                <option key={time} value={time}>
                    {time || t('common.choose')}
                </option>
            ))}
        </select>
    );
}
