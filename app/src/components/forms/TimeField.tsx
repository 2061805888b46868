import type {ReactNode} from 'react';
import {DateTimePicker} from './DateTimePicker';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormField} from './useFormField';

/** Holds HH:MM. */
export function TimeField({name, label, hint}: FieldProps): ReactNode {
    const {value, setValue, error} = useFormField<string | null>(name);
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <DateTimePicker
                mode="time"
                label={label}
                value={value ?? ''}
                onChange={setValue}
                invalid={Boolean(error)}
            />
        </FieldFrame>
    );
}
