import type {ReactNode} from 'react';
import {RADIUS, useColors} from '../../styles/theme';
import type {PickerProps} from './Picker';

export function Picker({mode, label, onChange, invalid, ...input}: PickerProps): ReactNode {
    const colors = useColors();
    return (
        <input
            {...input}
            type={mode}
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
