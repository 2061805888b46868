import type {ReactNode} from 'react';
import {RADIUS, useColors} from '../../styles/theme';
import type {TimePickerProps} from './TimePicker';

export function TimePicker({label, onChange, invalid, ...input}: TimePickerProps): ReactNode {
    const colors = useColors();
    return (
        <input
            {...input}
            type="time"
            className="picker"
            aria-label={label}
            aria-invalid={invalid}
            onChange={event => onChange(event.target.value)}
            style={{
                borderRadius: RADIUS,
                borderColor: invalid ? colors.error : colors.divider,
                background: colors.fill,
                color: colors.text,
            }}
        />
    );
}
